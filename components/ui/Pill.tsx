import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  testID?: string;
}

export function Pill({ label, tone = 'quiet', icon, testID }: PillProps): ReactElement {
  const { tw } = useTheme();
  const { fill, edge, ink } = TONES[tone];
  const box = `max-w-full flex-row items-center gap-1 rounded-full border px-2.5 py-0.5`;
  return (
    <View testID={testID} style={tw.style(`${box} bg-${fill} border-${edge}`)}>
      {icon && <Icon name={icon} size={14} colour={ink} />}
      <Text variant="captionBold" colour={ink} style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
