import type { ReactElement } from 'react';
import config from '@/app.json';
import { Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';

export function Version(): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  return (
    <Text variant="caption" colour="soft" style={tw`text-center`}>
      {config.expo.name} · {t('settings.version', { version: config.expo.version })}
    </Text>
  );
}
