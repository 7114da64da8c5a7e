/** FNV-1a with a final mix, so that ids which differ in one digit land far apart. */
function hash(text: string): number {
  let value = 0x811c9dc5;
  for (let i = 0; i < text.length; i++) value = Math.imul(value ^ text.charCodeAt(i), 0x01000193);
  value = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  return (value ^ (value >>> 13)) >>> 0;
}

/** The same seed always gives the same order. */
export function shuffled<T>(items: T[], seed: number | string): T[] {
  return items
    .map((item, index) => ({ item, rank: hash(`${seed}:${index}`) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);
}
