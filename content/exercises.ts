import type { Exercise, Passage } from '@/types/content';

function indexed<T extends { id: string }>(load: () => T[]): () => Map<string, T> {
  let byId: Map<string, T> | undefined;
  return () => (byId ??= new Map(load().map((item) => [item.id, item])));
}

const exercises = indexed<Exercise>(() => require('./generated/exercises.json'));
const passages = indexed<Passage>(() => require('./generated/passages.json'));

export function findExercise(id: string): Exercise | undefined {
  return exercises().get(id);
}

/** Leaves out any id that this bank lacks. */
export function findExercises(ids: string[]): Exercise[] {
  return ids.flatMap((id) => findExercise(id) ?? []);
}

export function passageOf({ passageId }: Exercise): Passage | undefined {
  return passageId === undefined ? undefined : passages().get(passageId);
}

/** Every gap of the exercise's passage, its own included. */
export function gapsAround({ passageId }: Exercise): Exercise[] {
  if (passageId === undefined) return [];
  return [...exercises().values()].filter((other) => other.passageId === passageId && other.gap);
}
