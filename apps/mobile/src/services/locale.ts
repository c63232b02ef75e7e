import { type DateKey, dateIn, type MonthKey } from '@nocontact/domain';
import { getLocales } from 'expo-localization';
import { systemCalendar } from './calendar';
import { formatter } from './formatters';

const locale = getLocales()[0].languageTag;

function ofInstant(time: number, options: Intl.DateTimeFormatOptions): string {
  return formatter(locale, { ...options, timeZone: systemCalendar().timeZone ?? undefined }).format(
    time,
  );
}

// A date key belongs to no zone, and the month grids that show it are Gregorian.
function ofDate(date: DateKey, options: Intl.DateTimeFormatOptions): string {
  return formatter(locale, { ...options, calendar: 'gregory', timeZone: 'UTC' }).format(
    Date.parse(date),
  );
}

export const format = {
  date: (time: number): string =>
    ofInstant(time, { year: 'numeric', month: 'short', day: 'numeric' }),
  time(time: number): string {
    const { uses24hourClock } = systemCalendar();
    const hourCycle = uses24hourClock === null ? undefined : uses24hourClock ? 'h23' : 'h12';
    return ofInstant(time, { hour: 'numeric', minute: '2-digit', hourCycle });
  },
  day: (date: DateKey): string =>
    ofDate(date, { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' }),
  month: (month: MonthKey): string => ofDate(dateIn(month, 1), { year: 'numeric', month: 'long' }),
  weekday: (date: DateKey): string => ofDate(date, { weekday: 'long' }),
  weekdayLetter: (date: DateKey): string => ofDate(date, { weekday: 'narrow' }),
};
