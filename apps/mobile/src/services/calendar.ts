import { type DateKey, dateKey } from '@nocontact/domain';
import { type Calendar, getCalendars } from 'expo-localization';
import { formatter } from './formatters';

/** Asked of the system each time: Hermes' Date keeps the old zone until the app restarts. */
export function systemCalendar(): Calendar {
  return getCalendars()[0];
}

export function dateAt(time: number): DateKey {
  const numeric = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
  const timeZone = systemCalendar().timeZone ?? undefined;
  const text = formatter('en-US', { ...numeric, timeZone }).format(time);
  const [month = 0, day = 0, year = 0] = text.split('/').map(Number);
  return dateKey(year, month, day);
}

/** Sunday is 0. */
export function firstWeekday(): number {
  return (systemCalendar().firstWeekday ?? 2) - 1;
}
