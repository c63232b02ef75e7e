import { type Elapsed, counted } from '@nocontact/domain';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTextScale } from '@/services/textScale';
import { fontFamilies, tabularDigits, useColors } from '@/theme';

export function spokenTime({ days, hours, minutes }: Elapsed): string {
  return `${counted(days, 'day')}, ${counted(hours, 'hour')} and ${counted(minutes, 'minute')}`;
}

interface DigitsProps {
  elapsed: Elapsed;
  /** The digits are sized to this, since they have to stay inside the ring. */
  width: number;
}

const DIGIT_EM = 0.63;
const UNIT_EM = 0.42;

/** Each unit has a slot of its own width, so a changing digit moves nothing else. */
export function Digits({ elapsed, width }: DigitsProps): ReactElement {
  const { text, muted } = useColors();
  const textScale = useTextScale();
  const { days, hours, minutes, seconds } = elapsed;
  const daysSize = Math.min(width * 0.44, width / (String(days).length * DIGIT_EM + UNIT_EM));
  const timeSize = width * 0.112 * Math.min(Math.max(textScale, 1), 1.1);
  const slot = (value: number, unit: string, ems: number) => (
    <Text
      allowFontScaling={false}
      style={[styles.slot, { color: muted, fontSize: timeSize, width: timeSize * ems }]}
    >
      {`${value}${unit}`}
    </Text>
  );
  const gap = <Text style={styles.gap}> </Text>;

  return (
    <View testID="counter" style={styles.counter}>
      <Text
        allowFontScaling={false}
        style={[
          styles.days,
          {
            color: text,
            fontSize: daysSize,
            lineHeight: daysSize * 1.15,
            letterSpacing: daysSize * -0.04,
          },
        ]}
      >
        {days}
        <Text style={{ color: muted, fontSize: daysSize * UNIT_EM, letterSpacing: 0 }}>d</Text>
      </Text>
      {gap}
      <View style={styles.time}>
        {slot(hours, 'h', 2.2)}
        {gap}
        {slot(minutes, 'm', 2.6)}
        {gap}
        {slot(seconds, 's', 2.25)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { alignItems: 'center' },
  days: { ...tabularDigits, fontFamily: fontFamilies.bold },
  time: { flexDirection: 'row' },
  slot: { ...tabularDigits, fontFamily: fontFamilies.semibold, textAlign: 'center' },
  // Takes no room, and keeps the units apart when the counter is read or copied as text.
  gap: { position: 'absolute', fontSize: 1 },
});
