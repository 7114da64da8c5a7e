import type { ExerciseEntry } from '@/types/content';
import { unpackEntries } from './entry-list';

/** Every exercise without its text, which is all that start-up needs. */
export const entries: ExerciseEntry[] = unpackEntries(require('./generated/entries.json'));

let byId: Map<string, ExerciseEntry> | undefined;

export function findEntry(id: string): ExerciseEntry | undefined {
  byId ??= new Map(entries.map((entry) => [entry.id, entry]));
  return byId.get(id);
}
