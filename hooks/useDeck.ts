import { cardsOf } from '@/content/cards';
import { standingOf, type DeckStanding } from '@/domain/flashcards/deck';
import { formatDay } from '@/lib/format-date';
import { useToday } from '@/store/today-store';
import { useProgress } from './useProgress';
import { useLanguage } from './useText';

/** How one category stands today, or all the cards. `nextDay` is its next due date in words. */
export function useDeck(categoryId?: string): DeckStanding & { nextDay: string } {
  const states = useProgress((tables) => tables.cards);
  const language = useLanguage();
  const standing = standingOf(cardsOf(categoryId), states, useToday());
  return { ...standing, nextDay: standing.nextDue ? formatDay(standing.nextDue, language) : '' };
}
