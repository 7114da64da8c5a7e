import { useEffect, type ReactElement } from 'react';
import { Button, Message, Pill, Row, Screen } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { XP } from '@/domain/xp';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { announce } from '@/services/announce';

interface EssaySavedProps {
  /** When the essay earned its XP. */
  rewarded: 'now' | 'before' | 'not yet';
  onDone: () => void;
}

export function EssaySaved({ rewarded, onDone }: EssaySavedProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const waiting = !useSteady('saved');
  const title = t('writing.saved');
  useEffect(() => announce(title), [title]);
  return (
    <Screen
      finish
      testID="essay-saved"
      footer={
        <Button testID="essay-done" label={t('common.done')} waiting={waiting} onPress={onDone} />
      }
    >
      <Message
        icon="checkmark"
        tone="right"
        title={title}
        message={rewarded === 'not yet' ? t('writing.savedUnticked', { xp: XP.essay }) : undefined}
      >
        {rewarded === 'now' && (
          <Row style={tw`justify-center`}>
            <Pill
              tone="hint"
              icon="flash"
              testID="earned"
              label={t('common.xp', { xp: XP.essay })}
            />
          </Row>
        )}
      </Message>
    </Screen>
  );
}
