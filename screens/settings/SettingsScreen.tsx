import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function SettingsScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
