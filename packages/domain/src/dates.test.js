import fc from 'fast-check';
import { datesBetween, DAY_MS, isDateKey, monthGrid, recentWeeks, shiftDate, weekdayOf } from '.';

// Summer time, a half-hour shift, and three zones whose clocks skip midnight.
const ZONES = [
  'Europe/Berlin',
  'Australia/Lord_Howe',
  'America/Santiago',
  'America/Havana',
  'Asia/Beirut',
];
const inUtc = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);

test.each(ZONES)('in %s, three years pass one date at a time', (zone) => {
  globalThis.setZone(zone);
  const expected = Array.from({ length: 1100 }, (_, index) => inUtc(19_400 + index));
  expect(datesBetween(expected[0], expected.at(-1))).toEqual(expected);
  expect(expected.slice(0, -1).map((date) => shiftDate(date, 1))).toEqual(expected.slice(1));
  expect(expected.slice(1).map((date) => shiftDate(date, -1))).toEqual(expected.slice(0, -1));
});

test('S2: the month in which summer time ends has 31 days, the last a Friday', () => {
  globalThis.setZone('Europe/Berlin');
  const weeks = monthGrid('2025-10', 1);
  expect(new Set(weeks.flat().filter(Boolean)).size).toBe(31);
  expect(weeks.at(-1).indexOf('2025-10-31')).toBe(4);
});

test('every date stands under its weekday, whichever day starts the week', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 30_000 }), fc.nat(6), (day, firstWeekday) => {
      const today = inUtc(day);
      const recent = recentWeeks(today, 4, firstWeekday);
      expect(recent).toHaveLength(4);
      expect(recent.flat().filter(Boolean).at(-1)).toBe(today);
      expect(weekdayOf(today)).toBe(new Date(day * DAY_MS).getUTCDay());
      const misplaced = [...recent, ...monthGrid(today.slice(0, 7), firstWeekday)].flatMap((week) =>
        week.filter((date, place) => date && weekdayOf(date) !== (firstWeekday + place) % 7),
      );
      expect(misplaced).toEqual([]);
    }),
  );
});

test('only real dates are date keys', () => {
  const texts = ['2024-02-29', '2023-02-29', '2024-13-01', 'today', ''];
  expect(texts.filter(isDateKey)).toEqual(['2024-02-29']);
});
