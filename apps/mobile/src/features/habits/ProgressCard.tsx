import {
  counted,
  monthsBetween,
  recentCompletion,
  type Runs,
  shiftDate,
  withCommas,
} from '@nocontact/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { HeatMap } from '@/components/HeatMap';
import { type Stat, Stats } from '@/components/Stats';
import { type HabitState, useHistory } from '@/store/useLedger';
import { type Hue, tonesOf, useColors } from '@/theme';
import { dayFills } from './dayLooks';
import { useHeatWeeks } from './useHeatWeeks';

interface ProgressCardProps {
  state: HabitState;
  hue: Hue;
}

const UNKNOWN = '–';

export function ProgressCard({ state, hue }: ProgressCardProps): ReactElement {
  const colors = useColors();
  const { today, streaks } = state;
  const { weeks } = useHeatWeeks(state);
  const lastMonth = useHistory(state, monthsBetween(shiftDate(today, -29), today));
  const share = lastMonth && streaks && recentCompletion(lastMonth, today);
  const complete = weeks.flat().filter((result) => result === 'complete').length;

  return (
    <Card>
      <Stats
        items={[
          ...runStats(streaks?.all, 'streak'),
          {
            label: 'Last 30 days',
            value: share === undefined ? UNKNOWN : `${Math.round(share * 100)}%`,
          },
        ]}
      />
      <View
        accessible
        role="img"
        aria-label={`${counted(complete, 'complete day')} in the last ${weeks.length} weeks`}
      >
        <HeatMap
          weeks={weeks}
          fills={dayFills(tonesOf(hue, colors), colors)}
          gap={3}
          cellRadius={4}
        />
      </View>
    </Card>
  );
}

export function runStats(runs: Runs | undefined, noun: 'streak' | 'run'): Stat[] {
  const shown = (days?: number) => (days === undefined ? UNKNOWN : withCommas(days));
  return [
    { label: `Current ${noun}`, value: shown(runs?.run), testID: `current-${noun}` },
    { label: `Best ${noun}`, value: shown(runs?.best), testID: `best-${noun}` },
  ];
}
