import {
  type Achievement,
  achievementsOf,
  counted,
  DAY_ZERO,
  levelAt,
  MILESTONES,
  nextLevelLine,
  wordsFor,
} from '@nocontact/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { Ring } from '@/components/ring/Ring';
import { format } from '@/services/locale';
import { useDaysSince } from '@/services/useClock';
import { lookOf, radius, space, tonesOf, useColors } from '@/theme';

const MEDAL = 64;

export function AchievementsScreen({ journey }: JourneyProps): ReactElement {
  const days = useDaysSince(journey.startAt);
  const level = levelAt(days);
  return (
    <JourneyScreen journey={journey} title="Achievements" reading>
      <AppText tone="muted" centered>
        {level === DAY_ZERO ? wordsFor(level).meaning : `${counted(days, 'day')} so far.`}{' '}
        {nextLevelLine(days)}.
      </AppText>
      <Card role="list" style={styles.path}>
        {achievementsOf(journey.startAt, days).map((achievement) => (
          <Step
            key={achievement.milestone.days}
            achievement={achievement}
            current={achievement.milestone === level}
          />
        ))}
      </Card>
    </JourneyScreen>
  );
}

interface StepProps {
  achievement: Achievement;
  current: boolean;
}

function Step({ achievement: { milestone, at, unlocked }, current }: StepProps) {
  const colors = useColors();
  const { emblem, hue } = lookOf(milestone);
  const { solid, soft, half } = tonesOf(hue, colors);
  const isLast = milestone.order === MILESTONES.length;
  return (
    <View role="listitem" accessible style={styles.step}>
      <View style={styles.rail}>
        {unlocked ? (
          <Ring level={milestone} fill={1} size={MEDAL} />
        ) : (
          <View style={[styles.locked, { backgroundColor: colors.sunken }]}>
            <Icon name={emblem} size={20} color={colors.outline} />
          </View>
        )}
        {!isLast && (
          <View
            style={[styles.line, { backgroundColor: unlocked && !current ? half : colors.line }]}
          />
        )}
      </View>
      <View style={[styles.words, isLast && styles.lastWords]}>
        <View style={styles.head}>
          <AppText variant="card" maxScale={1.4} tone={unlocked ? 'text' : 'muted'}>
            {milestone.name}
          </AppText>
          {current && (
            <View style={[styles.here, { backgroundColor: soft }]}>
              <AppText variant="caption" color={solid}>
                You are here
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="note" tone="muted">
          {wordsFor(milestone).meaning}
        </AppText>
        <AppText variant="caption" color={unlocked ? solid : colors.muted}>
          {counted(milestone.days, 'day')} · {unlocked ? 'Unlocked' : 'Yours on'} {format.date(at)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  path: { gap: 0 },
  step: { flexDirection: 'row', gap: space.md },
  rail: { width: MEDAL, alignItems: 'center' },
  locked: {
    width: MEDAL - 10,
    height: MEDAL - 10,
    margin: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: 3, borderRadius: radius.pill },
  words: { flex: 1, gap: 2, paddingTop: space.xs, paddingBottom: space.edge },
  lastWords: { paddingBottom: space.xs },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  here: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.tile,
  },
});
