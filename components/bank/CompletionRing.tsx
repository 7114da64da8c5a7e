import type { ReactElement } from 'react';
import { Ring, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function CompletionRing({ percent }: { percent: number }): ReactElement {
  const t = useText();
  return (
    <Ring share={percent / 100} label={t('bank.completion', { percent })}>
      <Text variant="captionBold" maxFontSizeMultiplier={1.3}>
        {percent}%
      </Text>
    </Ring>
  );
}
