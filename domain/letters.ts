const LETTERS = 'ABCDEFGH';

export function letterAt(index: number): string {
  return LETTERS.charAt(index);
}

/** The position of an option's letter, or -1 for anything else. */
export function indexOfLetter(letter: string): number {
  return letter.length === 1 ? LETTERS.indexOf(letter) : -1;
}
