import type { flashcards as english } from '../en/flashcards';
import type { InPolish } from '../types';

export const flashcards: InPolish<typeof english> = {};
