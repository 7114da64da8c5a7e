import type { WritingTopic } from '@/types/content';
import type { Essay } from '../rows/essay';
import type { Tables } from '../rows/tables';

export interface ShelfEntry {
  /** The essay's id, or the topic's for a draft that has never been saved. */
  id: string;
  topic: WritingTopic;
  text: string;
  saved?: Essay;
  hasDraft: boolean;
}

/** The learner's own work: drafts that were never saved, then essays from the latest. */
export function shelfOf(
  { essays, essayDrafts }: Pick<Tables, 'essays' | 'essayDrafts'>,
  topics: WritingTopic[],
): ShelfEntry[] {
  const begun = topics.flatMap((topic) => {
    const draft = essayDrafts[topic.id];
    return draft ? { id: topic.id, topic, text: draft.text, hasDraft: true } : [];
  });
  const written = Object.entries(essays)
    .sort(([, a], [, b]) => b.updatedAt - a.updatedAt)
    .flatMap(([id, saved]) => {
      const topic = topics.find((candidate) => candidate.id === saved.topicId);
      return topic ? { id, topic, text: saved.text, saved, hasDraft: id in essayDrafts } : [];
    });
  return [...begun, ...written];
}
