import type { ReactElement } from 'react';
import type { Gradient } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Tint } from './Tint';

interface SquareProps {
  gradient: Gradient;
  icon?: IconName;
  /** A short number, in place of an icon. */
  text?: string;
}

/** The pastel square that leads a row or a tile. */
export function Square({ gradient, icon, text }: SquareProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Tint gradient={gradient} style={tw`min-h-12 min-w-12 items-center justify-center rounded-xl`}>
      {icon ? (
        <Icon name={icon} colour="onPastel" />
      ) : (
        <Text variant="header" colour="onPastel">
          {text}
        </Text>
      )}
    </Tint>
  );
}
