import {
  type DateKey,
  datesBetween,
  earlier,
  later,
  type MonthKey,
  monthsBetween,
  shiftDate,
} from '../dates';
import { statusOf } from './day';
import { type HabitBook, type Ledger, liveDay, storedDay, type Summary, withDays } from './ledger';
import { summarise } from './streaks';

// A clock that jumps decades ahead must not write decades of rows. Older skipped days stay
// blank, which breaks a streak just as a missed day does.
const MOST_SKIPPED_DAYS = 366;
const WEEK_STRIP_DAYS = 7;

function stillValid(summary: Summary | null, today: DateKey): Summary | null {
  return summary && summary.through < shiftDate(today, -1) ? summary : null;
}

/** The months that `settle` needs, and that cover the last seven days. */
export function monthsToSettle(
  { calendar }: HabitBook,
  summary: Summary | null,
  today: DateKey,
): MonthKey[] {
  const starts = [
    shiftDate(today, 1 - WEEK_STRIP_DAYS),
    calendar?.liveDate ?? today,
    stillValid(summary, today)?.through ?? calendar?.firstDate ?? today,
  ];
  return monthsBetween(starts.reduce(earlier), today);
}

function freezeEndedDays(ledger: Ledger, today: DateKey): Ledger {
  const { calendar } = ledger.book;
  if (!calendar || calendar.liveDate === today) return ledger;
  const { liveDate, frozenThrough } = calendar;
  const yesterday = shiftDate(today, -1);

  // A clock that was wrongly set back passes over lived days when it is put right.
  const wasLived = (date: DateKey) =>
    date <= frozenThrough && statusOf(storedDay(ledger, date)).done > 0;
  const firstSkipped = later(shiftDate(liveDate, 1), shiftDate(today, -MOST_SKIPPED_DAYS));
  const skipped = datesBetween(firstSkipped, yesterday).filter((date) => !wasLived(date));
  const ended = liveDate < today ? [liveDate, ...skipped] : [];

  return {
    ...withDays(
      ledger,
      ended.map((date) => [date, liveDay(ledger, date)]),
    ),
    book: {
      ...ledger.book,
      calendar: { ...calendar, liveDate: today, frozenThrough: later(frozenThrough, yesterday) },
    },
  };
}

/**
 * Does what would have happened at each midnight since the ledger was last written. Everything
 * that reads or changes a ledger takes a settled one. Parts that need no change keep their identity.
 */
export function settle(ledger: Ledger, today: DateKey): Ledger {
  const frozen = freezeEndedDays(ledger, today);
  const summary = summarise(frozen, stillValid(ledger.summary, today), shiftDate(today, -2));
  return { ...frozen, summary };
}
