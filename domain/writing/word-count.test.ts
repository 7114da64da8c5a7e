import fc from 'fast-check';
import { countEssayWords, fitOf } from './word-count';

test.each([
  ['', 0],
  [' \n\t ', 0],
  ['Hi Tom,\n\nHow are you?', 5],
  ["I'm sure she doesn’t know", 5],
  ['a well-known ten-year-old singer', 4],
  ['It costs 20 zł – really !', 5],
  ['red,green,blue', 1],
  ['See you soon,\nXYZ', 3],
  ['Love, xyz.', 1],
  ['Great :) :D ;-P xD <3 😀 ❤️', 1],
  ['Great:D', 1],
  ['(too) to do, so', 4],
])('%j has %i words', (text, words) => {
  expect(countEssayWords(text)).toBe(words);
});

test('spacing, emoticons and the signature never change the count', () => {
  const word = fc.constantFrom('I', "don't", 'e-mail', 'Kraków', '14', 'box,', 'OK!');
  const filler = fc.constantFrom(' ', '\n\n', '\u00a0', ' :D ', ' - ', ' 🙂 ', '\nXYZ\n');
  fc.assert(
    fc.property(fc.array(fc.tuple(word, filler)), (pairs) => {
      expect(countEssayWords(pairs.flat().join(''))).toBe(pairs.length);
    }),
  );
});

test('both ends of the range are within it', () => {
  const fits = [49, 50, 120, 121].map((words) => fitOf(words, { minWords: 50, maxWords: 120 }));
  expect(fits).toEqual(['short', 'within', 'within', 'long']);
});
