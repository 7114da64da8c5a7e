import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

interface IconButtonProps extends Pick<TapProps, 'onPress' | 'testID' | 'disabled'> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, ...rest }: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Tap aria-label={label} style={tw`items-center justify-center`} {...rest}>
      <View style={tw`h-10 w-10 items-center justify-center rounded-full border border-outline`}>
        <Icon name={icon} size={20} />
      </View>
    </Tap>
  );
}
