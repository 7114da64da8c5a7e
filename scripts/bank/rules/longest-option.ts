import type { ChoiceExercise } from '@/types/content';
import { rightOption } from '../wording';
import { byTaskType } from './by-task-type';
import { faultsIn, type Rule } from './rule';

const MAX_PERCENT = 45;

function rightIsLongest(item: ChoiceExercise): boolean {
  return item.options.filter((option) => option.length >= rightOption(item).length).length === 1;
}

export const longestOption: Rule = (material) =>
  faultsIn(byTaskType(material), ({ items }) => {
    const ids = items.filter(rightIsLongest).map((item) => item.id);
    return [
      ids.length * 100 > items.length * MAX_PERCENT &&
        `the right option is the longest in ${ids.length} of ${items.length} items, over ${MAX_PERCENT}%: ${ids.join(', ')}`,
    ];
  });
