import { allProse } from '../texts';
import { faultsIn, type Rule } from './rule';

const MARKUP = /<\/?[a-z][^<>]*>|&#?\w+;|\*+[^\s*][^*]*\*+|`|\]\(|(?<![_\p{L}])__?\p{L}[^_]*_/iu;
/** A key is typed letter for letter, so it cannot hold alternatives or optional words either. */
const NOT_IN_KEY = /[<>*_/\\|()[\]{}~#]|\.\.\.|…/;

export const markup: Rule = (material) =>
  faultsIn(allProse(material), ({ english = [], polish = [], answers = [] }) => [
    ...[...english, ...polish].map((text = '') => {
      const found = MARKUP.exec(text);
      return found !== null && `"${found[0]}" is markup; write plain text`;
    }),
    ...answers.map(
      (answer = '') =>
        (MARKUP.test(answer) || NOT_IN_KEY.test(answer)) &&
        `the answer "${answer}" holds markup; list each answer in full, as plain text`,
    ),
  ]);
