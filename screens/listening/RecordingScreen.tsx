import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function RecordingScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
