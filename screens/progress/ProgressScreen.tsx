import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function ProgressScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
