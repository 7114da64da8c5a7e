import { findObstacle } from '@/domain/matching/match';
import { normalise } from '@/domain/matching/normalise';
import { eachTyped } from './rule';

export const answersAccepted = eachTyped(({ answers }) =>
  answers.flatMap((answer, index) => [
    // The word limit has a rule of its own.
    findObstacle({ answers }, answer) !== undefined && `the matcher cannot mark "${answer}"`,
    answers.slice(0, index).map(normalise).includes(normalise(answer)) &&
      `"${answer}" is listed twice`,
  ]),
);
