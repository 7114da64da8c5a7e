import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Colour } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';

const LOOKS = {
  filled: { box: 'bg-action min-h-14 px-6', ink: 'onAction' },
  outlined: { box: 'bg-card border border-fieldEdge min-h-14 px-5', ink: 'ink' },
  plain: { box: 'px-3', ink: 'accent' },
  danger: { box: 'bg-danger min-h-14 px-6', ink: 'onAction' },
  plainDanger: { box: 'px-3', ink: 'wrongInk' },
  /** An action that lines up with the text around it. */
  link: { box: 'justify-start', ink: 'accent' },
  hero: { box: 'bg-heroButton min-h-13 px-6', ink: 'onHeroButton' },
} satisfies Record<string, { box: string; ink: Colour }>;

const { UNTOUCHABLE } = StyleSheet.create({ UNTOUCHABLE: { pointerEvents: 'none' } });

export interface ButtonProps extends Omit<TapProps, 'children'> {
  label: string;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Ignores presses for a moment after its meaning changes. Disabling it would drop the focus. */
  waiting?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, look = 'filled', icon, disabled, waiting, style, onPress, ...rest } = props;
  const { tw } = useTheme();
  const ink = disabled ? 'quietInk' : LOOKS[look].ink;
  const box = tw.style(
    'flex-row items-center justify-center gap-2 rounded-full py-2',
    LOOKS[look].box,
    disabled && !look.startsWith('plain') && 'bg-outline border-0',
  );
  return (
    <Tap
      disabled={disabled}
      style={[box, style, waiting && UNTOUCHABLE]}
      onPress={waiting ? undefined : onPress}
      {...rest}
    >
      {icon && <Icon name={icon} size={20} colour={ink} />}
      <Text
        variant={look === 'link' ? 'smallBold' : 'bodyBold'}
        colour={ink}
        style={tw.style('shrink', look !== 'link' && 'text-center')}
      >
        {label}
      </Text>
    </Tap>
  );
}
