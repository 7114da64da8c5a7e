import type { ReactElement } from 'react';
import { Pill, Row } from '@/components/ui';
import type { PracticeSet, Step } from '@/domain/rows/practice-set';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import type { Exercise } from '@/types/content';
import { ClearingDots } from '../mistakes/ClearingDots';

interface StepPillsProps {
  set: PracticeSet;
  step: Step;
  exercise: Exercise;
}

/** Where an item comes from and, in a review, how near its mistake is to cleared. */
export function StepPills({ set, step, exercise }: StepPillsProps): ReactElement | null {
  const t = useText();
  const mistake = useProgress((tables) => tables.mistakes[exercise.id]);
  const { taskType, place, year = '' } = exercise;
  const inReview = set.scope.kind === 'review';
  if (!inReview && !place) return null;
  return (
    <Row>
      {place ? (
        <Pill tone="info" label={t('player.official', { year, label: place.label })} />
      ) : (
        <Pill label={t('common.task', { number: taskType })} />
      )}
      {step.mode === 'review' && mistake && <ClearingDots done={mistake.streakCorrect} />}
      {step.mode === 'practice' && inReview && <Pill tone="hint" label={t('player.extra')} />}
    </Row>
  );
}
