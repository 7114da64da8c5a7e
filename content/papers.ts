import type { Paper, Recording } from '@/types/content';

export const papers: Paper[] = require('./generated/papers.json');
export const recordings: Recording[] = require('./generated/recordings.json');

export function findPaper(id: string | undefined): Paper | undefined {
  return papers.find((paper) => paper.id === id);
}

export function findRecording(id: string | undefined): Recording | undefined {
  return recordings.find((recording) => recording.id === id);
}
