import type { Exercise } from '@/types/content';
import type { Section } from '../rows/exam-session';

export function sectionOfTask(task: number): Section {
  if (task <= 4) return 'listening';
  if (task <= 6) return 'functions';
  return task <= 10 ? 'reading' : 'language';
}

/** One screen of an exam, with the items that are on show. */
export type Page = { section: Section; exercises: Exercise[] } & (
  { kind: 'sheet' } | { kind: 'item'; active: Exercise } | { kind: 'essay' }
);

/** The recording does not wait for a page to be turned, so all of listening is one sheet. */
function sheetOf({ taskType, needsBooklet }: Exercise): string | undefined {
  if (sectionOfTask(taskType) === 'listening') return 'listening';
  return needsBooklet ? `task ${taskType}` : undefined;
}

export function pagesOf(paper: Exercise[], hasEssay: boolean): Page[] {
  const pages = paper.flatMap((active): Page[] => {
    const section = sectionOfTask(active.taskType);
    const sheet = sheetOf(active);
    if (sheet !== undefined) {
      const exercises = paper.filter((other) => sheetOf(other) === sheet);
      return exercises[0] === active ? [{ section, kind: 'sheet', exercises }] : [];
    }
    const gaps = paper.filter((other) => other.gap && other.passageId === active.passageId);
    return [{ section, kind: 'item', active, exercises: active.gap ? gaps : [active] }];
  });
  return hasEssay ? [...pages, { section: 'writing', kind: 'essay', exercises: [] }] : pages;
}

/** Such as "7.2": as printed, or else by its place in its task. */
export function labelOf(exercise: Exercise, paper: Exercise[]): string {
  const task = paper.filter(({ taskType }) => taskType === exercise.taskType);
  return exercise.place?.label ?? `${exercise.taskType}.${task.indexOf(exercise) + 1}`;
}
