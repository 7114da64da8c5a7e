import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import type { Result } from '@/domain/rows/practice-set';
import { useText } from '@/hooks/useText';
import type { Exercise } from '@/types/content';
import { Feedback } from './Feedback';

interface StepFeedbackProps {
  exercise: Exercise;
  result: Result;
  onJudge: (meansSame: boolean) => void;
  /** Absent when there is no similar item to go on to yet. */
  onSimilar?: () => void;
}

export function StepFeedback({
  exercise,
  result,
  onJudge,
  onSimilar,
}: StepFeedbackProps): ReactElement {
  const t = useText();
  const label = exercise.gap ? t('player.gap', { number: exercise.gap }) : undefined;
  return (
    <Feedback exercise={exercise} result={result} label={label} onJudge={onJudge}>
      {onSimilar && (
        <Button look="link" icon="repeat" label={t('player.similar')} onPress={onSimilar} />
      )}
    </Feedback>
  );
}
