import { activeHabits, HABIT_LIMIT_REASON, MAX_ACTIVE_HABITS } from '@nocontact/domain';
import { type ReactElement, useState } from 'react';
import { IconButton } from '@/components/Button';
import { type JourneyProps, JourneyScreen } from '@/components/JourneyScreen';
import { SectionTitle } from '@/components/SectionTitle';
import { useToday } from '@/services/useClock';
import { showToast } from '@/store/toast';
import { type HabitState, useHabitState } from '@/store/useLedger';
import { accentHue, type Hue } from '@/theme';
import { HabitCalendar } from './HabitCalendar';
import { HabitList } from './HabitList';
import { HabitSheet } from './HabitSheet';
import { ProgressCard } from './ProgressCard';

export function HabitsScreen({ journey }: JourneyProps): ReactElement {
  const state = useHabitState(journey.id, useToday());
  const [adding, setAdding] = useState(false);
  const active = state ? activeHabits(state.ledger.book).length : 0;
  const add = () => (active >= MAX_ACTIVE_HABITS ? showToast(HABIT_LIMIT_REASON) : setAdding(true));

  return (
    <>
      <JourneyScreen
        journey={journey}
        title="Habits"
        action={<IconButton label="Add habit" icon="add" onPress={add} />}
      >
        {state && <Sections state={state} hue={accentHue(journey.color)} active={active} />}
      </JourneyScreen>
      <HabitSheet journeyId={journey.id} open={adding} onClose={() => setAdding(false)} />
    </>
  );
}

interface SectionsProps {
  state: HabitState;
  hue: Hue;
  active: number;
}

function Sections({ state, hue, active }: SectionsProps) {
  // A newcomer sees the starters first, and they stay put while being picked.
  const [isNew] = useState(state.ledger.book.habits.length === 0);
  const progress = <ProgressCard state={state} hue={hue} />;
  return (
    <>
      {!isNew && progress}
      <SectionTitle title="Your habits" aside={`${active} of ${MAX_ACTIVE_HABITS} active`} />
      <HabitList state={state} />
      {isNew && progress}
      <SectionTitle title="Calendar" aside="Tap a day to see it" />
      <HabitCalendar state={state} hue={hue} />
    </>
  );
}
