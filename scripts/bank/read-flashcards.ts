import { basename, extname } from 'node:path';
import { z } from 'zod';
import type { Flashcard } from '@/types/content';
import { readChecked } from '../content/read-checked';
import { filesIn } from './read-bank';
import { id, text } from './schema';

export const FLASHCARDS_FOLDER = 'content/flashcards';

const deck = z.array(z.strictObject({ id, term: text, translation: text, example: text }));

/** Each file is one category, and is named after its theme. */
export function readFlashcards(folder = FLASHCARDS_FOLDER): Flashcard[] {
  return filesIn(folder, '.json').flatMap((path) =>
    readChecked(path, deck).map((card) => ({ ...card, categoryId: basename(path, extname(path)) })),
  );
}
