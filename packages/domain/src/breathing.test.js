import { breathAt } from '.';

test('a cycle is four phases of four seconds', () => {
  const cycle = Array.from({ length: 16 }, (_, second) => breathAt(32 + second));
  expect(cycle.map(({ phase, secondsLeft }) => phase + secondsLeft).join(' ')).toBe(
    'in4 in3 in2 in1 full4 full3 full2 full1 out4 out3 out2 out1 empty4 empty3 empty2 empty1',
  );
});

test('it can be skipped after one cycle, and ends after four', () => {
  expect([15, 16].map((second) => breathAt(second).canSkip)).toEqual([false, true]);
  expect([63, 64].map((second) => breathAt(second).finished)).toEqual([false, true]);
});
