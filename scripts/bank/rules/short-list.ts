import { modelAnswers } from '@/domain/matching/match';
import { normalise } from '@/domain/matching/normalise';
import type { TypedExercise } from '@/types/content';
import { shortForms } from '../short-forms';
import { faultsIn, type Rule } from './rule';

const MOST_WORDINGS = 8;

function countWordings(item: TypedExercise): number {
  const answers = modelAnswers(item);
  const shortened = answers.flatMap((answer) => shortForms(item.prompt, answer));
  return answers.filter((answer) => !shortened.includes(normalise(answer))).length;
}

/** The verdict shows every one of `answers`, and a learner does not read a long list. */
export const shortList: Rule = ({ items }) =>
  faultsIn(items, (item) => {
    const count = item.kind === 'typed' ? countWordings(item) : 0;
    return [
      count > MOST_WORDINGS &&
        `answers has ${count} wordings; keep at most ${MOST_WORDINGS}, and move the rest to rareAnswers`,
    ];
  });
