import { isResult, type Result } from './practice-set';
import { shape, tableOf, text } from './shape';

/** By paper id. The paper's own sheet and its recording's questions share it. */
export interface AnswerSheet {
  drafts: Record<string, string>;
  results: Record<string, Result>;
}
export const isAnswerSheet = shape<AnswerSheet>({
  drafts: tableOf(text),
  results: tableOf(isResult),
});
