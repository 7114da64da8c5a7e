import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';

/** A small capital label, its rows, and a hairline under them. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2 border-b border-outline pt-1 pb-4`}>
      <Text variant="overline" colour="soft" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
