import type { ReactElement } from 'react';
import { Card, Pill, Row, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { daysAfter } from '@/domain/dates';
import { wordsOf } from '@/domain/marking';
import type { Mistake } from '@/domain/rows/learning';
import { useLanguage, useText } from '@/hooks/useText';
import { formatDay } from '@/lib/format-date';
import { useToday } from '@/store/today-store';
import type { Exercise } from '@/types/content';
import { ExercisePreview } from '../exercise/ExercisePreview';
import { ClearingDots } from './ClearingDots';

/** It leaves out the right answer, which the review is going to ask for. */
export function MistakeCard({
  exercise,
  mistake,
}: {
  exercise: Exercise;
  mistake: Mistake;
}): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const language = useLanguage();
  const today = useToday();
  const { dueDate, lastAnswer, streakCorrect } = mistake;
  const later = (): string =>
    dueDate === daysAfter(today, 1)
      ? t('mistakes.dueTomorrow')
      : t('mistakes.dueOn', { date: formatDay(dueDate, language) });
  return (
    <Card testID="mistake" style={tw`gap-1 p-3`}>
      <ExercisePreview exercise={exercise} />
      <Text variant="small" colour="soft">
        {t('mistakes.lastAnswer')}:{' '}
        <Text colour="wrongInk">{wordsOf(exercise, lastAnswer) || t('player.dontKnow')}</Text>
      </Text>
      <Row style={tw`mt-1 justify-between`}>
        {dueDate <= today ? (
          <Pill tone="hint" label={t('mistakes.dueToday')} />
        ) : (
          <Pill label={later()} />
        )}
        <ClearingDots done={streakCorrect} />
      </Row>
    </Card>
  );
}
