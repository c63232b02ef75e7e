import * as z from 'zod/mini';
import { type DateKey, monthOf, type MonthKey } from '../dates';
import { countSchema, dateSchema, type Habit, habitSchema } from '../records';
import type { CheckPage } from './checkPage';
import { type Day, EMPTY_DAY } from './day';

const calendarSchema = z.object({
  /** The day of the first habit. */
  firstDate: dateSchema,
  /** The day that was today when the book was last written. It is not frozen yet. */
  liveDate: dateSchema,
  /** Days up to here were frozen since the list last changed. */
  frozenThrough: dateSchema,
});

export const habitBookSchema = z.object({
  habits: z.array(habitSchema),
  /** Null until the first habit. */
  calendar: z.nullable(calendarSchema),
});

const runsSchema = z.object({ run: countSchema, best: countSchema });

export const summarySchema = z.object({
  from: dateSchema,
  through: dateSchema,
  all: runsSchema,
  byHabit: z.record(z.string(), runsSchema),
});

export type HabitBook = z.infer<typeof habitBookSchema>;
export type Runs = z.infer<typeof runsSchema>;
/** The runs at the end of the day before yesterday. The pages can always rebuild it. */
export type Summary = z.infer<typeof summarySchema>;

export const EMPTY_BOOK: HabitBook = { habits: [], calendar: null };

/** A journey's habits, with as many months of history as the task at hand needs. */
export interface Ledger {
  book: HabitBook;
  summary: Summary | null;
  pages: Readonly<Record<MonthKey, CheckPage>>;
}

export function activeHabits(book: HabitBook): Habit[] {
  return book.habits.filter((habit) => habit.active);
}

export function storedDay({ pages }: Ledger, date: DateKey): Day {
  return pages[monthOf(date)]?.[date] ?? EMPTY_DAY;
}

/** The date's ticks, held against the habits that are active now. */
export function liveDay(ledger: Ledger, date: DateKey): Day {
  const required = activeHabits(ledger.book).map((habit) => habit.id);
  return { ...EMPTY_DAY, required, ticked: storedDay(ledger, date).ticked };
}

/** Today is live, earlier days are frozen, and later ones are ignored until they come. */
export function dayOn(ledger: Ledger, date: DateKey, today: DateKey): Day {
  if (date > today) return EMPTY_DAY;
  return date === today ? liveDay(ledger, date) : storedDay(ledger, date);
}

/** Pages without a changed day keep their identity, which is how a write finds what changed. */
export function withDays(ledger: Ledger, days: [DateKey, Day][]): Ledger {
  const pages = { ...ledger.pages };
  for (const [date, day] of days) {
    pages[monthOf(date)] = { ...pages[monthOf(date)], [date]: day };
  }
  return { ...ledger, pages };
}
