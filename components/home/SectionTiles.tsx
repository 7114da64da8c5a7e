import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CARD, Square, Tap, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';

const TILES = [
  { section: 'bank', gradient: 'tasks', icon: 'library-outline', tab: 'Bank' },
  { section: 'papers', gradient: 'exam', icon: 'document-text-outline', screen: 'Papers' },
  { section: 'mistakes', gradient: 'mistakes', icon: 'refresh-outline', screen: 'Mistakes' },
  { section: 'flashcards', gradient: 'flashcards', icon: 'albums-outline', tab: 'Flashcards' },
  { section: 'listening', gradient: 'listening', icon: 'headset-outline', screen: 'Listening' },
  { section: 'writing', gradient: 'writing', icon: 'create-outline', screen: 'Writing' },
  { section: 'exam', gradient: 'exam', icon: 'timer-outline', screen: 'Exams' },
  { section: 'duel', gradient: 'duel', icon: 'people-outline', screen: 'Duel' },
] as const;

export function SectionTiles(): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const navigation = useNavigation();
  // Two columns, until large text needs the whole width.
  const minWidth = 100 * useWindowDimensions().fontScale;
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      {TILES.map((tile) => (
        <Tap
          key={tile.section}
          testID={`tile-${tile.section}`}
          style={[tw.style(`${CARD} grow basis-2/5 items-start p-3`), { minWidth }]}
          onPress={() =>
            'tab' in tile
              ? navigation.navigate('Tabs', { screen: tile.tab })
              : navigation.navigate(tile.screen)
          }
        >
          <Square gradient={tile.gradient} icon={tile.icon} />
          <Text variant="smallBold" style={tw`mt-2`}>
            {t(`common.sections.${tile.section}`)}
          </Text>
          <Text variant="caption" colour="soft">
            {t(`home.captions.${tile.section}`)}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
