import type { ExerciseEntry } from '@/types/content';

type Traits = Omit<ExerciseEntry, 'id' | 'group'>;

/** Entries as they are bundled. Most share their traits with others, so those are listed once. */
export interface EntryList {
  traits: Traits[];
  rows: [id: string, traits: number, group?: string][];
}

export function packEntries(entries: ExerciseEntry[]): EntryList {
  const places = new Map<string, number>();
  const rows = entries.map(({ id, group, ...traits }): EntryList['rows'][0] => {
    const json = JSON.stringify(traits);
    const place = places.get(json) ?? places.size;
    places.set(json, place);
    return group === id ? [id, place] : [id, place, group];
  });
  return { traits: [...places.keys()].map((json) => JSON.parse(json)), rows };
}

export function unpackEntries({ traits, rows }: EntryList): ExerciseEntry[] {
  return rows.map(([id, place, group = id]) => ({ ...(traits[place] as Traits), id, group }));
}
