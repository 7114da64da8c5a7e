import { letterAt } from '@/domain/letters';
import { faultsIn, type Rule } from './rule';

export const everyTextUsed: Rule = ({ passages, items }) =>
  faultsIn(passages, ({ id, sections = [] }) =>
    sections
      .map((_, index) => letterAt(index))
      .filter(
        (letter) => !items.some((item) => item.passageId === id && item.answers[0] === letter),
      )
      .map((letter) => `text ${letter} answers no question`),
  );
