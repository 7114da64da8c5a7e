import { isCardDue } from '@/domain/flashcards/leitner';
import { useToday } from '@/store/today-store';
import { useProgress } from './useProgress';

/** Home shows this count, so it loads the cards' ids without their texts. */
const CARD_IDS: string[] = require('@/content/generated/card-ids.json');

export function useDueCardCount(): number {
  const states = useProgress((tables) => tables.cards);
  const today = useToday();
  return CARD_IDS.filter((id) => isCardDue(states[id], today)).length;
}
