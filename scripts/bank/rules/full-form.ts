import { withFullForms } from '@/domain/matching/contractions';
import { answerPositions, fillGap, opensQuestion, rewrite } from '../gap-context';
import { holdsGivenWord } from './given-word';
import { isSettled } from './is-settled';
import { eachTyped } from './rule';

/** After a noun, 's may be a possessive, so only these words and the start of the gap count. */
const AMBIGUOUS = /^(|i|you|he|she|it|we|they|that|there|here|what|where|who|how|when|why)('s|'d)$/;

function readings(word: string): string[] {
  const [, stem, ending] = AMBIGUOUS.exec(word) ?? [];
  if (!ending) return withFullForms(word).slice(1);
  // In a question, "Where'd you go?" and "What's it mean?" have a third reading.
  const verbs = ending === "'s" ? ['is', 'has', 'does'] : ['would', 'had', 'did'];
  return verbs.map((verb) => `${stem} ${verb}`.trim());
}

export const fullForm = eachTyped((item) =>
  item.answers.flatMap((answer) => {
    const gap = fillGap(item.prompt, answer);
    return answerPositions(gap).map((at) => {
      const word = gap.tokens[at] ?? '';
      if (word.endsWith("n't") && opensQuestion(gap, at)) return false;
      // The order "Don't you worry" has no full form either.
      if (word === "don't" && gap.tokens[at + 1] === 'you') return false;
      const forms = readings(word)
        .map((reading) => rewrite(gap, at, 1, reading))
        .filter((form) => holdsGivenWord(item, form));
      return (
        forms.length > 0 &&
        !forms.some((form) => isSettled(item, form)) &&
        `"${answer}" needs its full form in answers, within the word limit: "${forms.join('" or "')}"`
      );
    });
  }),
);
