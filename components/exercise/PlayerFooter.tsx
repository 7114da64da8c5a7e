import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useKeys } from '@/hooks/useKeys';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';

export interface MainAction {
  kind: 'check' | 'next' | 'nextGap' | 'seeSummary';
  disabled?: boolean;
  onPress: () => void;
}

interface PlayerFooterProps {
  main: MainAction;
  /** Changes whenever the buttons come to mean something else. */
  moment: string;
  onGiveUp: () => void;
}

/** Check and Next are one button, so that the thumb and the keyboard's focus stay where they are. */
export function PlayerFooter({ main, moment, onGiveUp }: PlayerFooterProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const steady = useSteady(moment);
  const checking = main.kind === 'check';
  const waiting = !steady && !checking;
  useKeys((key) => {
    if (key !== 'Enter' || main.disabled) return false;
    if (!waiting) main.onPress();
    return true;
  });
  return (
    <View style={tw`flex-row gap-2`}>
      {checking && (
        <Button
          look="outlined"
          label={t('player.dontKnow')}
          waiting={!steady}
          style={tw`shrink`}
          onPress={onGiveUp}
        />
      )}
      <Button
        testID="main-action"
        label={t(`player.${main.kind}`)}
        disabled={main.disabled}
        waiting={waiting}
        style={tw`shrink grow`}
        onPress={main.onPress}
      />
    </View>
  );
}
