import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { TONES, type Tone } from './tones';

export const CARD = 'rounded-2xl border border-outline bg-card';

export function Card({ tone, style, ...rest }: ViewProps & { tone?: Tone }): ReactElement {
  const { tw } = useTheme();
  const tint = tone && `bg-${TONES[tone].fill} border-${TONES[tone].edge}`;
  return <View style={[tw.style(CARD, 'gap-2 p-4', tint), style]} {...rest} />;
}
