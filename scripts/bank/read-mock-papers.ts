import { z } from 'zod';
import type { MockPaper } from '@/types/content';
import { readChecked } from '../content/read-checked';
import { id } from './schema';

export const MOCK_PAPERS_FILE = 'content/mock-papers.json';

const mockPaper = z.strictObject({
  id,
  number: z.int().positive(),
  timeLimitMin: z.int().positive(),
  topicId: id,
  tasks: z.array(z.strictObject({ number: z.int(), exerciseIds: z.array(id) })),
});

export function readMockPapers(path = MOCK_PAPERS_FILE): MockPaper[] {
  return readChecked(path, z.array(mockPaper));
}
