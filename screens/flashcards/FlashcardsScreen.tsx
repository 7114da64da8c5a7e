import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function FlashcardsScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
