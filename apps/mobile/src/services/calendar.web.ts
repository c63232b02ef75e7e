import { type DateKey, dateKey } from '@nocontact/domain';
import { type Calendar, getCalendars } from 'expo-localization';

// A browser's Date follows the zone, and is far quicker to ask than Intl.

type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

const MONDAY = 1;

let known: { offset: number; calendar: Calendar } | undefined;

export function systemCalendar(): Calendar {
  // eslint-disable-next-line no-restricted-syntax -- the clock service is built on this
  const offset = new Date().getTimezoneOffset();
  if (known?.offset !== offset) known = { offset, calendar: getCalendars()[0] };
  return known.calendar;
}

export function dateAt(time: number): DateKey {
  const date = new Date(time);
  return dateKey(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** expo-localization reads a property that browsers have since replaced with this method. */
export function firstWeekday(): number {
  const locale: LocaleWithWeek = new Intl.Locale(navigator.language);
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7;
}
