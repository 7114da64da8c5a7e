import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, TONES } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { countdown } from '@/domain/exam/clock';
import { useText } from '@/hooks/useText';
import { announce } from '@/services/announce';
import { useExamClock } from '@/store/exam-clock';

const WARN_AT_MIN = 10;

export function ClockPill(): ReactElement | null {
  const { tw } = useTheme();
  const t = useText();
  const seconds = useExamClock((clock) => clock.secondsLeft);
  const minutes = Math.ceil((seconds ?? Infinity) / 60);
  const late = minutes <= WARN_AT_MIN;
  useEffect(() => {
    if (late) announce(t('exam.lastMinutes', { minutes: WARN_AT_MIN }));
  }, [late, t]);
  if (seconds === undefined) return null;
  const { fill, edge, ink } = TONES[late ? 'hint' : 'quiet'];
  return (
    <View
      accessible
      role="timer"
      aria-label={t('exam.minutesLeft', { minutes })}
      style={tw.style(
        `flex-row items-center gap-1 rounded-full border px-2 py-1 bg-${fill} border-${edge}`,
      )}
    >
      <Icon name={late ? 'alarm' : 'time-outline'} size={16} colour={ink} />
      {/* The heading font's digits share one width, so the pill holds still. */}
      <Text variant="section" colour={ink} testID="exam-clock">
        {countdown(seconds)}
      </Text>
    </View>
  );
}
