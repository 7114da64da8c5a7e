import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACE_KEY } from './space-key';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const { TARGET } = StyleSheet.create({ TARGET: { minHeight: 48, minWidth: 48 } });
const PRESSED = { opacity: 0.8 };

/** The base of every control: a role, a thumb-sized target and a pressed look. */
export function Tap({ style, role = 'button', ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [TARGET, style, pressed && PRESSED]}
      {...SPACE_KEY}
      {...rest}
    />
  );
}
