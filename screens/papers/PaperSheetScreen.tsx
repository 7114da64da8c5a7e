import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function PaperSheetScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
