import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '@/contexts/ThemeContext';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactElement {
  const { scheme, colours } = useTheme();
  const theme = useMemo(() => {
    const { accent, page, card, ink, outline } = colours;
    const colors = {
      ...DefaultTheme.colors,
      primary: accent,
      background: page,
      card,
      text: ink,
      border: outline,
    };
    return { ...DefaultTheme, dark: scheme === 'dark', colors };
  }, [scheme, colours]);
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <RootNavigator />
    </NavigationContainer>
  );
}
