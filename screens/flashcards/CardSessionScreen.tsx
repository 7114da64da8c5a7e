import { useState, type ReactElement } from 'react';
import { CardSummary } from '@/components/flashcards/CardSummary';
import { CardTurn } from '@/components/flashcards/CardTurn';
import { Header, Message, Screen, StepHeader } from '@/components/ui';
import { cardsOf, findCategory } from '@/content/cards';
import { dealCards } from '@/domain/flashcards/deck';
import { gradeCard } from '@/domain/flashcards/leitner';
import { totalXp } from '@/domain/level';
import { useDeck } from '@/hooks/useDeck';
import { useProgress } from '@/hooks/useProgress';
import { useLanguage, useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';
import { commit, useProgressStore } from '@/store/progress-store';
import { useToday } from '@/store/today-store';
import type { Flashcard } from '@/types/content';

interface CardSession {
  cards: Flashcard[];
  /** By card id. Each grade is stored at once, so leaving early loses nothing. */
  known: Record<string, boolean>;
  xpBefore: number;
}

function openSession(categoryId: string | undefined): CardSession {
  const { cards, days } = useProgressStore.getState().tables;
  return {
    cards: dealCards(cardsOf(categoryId), cards, useToday.getState()),
    known: {},
    xpBefore: totalXp(days),
  };
}

export function CardSessionScreen({ route }: ScreenProps<'CardSession'>): ReactElement {
  const { categoryId } = route.params;
  const t = useText();
  const language = useLanguage();
  const days = useProgress((tables) => tables.days);
  const { nextDay } = useDeck(categoryId);
  const [session, setSession] = useState(() => openSession(categoryId));
  const { cards, known, xpBefore } = session;
  const title = findCategory(categoryId)?.name[language] ?? t('flashcards.all');
  const card = cards.find(({ id }) => !(id in known));

  if (cards.length === 0) {
    return (
      <Screen testID="cards-resting" header={<Header title={title} />}>
        <Message
          icon="calendar-outline"
          tone="right"
          title={t('flashcards.noneDue')}
          message={t('flashcards.nextDue', { date: nextDay })}
        />
      </Screen>
    );
  }
  if (!card) {
    return (
      <CardSummary
        categoryId={categoryId}
        total={cards.length}
        unknown={cards.filter(({ id }) => !known[id])}
        xp={totalXp(days) - xpBefore}
        onMore={() => setSession(openSession(categoryId))}
      />
    );
  }
  return (
    <CardTurn
      card={card}
      header={<StepHeader title={title} position={cards.indexOf(card) + 1} total={cards.length} />}
      onGrade={(isKnown) => {
        commit(gradeCard(card.id, isKnown));
        setSession({ ...session, known: { ...known, [card.id]: isKnown } });
      }}
    />
  );
}
