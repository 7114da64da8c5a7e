import { GAP } from '../wording';
import { eachTyped } from './rule';

export const oneGap = eachTyped(({ prompt }) => [
  prompt.match(/_+/g)?.join(' ') !== GAP && `the prompt needs exactly one gap, written ${GAP}`,
  /\p{L}_|_['\p{L}]/u.test(prompt) && 'the gap must stand between whole words',
]);
