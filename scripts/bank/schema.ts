import { z } from 'zod';
import { letterAt } from '@/domain/letters';

export const text = z.string().trim().min(1);
export const id = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'use small letters, digits and hyphens');
const options = (count: number): z.ZodArray<typeof text> => z.array(text).length(count);
const letter = (count: number): z.ZodType<string> =>
  z.enum(Array.from({ length: count }, (_, index) => letterAt(index)));

const item = z.strictObject({ id, skill: id, difficulty: z.literal([1, 2, 3]), explanation: text });
const question = item.extend({ prompt: text, options: options(3), answer: letter(3) });
const typed = item.extend({
  theme: id,
  prompt: text,
  maxWords: z.literal([3, 4]),
  answers: z.array(text).min(1),
  rareAnswers: z.array(text).optional(),
  wrongAnswers: z
    .array(z.strictObject({ answer: text, why: text }))
    .min(1)
    .max(3),
});
const cued = typed.extend({ cue: text });

const passage = z.strictObject({ id, theme: id, title: text.optional() });
const gapped = passage.extend({ text });
const section = z.strictObject({ title: text, text });

/** One file of content/bank. docs/writing-items.md describes it for authors. */
export const bankFileSchema = z.discriminatedUnion('form', [
  z.strictObject({
    form: z.literal('situation'),
    items: z.array(question.extend({ theme: id })),
  }),
  z.strictObject({
    form: z.literal('listening-choice'),
    /** The recording that the questions are about. */
    audioId: text,
    items: z.array(question.extend({ theme: id, recordingTask: z.literal([1, 2, 3, 4]) })),
  }),
  z.strictObject({ form: z.literal('dialogue-open'), items: z.array(typed) }),
  z.strictObject({
    form: z.literal(['dialogue-word', 'dialogue-translation', 'brackets', 'translation']),
    items: z.array(cued),
  }),
  z.strictObject({
    form: z.literal('keyword'),
    items: z.array(cued.extend({ sourceSentence: text })),
  }),
  z.strictObject({
    form: z.literal('short-text'),
    passages: z.array(passage.extend({ text, items: z.array(question).min(1) })),
  }),
  z.strictObject({
    form: z.literal('missing-sentences'),
    passages: z.array(
      gapped.extend({
        options: options(4),
        items: z.array(item.extend({ answer: letter(4) })).length(3),
      }),
    ),
  }),
  z.strictObject({
    form: z.literal('match-texts'),
    passages: z.array(
      passage.extend({
        sections: z.array(section).length(3),
        items: z.array(item.extend({ prompt: text, answer: letter(3) })).length(4),
      }),
    ),
  }),
  z.strictObject({
    form: z.literal('word-bank'),
    passages: z.array(
      gapped.extend({
        options: options(6),
        items: z.array(item.extend({ answer: letter(6) })).length(3),
      }),
    ),
  }),
  z.strictObject({
    form: z.literal('cloze'),
    passages: z.array(
      gapped.extend({
        items: z.array(item.extend({ options: options(3), answer: letter(3) })).length(3),
      }),
    ),
  }),
]);

export type BankFile = z.infer<typeof bankFileSchema>;
