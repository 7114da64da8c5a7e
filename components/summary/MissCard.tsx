import type { ReactElement } from 'react';
import { Card } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { isEnglishWord } from '@/content/english-words';
import { lessonFor } from '@/domain/feedback';
import { useText } from '@/hooks/useText';
import type { Exercise } from '@/types/content';
import { AnswerLine } from '../exercise/AnswerLine';
import { ExercisePreview } from '../exercise/ExercisePreview';

export function MissCard({
  exercise,
  answer,
}: {
  exercise: Exercise;
  answer: string;
}): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const outcome = answer === '' ? 'skipped' : 'wrong';
  const { given = t('player.dontKnow'), model } = lessonFor(
    exercise,
    { answer, outcome },
    isEnglishWord,
  );
  return (
    <Card testID="miss" style={tw`gap-1 p-3`}>
      <ExercisePreview exercise={exercise} />
      <AnswerLine side="typed" label={t('player.yourAnswer')} words={given} />
      <AnswerLine side="model" label={t('player.rightAnswer')} words={model} />
    </Card>
  );
}
