import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { REVIEWS_TO_CLEAR } from '@/domain/mistakes';
import { useText } from '@/hooks/useText';

export function ClearingDots({ done }: { done: number }): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  return (
    <View style={tw`shrink flex-row items-center gap-0.5`}>
      {Array.from({ length: REVIEWS_TO_CLEAR }, (_, index) => (
        <Icon
          key={index}
          size={14}
          colour="accent"
          name={index < done ? 'ellipse' : 'ellipse-outline'}
        />
      ))}
      <Text variant="caption" colour="soft" testID="clearing" style={tw`ml-1 shrink`}>
        {t('player.clearing', { part: done, whole: REVIEWS_TO_CLEAR })}
      </Text>
    </View>
  );
}
