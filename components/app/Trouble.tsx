import type { PropsWithChildren, ReactElement } from 'react';
import { Button, Message, Screen } from '@/components/ui';
import { useText } from '@/hooks/useText';
import type { LoadProblem } from '@/store/progress-store';

interface TroubleProps {
  kind: LoadProblem | 'crash' | 'screen';
  onRetry?: () => void;
}

/** A whole screen that says what is wrong and what to do about it. */
export function Trouble({
  kind,
  onRetry,
  children,
}: PropsWithChildren<TroubleProps>): ReactElement {
  const t = useText();
  return (
    <Screen testID="trouble">
      <Message
        icon="alert-circle"
        tone="hint"
        title={t(`trouble.${kind}.title`)}
        message={t(`trouble.${kind}.message`)}
      >
        {onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
        {children}
      </Message>
    </Screen>
  );
}
