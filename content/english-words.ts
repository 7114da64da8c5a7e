let words: Set<string> | undefined;

/** Whether the bank's own English uses this lower-case word. It tells a slip from a wrong word. */
export function isEnglishWord(word: string): boolean {
  words ??= new Set(require('./generated/words.json').split(' '));
  return words.has(word);
}
