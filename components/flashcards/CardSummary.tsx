import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, Card, Confetti, List, Row, Screen, SectionTitle, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useDeck } from '@/hooks/useDeck';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import type { Flashcard } from '@/types/content';
import { GOOD_SHARE, ScoreGauge } from '../summary/ScoreGauge';

interface CardSummaryProps {
  categoryId?: string;
  total: number;
  unknown: Flashcard[];
  xp: number;
  onMore: () => void;
}

export function CardSummary(props: CardSummaryProps): ReactElement {
  const { categoryId, total, unknown, xp, onMore } = props;
  const { tw } = useTheme();
  const t = useText();
  const navigation = useNavigation();
  const { due, nextDay } = useDeck(categoryId);
  const shared = { waiting: !useSteady('summary'), style: tw`shrink grow` };
  const known = total - unknown.length;
  const good = known / total >= GOOD_SHARE;
  const footer = (
    <Row>
      {due > 0 && (
        <Button
          look="outlined"
          testID="cards-more"
          label={t('flashcards.more')}
          onPress={onMore}
          {...shared}
        />
      )}
      <Button
        testID="cards-done"
        label={t('common.done')}
        onPress={navigation.goBack}
        {...shared}
      />
    </Row>
  );
  const gauge = (
    <ScoreGauge
      share={known / total}
      figure={`${known}/${total}`}
      label={t('flashcards.score', { known, total })}
      headline={t(good ? 'summary.good' : 'flashcards.keepGoing')}
      message={
        due > 0 ? t('flashcards.left', { count: due }) : t('flashcards.nextDue', { date: nextDay })
      }
      xp={xp > 0 ? xp : undefined}
    />
  );
  return (
    <Screen fixed finish testID="card-summary" footer={footer}>
      <List
        items={unknown}
        header={
          <>
            {gauge}
            {unknown.length > 0 && <SectionTitle title={t('flashcards.toLearn')} />}
          </>
        }
        render={({ term, translation }) => (
          <Card style={tw`gap-0 p-3`}>
            <Text variant="bodyBold" language="en">
              {term}
            </Text>
            <Text colour="soft" language="pl">
              {translation}
            </Text>
          </Card>
        )}
      />
      {good && <Confetti />}
    </Screen>
  );
}
