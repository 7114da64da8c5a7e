import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function DuelScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
