import type { Tables } from './rows/tables';

export interface Level {
  number: number;
  /** XP earned since this level began. */
  earned: number;
  /** XP between this level and the next. */
  span: number;
}

export function totalXp(days: Tables['days']): number {
  return Object.values(days).reduce((sum, day) => sum + day.xp, 0);
}

/** Level n takes 100·n XP to leave, so levels 2, 3 and 4 start at 100, 300 and 600. */
export function levelAt(xp: number): Level {
  let number = 1;
  let earned = xp;
  while (earned >= 100 * number) earned -= 100 * number++;
  return { number, earned, span: 100 * number };
}
