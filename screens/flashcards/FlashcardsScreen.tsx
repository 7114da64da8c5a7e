import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CategoryRow } from '@/components/flashcards/CategoryRow';
import { Hero, List, Screen, SectionTitle, TabTitle, Text, type HeroProps } from '@/components/ui';
import { categories } from '@/content/cards';
import { useTheme } from '@/contexts/ThemeContext';
import { SESSION_SIZE } from '@/domain/flashcards/deck';
import { useDeck } from '@/hooks/useDeck';
import { useText } from '@/hooks/useText';

export function FlashcardsScreen(): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const navigation = useNavigation();
  const { due, nextDay } = useDeck();
  const offer: Omit<HeroProps, 'label'> =
    due > 0
      ? {
          title: t('flashcards.due', { count: due }),
          detail: t('flashcards.sessionNote', { size: SESSION_SIZE }),
          action: {
            label: t('common.start'),
            onPress: () => navigation.navigate('CardSession', {}),
          },
        }
      : { title: t('flashcards.noneDue'), detail: t('flashcards.nextDue', { date: nextDay }) };
  return (
    <Screen fixed testID="flashcards">
      <List
        items={categories}
        header={
          <>
            <TabTitle title={t('common.sections.flashcards')} />
            <Hero testID="cards-hero" label={t('flashcards.all')} {...offer} />
            <SectionTitle title={t('flashcards.categories')} />
            <Text variant="small" colour="soft" style={tw`-mt-2`}>
              {t('flashcards.boxesNote')}
            </Text>
          </>
        }
        render={(category) => <CategoryRow category={category} />}
      />
    </Screen>
  );
}
