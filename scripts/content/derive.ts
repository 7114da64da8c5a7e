import { normalise } from '@/domain/matching/normalise';
import type { Exercise, ExerciseEntry, Passage } from '@/types/content';

export function entryOf(exercise: Exercise): ExerciseEntry {
  const { id, taskType, source, year, session, skill, difficulty, place } = exercise;
  // With the booklet open, a pupil does a whole printed task at a time.
  const printedTask = exercise.needsBooklet && place ? `${place.paperId}-${taskType}` : undefined;
  return {
    id,
    group: exercise.passageId ?? printedTask ?? id,
    taskType,
    source,
    year,
    session,
    skill,
    difficulty,
    isGap: exercise.gap !== undefined,
    needsBooklet: exercise.needsBooklet === true,
    needsRecording: exercise.form.startsWith('listening'),
  };
}

/** The words of the original bank's correct English, which leaves out wrong answers and Polish. */
export function englishWordsOf(exercises: Exercise[], passages: Passage[]): string[] {
  const original = exercises.filter((exercise) => exercise.source === 'original');
  const passageIds = new Set(original.map((exercise) => exercise.passageId));
  const texts = [
    ...original.flatMap((exercise) =>
      exercise.kind === 'choice'
        ? exercise.options
        : [exercise.prompt, exercise.sourceSentence ?? '', ...exercise.answers],
    ),
    ...passages
      .filter((passage) => passageIds.has(passage.id))
      .flatMap(({ text, sections = [] }) => [text, ...sections.map((section) => section.text)]),
  ];
  return [...new Set(normalise(texts.join(' ')).match(/[a-z]+(?:'[a-z]+)?/g))].sort();
}
