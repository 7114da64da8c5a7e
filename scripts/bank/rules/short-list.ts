import { modelAnswers } from '@/domain/matching/match';
import { normalise } from '@/domain/matching/normalise';
import { shortForms } from '../short-forms';
import { eachTyped } from './rule';

const MOST_WORDINGS = 12;

/** A gap with this many right answers nearly always has one more that nobody has listed. */
export const shortList = eachTyped((item) => {
  const answers = modelAnswers(item);
  const shortened = answers.flatMap((answer) => shortForms(item.prompt, answer));
  const { length } = answers.filter((answer) => !shortened.includes(normalise(answer)));
  return [
    length > MOST_WORDINGS &&
      `${length} wordings are right; tighten the item until at most ${MOST_WORDINGS} are`,
  ];
});
