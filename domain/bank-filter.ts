import type { ExerciseEntry } from '@/types/content';
import { standsAlone } from './mistakes';
import type { BankFilter } from './rows/practice-set';
import type { Tables } from './rows/tables';

export const OPEN_TASKS = [6, 13];
export const CLOSED_TASKS = [5, 7, 8, 9, 11, 12];

/** Items that need the booklet appear only once the learner has asked for exam material. */
export function passesFilter(entry: ExerciseEntry, { source, year, session }: BankFilter): boolean {
  const wantsExam = source === 'exam' || year !== undefined || session !== undefined;
  return (
    (wantsExam || standsAlone(entry)) &&
    (source === undefined || entry.source === source) &&
    (year === undefined || entry.year === year) &&
    (session === undefined || entry.session === session)
  );
}

export function entriesOfTask(
  entries: ExerciseEntry[],
  taskType: number,
  filter: BankFilter,
): ExerciseEntry[] {
  return entries.filter((entry) => entry.taskType === taskType && passesFilter(entry, filter));
}

export function entriesOfSkill(entries: ExerciseEntry[], skill: string): ExerciseEntry[] {
  return entries.filter((entry) => entry.skill === skill && standsAlone(entry));
}

export interface Completion {
  done: number;
  total: number;
  /** Never 0 once something is done, and never 100 while something is left. */
  percent: number;
}

export function completionOf(entries: ExerciseEntry[], totals: Tables['totals']): Completion {
  const done = entries.filter((entry) => (totals[entry.id]?.right ?? 0) > 0).length;
  const total = entries.length;
  return { done, total, percent: done && Math.max(1, Math.floor((100 * done) / total)) };
}
