const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const APOSTROPHES = /[`´ʹʻʼʽ‘’‚‛′＇｀]/g;
const QUOTES = /[“”„‟″«»]/g;
const DASHES = /[‐‑‒–—―−]/g;
const SPACES = /[\s\u0085]+/g;
const FINAL_PUNCTUATION = /[.,;:!? ]+$/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Evens out typography but keeps the capitals, so the result is still fit to show. */
export function tidy(text: string): string {
  return (
    text
      .replace(INVISIBLE, '')
      // These two come before NFKC, which would split ´ into a space and an accent, and ″ in two.
      .replace(APOSTROPHES, "'")
      .replace(QUOTES, '"')
      .normalize('NFKC')
      .replace(DASHES, '-')
      .replace(SPACES, ' ')
      .replace(FINAL_PUNCTUATION, '')
      .trim()
  );
}

/** The form in which two answers are compared. */
export function normalise(text: string): string {
  return tidy(text).toLowerCase();
}

/** Words are counted by spaces, so a contraction is one and a stray mark is none. */
export function countWords(text: string): number {
  return tidy(text)
    .split(' ')
    .filter((word) => LETTER_OR_DIGIT.test(word)).length;
}
