import { normalise } from '@/domain/matching/normalise';
import { FLASHCARDS_FOLDER } from '../read-flashcards';
import { faultsIn, repeats, type Rule } from './rule';

const MIN_CARDS = 450;

export const flashcardDeck: Rule = ({ isWhole, flashcards, themes }) => {
  const empty = themes.filter(({ id }) => !flashcards.some((card) => card.categoryId === id));
  return [
    ...repeats(
      flashcards,
      (card) => normalise(card.term),
      (first) => `"${first.term}" is already the term of ${first.id} in ${first.path}`,
    ),
    ...faultsIn(isWhole ? [{ path: FLASHCARDS_FOLDER, id: 'all cards' }] : [], () => [
      flashcards.length < MIN_CARDS &&
        `there are ${flashcards.length} of the ${MIN_CARDS} cards needed`,
      empty.length > 0 && `no cards for ${empty.map(({ id }) => id).join(', ')}`,
    ]),
  ];
};
