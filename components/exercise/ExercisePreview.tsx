import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import { passageOf } from '@/content/exercises';
import { sentenceAround } from '@/domain/gaps';
import { useText } from '@/hooks/useText';
import { paperName, taskName } from '@/lib/labels';
import type { Exercise } from '@/types/content';

function wordingOf(exercise: Exercise): string {
  if (exercise.gap) return sentenceAround(passageOf(exercise)?.text ?? '', exercise.gap);
  if (exercise.kind === 'choice' || exercise.cue === undefined) return exercise.prompt;
  const { prompt, cue, sourceSentence } = exercise;
  return [sourceSentence, prompt.replace('___', () => `(${cue}) ___`)].filter(Boolean).join('\n');
}

/** Enough of an item to recognise it in a list. It gives no answer away. */
export function ExercisePreview({ exercise }: { exercise: Exercise }): ReactElement {
  const t = useText();
  const { taskType, place, year, session, form } = exercise;
  const origin =
    place && year && session
      ? `${paperName(t, { year, session })} · ${place.label}`
      : `${t('common.task', { number: taskType })} · ${passageOf(exercise)?.title ?? taskName(t, taskType)}`;
  const wording = wordingOf(exercise);
  return (
    <>
      <Text variant="captionBold" colour="soft">
        {origin}
      </Text>
      {wording !== '' && (
        <Text language={form === 'situation' || form === 'polish-gaps' ? 'pl' : 'en'}>
          {wording}
        </Text>
      )}
    </>
  );
}
