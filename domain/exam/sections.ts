import type { Exercise } from '@/types/content';
import { SECTIONS, type Section } from '../rows/exam-session';

export function sectionOfTask(task: number): Section {
  if (task <= 4) return 'listening';
  if (task <= 6) return 'functions';
  return task <= 10 ? 'reading' : 'language';
}

export function itemsIn(section: Section, exercises: Exercise[]): Exercise[] {
  return exercises.filter(({ taskType }) => sectionOfTask(taskType) === section);
}

/** The sections that a paper has. */
export function sectionsOf(exercises: Exercise[], hasEssay: boolean): Section[] {
  return SECTIONS.filter((section) =>
    section === 'writing' ? hasEssay : itemsIn(section, exercises).length > 0,
  );
}

/** One screen of an exam. A sheet lists its items; any other page shows one item or one gapped text. */
export interface Page {
  isSheet: boolean;
  exercises: [Exercise, ...Exercise[]];
}

function isOnSheet({ taskType, needsBooklet }: Exercise): boolean {
  return sectionOfTask(taskType) === 'listening' || needsBooklet === true;
}

/** The recording does not wait for a page to be turned, so all of listening shares one. */
function pageKey(exercise: Exercise): string {
  const { id, taskType, gap, passageId } = exercise;
  if (sectionOfTask(taskType) === 'listening') return 'listening';
  if (isOnSheet(exercise)) return `sheet ${taskType}`;
  return gap === undefined ? id : `gaps ${passageId}`;
}

export function pagesOf(exercises: Exercise[]): Page[] {
  const pages = new Map<string, Page>();
  for (const exercise of exercises) {
    const key = pageKey(exercise);
    const page = pages.get(key);
    if (page) page.exercises.push(exercise);
    else pages.set(key, { isSheet: isOnSheet(exercise), exercises: [exercise] });
  }
  return [...pages.values()];
}
