import type { ChoiceExercise } from '@/types/content';
import { shuffled } from './shuffle';

/**
 * The options' positions in the bank, in the order in which to show them. With a seed, an original
 * item is reshuffled, alike for all the items of a passage. An official one keeps its printed letters.
 */
export function optionOrder(exercise: ChoiceExercise, seed?: number): number[] {
  const written = exercise.options.map((_, index) => index);
  if (seed === undefined || exercise.source === 'exam') return written;
  const order = shuffled(written, `${seed}:${exercise.passageId ?? exercise.id}`);
  const unmoved = order.every((index, place) => index === place);
  return unmoved ? [...order.slice(1), 0] : order;
}
