import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { readChecked } from '../content/read-checked';

const CATALOGUE_DIR = join(__dirname, '..', '..', 'content', 'official');

export const CHOICE_FORMS = [
  'listening-choice',
  'listening-match',
  'listening-reaction',
  'situation',
  'short-text',
  'missing-sentences',
  'match-texts',
  'word-bank',
  'cloze',
] as const;

export const TYPED_FORMS = [
  'listening-gaps',
  'dialogue-word',
  'dialogue-open',
  'dialogue-translation',
  'polish-gaps',
  'brackets',
  'keyword',
  'translation',
] as const;

const itemKeySchema = z.strictObject({
  label: z.string(),
  /** The board's key: the right letter, or the expected words. */
  answers: z.tuple([z.string()], z.string()),
  alsoAccepted: z.array(z.string()).optional(),
  rejected: z.array(z.string()).optional(),
  twoBlanks: z.boolean().optional(),
  /** Why reading the PDF top to bottom does not give this item's wording. */
  layout: z.enum(['pictures', 'side-by-side', 'text-in-picture']).optional(),
});

const taskKeySchema = z.strictObject({
  number: z.number(),
  form: z.enum([...CHOICE_FORMS, ...TYPED_FORMS]),
  pages: z.array(z.number()).min(1),
  /** The option letters. A typed task has none. */
  letters: z.string().optional(),
  maxWords: z.number().optional(),
  items: z.array(itemKeySchema).min(1),
});

export const paperKeySchema = z.strictObject({
  id: z.string(),
  year: z.number(),
  session: z.enum(['main', 'additional', 'trial']),
  form: z.string().optional(),
  version: z.string(),
  pageUrl: z.string().optional(),
  bookletUrl: z.string().optional(),
  bookletSha256: z.string().optional(),
  recording: z
    .strictObject({
      remoteUrl: z.string(),
      durationSec: z.number().optional(),
      cues: z
        .array(z.object({ task: z.number(), startSec: z.number(), endSec: z.number() }))
        .optional(),
    })
    .optional(),
  tasks: z.array(taskKeySchema),
});

/** What this project adds to an item, kept apart from the board's facts. */
const noteSchema = z.strictObject({
  skill: z.string().optional(),
  explanation: z.string().optional(),
  /** Right answers that the board's key omits. */
  variants: z.array(z.string()).optional(),
  /** Further ones, which are marked right but not shown. */
  rareVariants: z.array(z.string()).optional(),
});

export type ItemKey = z.infer<typeof itemKeySchema>;
export type TaskKey = z.infer<typeof taskKeySchema>;
export type PaperKey = z.infer<typeof paperKeySchema>;
export type ItemNote = z.infer<typeof noteSchema>;

export function loadCatalogue(): PaperKey[] {
  return readdirSync(CATALOGUE_DIR)
    .filter((name) => name.endsWith('.json'))
    .sort()
    .map((name) => readChecked(join(CATALOGUE_DIR, name), paperKeySchema));
}

/** A paper's notes by item label. */
export function loadNotes(paperId: string): Record<string, ItemNote> {
  const file = join(CATALOGUE_DIR, 'notes', `${paperId}.json`);
  return existsSync(file) ? readChecked(file, z.record(z.string(), noteSchema)) : {};
}

export function exerciseId(paperId: string, label: string): string {
  return `cke-${paperId}-${label}`;
}
