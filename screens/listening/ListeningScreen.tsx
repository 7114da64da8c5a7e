import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function ListeningScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
