import { dayOn, monthsBetween, recentWeeks, statusOf } from '@nocontact/domain';
import { useMemo } from 'react';
import type { HeatWeeks } from '@/components/HeatMap';
import { firstWeekday } from '@/services/calendar';
import { type HabitState, useHistory } from '@/store/useLedger';

const HEAT_WEEKS = 15;

/** The last weeks' results. Months that are still loading show as blank days. */
export function useHeatWeeks(state: HabitState): { weeks: HeatWeeks; loaded: boolean } {
  const { today } = state;
  const dates = useMemo(() => recentWeeks(today, HEAT_WEEKS, firstWeekday()), [today]);
  const history = useHistory(state, monthsBetween(dates[0]?.[0] ?? today, today));
  const weeks = dates.map((week) =>
    week.map((date) =>
      date ? statusOf(dayOn(history ?? state.ledger, date, today)).result : null,
    ),
  );
  return { weeks, loaded: history !== undefined };
}
