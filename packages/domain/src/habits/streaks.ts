import { type DateKey, datesBetween, later, shiftDate } from '../dates';
import { type Day, doneOn, statusOf } from './day';
import { dayOn, type Ledger, type Runs, storedDay, type Summary } from './ledger';

export type Streaks = Pick<Summary, 'all' | 'byHabit'>;

export const NO_RUNS: Runs = { run: 0, best: 0 };
const NO_STREAKS: Streaks = { all: NO_RUNS, byHabit: {} };

/** A day that is not over yet can lengthen a run but not break it. */
function extend(runs: Runs, counts: boolean, over: boolean): Runs {
  if (counts) return { run: runs.run + 1, best: Math.max(runs.best, runs.run + 1) };
  return over ? { run: 0, best: runs.best } : runs;
}

function afterDay({ book }: Ledger, streaks: Streaks, day: Day, over: boolean): Streaks {
  const done = doneOn(day);
  const byHabit: Streaks['byHabit'] = {};
  for (const { id } of book.habits) {
    byHabit[id] = extend(streaks.byHabit[id] ?? NO_RUNS, done.includes(id), over);
  }
  return { all: extend(streaks.all, statusOf(day).result === 'complete', over), byHabit };
}

/** Carries a summary forward to `through`, or builds it from the first day when there is none. */
export function summarise(ledger: Ledger, known: Summary | null, through: DateKey): Summary | null {
  if (known?.through === through) return known;
  const from = known?.from ?? ledger.book.calendar?.firstDate;
  if (!from) return null;
  const { all, byHabit } = datesBetween(known ? shiftDate(known.through, 1) : from, through).reduce(
    (streaks: Streaks, date) => afterDay(ledger, streaks, storedDay(ledger, date), true),
    known ?? NO_STREAKS,
  );
  return { from, through, all, byHabit };
}

/** Current and best runs, of the whole list and of each habit. */
export function streaksOf(ledger: Ledger, today: DateKey): Streaks {
  const yesterday = storedDay(ledger, shiftDate(today, -1));
  const untilToday = afterDay(ledger, ledger.summary ?? NO_STREAKS, yesterday, true);
  return afterDay(ledger, untilToday, dayOn(ledger, today, today), false);
}

/** The length of the streak that finishing yesterday would save, or 0. */
export function streakAtStake(ledger: Ledger, today: DateKey): number {
  const yesterday = storedDay(ledger, shiftDate(today, -1));
  const { result } = statusOf(yesterday);
  const canBeFinished = (result === 'partial' || result === 'missed') && !yesterday.goneMissed;
  return canBeFinished ? (ledger.summary?.all.run ?? 0) : 0;
}

/** The completed share of the last 30 days since the first habit. Today counts once it is done. */
export function recentCompletion(ledger: Ledger, today: DateKey): number | undefined {
  const first = later(shiftDate(today, -29), ledger.book.calendar?.firstDate ?? today);
  const isComplete = (date: DateKey) => statusOf(dayOn(ledger, date, today)).result === 'complete';
  const dates = datesBetween(first, today).filter((date) => date < today || isComplete(date));
  return dates.length > 0 ? dates.filter(isComplete).length / dates.length : undefined;
}
