import { hideAsync } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { Trouble } from './Trouble';

/** It wraps the app's providers too, so its own screen brings the two that it needs. */
export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(): void {
    void hideAsync();
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <SafeAreaProvider>
        <ThemeProvider>
          <Trouble kind="crash" onRetry={() => this.setState({ crashed: false })} />
        </ThemeProvider>
      </SafeAreaProvider>
    );
  }
}
