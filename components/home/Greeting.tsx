import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { streakOn } from '@/domain/streak';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import { useToday } from '@/store/today-store';

export function Greeting(): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const navigation = useNavigation();
  const today = useToday();
  const days = useProgress((tables) => tables.days);
  const streak = useMemo(() => streakOn(days, today), [days, today]);
  return (
    <View style={tw`-mr-1 flex-row items-center gap-1`}>
      <View style={tw`flex-1`}>
        <Text variant="header" role="heading">
          {t('home.greeting')}
        </Text>
        <Text variant="small" colour="soft">
          {t(today in days ? 'home.doneToday' : 'home.tagline')}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('home.streak', { days: t('common.days', { count: streak }) })}
        style={tw`min-h-10 flex-row items-center gap-1 rounded-full bg-peach px-3`}
      >
        <Icon name={today in days ? 'flame' : 'flame-outline'} size={20} colour="flame" />
        <Text variant="section" testID="streak">
          {streak}
        </Text>
      </View>
      <IconButton
        icon="settings-outline"
        label={t('common.sections.settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
