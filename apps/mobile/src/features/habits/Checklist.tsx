import {
  checklistOf,
  counted,
  dayOn,
  type DayStatus,
  shiftDate,
  statusOf,
  streakAtStake,
} from '@nocontact/domain';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { JourneyProps } from '@/components/JourneyScreen';
import { paths } from '@/components/navigation';
import { Tap } from '@/components/Tap';
import { useToday } from '@/services/useClock';
import { type HabitState, useHabitState } from '@/store/useLedger';
import { accentHue, radius, space, tonesOf, useColors } from '@/theme';
import { CheckRow } from './CheckRow';
import { DayTabs } from './DayTabs';
import { Starters } from './Starters';
import { StreakBadge } from './StreakBadge';
import { DAY_CLOSED, useTicking } from './useTicking';
import { WeekStrip } from './WeekStrip';

export function Checklist({ journey }: JourneyProps): ReactElement | null {
  const state = useHabitState(journey.id, useToday());
  // The key turns the list back to today at midnight.
  return state ? <DayCard key={state.today} journey={journey} state={state} /> : null;
}

function emptyLine({ result }: DayStatus, yesterday: boolean, hasHabits: boolean) {
  if (result !== 'none') return undefined;
  if (yesterday) return 'There were no habits yesterday, so there is nothing to tick.';
  return hasHabits ? 'Every habit is switched off. Switch one on to build a streak.' : undefined;
}

function DayCard({ journey, state }: JourneyProps & { state: HabitState }) {
  const colors = useColors();
  const hue = accentHue(journey.color);
  const { solid } = tonesOf(hue, colors);
  const { ledger, today, streaks } = state;
  const { habits } = ledger.book;
  const [yesterday, setYesterday] = useState(false);
  const date = yesterday ? shiftDate(today, -1) : today;
  const day = dayOn(ledger, date, today);
  const status = statusOf(day);
  const { tick, celebrations } = useTicking(state, date);
  const atStake = streaks && !journey.archived ? streakAtStake(ledger, today) : 0;
  const empty = emptyLine(status, yesterday, habits.length > 0);

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <DayTabs yesterday={yesterday} color={solid} onChange={setYesterday} />
        {streaks && <StreakBadge days={streaks.all.run} celebrations={celebrations} />}
      </View>
      {habits.length > 0 && <WeekStrip state={state} shownDate={date} hue={hue} />}
      {atStake > 0 && !yesterday && (
        <Tap
          onPress={() => setYesterday(true)}
          style={[styles.prompt, { backgroundColor: colors.warmSoft }]}
        >
          <AppText variant="note" tone="warm">
            Forgot to tick? Finish yesterday to keep your streak of {counted(atStake, 'day')}.
          </AppText>
        </Tap>
      )}
      <View style={[styles.line, styles.tallyLine, { borderColor: colors.line }]}>
        <View style={styles.tally}>
          <AppText variant="label" tone="muted">
            {status.required > 0 ? `${status.done} of ${status.required}` : 'Nothing on the list'}
          </AppText>
          {status.result === 'complete' && (
            <AppText variant="label" color={solid}>
              {DAY_CLOSED}
            </AppText>
          )}
        </View>
        <Tap
          label="Habits"
          onPress={() => router.push(paths.habits(journey.id))}
          style={styles.link}
        >
          <AppText variant="label" color={solid}>
            Habits
          </AppText>
          <Icon name="chevron-forward" size={15} color={solid} />
        </Tap>
      </View>
      <View>
        {checklistOf(ledger.book, day).map(({ habit, done }, index) => (
          <CheckRow
            key={habit?.id ?? index}
            habitId={habit?.id}
            title={habit?.title}
            done={done}
            hue={hue}
            onTick={tick}
          />
        ))}
        {empty && <AppText tone="muted">{empty}</AppText>}
        {!yesterday && streaks && <Starters journeyId={journey.id} habits={habits} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  prompt: { marginTop: space.xs, padding: space.md, borderRadius: radius.tile },
  tallyLine: { borderTopWidth: 1, marginTop: space.xs, marginBottom: -space.sm },
  tally: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
