import { SECTIONS, type MarkedItem } from '../rows/exam-session';
import { sectionOfTask } from './pages';

export interface Score {
  right: number;
  /** How many items count. A blank one does. */
  scored: number;
}

export function isScored({ mark }: MarkedItem): boolean {
  return mark !== 'byMeaning' && mark !== 'unheard';
}

export function scoreOf(items: MarkedItem[]): Score {
  return {
    right: items.filter(({ mark }) => mark === 'right').length,
    scored: items.filter(isScored).length,
  };
}

export function percentOf({ right, scored }: Score): number {
  return scored === 0 ? 0 : Math.round((100 * right) / scored);
}

export function scoresByTask(items: MarkedItem[]): (Score & { task: number })[] {
  const tasks = [...new Set(items.map(({ task }) => task))];
  return tasks.map((task) => ({ task, ...scoreOf(items.filter((item) => item.task === task)) }));
}

export function hasPerfectSection(items: MarkedItem[]): boolean {
  return SECTIONS.some((section) => {
    const { right, scored } = scoreOf(items.filter(({ task }) => sectionOfTask(task) === section));
    return scored > 0 && right === scored;
  });
}
