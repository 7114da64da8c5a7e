import { indexOfLetter } from '@/domain/letters';
import { normalise } from '@/domain/matching/normalise';
import type { ChoiceExercise, Exercise, Passage, TypedExercise } from '@/types/content';

export const GAP = '___';
export const SPEAKER = /^[XY]: /gm;

const WORD = /[\p{L}\p{N}]+(?:'\p{L}+)*/gu;
const WORDS_BESIDE_GAP = 10;

export function wordsIn(text: string): string[] {
  return normalise(text).match(WORD) ?? [];
}

export function rightOption(item: ChoiceExercise): string {
  return item.options[indexOfLetter(item.answers[0])] ?? '';
}

export function hasPolishCue({ form }: TypedExercise): boolean {
  return form === 'translation' || form === 'dialogue-translation';
}

/** The word that an answer must hold unchanged. */
export function givenWord({ form, cue }: TypedExercise): string | undefined {
  return form === 'keyword' || form === 'dialogue-word' ? cue : undefined;
}

export function passageText({ title, text, sections = [] }: Passage): string {
  return [title, text, ...sections.flatMap((part) => [part.title, part.text])].join('\n');
}

/** The words that make an item what it is, apart from the rest of its passage. */
export function ownWording(item: Exercise, passage?: Passage): string {
  if (item.kind === 'typed') {
    const solved = item.prompt.replace(SPEAKER, '').replace(GAP, () => item.answers[0] ?? '');
    return `${item.sourceSentence ?? ''} ${solved}`;
  }
  if (item.form === 'match-texts') return item.prompt;
  if (!item.gap) return [item.prompt, ...item.options].join(' ');
  const [before = [], after = []] = (passage?.text ?? '').split(`[${item.gap}]`).map(wordsIn);
  const around = [...before.slice(-WORDS_BESIDE_GAP), ...after.slice(0, WORDS_BESIDE_GAP)];
  return [rightOption(item), ...around].join(' ');
}

/** The share of their members that two sets have in common, from 0 to 1. */
export function likeness(a: Set<string>, b: Set<string>): number {
  let shared = 0;
  for (const member of a) if (b.has(member)) shared += 1;
  return (2 * shared) / (a.size + b.size);
}
