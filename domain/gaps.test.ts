import fc from 'fast-check';
import { paragraphsOf, sentenceAround } from './gaps';

test('splitting at gaps loses no text', () => {
  const part = fc.oneof(
    fc.stringMatching(/^[a-z.<>&$]{1,8}$/),
    fc.constantFrom('___', '[1]', '[12]'),
  );
  fc.assert(
    fc.property(fc.array(part, { minLength: 1 }), (parts) => {
      const [segments] = paragraphsOf(parts.join(' '));
      const rebuilt = segments.map((s) => s.text ?? (s.gap ? `[${s.gap}]` : '___')).join('');
      expect(rebuilt).toBe(parts.join(' '));
    }),
  );
});

test("a gap's sentence hides the other gaps, and a missing sentence brings the one before it", () => {
  const text = 'It rained. We [1] in and [2] tea. [3] Then we left.';
  expect(sentenceAround(text, 2)).toBe('We … in and ___ tea.');
  expect(sentenceAround(text, 3)).toBe('We … in and … tea. ___ Then we left.');
});
