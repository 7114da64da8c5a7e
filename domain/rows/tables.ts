import { isAnswerSheet, type AnswerSheet } from './answer-sheet';
import { isCachedRecording, type CachedRecording } from './cached-recording';
import { isCardState, type CardState } from './card-state';
import { isDuel, type Duel } from './duel';
import { isEssay, isEssayDraft, type Essay, type EssayDraft } from './essay';
import { isExamSession, type ExamSession } from './exam-session';
import * as learning from './learning';
import { isPracticeSet, type PracticeSet } from './practice-set';
import { isSettings, type Settings } from './settings';
import type { Check } from './shape';

export interface Rows {
  totals: learning.ItemTotal;
  skills: learning.SkillRecord;
  mistakes: learning.Mistake;
  days: learning.LearningDay;
  badges: learning.Badge;
  sets: PracticeSet;
  sheets: AnswerSheet;
  cards: CardState;
  essays: Essay;
  essayDrafts: EssayDraft;
  exams: ExamSession;
  duels: Duel;
  recordings: CachedRecording;
  settings: Settings;
}

export type TableName = keyof Rows;

/** All that the learner has stored, except the two logs, which are only ever added to. */
export type Tables = { [Name in TableName]: Record<string, Rows[Name]> };

export const ROW_CHECKS: Record<TableName, Check> = {
  totals: learning.isItemTotal,
  skills: learning.isSkillRecord,
  mistakes: learning.isMistake,
  days: learning.isLearningDay,
  badges: learning.isBadge,
  sets: isPracticeSet,
  sheets: isAnswerSheet,
  cards: isCardState,
  essays: isEssay,
  essayDrafts: isEssayDraft,
  exams: isExamSession,
  duels: isDuel,
  recordings: isCachedRecording,
  settings: isSettings,
};

export const TABLE_NAMES = Object.keys(ROW_CHECKS) as TableName[];

export const EMPTY_TABLES = Object.fromEntries(TABLE_NAMES.map((name) => [name, {}])) as Tables;
