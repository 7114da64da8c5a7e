import { flag, number, oneOf, optional, shape, text } from './shape';

/** By its uuid. */
export interface ExamSession {
  paperId: string;
  state: 'inProgress' | 'finished' | 'abandoned';
  startedAt: number;
  finishedAt?: number;
  scorePct?: number;
  /** Every scored item of at least one section was right. */
  perfectSection?: boolean;
}
export const isExamSession = shape<ExamSession>({
  paperId: text,
  state: oneOf('inProgress', 'finished', 'abandoned'),
  startedAt: number,
  finishedAt: optional(number),
  scorePct: optional(number),
  perfectSection: optional(flag),
});
