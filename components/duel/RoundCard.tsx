import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { isPoint, PLAYERS, type DuelPlay } from '@/domain/duel/duel';
import { modelAnswer, wordsOf } from '@/domain/marking';
import { useText } from '@/hooks/useText';
import type { Exercise } from '@/types/content';
import { AnswerLine } from '../exercise/AnswerLine';
import { ExercisePreview } from '../exercise/ExercisePreview';

interface RoundCardProps {
  duel: DuelPlay;
  question: Exercise;
  /** Counted from 0. */
  index: number;
}

/** One question of a finished duel, with its key and what each player answered. */
export function RoundCard({ duel, question, index }: RoundCardProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  return (
    <Card testID="duel-round" style={tw`gap-1 p-3`}>
      <ExercisePreview exercise={question} />
      <AnswerLine
        side="model"
        testID="model"
        label={t('player.rightAnswer')}
        words={modelAnswer(question)}
      />
      {PLAYERS.map((player) => {
        const answer = duel.answers[player][index] ?? '';
        const point = isPoint(question, answer);
        const ink = point ? 'rightInk' : 'wrongInk';
        return (
          <View key={player} style={tw`mt-1 flex-row gap-2 border-t border-outline pt-2`}>
            <Icon name={point ? 'checkmark-circle' : 'close-circle'} size={20} colour={ink} />
            <View style={tw`flex-1`}>
              <Text variant="smallBold" colour={ink}>
                {duel.nicknames[player]}: {t(point ? 'duel.point' : 'duel.noPoint')}
              </Text>
              <Text variant="small" language={answer === '' ? undefined : 'en'}>
                {answer === '' ? t('player.noAnswer') : wordsOf(question, answer)}
              </Text>
            </View>
          </View>
        );
      })}
    </Card>
  );
}
