import { entries, findEntry } from '@/content/entries';
import { inOrder } from '@/domain/change';
import { localDateOf } from '@/domain/dates';
import { isDue, putOff } from '@/domain/mistakes';
import type { PracticeSet, SetScope } from '@/domain/rows/practice-set';
import { dealSimilar, dealSteps } from '@/domain/sets/deal';
import * as play from '@/domain/sets/play';
import { summarise, type SetSummary } from '@/domain/sets/summary';
import { now } from '@/services/clock';
import type { Exercise, ExerciseEntry } from '@/types/content';
import { commit, useProgressStore } from './progress-store';

function storedSet(key: string): PracticeSet | undefined {
  return useProgressStore.getState().tables.sets[key];
}

/** Returns the new set's key, or nothing if there was nothing to deal. */
function deal(scope: SetScope, pool: ExerciseEntry[]): string | undefined {
  const { tables } = useProgressStore.getState();
  const seed = Math.floor(Math.random() * 2 ** 31);
  const steps = dealSteps(scope, { entries: pool, tables, today: localDateOf(now()), seed });
  if (steps.length === 0) return undefined;
  commit(play.startSet(scope, steps, seed));
  return play.setKey(scope);
}

/** While a set waited, the bank may have lost an item, or a mistake may have stopped being due. */
function refresh(key: string): void {
  commit((tables, moment) =>
    play.removeItems(key, (id, step) => {
      if (!findEntry(id)) return true;
      const unanswered = !tables.sets[key]?.results[id];
      return (
        step.mode === 'review' && unanswered && !isDue(tables.mistakes[id], localDateOf(moment))
      );
    })(tables, moment),
  );
}

/** Resumes the scope's unfinished set, or deals a new one. Returns its key. */
export function openSet(scope: SetScope): string | undefined {
  const key = play.setKey(scope);
  refresh(key);
  const set = storedSet(key);
  if (set && play.isBegun(set) && set.position < set.steps.length) return key;
  if (set) commit(play.dropSet(key));
  return scope.kind === 'misses' ? undefined : deal(scope, entries);
}

export function openMisses(ids: string[]): string | undefined {
  return deal(
    { kind: 'misses' },
    ids.flatMap((id) => findEntry(id) ?? []),
  );
}

/** Ends the set, early or not. Its answers were stored as they were given. */
export function finishSet(key: string): SetSummary | undefined {
  const set = storedSet(key);
  if (!set) return undefined;
  commit(play.dropSet(key));
  return summarise(set);
}

/** The id of a different item on the same skill, if the bank has one to spare. */
export function findSimilar(set: PracticeSet, missed: Exercise): string | undefined {
  const { tables } = useProgressStore.getState();
  return dealSimilar(missed, play.idsOf(set.steps), { entries, tables, seed: set.seed });
}

export function goOnTo(key: string, id: string): void {
  commit(inOrder(play.insertNext(key, id), play.nextStep(key)));
}

/** Puts off the mistakes for a week, and takes them out of the set. */
export function putOffInSet(key: string, ids: string[]): void {
  commit(
    inOrder(
      putOff(ids),
      play.removeItems(key, (id) => ids.includes(id)),
    ),
  );
}
