import type { Exercise, Passage } from '@/types/content';

export interface Group {
  passage?: Passage;
  items: [Exercise, ...Exercise[]];
}

/** A passage with its items, or an item that stands alone. */
export function groupByPassage(items: Exercise[], passages: Passage[]): Group[] {
  const groups = new Map<string, Group>();
  for (const item of items) {
    const key = item.passageId ?? item.id;
    const group = groups.get(key);
    if (group) group.items.push(item);
    else
      groups.set(key, { passage: passages.find(({ id }) => id === item.passageId), items: [item] });
  }
  return [...groups.values()];
}
