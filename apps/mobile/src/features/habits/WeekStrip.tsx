import { datesBetween, dayOn, type DayStatus, shiftDate, statusOf } from '@nocontact/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { format } from '@/services/locale';
import type { HabitState } from '@/store/useLedger';
import { type Hue, radius, space, tonesOf, useColors } from '@/theme';
import { describeDay } from './dayLooks';

interface WeekStripProps {
  state: HabitState;
  shownDate: string;
  hue: Hue;
}

export function WeekStrip({
  state: { ledger, today },
  shownDate,
  hue,
}: WeekStripProps): ReactElement {
  return (
    <View role="group" aria-label="Last seven days" style={styles.strip}>
      {datesBetween(shiftDate(today, -6), today).map((date) => (
        <StripDay
          key={date}
          date={date}
          shown={date === shownDate}
          hue={hue}
          {...statusOf(dayOn(ledger, date, today))}
        />
      ))}
    </View>
  );
}

interface StripDayProps extends DayStatus {
  date: string;
  shown: boolean;
  hue: Hue;
}

const StripDay = memo(function StripDay({ date, shown, hue, ...status }: StripDayProps) {
  const colors = useColors();
  const { solid, mark, onSolid, half } = tonesOf(hue, colors);
  const complete = status.result === 'complete';
  const dot = {
    backgroundColor: complete ? mark : colors.sunken,
    opacity: status.result === 'none' && !shown ? 0.5 : 1,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`${format.weekday(date)}: ${describeDay(status)}`}
      style={styles.day}
    >
      <AppText variant="caption" color={shown ? solid : colors.muted}>
        {format.weekdayLetter(date)}
      </AppText>
      <View style={[styles.dot, dot]}>
        {status.result === 'partial' && (
          <View
            style={[
              styles.level,
              { backgroundColor: half, height: `${(100 * status.done) / status.required}%` },
            ]}
          />
        )}
        {shown && <View style={[styles.rim, { borderColor: mark }]} />}
        {complete && <Icon name="checkmark" size={16} color={onSolid} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: space.xs },
  dot: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  level: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  rim: { ...StyleSheet.absoluteFill, borderRadius: radius.pill, borderWidth: 2 },
});
