import { flag, listOf, number, shape, text } from './shape';

/** By essay id, or by topic id for an essay that has never been saved. */
export interface EssayDraft {
  text: string;
  checklistTicks: boolean[];
}
const draftFields = { text, checklistTicks: listOf(flag) };
export const isEssayDraft = shape<EssayDraft>(draftFields);

/** By its uuid. */
export interface Essay extends EssayDraft {
  topicId: string;
  wordCount: number;
  updatedAt: number;
  /** It has earned its XP, which an essay does once. */
  rewarded: boolean;
}
export const isEssay = shape<Essay>({
  ...draftFields,
  topicId: text,
  wordCount: number,
  updatedAt: number,
  rewarded: flag,
});
