import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { themeFor, type Scheme, type Theme } from '@/lib/theme';

const SchemeContext = createContext<Scheme>('light');

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

export function useTheme(): Theme {
  return themeFor(useContext(SchemeContext));
}
