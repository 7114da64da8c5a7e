import type { Exercise } from '@/types/content';
import type { AnswerSheet } from '../rows/answer-sheet';

/** The items of one task, in the order in which they are shown. */
export interface SheetTask {
  number: number;
  exercises: Exercise[];
}

export function tasksOf(exercises: Exercise[]): SheetTask[] {
  const numbers = [...new Set(exercises.map(({ taskType }) => taskType))].sort((a, b) => a - b);
  return numbers.map((number) => ({
    number,
    exercises: exercises.filter(({ taskType }) => taskType === number),
  }));
}

export interface SheetScore {
  right: number;
  /** Right or wrong. */
  marked: number;
  /** Waiting for the learner's own verdict. */
  undecided: number;
  open: number;
  xp: number;
}

export function scoreOf(results: AnswerSheet['results'], exercises: { id: string }[]): SheetScore {
  const given = exercises.flatMap(({ id }) => results[id] ?? []);
  const undecided = given.filter(({ outcome }) => outcome === 'undecided').length;
  return {
    right: given.filter(({ outcome }) => outcome === 'right').length,
    marked: given.length - undecided,
    undecided,
    open: exercises.length - given.length,
    xp: given.reduce((sum, { xp }) => sum + xp, 0),
  };
}
