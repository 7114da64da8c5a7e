import { withFullForms } from '@/domain/matching/contractions';
import { findObstacle } from '@/domain/matching/match';
import { answerPositions, fillGap, opensQuestion } from '../gap-context';
import { eachTyped } from './rule';

/** "Aren't these yours?" has no full form in that word order. */
function isNegativeQuestion(prompt: string, answer: string): boolean {
  const gap = fillGap(prompt, answer);
  return answerPositions(gap).some(
    (at) => gap.tokens[at]?.endsWith("n't") && opensQuestion(gap, at),
  );
}

export const wordLimit = eachTyped((item) =>
  item.answers
    .flatMap((answer) => (isNegativeQuestion(item.prompt, answer) ? answer : withFullForms(answer)))
    .filter((form) => findObstacle(item, form) === 'too-many-words')
    .map((form) => `"${form}" is over the limit of ${item.maxWords} words`),
);
