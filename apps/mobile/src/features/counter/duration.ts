import { counted, splitElapsed } from '@nocontact/domain';

/** In the largest unit that is not zero. */
export function roughDuration(ms: number): string {
  const { days, hours, minutes } = splitElapsed(ms);
  if (days > 0) return counted(days, 'day');
  return hours > 0 ? counted(hours, 'hour') : counted(minutes, 'minute');
}
