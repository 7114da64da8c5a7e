import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

interface SwitchRowProps {
  title: string;
  description: string;
  on: boolean;
  disabled: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, because React Native's own is smaller than a thumb. */
export function SwitchRow(props: SwitchRowProps): ReactElement {
  const { title, description, on, disabled, onChange } = props;
  const { tw } = useTheme();
  const track = on ? 'items-end bg-action' : 'items-start bg-fieldEdge';
  return (
    <Tap
      role="switch"
      aria-checked={on}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={tw`flex-row items-center gap-3`}
    >
      <View style={tw`flex-1`}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="small" colour="soft">
          {description}
        </Text>
      </View>
      <View style={tw.style('w-13 rounded-full p-1', track, disabled && 'opacity-40')}>
        <View style={tw`h-6 w-6 items-center justify-center rounded-full bg-onAction`}>
          {on && <Icon name="checkmark" size={16} colour="action" />}
        </View>
      </View>
    </Tap>
  );
}
