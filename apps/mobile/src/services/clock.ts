import type { DateKey } from '@nocontact/domain';
import { dateAt } from './calendar';

export const clock = {
  now: (): number => Date.now(),
  today: (): DateKey => dateAt(clock.now()),
};
