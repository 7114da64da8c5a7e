import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Confetti, List, Row, Screen, SectionTitle, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { PLAYERS, scoreOf, winnerOf, type DuelPlay } from '@/domain/duel/duel';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { announce } from '@/services/announce';
import { PlayerDisc } from './PlayerDisc';
import { RoundCard } from './RoundCard';

interface DuelResultsProps {
  duel: DuelPlay;
  onRematch: () => void;
  onDone: () => void;
}

export function DuelResults({ duel, onRematch, onDone }: DuelResultsProps): ReactElement {
  const { nicknames, questions } = duel;
  const { tw } = useTheme();
  const t = useText();
  const shared = { waiting: !useSteady('results'), style: tw`shrink grow` };
  const winner = winnerOf(duel);
  const headline = winner ? t('duel.winner', { nickname: nicknames[winner] }) : t('duel.tie');
  useEffect(() => announce(headline), [headline]);

  const scores = PLAYERS.map((player) => (
    <Card key={player} tone={player === winner ? 'right' : undefined} style={tw`flex-1 gap-1 px-2`}>
      <PlayerDisc player={player} nickname={nicknames[player]} />
      <Text variant="bodyBold" maxFontSizeMultiplier={1.2} style={tw`text-center`}>
        {nicknames[player]}
      </Text>
      <Text
        variant="figure"
        testID={`duel-score-${player}`}
        maxFontSizeMultiplier={1.3}
        style={tw`mt-auto text-center`}
      >
        {scoreOf(duel, player)}/{questions.length}
      </Text>
    </Card>
  ));
  const footer = (
    <Row>
      <Button
        look="outlined"
        testID="duel-rematch"
        label={t('duel.rematch')}
        onPress={onRematch}
        {...shared}
      />
      <Button testID="duel-done" label={t('common.done')} onPress={onDone} {...shared} />
    </Row>
  );
  return (
    <Screen fixed finish testID="duel-results" footer={footer}>
      <List
        items={questions}
        header={
          <>
            <Text variant="title" role="heading" testID="duel-outcome" style={tw`text-center`}>
              {headline}
            </Text>
            <View style={tw`flex-row gap-3`}>{scores}</View>
            <SectionTitle title={t('duel.answers')} />
          </>
        }
        render={(question, index) => <RoundCard duel={duel} question={question} index={index} />}
      />
      {winner && <Confetti />}
    </Screen>
  );
}
