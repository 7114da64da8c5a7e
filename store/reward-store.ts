import { create } from 'zustand';
import { BADGE_IDS, type BadgeId } from '@/domain/badges';
import { levelAt, totalXp } from '@/domain/level';
import type { Tables } from '@/domain/rows/tables';

export type Reward = { kind: 'level'; level: number } | { kind: 'badge'; id: BadgeId };

interface RewardState {
  queue: Reward[];
  /** How many screens are asking for the celebration to wait. */
  holds: number;
}

export const useRewardStore = create<RewardState>(() => ({ queue: [], holds: 0 }));

const { setState } = useRewardStore;

/** A reward comes from the change that earned it, so it is celebrated once. */
export function queueRewards(before: Tables, after: Tables): void {
  if (before.days === after.days) return;
  const earned = BADGE_IDS.filter((id) => after.badges[id] && !before.badges[id]).map(
    (id): Reward => ({ kind: 'badge', id }),
  );
  const level = levelAt(totalXp(after.days)).number;
  if (level > levelAt(totalXp(before.days)).number) earned.push({ kind: 'level', level });
  if (earned.length > 0) setState(({ queue }) => ({ queue: [...queue, ...earned] }));
}

export function dismissReward(): void {
  setState(({ queue }) => ({ queue: queue.slice(1) }));
}

export function dropRewards(): void {
  setState({ queue: [] });
}

/** Keeps rewards waiting until the returned function is called. */
export function holdRewards(): () => void {
  setState(({ holds }) => ({ holds: holds + 1 }));
  return () => setState(({ holds }) => ({ holds: holds - 1 }));
}
