import { letterAt } from '@/domain/letters';
import { byTaskType } from './by-task-type';
import { faultsIn, type Rule } from './rule';

/** How far a letter's count may stray from an even share, as a part of that share. */
const TOLERANCE = 0.35;

export const letterBalance: Rule = (material) =>
  faultsIn(byTaskType(material), ({ items }) => {
    const letters = (items[0]?.options ?? []).map((_, index) => letterAt(index));
    const even = items.length / letters.length;
    const [least, most] = [Math.floor(even * (1 - TOLERANCE)), Math.ceil(even * (1 + TOLERANCE))];
    return letters.map((letter) => {
      const count = items.filter((item) => item.answers[0] === letter).length;
      return (
        (count < least || count > most) &&
        `${letter} is right in ${count} of ${items.length} items; keep it from ${least} to ${most}`
      );
    });
  });
