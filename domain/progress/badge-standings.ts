import { BADGE_IDS, BADGES, type BadgeId } from '../badges';
import type { LocalDate } from '../dates';
import type { Tables } from '../rows/tables';

export interface BadgeStanding {
  id: BadgeId;
  reached: number;
  target: number;
  unlockedAt?: number;
}

/** An earned badge stays complete, even when the streak that earned it has ended. */
export function badgeStandings(tables: Tables, today: LocalDate): BadgeStanding[] {
  return BADGE_IDS.map((id) => {
    const { measure, target } = BADGES[id];
    const badge = tables.badges[id];
    const reached = badge ? target : Math.min(target, measure(tables, today));
    return { id, reached, target, unlockedAt: badge?.unlockedAt };
  });
}
