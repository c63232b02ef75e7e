import type { Journey, Reset } from './records';

export interface Attempt {
  start: number;
  end: number;
  /** The reset that ended it; the current attempt has none. */
  reset?: Reset;
}

export function lengthOf({ start, end }: Attempt): number {
  return end - start;
}

/** Oldest first; the last one is the current attempt. */
export function attemptsOf({ resets, startAt }: Journey, now: number): Attempt[] {
  const spanning = (start: number, end: number) => ({ start, end: Math.max(start, end) });
  const past = resets.map((reset, index) => {
    const nextStart = Date.parse(resets[index + 1]?.previousStartAt ?? startAt);
    const end = Math.min(Date.parse(reset.at), nextStart);
    return { ...spanning(Date.parse(reset.previousStartAt), end), reset };
  });
  return [...past, spanning(Date.parse(startAt), now)];
}

export function longestOf(attempts: Attempt[]): number {
  return attempts.reduce((longest, attempt) => Math.max(longest, lengthOf(attempt)), 0);
}

/** Time that several attempts cover counts once. */
export function totalOf(attempts: Attempt[]): number {
  let total = 0;
  let coveredUntil = -Infinity;
  for (const { start, end } of [...attempts].sort((a, b) => a.start - b.start)) {
    total += Math.max(0, end - Math.max(start, coveredUntil));
    coveredUntil = Math.max(coveredUntil, end);
  }
  return total;
}
