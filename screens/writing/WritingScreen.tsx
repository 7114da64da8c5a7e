import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function WritingScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
