import type { PracticeSet, SetScope } from '../rows/practice-set';
import { idsOf, isSettled } from './play';

export interface SetSummary {
  scope: SetScope;
  answered: number;
  right: number;
  xp: number;
  cleared: number;
  misses: { id: string; answer: string }[];
}

export function summarise(set: PracticeSet): SetSummary {
  const results = idsOf(set.steps).flatMap((id) => {
    const result = set.results[id];
    return result && isSettled(set, id) ? [{ id, ...result }] : [];
  });
  const misses = results.filter(({ outcome }) => outcome !== 'right');
  return {
    scope: set.scope,
    answered: results.length,
    right: results.length - misses.length,
    xp: results.reduce((sum, { xp }) => sum + xp, 0),
    cleared: results.filter(({ cleared }) => cleared).length,
    misses: misses.map(({ id, answer }) => ({ id, answer })),
  };
}
