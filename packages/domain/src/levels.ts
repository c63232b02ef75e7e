export const DAY_MS = 86_400_000;

export const DAY_ZERO = { order: 0, days: 0, name: 'Day 0' } as const;

export const MILESTONES = [
  { order: 1, days: 1, name: 'The First Step' },
  { order: 2, days: 3, name: 'The Hold' },
  { order: 3, days: 7, name: 'The Silence' },
  { order: 4, days: 14, name: 'The Clarity' },
  { order: 5, days: 30, name: 'The Freedom' },
  { order: 6, days: 60, name: 'The Distance' },
  { order: 7, days: 90, name: 'The Crown' },
  { order: 8, days: 180, name: 'The Horizon' },
  { order: 9, days: 365, name: 'Unbreakable' },
] as const;

export type Milestone = (typeof MILESTONES)[number];
export type Level = Milestone | typeof DAY_ZERO;

export interface Elapsed {
  days: number;
  hours: number;
  minutes: number;
  seconds: number;
}

/** Zero while the clock stands before the start. */
export function elapsedMs(startAt: string, now: number): number {
  return Math.max(0, now - Date.parse(startAt));
}

export function wholeDays(ms: number): number {
  return Math.floor(ms / DAY_MS);
}

export function splitElapsed(ms: number): Elapsed {
  const seconds = Math.floor(ms / 1000);
  return {
    days: wholeDays(ms),
    hours: Math.floor(seconds / 3600) % 24,
    minutes: Math.floor(seconds / 60) % 60,
    seconds: seconds % 60,
  };
}

export function levelAt(days: number): Level {
  return MILESTONES.filter((milestone) => milestone.days <= days).pop() ?? DAY_ZERO;
}

export function nextMilestone(days: number): Milestone | undefined {
  return MILESTONES.find((milestone) => milestone.days > days);
}

/** From 0 to 1, between the level reached and the next. */
export function ringFill(ms: number): number {
  const days = wholeDays(ms);
  const next = nextMilestone(days);
  if (!next) return 1;
  const from = levelAt(days).days * DAY_MS;
  return (ms - from) / (next.days * DAY_MS - from);
}

export interface Achievement {
  milestone: Milestone;
  /** When it was reached, or will be. */
  at: number;
  unlocked: boolean;
}

/** Derived from the start alone, so that no reset, edit or wrong clock can leave one stale. */
export function achievementsOf(startAt: string, days: number): Achievement[] {
  return MILESTONES.map((milestone) => ({
    milestone,
    at: Date.parse(startAt) + milestone.days * DAY_MS,
    unlocked: milestone.days <= days,
  }));
}
