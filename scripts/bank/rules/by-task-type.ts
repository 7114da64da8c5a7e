import { dirname } from 'node:path';
import type { ChoiceExercise } from '@/types/content';
import type { Material } from '../material';
import { choiceItems, type Place } from './rule';

/** With fewer items than this, a share says nothing. */
const ENOUGH_ITEMS = 20;

export interface TaskGroup extends Place {
  items: ChoiceExercise[];
}

/** The choice items of each task type that has enough of them to show a bias. */
export function byTaskType(material: Material): TaskGroup[] {
  const groups = new Map<number, TaskGroup>();
  for (const item of choiceItems(material)) {
    const { taskType, path } = item;
    const group = groups.get(taskType) ?? {
      path: dirname(path),
      id: `task ${taskType}`,
      items: [],
    };
    group.items.push(item);
    groups.set(taskType, group);
  }
  return [...groups.values()].filter((group) => group.items.length >= ENOUGH_ITEMS);
}
