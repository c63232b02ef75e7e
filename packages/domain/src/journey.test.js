import fc from 'fast-check';
import {
  attemptsOf,
  createJourney,
  DAY_MS,
  editJourney,
  lengthOf,
  levelToCelebrate,
  longestOf,
  resetJourney,
  toInstant,
  totalOf,
  undoLastReset,
  withArchived,
  withMarkAtLevel,
} from '.';

const NOW = Date.parse('2026-06-17T12:00:41.250Z');
const draft = (start = null, label = 'Sam') => ({
  label,
  relationType: 'ex',
  color: '#0F766E',
  start,
});
const begun = (daysAgo) => createJourney('id', draft(NOW - daysAgo * DAY_MS), NOW);

test('an untouched start is the moment of saving, and stays so through edits', () => {
  const journey = createJourney('id', draft(), NOW);
  expect(journey.startAt).toBe('2026-06-17T12:00:41.250Z');
  expect(editJourney(journey, draft(null, ' S '), NOW + DAY_MS)).toEqual({
    ...journey,
    label: 'S',
  });
});

test.each([
  [draft(NOW + 1), "Start can't be in the future"],
  [draft(NaN), 'Enter a whole date and time'],
  [draft(null, '   '), 'Enter a name'],
  [draft(null, '😀'.repeat(42)), '2 characters over the limit of 40'],
])('a bad draft is refused with its cause (%#)', (bad, cause) => {
  expect(() => createJourney('id', bad, NOW)).toThrow(cause);
});

test('only time brings a celebration', () => {
  expect(levelToCelebrate(begun(8), 8)).toBeUndefined();
  expect(levelToCelebrate(editJourney(begun(0), draft(NOW - 8 * DAY_MS), NOW), 8)).toBeUndefined();
  expect(levelToCelebrate(undoLastReset(resetJourney(begun(8), NOW), NOW), 8)).toBeUndefined();
  expect(levelToCelebrate(withArchived(begun(0), true, NOW), 31)).toBeUndefined();
  expect(levelToCelebrate(begun(0), 31).name).toBe('The Freedom');
});

test('a wrong clock uses up no celebration', () => {
  const ahead = withMarkAtLevel(begun(7), NOW + 365 * DAY_MS);
  expect(levelToCelebrate(withMarkAtLevel(ahead, NOW), 14).name).toBe('The Clarity');
});

test('a past attempt ends where an edited start overlaps it', () => {
  const journey = editJourney(resetJourney(begun(15), NOW), draft(NOW - 3 * DAY_MS), NOW);
  expect(attemptsOf(journey, NOW).map((attempt) => lengthOf(attempt) / DAY_MS)).toEqual([12, 3]);
});

test('the total is the number of days that any attempt covers', () => {
  const day = fc.integer({ min: 0, max: 40 });
  fc.assert(
    fc.property(fc.array(fc.tuple(day, day), { maxLength: 6 }), day, (pairs, start) => {
      const resets = pairs.map(([from, to]) => ({
        previousStartAt: toInstant(from * DAY_MS),
        at: toInstant(to * DAY_MS),
      }));
      const attempts = attemptsOf({ resets, startAt: toInstant(start * DAY_MS) }, 30 * DAY_MS);
      const covered = Array.from({ length: 41 }, (_, at) => at * DAY_MS).filter((at) =>
        attempts.some(({ start, end }) => start <= at && at < end),
      );
      expect(totalOf(attempts)).toBe(covered.length * DAY_MS);
      expect(Math.min(...attempts.map(lengthOf))).toBeGreaterThanOrEqual(0);
      expect(longestOf(attempts)).toBeLessThanOrEqual(totalOf(attempts));
    }),
  );
});
