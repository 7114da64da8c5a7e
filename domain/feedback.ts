import type { Exercise, TypedExercise } from '@/types/content';
import type { Outcome } from './answering';
import { modelAnswer, wordsOf } from './marking';
import { compareWithKey, type Piece } from './matching/compare';
import { matchAnswer, modelAnswers } from './matching/match';
import { normalise } from './matching/normalise';

type Hint = 'spelling' | 'givenWord' | 'wordOrder';

/** Everything that a verdict has to teach, apart from the item's own explanation. */
export interface Lesson {
  verdict: Outcome | 'slip';
  /** Absent where it is the model answer itself, or where there was none. */
  given?: string | Piece[][];
  model: string | Piece[][];
  otherAnswers: string[];
  /** Why this very answer is wrong, in Polish. */
  reason?: string;
  /** What is wrong with it, where no reason is listed and the kind of fault is plain. */
  hint?: Hint;
  /** The board lets it pass, though it is not the clean key. */
  tolerated?: boolean;
}

function hintFor(
  { form, cue = '' }: TypedExercise,
  answer: string,
  models: string[],
): Hint | undefined {
  const wordsIn = (text: string): string[] => normalise(text).split(' ').sort();
  const typed = wordsIn(answer);
  const mustKeepCue = form === 'keyword' || form === 'dialogue-word';
  if (mustKeepCue && !wordsIn(cue).every((word) => typed.includes(word))) return 'givenWord';
  return models.some((model) => wordsIn(model).join() === typed.join()) ? 'wordOrder' : undefined;
}

export function lessonFor(
  exercise: Exercise,
  { answer, outcome }: { answer: string; outcome: Outcome },
  isEnglishWord: (word: string) => boolean,
): Lesson {
  const plain = { verdict: outcome, model: modelAnswer(exercise), otherAnswers: [] };
  if (exercise.kind === 'choice') {
    return { ...plain, given: outcome === 'wrong' ? wordsOf(exercise, answer) : undefined };
  }

  const models = modelAnswers(exercise);
  const besides = (shown: string): string[] => models.filter((model) => model !== shown);
  const match = matchAnswer(exercise, answer);
  const own = models.find((form) => normalise(form) === normalise(answer));
  if (own !== undefined && outcome === 'right') {
    return { ...plain, model: own, otherAnswers: besides(own) };
  }
  // A stored outcome stands, though an update may have changed the key since it was given.
  const isMiss = outcome === 'wrong' && match.kind === 'wrong';
  if (!isMiss || exercise.byMeaning || normalise(answer) === '') {
    const [model = plain.model] = models;
    const tolerated = match.kind === 'tolerated';
    return { ...plain, model, given: answer || undefined, otherAnswers: besides(model), tolerated };
  }

  const { closest, typed, model, spellingSlip } = compareWithKey(exercise, answer, isEnglishWord);
  return {
    verdict: spellingSlip ? 'slip' : outcome,
    given: typed,
    model,
    otherAnswers: besides(closest),
    reason: match.known?.why,
    hint: spellingSlip ? 'spelling' : hintFor(exercise, answer, models),
  };
}
