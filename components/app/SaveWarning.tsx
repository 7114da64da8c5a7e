import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Pinned, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';
import { save, useProgressStore } from '@/store/progress-store';

/** Stays above every screen, without covering any, until a save has succeeded. */
export function SaveWarning(): ReactElement | null {
  const { tw } = useTheme();
  const t = useText();
  const { top } = useSafeAreaInsets();
  if (!useProgressStore((state) => state.saveFailed)) return null;
  return (
    <View
      testID="save-warning"
      style={[tw`flex-row items-center gap-2 bg-wrong pr-2 pb-1 pl-5`, { paddingTop: top + 4 }]}
    >
      <Pinned>
        <Text
          variant="small"
          colour="wrongInk"
          role="alert"
          aria-live="assertive"
          style={tw`flex-1`}
        >
          {t('trouble.saveFailed')}
        </Text>
        <Button
          look="plainDanger"
          label={t('common.tryAgain')}
          style={tw`max-w-1/3 px-2`}
          onPress={save}
        />
      </Pinned>
    </View>
  );
}
