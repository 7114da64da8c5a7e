import type { AnswerKey, WrongAnswer } from '@/types/content';
import { withFullForms } from './contractions';
import { countWords, normalise } from './normalise';

export const MAX_ANSWER_LENGTH = 200;

/** Why an answer cannot be marked at all. */
export type Obstacle = 'blank' | 'too-long' | 'too-many-words';

export type Match =
  | { kind: 'right' }
  /** A slip that the board lets pass. */
  | { kind: 'tolerated' }
  | { kind: 'wrong'; known?: WrongAnswer }
  /** Marked by meaning and on no list, so the learner decides. */
  | { kind: 'undecided' };

function isListed(answers: string[], typed: string): boolean {
  return answers.some((answer) => normalise(answer) === typed);
}

function isFormOf(answer: string, typed: string): boolean {
  return isListed(withFullForms(answer), typed);
}

/** Every listed answer that is good English, whether it is taught or not. */
export function goodAnswers({ answers, rareAnswers = [] }: AnswerKey): string[] {
  return [...answers, ...rareAnswers];
}

export function findObstacle(key: AnswerKey, typed: string): Obstacle | undefined {
  if (typed.length > MAX_ANSWER_LENGTH) return 'too-long';
  const words = countWords(typed);
  if (words === 0) return 'blank';
  if (words <= (key.maxWords ?? Infinity)) return undefined;
  // The board sometimes accepts an answer that breaks its own limit.
  return isListed(key.alsoAccepted ?? [], normalise(typed)) ? undefined : 'too-many-words';
}

/** An answer that cannot be marked counts as wrong, as it does in an exam. */
export function matchAnswer(key: AnswerKey, answer: string): Match {
  if (findObstacle(key, answer)) return { kind: 'wrong' };
  const { alsoAccepted = [], wrongAnswers = [] } = key;
  const answers = goodAnswers(key);
  const typed = normalise(answer);

  if (isListed(answers, typed)) return { kind: 'right' };
  if (isListed(alsoAccepted, typed)) return { kind: 'tolerated' };
  const refused = wrongAnswers.find((wrong) => normalise(wrong.answer) === typed);
  if (refused) return { kind: 'wrong', known: refused };

  if (answers.some((listed) => isFormOf(listed, typed))) return { kind: 'right' };
  if (alsoAccepted.some((listed) => isFormOf(listed, typed))) return { kind: 'tolerated' };
  const known = wrongAnswers.find((wrong) => isFormOf(wrong.answer, typed));
  if (known) return { kind: 'wrong', known };

  return key.byMeaning ? { kind: 'undecided' } : { kind: 'wrong' };
}

export function isAccepted(key: AnswerKey, answer: string): boolean {
  const { kind } = matchAnswer(key, answer);
  return kind === 'right' || kind === 'tolerated';
}

/** Each answer worth showing, once in every form that fits the word limit, the model answer first. */
export function modelAnswers(key: AnswerKey): string[] {
  const forms = key.answers.flatMap(withFullForms);
  return forms.filter(
    (form, index) =>
      !isListed(forms.slice(0, index), normalise(form)) && matchAnswer(key, form).kind === 'right',
  );
}
