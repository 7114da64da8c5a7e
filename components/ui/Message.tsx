import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface MessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** A centred icon and words, for empty states, errors and dialogs. Its children are its buttons. */
export function Message(props: PropsWithChildren<MessageProps>): ReactElement {
  const { icon, title, message, tone = 'quiet', children } = props;
  const { tw } = useTheme();
  const { fill, ink } = TONES[tone];
  return (
    <View style={tw`grow justify-center gap-3`}>
      <View
        style={tw.style(
          `h-16 w-16 items-center justify-center self-center rounded-full bg-${fill}`,
        )}
      >
        <Icon name={icon} size={32} colour={ink} />
      </View>
      <Text variant="header" role="heading" style={tw`text-center`}>
        {title}
      </Text>
      {message !== undefined && (
        <Text colour="soft" style={tw`mb-1 text-center`}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}
