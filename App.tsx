import { useFonts } from 'expo-font';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/app/ConfirmDialog';
import { CrashBoundary } from '@/components/app/CrashBoundary';
import { LoadTrouble } from '@/components/app/LoadTrouble';
import { RewardDialog } from '@/components/app/RewardDialog';
import { SaveWarning } from '@/components/app/SaveWarning';
import { FONT_FILES } from '@/constants/fonts';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useLanguage } from '@/hooks/useText';
import { AppNavigation } from '@/navigation/AppNavigation';
import { setPageLanguage } from '@/services/page-language';
import { loadProgress, useProgressStore } from '@/store/progress-store';
import { watchToday } from '@/store/today-store';

void preventAutoHideAsync();

/** The splash stays until the fonts and the stored progress are in, so Home never flashes zeros. */
function Root(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const status = useProgressStore((state) => state.status);
  const language = useLanguage();
  const started = (fontsLoaded || fontError !== null) && status !== 'loading';

  useEffect(() => {
    void loadProgress();
    return watchToday();
  }, []);
  useEffect(() => setPageLanguage(language), [language]);
  useEffect(() => {
    if (started) void hideAsync();
  }, [started]);

  if (!started) return null;
  return (
    <>
      <StatusBar style="auto" />
      <SaveWarning />
      {status === 'ready' ? <AppNavigation /> : <LoadTrouble problem={status} />}
      <RewardDialog />
      <ConfirmDialog />
    </>
  );
}

export function App(): ReactElement {
  return (
    <CrashBoundary>
      <SafeAreaProvider>
        <ThemeProvider>
          <Root />
        </ThemeProvider>
      </SafeAreaProvider>
    </CrashBoundary>
  );
}
