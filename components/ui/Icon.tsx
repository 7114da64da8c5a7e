import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { Colour } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

/** Always decorative: its control or the text beside it says what it means. */
export function Icon({ name, size = 24, colour = 'ink' }: IconProps): ReactElement {
  const { colours } = useTheme();
  return <Ionicons name={name} size={size} color={colours[colour]} aria-hidden />;
}
