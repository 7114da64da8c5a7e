import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CARD, Tap, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useDueCardCount } from '@/hooks/useDueCardCount';
import { useOpenMistakes } from '@/hooks/useOpenMistakes';
import { useText } from '@/hooks/useText';

interface CountCardProps {
  count: number;
  label: string;
  note?: string;
  testID: string;
  onPress: () => void;
}

function CountCard({ count, label, note, testID, onPress }: CountCardProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Tap style={tw.style(`${CARD} min-w-32 flex-1 p-3`)} onPress={onPress}>
      <Text variant="figure" testID={testID}>
        {count}
      </Text>
      <Text variant="small" colour="soft">
        {label}
      </Text>
      {note !== undefined && (
        <Text variant="captionBold" colour="infoInk" testID={`${testID}-note`}>
          {note}
        </Text>
      )}
    </Tap>
  );
}

export function CountCards(): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const navigation = useNavigation();
  const { due, waiting } = useOpenMistakes();
  return (
    <View style={tw`flex-row flex-wrap gap-3`}>
      <CountCard
        testID="cards-due"
        count={useDueCardCount()}
        label={t('home.cardsDue')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Flashcards' })}
      />
      <CountCard
        testID="mistakes-due"
        count={due.length}
        label={t('home.mistakesDue')}
        note={waiting.length > 0 ? t('home.waiting', { count: waiting.length }) : undefined}
        onPress={() => navigation.navigate('Mistakes')}
      />
    </View>
  );
}
