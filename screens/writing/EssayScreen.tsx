import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function EssayScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
