import type { Exercise } from '@/types/content';
import { judgeOwn, markDrafts, settleReplies, type Reply } from '../answering';
import type { Rule } from '../change';
import { obstacleTo } from '../marking';
import { MAX_ANSWER_LENGTH } from '../matching/match';
import type { AnswerSheet } from '../rows/answer-sheet';

export const BLANK_SHEET: AnswerSheet = { drafts: {}, results: {} };

function edit(paperId: string, change: (sheet: AnswerSheet) => Partial<AnswerSheet>): Rule {
  return ({ sheets }) => {
    const sheet = sheets[paperId] ?? BLANK_SHEET;
    return { rows: { sheets: { [paperId]: { ...sheet, ...change(sheet) } } } };
  };
}

function without<Row>(rows: Record<string, Row>, ids: string[]): Record<string, Row> {
  return Object.fromEntries(Object.entries(rows).filter(([id]) => !ids.includes(id)));
}

export function writeOnSheet(paperId: string, id: string, answer: string): Rule {
  return edit(paperId, ({ drafts, results }) =>
    results[id] ? {} : { drafts: { ...drafts, [id]: answer.slice(0, MAX_ANSWER_LENGTH) } },
  );
}

function settle(paperId: string, repliesOf: (sheet: AnswerSheet) => Reply[]): Rule {
  return (tables, now) =>
    settleReplies(repliesOf(tables.sheets[paperId] ?? BLANK_SHEET), 'practice', (marked) =>
      edit(paperId, ({ drafts, results }) => ({
        drafts: without(drafts, Object.keys(marked)),
        results: { ...results, ...marked },
      })),
    )(tables, now);
}

/** Each filled item counts as one practice answer. The others stay open, and nothing is revealed. */
export function markSheet(paperId: string, exercises: Exercise[]): Rule {
  return settle(paperId, (sheet) => markDrafts(sheet, exercises));
}

export function judgeOnSheet(paperId: string, exercise: Exercise, meansSame: boolean): Rule {
  return settle(paperId, (sheet) => judgeOwn(sheet, exercise, meansSame));
}

/** Wipes these items' answers and marks. What they earned stays. */
export function startAfresh(paperId: string, exercises: Exercise[]): Rule {
  const ids = exercises.map(({ id }) => id);
  return edit(paperId, ({ drafts, results }) => ({
    drafts: without(drafts, ids),
    results: without(results, ids),
  }));
}

export interface Unmarked {
  ready: Exercise[];
  /** Filled in, but over a limit. */
  refused: Exercise[];
}

export function unmarkedOf({ drafts, results }: AnswerSheet, exercises: Exercise[]): Unmarked {
  const unmarked: Unmarked = { ready: [], refused: [] };
  for (const exercise of exercises.filter(({ id }) => !results[id])) {
    const obstacle = obstacleTo(exercise, drafts[exercise.id] ?? '');
    if (obstacle !== 'blank') unmarked[obstacle ? 'refused' : 'ready'].push(exercise);
  }
  return unmarked;
}
