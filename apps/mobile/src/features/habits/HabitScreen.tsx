import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Confirm } from '@/components/Confirm';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { goBack, paths } from '@/components/navigation';
import { NotFound } from '@/components/NotFound';
import { Row, RowGroup } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { Stats } from '@/components/Stats';
import { useToday } from '@/services/useClock';
import { habitActions } from '@/store/habits';
import { saved } from '@/store/toast';
import { useHabitState } from '@/store/useLedger';
import { accentHue } from '@/theme';
import { HabitCalendar } from './HabitCalendar';
import { HabitSheet } from './HabitSheet';
import { runStats } from './ProgressCard';

export function HabitScreen({ journey }: JourneyProps): ReactElement {
  const { habitId } = useLocalSearchParams<{ habitId: string }>();
  const state = useHabitState(journey.id, useToday());
  const [sheet, setSheet] = useState<'rename' | 'delete'>();
  const parent = paths.habits(journey.id);
  const habit = state?.ledger.book.habits.find(({ id }) => id === habitId);
  if (!state) return <Screen />;
  if (!habit) return <NotFound thing="habit" parent={parent} parentName="your habits" />;

  const close = () => setSheet(undefined);
  return (
    <>
      <JourneyScreen journey={journey} title="Habit" parent={parent}>
        <Card>
          <AppText heading={2} variant="section" centered>
            {habit.title}
          </AppText>
          <Stats items={runStats(state.streaks?.byHabit[habit.id], 'run')} />
        </Card>
        <RowGroup>
          <Row icon="pencil-outline" title="Rename" onPress={() => setSheet('rename')} />
          <Row danger icon="trash-outline" title="Delete" onPress={() => setSheet('delete')} />
        </RowGroup>
        <HabitCalendar state={state} hue={accentHue(journey.color)} habitId={habit.id} />
      </JourneyScreen>
      <HabitSheet journeyId={journey.id} habit={habit} open={sheet === 'rename'} onClose={close} />
      <Confirm
        open={sheet === 'delete'}
        danger
        title="Delete this habit?"
        message="Its name, ticks and calendar go for good. Past days keep their results, so your streak stays as it is. To pause it instead, switch it off."
        confirmLabel="Delete"
        onConfirm={() => {
          goBack(parent);
          void saved(habitActions.delete(journey.id, habit.id));
        }}
        onClose={close}
      />
    </>
  );
}
