import { inOrder, type Rule } from '../change';
import { daysAfter, localDateOf, type LocalDate } from '../dates';
import type { CardState } from '../rows/card-state';
import { earnXp, XP } from '../xp';

/** The days that a card rests in each box, from box 1. */
export const REST_DAYS = [0, 1, 3, 7, 14];

export function boxOf(state: CardState | undefined): number {
  return state?.box ?? 1;
}

export function isCardDue(state: CardState | undefined, today: LocalDate): boolean {
  return state === undefined || state.dueDate <= today;
}

/** Only a due card counts, so a double tap cannot move one twice. */
export function gradeCard(id: string, known: boolean): Rule {
  return (tables, now) => {
    const today = localDateOf(now);
    const before = tables.cards[id];
    if (!isCardDue(before, today)) return {};
    const box = known ? Math.min(boxOf(before) + 1, REST_DAYS.length) : 1;
    const dueDate = daysAfter(today, REST_DAYS[box - 1] ?? 0);
    const move: Rule = () => ({
      rows: { cards: { [id]: { box, dueDate, lastSeen: now.getTime() } } },
    });
    return inOrder(move, earnXp(known ? XP.knownCard : 0, 'flashcard'))(tables, now);
  };
}
