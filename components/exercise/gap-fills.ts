import { gapsAround } from '@/content/exercises';
import type { Answers } from '@/domain/answering';
import { modelAnswer, wordsOf } from '@/domain/marking';
import type { Exercise } from '@/types/content';
import type { GapFill } from './Gap';

/** After a verdict the gap holds good English, so that the sentence last read is a right one. */
function fillOf(exercise: Exercise, { drafts, results }: Answers, active: boolean): GapFill {
  const result = results[exercise.id];
  const cue = exercise.kind === 'typed' && exercise.form !== 'keyword' ? exercise.cue : undefined;
  const common = { cue, number: exercise.gap };
  if (!result) {
    const words = wordsOf(exercise, drafts[exercise.id] ?? '').trim();
    return { ...common, words, state: active ? 'active' : 'open' };
  }
  const ownWords = exercise.kind === 'typed' && !exercise.alsoAccepted?.length;
  const words =
    ownWords && result.outcome === 'right' ? result.answer.trim() : modelAnswer(exercise);
  return { ...common, words, state: 'answered' };
}

/** What each gap shows. A passage's gaps that are not being asked are filled in. */
export function gapFills(
  asked: Exercise[],
  active: Exercise,
  answers: Answers,
  onActivate: (id: string) => void,
): Record<number, GapFill> {
  const fills: Record<number, GapFill> = {};
  for (const other of active.gap ? gapsAround(active) : []) {
    fills[other.gap ?? 0] = { words: modelAnswer(other), state: 'given' };
  }
  for (const exercise of asked) {
    const onPress = asked.length > 1 ? () => onActivate(exercise.id) : undefined;
    fills[exercise.gap ?? 0] = { ...fillOf(exercise, answers, exercise === active), onPress };
  }
  return fills;
}
