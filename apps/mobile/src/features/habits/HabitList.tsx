import { counted, type Habit } from '@nocontact/domain';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { paths } from '@/components/navigation';
import { Tap } from '@/components/Tap';
import { Toggle } from '@/components/Toggle';
import { habitActions } from '@/store/habits';
import { saved } from '@/store/toast';
import type { HabitState } from '@/store/useLedger';
import { space } from '@/theme';
import { type Drag, SortableRow } from './SortableRow';
import { Starters } from './Starters';

interface HabitListProps {
  state: HabitState;
}

function runLine({ active }: Habit, run = 0): string {
  if (!active) return 'Inactive';
  return run > 0 ? `${counted(run, 'day')} in a row` : 'Ready when you are';
}

export function HabitList({ state: { journeyId, ledger, streaks } }: HabitListProps): ReactElement {
  const { habits } = ledger.book;
  const drag = useSharedValue<Drag | null>(null);
  const heights = useSharedValue<number[]>([]);
  const heightById = useRef(new Map<string, number>());

  function shareHeights() {
    heights.value = habits.map(({ id }) => heightById.current.get(id) ?? 0);
  }
  useEffect(shareHeights);

  return (
    <Card style={styles.card}>
      {habits.map((habit, index) => (
        <SortableRow
          key={habit.id}
          name={habit.title}
          index={index}
          count={habits.length}
          drag={drag}
          heights={heights}
          onHeight={(height) => {
            heightById.current.set(habit.id, height);
            shareHeights();
          }}
          onMove={(place) => void saved(habitActions.move(journeyId, habit.id, place))}
        >
          <Tap
            accessibilityHint="Opens its calendar, to rename or delete it"
            onPress={() => router.push(paths.habit(journeyId, habit.id))}
            style={styles.words}
          >
            <AppText variant="strong">{habit.title}</AppText>
            <AppText variant="note" tone="muted">
              {runLine(habit, streaks?.byHabit[habit.id]?.run)}
            </AppText>
          </Tap>
          <Toggle
            label={habit.title}
            on={habit.active}
            onChange={(on) => void saved(habitActions.setActive(journeyId, habit.id, on))}
          />
        </SortableRow>
      ))}
      <Starters journeyId={journeyId} habits={habits} style={styles.starters} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  words: { flex: 1, paddingVertical: space.md, paddingRight: space.sm },
  starters: { padding: space.lg },
});
