import {
  attemptsOf,
  counted,
  levelAt,
  longestOf,
  nextLevelLine,
  wholeDays,
} from '@nocontact/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { JourneyProps } from '@/components/JourneyScreen';
import { paths } from '@/components/navigation';
import { Tap } from '@/components/Tap';
import { clock } from '@/services/clock';
import { accentHue, radius, space, tonesOf, useColors } from '@/theme';

interface LevelLinesProps extends JourneyProps {
  days: number;
}

function recordLine(record: number, days: number): string {
  if (days > record) return 'This is your longest run yet';
  if (days === record) return `Level with your longest run: ${counted(record, 'day')}`;
  return `Your longest run, to reach again: ${counted(record, 'day')}`;
}

export function LevelLines({ journey, days }: LevelLinesProps): ReactElement {
  const colors = useColors();
  const { soft, solid } = tonesOf(accentHue(journey.color), colors);
  const record = wholeDays(longestOf(attemptsOf(journey, clock.now()).slice(0, -1)));
  return (
    <View style={styles.lines}>
      <AppText heading={2} variant="screen" centered testID="level">
        {levelAt(days).name}
      </AppText>
      <Tap
        accessibilityHint="Shows every level"
        onPress={() => router.push(paths.achievements(journey.id))}
        style={styles.next}
      >
        <AppText tone="muted" centered testID="next-level">
          {nextLevelLine(days)}
        </AppText>
        <Icon name="chevron-forward" size={15} color={colors.muted} />
      </Tap>
      {record > 0 && (
        <View style={[styles.record, { backgroundColor: soft }]}>
          <Icon name="flag" size={15} color={solid} />
          <AppText variant="note">{recordLine(record, days)}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignItems: 'center', marginTop: -space.md, marginBottom: -space.xs },
  next: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginTop: -space.sm,
  },
  record: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    marginBottom: space.xs,
    borderRadius: radius.field,
  },
});
