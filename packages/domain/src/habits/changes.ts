import { type DateKey, earlier, shiftDate } from '../dates';
import { type Habit, habitTitleSchema } from '../records';
import { Refusal } from '../refusal';
import { type Day, withoutHabit } from './day';
import { activeHabits, dayOn, type Ledger, withDays } from './ledger';

export const MAX_ACTIVE_HABITS = 10;
export const HABIT_LIMIT_REASON = `Up to ${MAX_ACTIVE_HABITS} habits can be active. Switch one off to make room.`;

export interface Tick {
  habitId: string;
  date: DateKey;
  done: boolean;
}

/** Only today and yesterday can be ticked, each against its own list. */
export function applyTick(ledger: Ledger, { habitId, date, done }: Tick, today: DateKey): Ledger {
  const day = dayOn(ledger, date, today);
  const { calendar } = ledger.book;
  if (!calendar || date < shiftDate(today, -1) || !day.required.includes(habitId)) return ledger;

  const others = day.ticked.filter((id) => id !== habitId);
  const ticked = withDays(ledger, [
    [date, { ...day, ticked: done ? [...others, habitId] : others }],
  ]);
  if (date >= calendar.firstDate) return ticked;
  return { ...ticked, book: { ...ledger.book, calendar: { ...calendar, firstDate: date } } };
}

function withHabits(ledger: Ledger, habits: Habit[]): Ledger {
  const ordered = habits.map((habit, order) => ({ ...habit, order }));
  return { ...ledger, book: { ...ledger.book, habits: ordered } };
}

/** For a change to which habits are active: it holds from today on. */
function withRequirements(ledger: Ledger, habits: Habit[], today: DateKey): Ledger {
  const { book } = withHabits(ledger, habits);
  if (activeHabits(book).length > MAX_ACTIVE_HABITS) throw new Refusal(HABIT_LIMIT_REASON);
  const calendar = {
    firstDate: book.calendar?.firstDate ?? earlier(ledger.summary?.from ?? today, today),
    liveDate: today,
    frozenThrough: shiftDate(today, -1),
  };
  return { ...ledger, book: { ...book, calendar } };
}

function patched({ book }: Ledger, id: string, patch: Partial<Habit>): Habit[] {
  return book.habits.map((habit) => (habit.id === id ? { ...habit, ...patch } : habit));
}

export function addHabit(
  ledger: Ledger,
  fields: Omit<Habit, 'active' | 'order'>,
  today: DateKey,
): Ledger {
  const habit = { ...fields, title: habitTitleSchema.parse(fields.title), active: true, order: 0 };
  return withRequirements(ledger, [...ledger.book.habits, habit], today);
}

export function switchHabit(ledger: Ledger, id: string, active: boolean, today: DateKey): Ledger {
  return withRequirements(ledger, patched(ledger, id, { active }), today);
}

export function renameHabit(ledger: Ledger, id: string, title: string): Ledger {
  return withHabits(ledger, patched(ledger, id, { title: habitTitleSchema.parse(title) }));
}

export function moveHabit(ledger: Ledger, id: string, place: number): Ledger {
  const { habits } = ledger.book;
  const others = habits.filter((habit) => habit.id !== id);
  others.splice(Math.max(0, place), 0, ...habits.filter((habit) => habit.id === id));
  return withHabits(ledger, others);
}

/** Needs every page of the journey, since the habit's checks go from all of them. */
export function deleteHabit(ledger: Ledger, id: string, today: DateKey): Ledger {
  const changed = Object.values(ledger.pages)
    .flatMap((page) => Object.entries(page))
    .flatMap(([date, day]): [DateKey, Day][] => {
      const without = withoutHabit(day, id);
      return without === day ? [] : [[date, without]];
    });
  const summary = ledger.summary && {
    ...ledger.summary,
    byHabit: Object.fromEntries(
      Object.entries(ledger.summary.byHabit).filter(([habitId]) => habitId !== id),
    ),
  };
  const habits = ledger.book.habits.filter((habit) => habit.id !== id);
  return withRequirements({ ...withDays(ledger, changed), summary }, habits, today);
}
