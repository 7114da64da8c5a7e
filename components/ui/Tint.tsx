import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { GRADIENTS, type Gradient } from '@/constants/palette';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A view filled with one of the palette's gradients. */
export function Tint({ gradient, ...rest }: ViewProps & { gradient: Gradient }): ReactElement {
  return (
    <LinearGradient colors={GRADIENTS[gradient]} start={TOP_LEFT} end={BOTTOM_RIGHT} {...rest} />
  );
}
