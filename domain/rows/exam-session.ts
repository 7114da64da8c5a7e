import { flag, listOf, number, oneOf, optional, shape, tableOf, text } from './shape';

/** In the order in which they are sat. */
export const SECTIONS = ['listening', 'functions', 'reading', 'language', 'writing'] as const;
export type Section = (typeof SECTIONS)[number];

/** An exam that has not been handed in. */
export interface Sitting {
  /** The start time plus the paper's limit. It moves back with the device's clock. */
  endsAt: number;
  /** When the clock was last looked at, which is how a clock that is set back gets noticed. */
  seenAt: number;
  section: Section;
  /** Counted from 0 within the section. */
  page: number;
  /** By exercise id. */
  answers: Record<string, string>;
  essay: string;
  /** How many runs of the recording have begun. */
  plays: number;
  /** Where the latest run stands. Absent once it has ended. */
  playedToSec?: number;
}
const isSitting = shape<Sitting>({
  endsAt: number,
  seenAt: number,
  section: oneOf(...SECTIONS),
  page: number,
  answers: tableOf(text),
  essay: text,
  plays: number,
  playedToSec: optional(number),
});

const MARKS = ['right', 'wrong', 'blank', 'byMeaning', 'unheard'] as const;

export interface MarkedItem {
  id: string;
  task: number;
  answer: string;
  /** "byMeaning" and "unheard" are left out of the score. */
  mark: (typeof MARKS)[number];
}

/** Marked once and kept, so that a later change to a key cannot rewrite a past result. */
export interface Report {
  items: MarkedItem[];
  essay: string;
  timedOut: boolean;
}
const isReport = shape<Report>({
  items: listOf(shape<MarkedItem>({ id: text, task: number, answer: text, mark: oneOf(...MARKS) })),
  essay: text,
  timedOut: flag,
});

/** By its uuid. */
export interface ExamSession {
  paperId: string;
  state: 'inProgress' | 'finished' | 'abandoned';
  startedAt: number;
  finishedAt?: number;
  scorePct?: number;
  /** Every scored item of at least one section was right. */
  perfectSection?: boolean;
  /** Handing the exam in replaces the sitting with the report. */
  sitting?: Sitting;
  report?: Report;
  /** Time ran out, and the learner has not yet been through the results. */
  unread?: boolean;
}
export const isExamSession = shape<ExamSession>({
  paperId: text,
  state: oneOf('inProgress', 'finished', 'abandoned'),
  startedAt: number,
  finishedAt: optional(number),
  scorePct: optional(number),
  perfectSection: optional(flag),
  sitting: optional(isSitting),
  report: optional(isReport),
  unread: optional(flag),
});
