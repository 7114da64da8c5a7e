import type { ReactElement } from 'react';
import { Header, Message, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';

/** An update can take away a paper, and a reset an exam, that a screen was opened for. */
export function MissingPaper(): ReactElement {
  const t = useText();
  return (
    <Screen testID="exam-missing" header={<Header title={t('common.sections.exam')} />}>
      <Message icon="help" title={t('exam.missing')} message={t('exam.missingHint')} />
    </Screen>
  );
}
