import { isAccepted } from '@/domain/matching/match';
import { eachTyped } from './rule';

export const wrongAnswersRefused = eachTyped((item) =>
  (item.wrongAnswers ?? [])
    .filter(({ answer }) => isAccepted(item, answer))
    .map(({ answer }) => `the wrong answer "${answer}" is accepted`),
);
