import type { LocalDate } from '../dates';
import type { Tables } from '../rows/tables';
import { shuffled } from '../shuffle';
import { boxOf, isCardDue, REST_DAYS } from './leitner';

export const SESSION_SIZE = 20;

export interface DeckStanding {
  due: number;
  /** How many cards each box holds, from box 1. */
  boxes: number[];
  /** The first day on which a resting card comes back. */
  nextDue?: LocalDate;
}

export function standingOf(
  deck: { id: string }[],
  states: Tables['cards'],
  today: LocalDate,
): DeckStanding {
  const held = deck.map(({ id }) => states[id]);
  const resting = held.flatMap((state) => (state && !isCardDue(state, today) ? state.dueDate : []));
  return {
    due: deck.length - resting.length,
    boxes: REST_DAYS.map((_, index) => held.filter((state) => boxOf(state) === index + 1).length),
    nextDue: resting.sort()[0],
  };
}

/**
 * Due cards that are already begun, from the one seen longest ago, and then new ones. A session shows
 * each once, so it ends however often the learner taps Unknown.
 */
export function dealCards<Card extends { id: string }>(
  deck: Card[],
  states: Tables['cards'],
  today: LocalDate,
): Card[] {
  const due = shuffled(deck, today).filter(({ id }) => isCardDue(states[id], today));
  const lastSeen = ({ id }: Card): number => states[id]?.lastSeen ?? Number.MAX_SAFE_INTEGER;
  return due.sort((a, b) => lastSeen(a) - lastSeen(b)).slice(0, SESSION_SIZE);
}
