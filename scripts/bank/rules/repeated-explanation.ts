import { wordsIn } from '../wording';
import { repeats, type Rule } from './rule';

export const repeatedExplanation: Rule = ({ items }) =>
  repeats(
    items,
    (item) => wordsIn(item.explanation ?? '').join(' '),
    (first) => `the same explanation as ${first.id} in ${first.path}`,
  );
