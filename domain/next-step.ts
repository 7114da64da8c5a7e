import type { ExerciseEntry } from '@/types/content';
import { entriesOfTask } from './bank-filter';
import type { LocalDate } from './dates';
import { openMistakes, standsAlone } from './mistakes';
import type { PracticeSet } from './rows/practice-set';
import type { Tables } from './rows/tables';
import { idsOf, isBegun } from './sets/play';
import { weakSpots, type SkillScore } from './weak-spots';

export type NextStep =
  | { kind: 'exam' }
  | { kind: 'resume'; set: PracticeSet }
  | { kind: 'review'; due: number }
  | { kind: 'weak-spot'; score: SkillScore }
  | { kind: 'new-set'; taskType: number };

/** The order in which a new learner meets the tasks: quick ones first, typed and closed by turns. */
const TASK_ROTATION = [5, 13, 12, 6, 7, 11, 8, 9];

function leastPractisedTask(entries: ExerciseEntry[], { totals }: Tables): number {
  const seenShare = (taskType: number): number => {
    const pool = entriesOfTask(entries, taskType, {});
    return pool.filter((entry) => entry.id in totals).length / pool.length;
  };
  return TASK_ROTATION.map((taskType) => ({ taskType, share: seenShare(taskType) })).reduce(
    (least, task) => (task.share < least.share ? task : least),
  ).taskType;
}

/** A review that has only booklet or recording mistakes left must not nag from Home. */
function isStalled(set: PracticeSet, due: ExerciseEntry[]): boolean {
  const left = idsOf(set.steps).filter((id) => !set.results[id]);
  return set.scope.kind === 'review' && !due.some((entry) => left.includes(entry.id));
}

/** The one thing that Home offers. */
export function nextStepFor(
  tables: Tables,
  bank: { entries: ExerciseEntry[]; skillIds: string[] },
  today: LocalDate,
): NextStep {
  if (Object.values(tables.exams).some((exam) => exam.state === 'inProgress')) {
    return { kind: 'exam' };
  }
  const due = openMistakes(bank.entries, tables.mistakes, today).due.filter(standsAlone);
  const [set] = Object.values(tables.sets)
    .filter((candidate) => isBegun(candidate) && !isStalled(candidate, due))
    .sort((a, b) => b.touchedAt - a.touchedAt);
  if (set) return { kind: 'resume', set };
  if (due.length > 0) return { kind: 'review', due: due.length };
  const [score] = weakSpots(tables.skills, bank.skillIds);
  if (score) return { kind: 'weak-spot', score };
  return { kind: 'new-set', taskType: leastPractisedTask(bank.entries, tables) };
}
