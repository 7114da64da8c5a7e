import type { Flashcard, Theme } from '@/types/content';

export const cards: Flashcard[] = require('./generated/flashcards.json');

export const categories: Theme[] = require('./generated/themes.json');

export function findCategory(id: string | undefined): Theme | undefined {
  return categories.find((category) => category.id === id);
}

/** With no category, every card. */
export function cardsOf(categoryId: string | undefined): Flashcard[] {
  return categoryId === undefined ? cards : cards.filter((card) => card.categoryId === categoryId);
}
