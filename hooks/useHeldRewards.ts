import { useLayoutEffect } from 'react';
import { holdRewards } from '@/store/reward-store';

/** Keeps level-ups and badges from covering something that the learner is reading. */
export function useHeldRewards(held: boolean): void {
  useLayoutEffect(() => (held ? holdRewards() : undefined), [held]);
}
