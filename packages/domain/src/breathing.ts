export const BREATH_PHASES = ['in', 'full', 'out', 'empty'] as const;
export const BREATH_PHASE_SECONDS = 4;
export const BREATH_CYCLES = 4;

export type BreathPhase = (typeof BREATH_PHASES)[number];

export interface Breath {
  phase: BreathPhase;
  secondsLeft: number;
  /** From 1. */
  cycle: number;
  canSkip: boolean;
  finished: boolean;
}

export function breathAt(seconds: number): Breath {
  const phases = Math.floor(seconds / BREATH_PHASE_SECONDS);
  const cyclesDone = Math.floor(phases / BREATH_PHASES.length);
  return {
    phase: BREATH_PHASES[phases % BREATH_PHASES.length] ?? 'in',
    secondsLeft: BREATH_PHASE_SECONDS - (seconds % BREATH_PHASE_SECONDS),
    cycle: Math.min(cyclesDone + 1, BREATH_CYCLES),
    canSkip: cyclesDone >= 1,
    finished: cyclesDone >= BREATH_CYCLES,
  };
}
