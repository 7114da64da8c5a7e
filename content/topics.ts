import type { WritingTopic } from '@/types/content';

export const topics: WritingTopic[] = require('./generated/topics.json');

export function findTopic(id: string | undefined): WritingTopic | undefined {
  return topics.find((topic) => topic.id === id);
}

/** The essay that an official paper set. */
export function topicOfPaper(paperId: string): WritingTopic | undefined {
  return topics.find((topic) => topic.paperId === paperId);
}
