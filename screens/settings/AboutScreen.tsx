import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function AboutScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
