import type { DayResult, DayStatus } from '@nocontact/domain';
import { type Colors, mix, type Tones } from '@/theme';

export function dayFills(tones: Tones, { sunken, card }: Colors): Record<DayResult, string> {
  return {
    complete: tones.mark,
    partial: tones.half,
    missed: sunken,
    none: mix(card, sunken, 0.4),
  };
}

export function describeDay({ done, required, result }: DayStatus): string {
  return result === 'none' ? 'no habits' : `${result}, ${done} of ${required}`;
}
