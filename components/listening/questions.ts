import { entries } from '@/content/entries';
import { findExercises } from '@/content/exercises';
import type { Exercise, Source } from '@/types/content';

export function questionsOn(recordingId: string, source: Source): Exercise[] {
  const heard = entries.filter((entry) => entry.needsRecording && entry.source === source);
  return findExercises(heard.map(({ id }) => id)).filter(({ audioId }) => audioId === recordingId);
}
