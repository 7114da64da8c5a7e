import { withFullForms } from '@/domain/matching/contractions';
import { findObstacle } from '@/domain/matching/match';
import { eachTyped } from './rule';

export const wordLimit = eachTyped((item) =>
  item.answers
    .flatMap(withFullForms)
    .filter((form) => findObstacle(item, form) === 'too-many-words')
    .map((form) => `"${form}" is over the limit of ${item.maxWords} words`),
);
