import fc from 'fast-check';
import {
  achievementsOf,
  DAY_MS,
  elapsedMs,
  levelAt,
  MILESTONES,
  nextLevelLine,
  ringFill,
  splitElapsed,
  toInstant,
  wholeDays,
} from '.';

const TABLE = [
  [1, 'The First Step'],
  [3, 'The Hold'],
  [7, 'The Silence'],
  [14, 'The Clarity'],
  [30, 'The Freedom'],
  [60, 'The Distance'],
  [90, 'The Crown'],
  [180, 'The Horizon'],
  [365, 'Unbreakable'],
];

const nearBoundary = fc
  .tuple(fc.constantFrom(...TABLE), fc.integer({ min: -2000, max: 2000 }))
  .map(([[days], offset]) => days * DAY_MS + offset);
const anyElapsed = fc.oneof(nearBoundary, fc.integer({ min: 0, max: 400 * DAY_MS }));

test.each(TABLE.map((row, index) => [...row, TABLE[index - 1]?.[1] ?? 'Day 0']))(
  'day %i brings %s, and not a millisecond sooner',
  (days, name, before) => {
    expect(levelAt(wholeDays(days * DAY_MS)).name).toBe(name);
    expect(levelAt(wholeDays(days * DAY_MS - 1)).name).toBe(before);
    expect(nextLevelLine(days - 1)).toBe(`${name}, 1 day left`);
    expect(ringFill(days * DAY_MS - 1)).toBeCloseTo(1, 6);
    expect(ringFill(days * DAY_MS)).toBe(days === 365 ? 1 : 0);
  },
);

test('C1: a night is not a day', () => {
  const ms = elapsedMs('2023-03-05T23:20:00.000Z', Date.parse('2023-03-06T09:00:00Z'));
  expect(splitElapsed(ms)).toEqual({ days: 0, hours: 9, minutes: 40, seconds: 0 });
  expect(ringFill(ms)).toBeCloseTo(0.403, 3);
});

test('the parts of the counter add up to the elapsed seconds', () => {
  fc.assert(
    fc.property(anyElapsed, (ms) => {
      const { days, hours, minutes, seconds } = splitElapsed(ms);
      expect(((days * 24 + hours) * 60 + minutes) * 60 + seconds).toBe(Math.floor(ms / 1000));
      expect(hours < 24 && minutes < 60 && seconds < 60).toBe(true);
    }),
  );
});

test('the ring and the days left agree about where the next level is', () => {
  fc.assert(
    fc.property(anyElapsed, (ms) => {
      const days = wholeDays(ms);
      const next = TABLE.find(([at]) => ms < at * DAY_MS);
      if (!next) {
        expect([ringFill(ms), nextLevelLine(days)]).toEqual([1, 'Every level is reached']);
        return;
      }
      const from = levelAt(days).days;
      expect((from + ringFill(ms) * (next[0] - from)) * DAY_MS).toBeCloseTo(ms, 1);
      expect(nextLevelLine(days)).toMatch(`${next[1]}, ${Math.ceil(next[0] - ms / DAY_MS)} day`);
    }),
  );
});

test('wherever the clock is set, exactly the levels whose date has come are unlocked', () => {
  const start = Date.parse('2025-03-29T23:30:00Z');
  const offset = fc.oneof(anyElapsed, fc.integer({ min: -400 * DAY_MS, max: 0 }));
  fc.assert(
    fc.property(offset, fc.constantFrom('Europe/Berlin', 'Australia/Lord_Howe'), (ms, zone) => {
      globalThis.setZone(zone);
      const elapsed = elapsedMs(toInstant(start), start + ms);
      expect(elapsed).toBe(Math.max(0, ms));
      achievementsOf(toInstant(start), wholeDays(elapsed)).forEach(({ at, unlocked }, index) => {
        expect(at).toBe(start + MILESTONES[index].days * DAY_MS);
        expect(unlocked).toBe(at <= start + ms);
      });
    }),
  );
});
