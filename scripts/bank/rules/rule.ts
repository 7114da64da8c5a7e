import { goodAnswers } from '@/domain/matching/match';
import type { ChoiceExercise, TypedExercise } from '@/types/content';
import type { Filed, Material } from '../material';

export interface Place {
  path: string;
  /** The item, card or skill at fault. */
  id: string;
}

export interface Fault extends Place {
  message: string;
}

export type Rule = (material: Material) => Fault[];

/** The messages about one thing. `false` stands for a test that it passed. */
type Complaints = (string | false)[];

export function faultsIn<T extends Place>(things: T[], check: (thing: T) => Complaints): Fault[] {
  return things.flatMap((thing) =>
    [...new Set(check(thing))].flatMap((message) =>
      message ? [{ path: thing.path, id: thing.id, message }] : [],
    ),
  );
}

export function choiceItems({ items }: Material): Filed<ChoiceExercise>[] {
  return items.filter((item) => item.kind === 'choice');
}

/** Rare answers keep the same rules as the others, so the check sees them as one list. */
export function eachTyped(check: (item: TypedExercise) => Complaints): Rule {
  return ({ items }) =>
    faultsIn(items, (item) =>
      item.kind === 'typed' ? check({ ...item, answers: goodAnswers(item), rareAnswers: [] }) : [],
    );
}

/** A fault for each thing whose key an earlier one has. */
export function repeats<T extends Place>(
  things: T[],
  keyOf: (thing: T) => string,
  describe: (first: T) => string,
): Fault[] {
  const seen = new Map<string, T>();
  return faultsIn(things, (thing) => {
    const key = keyOf(thing);
    const first = seen.get(key);
    if (!first) seen.set(key, thing);
    return [first !== undefined && describe(first)];
  });
}
