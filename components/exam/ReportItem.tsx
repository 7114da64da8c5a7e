import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnswerLine } from '@/components/exercise/AnswerLine';
import { ExercisePreview } from '@/components/exercise/ExercisePreview';
import { Feedback } from '@/components/exercise/Feedback';
import { Card, Pill, Row, Text } from '@/components/ui';
import { findExercise } from '@/content/exercises';
import { useTheme } from '@/contexts/ThemeContext';
import { modelAnswer, wordsOf } from '@/domain/marking';
import type { MarkedItem } from '@/domain/rows/exam-session';
import { useText } from '@/hooks/useText';

export function ReportItem({ item }: { item: MarkedItem }): ReactElement | null {
  const { id, answer, mark } = item;
  const { tw } = useTheme();
  const t = useText();
  const exercise = findExercise(id);
  if (!exercise) return null;
  return (
    <View testID={`report-${id}`} style={tw`mb-2 gap-1`}>
      <ExercisePreview exercise={exercise} />
      {mark === 'blank' && (
        <Row>
          <Pill tone="wrong" icon="close" label={t('exam.results.marks.blank')} />
        </Row>
      )}
      {mark === 'byMeaning' || mark === 'unheard' ? (
        <Card testID="unscored" style={tw`p-3`}>
          <Row>
            <Pill label={t(`exam.results.marks.${mark}`)} />
          </Row>
          <AnswerLine
            side="typed"
            label={t('player.yourAnswer')}
            words={wordsOf(exercise, answer).trim() || '—'}
          />
          <AnswerLine side="model" label={t('player.key')} words={modelAnswer(exercise)} />
          {exercise.explanation !== undefined && <Text language="pl">{exercise.explanation}</Text>}
        </Card>
      ) : (
        <Feedback
          exercise={exercise}
          result={{ answer, outcome: mark === 'blank' ? 'skipped' : mark, xp: 0 }}
        />
      )}
    </View>
  );
}
