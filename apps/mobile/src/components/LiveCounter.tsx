import { levelAt, nextLevelLine, ringFill, splitElapsed } from '@nocontact/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useElapsed } from '@/services/useClock';
import { Digits, spokenTime } from './Digits';
import { INNER_SHARE } from './ring/geometry';
import { Emblem, Ring } from './ring/Ring';

interface LiveCounterProps {
  startAt: string;
}

/** The only part of a screen that renders every second. */
export function LiveCounter({ startAt }: LiveCounterProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(320, width - 48, Math.max(240, height * 0.34)));
  const ms = useElapsed(startAt, 1000);
  const elapsed = splitElapsed(ms);
  const level = levelAt(elapsed.days);
  const fill = ringFill(ms);
  const sentence = `${spokenTime(elapsed)} without contact, at ${level.name}, with the ring ${Math.floor(fill * 100)}% full; ${nextLevelLine(elapsed.days)}.`;

  return (
    <View accessible role="timer" aria-label={sentence} style={styles.counter}>
      <Ring level={level} fill={fill} size={size} live>
        <View aria-hidden style={[styles.inside, { paddingBottom: size * 0.03 }]}>
          <Emblem level={level} size={size * 0.09} />
          <Digits elapsed={elapsed} width={size * INNER_SHARE} />
        </View>
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { alignSelf: 'center' },
  inside: { alignItems: 'center' },
});
