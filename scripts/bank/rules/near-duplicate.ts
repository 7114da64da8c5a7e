import { likeness, ownWording, passageText, wordsIn } from '../wording';
import { faultsIn, type Fault, type Place, type Rule } from './rule';

/** Two other nouns in a sentence of six words still reach this. */
const TOO_ALIKE = 0.65;

/** A fault for each thing that shares `limit` of its words, or more, with an earlier one. */
export function lookalikes<T extends Place>(
  things: T[],
  wordsOf: (thing: T) => string[],
  { limit = TOO_ALIKE, complaint = 'nearly the same as' } = {},
): Fault[] {
  const worded = things.map((thing, index) => ({
    ...thing,
    index,
    words: new Set(wordsOf(thing)),
  }));
  return faultsIn(worded, ({ index, words }) =>
    worded
      .slice(0, index)
      .filter((earlier) => likeness(words, earlier.words) >= limit)
      .map((earlier) => `${complaint} ${earlier.id} in ${earlier.path}`),
  );
}

export const nearDuplicate: Rule = ({ items, passages }) => [
  ...lookalikes(
    items.filter((item) => !item.passageId),
    (item) => wordsIn(ownWording(item)),
  ),
  ...lookalikes(passages, (passage) => wordsIn(passageText(passage))),
];
