import { modelAnswers } from '@/domain/matching/match';
import { shortForms } from '../short-forms';
import { holdsGivenWord } from './given-word';
import { isSettled } from './is-settled';
import { eachTyped } from './rule';

export const shortForm = eachTyped((item) =>
  modelAnswers(item)
    .flatMap((answer) => shortForms(item.prompt, answer))
    .filter((form) => holdsGivenWord(item, form) && !isSettled(item, form))
    .map((form) => `add "${form}" to answers, or to wrongAnswers if it is not English here`),
);
