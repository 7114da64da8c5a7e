import { useState, type ReactElement, type ReactNode } from 'react';
import { Button, Row, Screen } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useHeldRewards } from '@/hooks/useHeldRewards';
import { useProgress } from '@/hooks/useProgress';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { announce } from '@/services/announce';
import type { Flashcard } from '@/types/content';
import { FlipCard } from './FlipCard';

interface CardTurnProps {
  card: Flashcard;
  header: ReactNode;
  onGrade: (known: boolean) => void;
}

/** Flip and Known are one button, so that the keyboard's focus stays put from card to card. */
export function CardTurn({ card, header, onGrade }: CardTurnProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const box = useProgress((tables) => tables.cards[card.id]?.box);
  const [flippedId, setFlippedId] = useState<string>();
  const flipped = flippedId === card.id;
  const waiting = !useSteady(`${card.id} ${flipped}`);
  useHeldRewards(true);

  const flip = (): void => {
    setFlippedId(card.id);
    announce(card.translation);
  };
  return (
    <Screen
      testID="card-session"
      header={header}
      footer={
        <Row>
          {flipped && (
            <Button
              look="outlined"
              testID="card-unknown"
              label={t('flashcards.unknown')}
              waiting={waiting}
              style={tw`min-w-32 grow`}
              onPress={() => onGrade(false)}
            />
          )}
          <Button
            testID={flipped ? 'card-known' : 'card-flip'}
            label={t(flipped ? 'flashcards.known' : 'flashcards.flip')}
            waiting={waiting}
            style={tw`min-w-32 shrink grow`}
            onPress={flipped ? () => onGrade(true) : flip}
          />
        </Row>
      }
    >
      <FlipCard key={card.id} card={card} box={box} flipped={flipped} onFlip={flip} />
    </Screen>
  );
}
