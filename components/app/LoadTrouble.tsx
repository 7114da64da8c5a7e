import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { askToConfirm } from '@/store/confirm-store';
import { loadProgress, loadWithoutDamagedValues, type LoadProblem } from '@/store/progress-store';
import { Trouble } from './Trouble';

export function LoadTrouble({ problem }: { problem: LoadProblem }): ReactElement {
  const t = useText();
  const goOn = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('trouble.goOnTitle'),
      message: t('trouble.goOnMessage'),
      confirmLabel: t('trouble.goOn'),
      destructive: true,
    });
    if (confirmed) await loadWithoutDamagedValues();
  };
  const canRetry = problem === 'unreadable' || problem === 'damaged';
  return (
    <Trouble kind={problem} onRetry={canRetry ? loadProgress : undefined}>
      {problem === 'damaged' && (
        <Button look="plainDanger" label={t('trouble.goOn')} onPress={goOn} />
      )}
    </Trouble>
  );
}
