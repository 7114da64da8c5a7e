import { isAccepted } from '@/domain/matching/match';
import { normalise } from '@/domain/matching/normalise';
import type { AnswerKey } from '@/types/content';

/** The author has decided on this form, one way or the other. Its length is another rule's concern. */
export function isSettled(key: AnswerKey, form: string): boolean {
  const refused = (key.wrongAnswers ?? []).map((wrong) => normalise(wrong.answer));
  return isAccepted({ ...key, maxWords: undefined }, form) || refused.includes(normalise(form));
}
