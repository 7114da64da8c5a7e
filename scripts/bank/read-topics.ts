import { z } from 'zod';
import type { WritingTopic } from '@/types/content';
import { readChecked } from '../content/read-checked';
import { id, text } from './schema';

export const TOPICS_FILE = 'content/writing-topics.json';

const original = z.strictObject({
  id,
  source: z.literal('original'),
  title: text,
  text,
  points: z.array(text).length(3),
  minWords: z.int().positive(),
  maxWords: z.int().positive(),
});
const fromPaper = original.extend({ source: z.literal('exam'), year: z.int(), paperId: id });
const topic = z
  .discriminatedUnion('source', [original, fromPaper])
  .refine(({ minWords, maxWords }) => minWords < maxWords, 'minWords must be below maxWords');

export function readTopics(path = TOPICS_FILE): WritingTopic[] {
  return readChecked(path, z.array(topic));
}
