import fc from 'fast-check';
import { isAccepted } from '@/domain/matching/match';
import { shortForms } from './short-forms';

const words = 'we they it are will have do not cannot seen go really'.split(' ');

test('a short form that the check asks for is one that the matcher reads as the full form', () => {
  let asked = 0;
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { minLength: 1, maxLength: 4 }), (parts) => {
      const answer = parts.join(' ');
      // Before a pronoun the matcher takes n't for the start of a question.
      fc.pre(!/not (we|they|it)/.test(answer));
      for (const short of shortForms('Well, they ___ there.', answer)) {
        asked += 1;
        expect(isAccepted({ answers: [short] }, answer)).toBe(true);
      }
    }),
  );
  expect(asked).toBeGreaterThan(30);
});
