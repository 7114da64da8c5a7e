import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Pill, Row, Screen, StepHeader, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { Turn } from '@/domain/duel/duel';
import { obstacleTo } from '@/domain/marking';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { announce } from '@/services/announce';
import { ExerciseView } from '../exercise/ExerciseView';
import { PlayerDisc } from './PlayerDisc';

interface DuelTurnProps {
  turn: Turn;
  nickname: string;
  rounds: number;
  onAnswer: (answer: string) => void;
}

/** The hand-over, then the question. Give it a `key` of the turn: it is never told any earlier answer. */
export function DuelTurn({ turn, nickname, rounds, onAnswer }: DuelTurnProps): ReactElement {
  const { player, round, question } = turn;
  const { tw } = useTheme();
  const t = useText();
  const [handedOver, setHandedOver] = useState(false);
  const [answer, setAnswer] = useState('');
  const waiting = !useSteady(String(handedOver));
  const handOver = t('duel.handOver');
  useEffect(() => announce(`${handOver} ${nickname}`), [handOver, nickname]);

  const header = <StepHeader title={t('common.sections.duel')} position={round} total={rounds} />;
  if (!handedOver) {
    const ready = (
      <Button
        testID="duel-ready"
        label={t('duel.ready')}
        waiting={waiting}
        onPress={() => setHandedOver(true)}
      />
    );
    return (
      <Screen key="hand-over" finish testID="duel-hand-over" header={header} footer={ready}>
        <View style={tw`grow justify-center gap-2`}>
          <PlayerDisc large player={player} nickname={nickname} />
          <Text colour="soft" style={tw`mt-2 text-center`}>
            {handOver}
          </Text>
          <Text
            variant="figure"
            role="heading"
            testID="duel-next"
            maxFontSizeMultiplier={1.3}
            style={tw`text-center`}
          >
            {nickname}
          </Text>
          <Text colour="soft" style={tw`text-center`}>
            {t('duel.roundOf', { round, rounds })}
          </Text>
        </View>
      </Screen>
    );
  }

  const answerable = obstacleTo(question, answer) === undefined;
  const lockIn = (): void => {
    if (answerable) onAnswer(answer);
  };
  const footer = (
    <Row>
      <Button
        look="outlined"
        testID="duel-pass"
        label={t('player.dontKnow')}
        waiting={waiting}
        style={tw`shrink grow`}
        onPress={() => onAnswer('')}
      />
      <Button
        testID="duel-lock"
        label={t('duel.lockIn')}
        disabled={!answerable}
        style={tw`shrink grow`}
        onPress={lockIn}
      />
    </Row>
  );
  return (
    <Screen fixed testID="duel-turn" header={header} footer={footer}>
      <ExerciseView
        exercises={[question]}
        active={question}
        answers={{ drafts: { [question.id]: answer }, results: {} }}
        lead={
          <Row>
            <Pill tone="info" icon="person" label={nickname} />
          </Row>
        }
        onActivate={() => undefined}
        onAnswer={(_, given) => setAnswer(given)}
        onSubmit={lockIn}
      />
    </Screen>
  );
}
