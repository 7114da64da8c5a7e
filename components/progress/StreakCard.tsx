import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Tint } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { streakOn } from '@/domain/streak';
import { useText } from '@/hooks/useText';
import type { DaysProps } from './days-props';

export function StreakCard({ days, today }: DaysProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const streak = useMemo(() => streakOn(days, today), [days, today]);
  const pending = streak > 0 ? 'keep' : 'start';
  return (
    <View style={tw`flex-row flex-wrap items-center gap-4 rounded-3xl bg-peach p-5`}>
      <Tint gradient="reward" style={tw`h-20 w-20 items-center justify-center rounded-full`}>
        <Icon name={today in days ? 'flame' : 'flame-outline'} size={40} colour="onPastel" />
      </Tint>
      <View style={tw`min-w-32 flex-1`}>
        <Text variant="overline" colour="quietInk">
          {t('progress.streak.title')}
        </Text>
        <Text variant="figure" testID="streak-days">
          {t('common.days', { count: streak })}
        </Text>
        <Text variant="small" colour="quietInk">
          {t(`progress.streak.${today in days ? 'done' : pending}`)}
        </Text>
      </View>
    </View>
  );
}
