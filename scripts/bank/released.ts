import { createHash } from 'node:crypto';
import { z } from 'zod';
import { readChecked } from '../content/read-checked';
import { id } from './schema';
import { likeness, wordsIn } from './wording';

export const RELEASED_FILE = 'content/released-ids.json';

const prints = z.record(id, z.string().regex(/^([0-9a-f]{3})+$/));
const schema = z.strictObject({
  /** Each id that learners may have progress on, with its fingerprint. */
  ids: prints,
  retired: prints,
});

export type Released = z.infer<typeof schema>;

export const NOTHING_RELEASED: Released = { ids: {}, retired: {} };

const SAME_ITEM_LIKENESS = 0.5;

export function readReleased(): Released {
  return readChecked(RELEASED_FILE, schema);
}

/** Three hex digits for each distinct word, so an edit changes only its own part of the print. */
export function fingerprint(wording: string): string {
  const hash = (word: string): string =>
    createHash('sha256').update(word).digest('hex').slice(0, 3);
  return [...new Set(wordsIn(wording).map(hash))].sort().join('');
}

export function isSameItem(printA: string, printB: string): boolean {
  const parts = (print: string): Set<string> => new Set(print.match(/.../g));
  return likeness(parts(printA), parts(printB)) >= SAME_ITEM_LIKENESS;
}
