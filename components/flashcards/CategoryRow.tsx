import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CARD, Pill, Row, Tap, Text } from '@/components/ui';
import { GREENS } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';
import { useDeck } from '@/hooks/useDeck';
import { useLanguage, useText } from '@/hooks/useText';
import type { Theme } from '@/types/content';

function BoxCount({ box, count }: { box: number; count: number }): ReactElement {
  const { tw, colours } = useTheme();
  const t = useText();
  const filledInk = box === GREENS.length ? 'onAction' : 'onPastel';
  const ink = count > 0 ? filledInk : 'quietInk';
  const backgroundColor = count > 0 ? GREENS[box - 1] : colours.quiet;
  return (
    <View style={[tw`grow items-center rounded-lg p-1`, { backgroundColor }]}>
      <Text variant="smallBold" colour={ink} testID={`box-${box}`}>
        {count}
      </Text>
      <Text variant="caption" colour={ink}>
        {t('flashcards.boxShort', { box })}
      </Text>
    </View>
  );
}

export function CategoryRow({ category }: { category: Theme }): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const navigation = useNavigation();
  const name = category.name[useLanguage()];
  const { due, boxes, nextDay } = useDeck(category.id);
  const status =
    due > 0 ? t('flashcards.dueShort', { count: due }) : t('flashcards.backOn', { date: nextDay });
  const spoken = boxes.map(
    (count, index) => `${t('flashcards.box', { box: index + 1 })}: ${count}`,
  );
  return (
    <Tap
      testID={`category-${category.id}`}
      aria-label={[name, status, ...spoken].join(', ')}
      style={tw.style(`${CARD} gap-2 p-3`)}
      onPress={() => navigation.navigate('CardSession', { categoryId: category.id })}
    >
      <Row style={tw`justify-between gap-y-1`}>
        <Text variant="bodyBold" style={tw`shrink`}>
          {name}
        </Text>
        <Pill tone={due > 0 ? 'info' : 'quiet'} label={status} />
      </Row>
      <Row style={tw`gap-1`}>
        {boxes.map((count, index) => (
          <BoxCount key={index} box={index + 1} count={count} />
        ))}
      </Row>
    </Tap>
  );
}
