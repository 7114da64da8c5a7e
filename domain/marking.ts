import type { Exercise } from '@/types/content';
import { indexOfLetter } from './letters';
import { findObstacle, matchAnswer, type Obstacle } from './matching/match';

export type Verdict = 'right' | 'wrong' | 'undecided';

/** Why this answer cannot be checked yet, if anything stands in the way. */
export function obstacleTo(exercise: Exercise, answer: string): Obstacle | undefined {
  if (exercise.kind === 'typed') return findObstacle(exercise, answer);
  return answer === '' ? 'blank' : undefined;
}

export function mark(exercise: Exercise, answer: string): Verdict {
  if (exercise.kind === 'choice') return answer === exercise.answers[0] ? 'right' : 'wrong';
  const { kind } = matchAnswer(exercise, answer);
  return kind === 'tolerated' ? 'right' : kind;
}

/** An answer in words: the option that a letter stands for, where the build has its text. */
export function wordsOf(exercise: Exercise, answer: string): string {
  return (exercise.kind === 'choice' && exercise.options[indexOfLetter(answer)]) || answer;
}

export function modelAnswer(exercise: Exercise): string {
  return wordsOf(exercise, exercise.answers[0] ?? '');
}
