import * as z from 'zod/mini';
import { dateIn, type DateKey, dayOfMonth, type MonthKey } from '../dates';
import { countSchema } from '../records';
import type { Day } from './day';

/** One month of days. */
export type CheckPage = Readonly<Record<DateKey, Day>>;

// One mark for each habit of the page: not on the list, missed, done, ticked but switched off.
const MARKS = '-ox+';

export const packedPageSchema = z.object({
  /** One string, so that no damaged id can be dropped and shift the marks of the others. */
  habitIds: z.string().check(z.regex(/^([0-9a-f-]{36} ?)*$/)),
  rows: z.array(
    z.tuple([
      z.int().check(z.gte(1), z.lte(31)),
      z.string().check(z.regex(/^[-ox+]*$/)),
      countSchema,
      countSchema,
    ]),
  ),
});

export type PackedPage = z.infer<typeof packedPageSchema>;

function markOf(day: Day, id: string): string {
  const ticked = day.ticked.includes(id);
  return MARKS.charAt(day.required.includes(id) ? 1 + Number(ticked) : 3 * Number(ticked));
}

export function packPage(page: CheckPage): PackedPage {
  const ids = [...new Set(Object.values(page).flatMap((day) => [...day.required, ...day.ticked]))];
  return {
    habitIds: ids.join(' '),
    rows: Object.entries(page).map(([date, day]) => [
      dayOfMonth(date),
      ids.map((id) => markOf(day, id)).join(''),
      day.goneDone,
      day.goneMissed,
    ]),
  };
}

export function unpackPage(month: MonthKey, { habitIds, rows }: PackedPage): CheckPage {
  const ids = habitIds.split(' ');
  const page: Record<DateKey, Day> = {};
  for (const [day, marks, goneDone, goneMissed] of rows) {
    page[dateIn(month, day)] = {
      required: ids.filter((_, column) => marks[column] === 'o' || marks[column] === 'x'),
      ticked: ids.filter((_, column) => marks[column] === 'x' || marks[column] === '+'),
      goneDone,
      goneMissed,
    };
  }
  return page;
}
