import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function ExamsScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
