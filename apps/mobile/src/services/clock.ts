import { type DateKey, dateKey } from '@nocontact/domain';
import { getCalendars } from 'expo-localization';
import { formatter } from './formatters';

export const clock = {
  now: (): number => Date.now(),

  /** Asked of the system each time: Hermes' Date keeps the old zone until the app restarts. */
  zone: (): string | undefined => getCalendars()[0].timeZone ?? undefined,

  dateAt(time: number): DateKey {
    const numeric = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
    const text = formatter('en-US', { ...numeric, timeZone: clock.zone() }).format(time);
    const [month = 0, day = 0, year = 0] = text.split('/').map(Number);
    return dateKey(year, month, day);
  },

  today: (): DateKey => clock.dateAt(clock.now()),
};
