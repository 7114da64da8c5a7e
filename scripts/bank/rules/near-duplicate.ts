import { likeness, ownWording, passageText, wordsIn } from '../wording';
import { faultsIn, type Fault, type Place, type Rule } from './rule';

/** Two other nouns in a sentence of six words still reach this. */
const TOO_ALIKE = 0.65;

function lookalikes<T extends Place>(things: T[], wordingOf: (thing: T) => string): Fault[] {
  const worded = things.map((thing, index) => ({
    ...thing,
    index,
    words: new Set(wordsIn(wordingOf(thing))),
  }));
  return faultsIn(worded, ({ index, words }) =>
    worded
      .slice(0, index)
      .filter((earlier) => likeness(words, earlier.words) >= TOO_ALIKE)
      .map((earlier) => `nearly the same as ${earlier.id} in ${earlier.path}`),
  );
}

export const nearDuplicate: Rule = ({ items, passages }) => [
  ...lookalikes(
    items.filter((item) => !item.passageId),
    ownWording,
  ),
  ...lookalikes(passages, passageText),
];
