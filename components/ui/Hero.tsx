import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Button } from './Button';
import { Text } from './Text';
import { Tint } from './Tint';

export interface HeroProps {
  label: string;
  title: string;
  detail: string;
  action?: { label: string; onPress: () => void };
  testID?: string;
}

/** The green card that offers a screen's one main step. */
export function Hero({ label, title, detail, action, testID }: HeroProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Tint gradient="hero" testID={testID} style={tw`gap-1 rounded-3xl p-5`}>
      <View style={tw`mb-1 self-start rounded-full bg-heroPill px-3 py-1`}>
        <Text variant="overline" colour="onAction">
          {label}
        </Text>
      </View>
      <Text variant="header" colour="onAction">
        {title}
      </Text>
      <Text variant="small" colour="onAction">
        {detail}
      </Text>
      {action && <Button look="hero" style={tw`mt-3`} {...action} />}
    </Tint>
  );
}
