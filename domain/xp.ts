import { unlockBadges } from './badges';
import { inOrder, type Rule, type XpEvent } from './change';
import { localDateOf } from './dates';

export const XP = { right: 10, wrong: 2, knownCard: 5, essay: 30 };

/** An XP event makes today a learning day, and the badges are checked after it. Zero is none. */
export function earnXp(amount: number, reason: XpEvent['reason']): Rule {
  if (amount === 0) return () => ({});
  const addToToday: Rule = ({ days }, now) => {
    const today = localDateOf(now);
    return {
      rows: { days: { [today]: { xp: (days[today]?.xp ?? 0) + amount } } },
      xpEvents: [{ amount, reason, createdAt: now.getTime() }],
    };
  };
  return inOrder(addToToday, unlockBadges);
}
