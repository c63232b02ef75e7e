import fc from 'fast-check';
import { codePoints, insertWords, overLimit } from '.';

test('limits count code points in any script', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(codePoints(text)).toBe([...text].length);
    }),
  );
  expect(overLimit('😀'.repeat(40), 40)).toBeUndefined();
  expect(overLimit('a'.repeat(10_001), 10_000)).toBe('1 character over the limit of 10,000');
});

test.each([
  ['|', 'hello', 'hello|'],
  ['I am|fine', 'not', 'I am not| fine'],
  ['I am | fine', 'not', 'I am not| fine'],
  ['Go|.', 'away', 'Go away|.'],
  ['我很|。', '好', '我很好|。'],
])('dictating into %j', (before, words, after) => {
  const split = (marked) => ({ text: marked.replace('|', ''), cursor: marked.indexOf('|') });
  expect(insertWords(split(before), words)).toEqual(split(after));
});
