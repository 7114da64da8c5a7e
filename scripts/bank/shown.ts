import { letterAt } from '@/domain/letters';
import { withFullForms } from '@/domain/matching/contractions';
import { isAccepted, modelAnswers } from '@/domain/matching/match';
import type { Exercise, Passage, TypedExercise } from '@/types/content';
import { GAP } from './wording';

const lines = (parts: (string | undefined)[]): string => parts.filter(Boolean).join('\n');

export function wholeText({ title, text, sections = [] }: Passage): string {
  const lettered = sections.map(
    (part, index) => `${letterAt(index)}. ${lines([part.title, part.text])}`,
  );
  return lines([title, text, ...lettered]);
}

/** The prompt with all that the player shows around it. */
export function wholePrompt(item: Exercise): string {
  if (item.needsBooklet && item.place) {
    const { label, pages } = item.place;
    return `Item ${label} of the ${item.year} ${item.session} paper, page ${pages.join(', ')}`;
  }
  const prompt = item.prompt || (item.gap ? `Gap [${item.gap}]` : '');
  if (item.kind === 'choice') return prompt;
  const cued = item.cue
    ? prompt.replace(new RegExp(`${GAP}|$`), (gap) => `${gap} (${item.cue})`)
    : prompt;
  return lines([item.sourceSentence, cued]);
}

/** All that the matcher accepts, typography aside, with the model answer first. */
export function acceptedAnswers(item: TypedExercise): string[] {
  const untaught = [...(item.rareAnswers ?? []), ...(item.alsoAccepted ?? [])].flatMap(
    withFullForms,
  );
  return [
    ...new Set([...modelAnswers(item), ...untaught.filter((form) => isAccepted(item, form))]),
  ];
}
