import { isResult, type Result } from './practice-set';
import { shape, tableOf, text } from './shape';

/** A list of items answered on one page and marked together, by the sheet's key. */
export interface AnswerSheet {
  drafts: Record<string, string>;
  results: Record<string, Result>;
}
export const isAnswerSheet = shape<AnswerSheet>({
  drafts: tableOf(text),
  results: tableOf(isResult),
});
