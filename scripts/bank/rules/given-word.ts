import type { TypedExercise } from '@/types/content';
import { givenWord, wordsIn } from '../wording';
import { eachTyped } from './rule';

export function holdsGivenWord(item: TypedExercise, answer: string): boolean {
  // "What's" still holds "what", but "don't" does not hold "do".
  const words = wordsIn(answer).flatMap((word) => [word, word.replace(/'(s|d|m|re|ve|ll)$/, '')]);
  return wordsIn(givenWord(item) ?? '').every((word) => words.includes(word));
}

export const givenWordKept = eachTyped((item) =>
  item.answers
    .filter((answer) => !holdsGivenWord(item, answer))
    .map((answer) => `"${answer}" lacks the given word "${item.cue}", unchanged`),
);
