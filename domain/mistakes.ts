import type { ExerciseEntry } from '@/types/content';
import type { Rule } from './change';
import { daysAfter, localDateOf, type LocalDate } from './dates';
import type { Mistake } from './rows/learning';
import type { Tables } from './rows/tables';

export const REVIEWS_TO_CLEAR = 2;
export const PUT_OFF_DAYS = 7;

export function isDue(mistake: Mistake | undefined, today: LocalDate): mistake is Mistake {
  return mistake?.state === 'open' && mistake.dueDate <= today;
}

export function afterWrongAnswer(answer: string, today: LocalDate): Mistake {
  return { state: 'open', streakCorrect: 0, dueDate: daysAfter(today, 1), lastAnswer: answer };
}

/** It is due again tomorrow, so clearing always takes two separate days. */
export function afterRightReview(mistake: Mistake, today: LocalDate): Mistake {
  const streakCorrect = mistake.streakCorrect + 1;
  const state = streakCorrect >= REVIEWS_TO_CLEAR ? 'cleared' : 'open';
  return { ...mistake, state, streakCorrect, dueDate: daysAfter(today, 1) };
}

export function putOff(ids: string[]): Rule {
  return ({ mistakes }, now) => {
    const dueDate = daysAfter(localDateOf(now), PUT_OFF_DAYS);
    const moved = ids.flatMap((id) => (mistakes[id] ? [[id, { ...mistakes[id], dueDate }]] : []));
    return { rows: { mistakes: Object.fromEntries(moved) } };
  };
}

/** Whether the item can be answered with nothing but the phone. */
export function standsAlone(entry: ExerciseEntry): boolean {
  return !entry.needsBooklet && !entry.needsRecording;
}

export interface OpenMistakes {
  due: ExerciseEntry[];
  /** Due on a later day. */
  waiting: ExerciseEntry[];
}

/** Goes through the bank, so a mistake on an id that the bank lacks is kept but not counted. */
export function openMistakes(
  entries: ExerciseEntry[],
  mistakes: Tables['mistakes'],
  today: LocalDate,
): OpenMistakes {
  const open: OpenMistakes = { due: [], waiting: [] };
  for (const entry of entries) {
    const mistake = mistakes[entry.id];
    if (mistake?.state === 'open') open[isDue(mistake, today) ? 'due' : 'waiting'].push(entry);
  }
  return open;
}
