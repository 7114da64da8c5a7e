import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';

export function ExamRulesScreen(): ReactElement {
  return <Screen testID="unbuilt" />;
}
