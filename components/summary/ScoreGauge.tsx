import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pill, Ring, Row, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';

/** At or above this share a result is praised. It changes only the tone. */
export const GOOD_SHARE = 0.7;

interface ScoreGaugeProps {
  /** From 0 to 1. */
  share: number;
  /** What stands in the ring, such as "7/10" or "84%". */
  figure: string;
  /** The figure in words, for screen readers. */
  label: string;
  headline: string;
  message?: string;
  xp?: number;
  /** A further pill beside the XP. */
  bonus?: string;
}

/** The top of every finish screen. */
export function ScoreGauge(props: ScoreGaugeProps): ReactElement {
  const { share, figure, label, headline, message, xp, bonus } = props;
  const { tw } = useTheme();
  const t = useText();
  return (
    <View style={tw`items-center gap-2 pt-2`}>
      <Ring
        shape="gauge"
        share={share}
        label={label}
        colour={share >= GOOD_SHARE ? 'action' : 'amber'}
      >
        <Text variant="score" testID="score" maxFontSizeMultiplier={1.1}>
          {figure}
        </Text>
      </Ring>
      <Text variant="title" role="heading" style={tw`-mt-3 text-center`}>
        {headline}
      </Text>
      {message !== undefined && (
        <Text colour="soft" style={tw`text-center`}>
          {message}
        </Text>
      )}
      <Row style={tw`justify-center`}>
        {xp !== undefined && (
          <Pill tone="hint" icon="flash" testID="earned" label={t('common.xp', { xp })} />
        )}
        {bonus !== undefined && <Pill tone="right" icon="checkmark-done" label={bonus} />}
      </Row>
    </View>
  );
}
