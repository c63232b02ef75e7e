import type { Habit } from '../records';
import type { Day } from './day';
import type { HabitBook } from './ledger';

export interface ChecklistItem {
  /** Missing when the habit has been deleted since. */
  habit?: Habit;
  done: boolean;
}

export function checklistOf({ habits }: HabitBook, day: Day): ChecklistItem[] {
  const listed = habits.filter((habit) => day.required.includes(habit.id));
  const unknown = day.required.filter((id) => !listed.some((habit) => habit.id === id));
  return [
    ...listed.map((habit) => ({ habit, done: day.ticked.includes(habit.id) })),
    ...unknown.map((id) => ({ done: day.ticked.includes(id) })),
    ...Array.from({ length: day.goneDone }, () => ({ done: true })),
    ...Array.from({ length: day.goneMissed }, () => ({ done: false })),
  ];
}
