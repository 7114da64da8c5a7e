import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Screen readers announce it when it appears. */
  urgent?: boolean;
  testID?: string;
}

/** A sentence in a tinted box. Its children, such as a button, go underneath. */
export function Notice(props: PropsWithChildren<NoticeProps>): ReactElement {
  const { message, tone = 'quiet', icon, urgent, testID, children } = props;
  const { tw } = useTheme();
  const { ink } = TONES[tone];
  return (
    <Card tone={tone} testID={testID} style={tw`p-3`}>
      <View style={tw`flex-row gap-2`}>
        {icon && <Icon name={icon} size={20} colour={ink} />}
        <Text
          variant="small"
          colour={ink}
          style={tw`flex-1`}
          {...(urgent && { role: 'alert', 'aria-live': 'assertive' })}
        >
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}
