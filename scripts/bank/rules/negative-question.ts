import { withFullForms } from '@/domain/matching/contractions';
import { isAccepted } from '@/domain/matching/match';
import { answerPositions, fillGap, opensQuestion, rewrite } from '../gap-context';
import { eachTyped } from './rule';

/** The matcher sees only the answer, so it cannot always tell that n't opens a question. */
export const negativeQuestion = eachTyped((item) =>
  item.answers.flatMap((answer) => {
    const gap = fillGap(item.prompt, answer);
    return answerPositions(gap).map((at) => {
      const word = gap.tokens[at] ?? '';
      const [, full] = withFullForms(word);
      if (!full || !word.endsWith("n't") || !opensQuestion(gap, at)) return false;
      const form = rewrite(gap, at, 1, full);
      return (
        isAccepted(item, form) &&
        `"${form}" is accepted, but is not English before the subject; add it to wrongAnswers`
      );
    });
  }),
);
