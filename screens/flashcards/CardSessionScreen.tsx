import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function CardSessionScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
