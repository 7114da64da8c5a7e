import { repeats, type Place, type Rule } from './rule';

export const uniqueIds: Rule = ({ officialItems, items, passages, flashcards, topics }) =>
  repeats<Place>(
    [...officialItems, ...items, ...passages, ...flashcards, ...topics],
    ({ id }) => id,
    (first) => `this id is already used in ${first.path}`,
  );
