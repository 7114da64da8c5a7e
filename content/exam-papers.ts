import { pagesOf, type Page } from '@/domain/exam/pages';
import type { Exercise, MockPaper, Paper, Recording, WritingTopic } from '@/types/content';
import { findExercises } from './exercises';
import { findPaper, findRecording } from './papers';
import { findTopic, topicOfPaper } from './topics';

export const mockPapers: MockPaper[] = require('./generated/mock-papers.json');

/** A mock or an official paper, with all that it takes to sit it. */
export interface ExamPaper {
  paper: MockPaper | Paper;
  official?: Paper;
  exercises: Exercise[];
  pages: Page[];
  topic?: WritingTopic;
  recording?: Recording;
}

const opened = new Map<string, ExamPaper>();

function open(id: string): ExamPaper | undefined {
  const mock = mockPapers.find((paper) => paper.id === id);
  const official = findPaper(id);
  const paper = mock ?? official;
  if (!paper) return undefined;
  const exercises = findExercises(paper.tasks.flatMap((task) => task.exerciseIds));
  const topic = mock ? findTopic(mock.topicId) : topicOfPaper(id);
  const pages = pagesOf(exercises, topic !== undefined);
  const recording = findRecording(official?.recordingId);
  return { paper, official, exercises, pages, topic, recording };
}

export function findExamPaper(id: string): ExamPaper | undefined {
  const found = opened.get(id) ?? open(id);
  if (found) opened.set(id, found);
  return found;
}
