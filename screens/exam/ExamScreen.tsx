import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function ExamScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
