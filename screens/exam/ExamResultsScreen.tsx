import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function ExamResultsScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
