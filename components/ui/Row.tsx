import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';

/** Small things side by side, which wrap when the text is large. */
export function Row({ style, ...rest }: ViewProps): ReactElement {
  const { tw } = useTheme();
  return <View style={[tw`flex-row flex-wrap items-center gap-2`, style]} {...rest} />;
}
