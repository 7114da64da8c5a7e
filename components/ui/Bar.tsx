import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import type { Colour } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';
import { Tint } from './Tint';

interface BarProps {
  /** From 0 to 1. */
  share: number;
  label: string;
  /** "xp" is the level bar's gradient. */
  colour?: Colour | 'xp';
}

export function Bar({ share, label, colour = 'action' }: BarProps): ReactElement {
  const { tw, colours } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, share || 0)));
  const width = `${percent}%` satisfies DimensionValue;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`h-2 overflow-hidden rounded-full bg-outline`}
    >
      {colour === 'xp' ? (
        <Tint gradient="xp" style={[tw`h-2 rounded-full`, { width }]} />
      ) : (
        <Svg width="100%" height={8}>
          <Rect width={width} height={8} rx={4} fill={colours[colour]} />
        </Svg>
      )}
    </View>
  );
}
