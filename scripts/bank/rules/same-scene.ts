import { ownWording, wordsIn } from '../wording';
import { lookalikes } from './near-duplicate';
import type { Rule } from './rule';

const GRAMMAR_WORDS = new Set(
  `a an the this that i you he she it we they me him her us them my your his our their
  be am is are was were have has do does did don't not yes no please
  to in of at on for with and or so but`.split(/\s+/),
);

function storyWords(wording: string): string[] {
  return wordsIn(wording)
    .map((word) => word.replace(/'(s|d|m|re|ve|ll)$/, ''))
    .filter((word) => !GRAMMAR_WORDS.has(word));
}

/** One little story retold in another form, such as a dialogue, passes as no near-duplicate. */
export const sameScene: Rule = ({ items }) =>
  lookalikes(
    items.filter((item) => item.kind === 'typed'),
    (item) => storyWords(ownWording(item)),
    { limit: 0.5, complaint: 'the same scene as' },
  );
