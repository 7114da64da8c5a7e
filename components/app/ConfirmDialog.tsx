import type { ReactElement } from 'react';
import { Button, Dialog, Message } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useConfirmStore } from '@/store/confirm-store';

export function ConfirmDialog(): ReactElement | null {
  const t = useText();
  const question = useConfirmStore((state) => state.open);
  if (!question) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    destructive,
    answer,
  } = question;
  return (
    <Dialog label={title} testID="confirm" onClose={() => answer(false)}>
      <Message
        icon={destructive ? 'warning' : 'help'}
        tone={destructive ? 'wrong' : 'info'}
        title={title}
        message={message}
      >
        <Button
          look={destructive ? 'danger' : 'filled'}
          label={confirmLabel}
          onPress={() => answer(true)}
        />
        <Button look="outlined" label={cancelLabel} onPress={() => answer(false)} />
      </Message>
    </Dialog>
  );
}
