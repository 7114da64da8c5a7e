import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { GRADIENTS, GREENS } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';
import { useReducedMotion } from '@/hooks/useReducedMotion';

/** Falls once, over its parent. The library is old, so nothing else imports it. */
export function Confetti({ gold }: { gold?: boolean }): ReactElement | null {
  const { tw } = useTheme();
  const { width } = useWindowDimensions();
  if (useReducedMotion()) return null;
  return (
    <View
      testID="confetti"
      aria-hidden
      style={[tw`absolute inset-0 overflow-hidden`, { pointerEvents: 'none' }]}
    >
      <ConfettiCannon
        count={40}
        fadeOut
        autoStartDelay={100}
        origin={{ x: width / 2, y: -20 }}
        colors={gold ? [...GRADIENTS.reward] : GREENS}
      />
    </View>
  );
}
