import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function PapersScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
