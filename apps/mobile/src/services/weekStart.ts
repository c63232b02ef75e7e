import { getCalendars } from 'expo-localization';

/** Sunday is 0. */
export function firstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? 2) - 1;
}
