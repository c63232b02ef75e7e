import {
  addHabit,
  applyTick,
  deleteHabit,
  EMPTY_BOOK,
  recentCompletion,
  settle,
  shiftDate,
  streakAtStake,
  streaksOf,
  switchHabit,
} from '..';

const FIRST = '2026-01-01';
const day = (offset) => shiftDate(FIRST, offset);
const add = (ledger, id, today) => addHabit(ledger, { id, title: id }, today);

/** One string a day, naming the habits of "ab" that were ticked. The last day is today. */
function live(...days) {
  let ledger = { book: EMPTY_BOOK, summary: null, pages: {} };
  ledger = add(add(ledger, 'a', FIRST), 'b', FIRST);
  days.forEach((ticks, offset) => {
    ledger = settle(ledger, day(offset));
    for (const habitId of ticks) {
      ledger = applyTick(ledger, { habitId, date: day(offset), done: true }, day(offset));
    }
  });
  return [ledger, day(days.length - 1)];
}

test('the list and each habit keep their own current and best run', () => {
  expect(streaksOf(...live('ab', 'ab', 'ab', 'a', 'ab', 'a'))).toEqual({
    all: { run: 1, best: 3 },
    byHabit: { a: { run: 6, best: 6 }, b: { run: 1, best: 3 } },
  });
});

test('a day with every habit switched off breaks the streak', () => {
  const [ledger, today] = live('ab', 'ab', '');
  const off = switchHabit(switchHabit(ledger, 'a', false, today), 'b', false, today);
  expect(streaksOf(off, today).all.run).toBe(2);
  expect(streaksOf(settle(off, day(3)), day(3)).all).toEqual({ run: 0, best: 2 });
});

test('the day before yesterday can no longer be ticked', () => {
  const [ledger, today] = live('a', 'ab', '');
  expect(applyTick(ledger, { habitId: 'b', date: FIRST, done: true }, today)).toBe(ledger);
});

test('a streak is at stake only while yesterday can still be finished', () => {
  const [ledger, today] = live('ab', 'ab', 'a', '');
  expect(streakAtStake(ledger, today)).toBe(2);
  expect(streakAtStake(deleteHabit(ledger, 'b', today), today)).toBe(0);
  expect(streakAtStake(...live('ab', 'ab', 'ab', ''))).toBe(0);
});

test('the 30-day share starts at the first habit, and today counts once it is done', () => {
  expect(recentCompletion(...live('a'))).toBeUndefined();
  expect(recentCompletion(...live('ab', '', 'a'))).toBe(1 / 2);
  expect(recentCompletion(...live('ab', '', 'ab'))).toBe(2 / 3);
  expect(recentCompletion(...live('', '', ...Array(30).fill('ab')))).toBe(1);
});

test.each(['1970-01-01', '2099-01-01'])('a clock that reads %s costs no history', (wrongDate) => {
  const [ledger, today] = live('ab', 'ab', 'ab');
  const withNewHabit = add(ledger, 'c', today);
  const wrong = settle(withNewHabit, wrongDate);
  expect(Object.keys(wrong.pages).length).toBeLessThan(16);
  expect(streaksOf(settle(wrong, today), today)).toEqual(streaksOf(withNewHabit, today));
});

test('an eleventh active habit is refused, and inactive ones do not count', () => {
  const ten = [...'cdefghij'].reduce((ledger, id) => add(ledger, id, FIRST), live('')[0]);
  expect(() => add(ten, 'k', FIRST)).toThrow('Up to 10 habits can be active');
  const swapped = add(switchHabit(ten, 'a', false, FIRST), 'k', FIRST);
  expect(() => switchHabit(swapped, 'a', true, FIRST)).toThrow('Up to 10 habits can be active');
});
