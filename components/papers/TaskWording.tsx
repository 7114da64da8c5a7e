import type { ReactElement } from 'react';
import type { GapFill } from '@/components/exercise/Gap';
import { GappedText } from '@/components/exercise/GappedText';
import { Card, Text } from '@/components/ui';
import { passageOf } from '@/content/exercises';
import { letterAt } from '@/domain/letters';
import type { Exercise } from '@/types/content';

/** The one list that all the items of a matching task choose from, where the build has its words. */
export function sharedOptions(exercise: Exercise): string[] | undefined {
  const shares = exercise.form === 'listening-match' || exercise.form === 'listening-reaction';
  return shares && exercise.kind === 'choice' && !exercise.needsBooklet
    ? exercise.options
    : undefined;
}

/** What a task's items have in common, shown once above them: its options, or its gapped notes. */
export function TaskWording({ exercises }: { exercises: Exercise[] }): ReactElement | null {
  const [first] = exercises;
  const notes = first && passageOf(first);
  const options = first && sharedOptions(first);
  if (!notes && !options) return null;
  const fills: Record<number, GapFill> = {};
  for (const { gap = 0 } of exercises) fills[gap] = { number: gap, words: '', state: 'open' };
  return (
    <Card>
      {notes?.title !== undefined && (
        <Text variant="section" language="en">
          {notes.title}
        </Text>
      )}
      {notes && <GappedText text={notes.text} language="en" fills={fills} />}
      {options?.map((option, index) => (
        <Text key={index} language="en">
          <Text variant="bodyBold">{letterAt(index)}.</Text> {option}
        </Text>
      ))}
    </Card>
  );
}
