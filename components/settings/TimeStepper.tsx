import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Row, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { shiftTime } from '@/domain/settings';
import { useText } from '@/hooks/useText';
import { announce } from '@/services/announce';

interface TimeStepperProps {
  /** HH:mm */
  time: string;
  onChange: (time: string) => void;
}

export function TimeStepper({ time, onChange }: TimeStepperProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const [hour, minutes] = time.split(':');
  const shift = (by: number): void => {
    const next = shiftTime(time, by);
    onChange(next);
    announce(next);
  };
  const dial = (unit: 'hour' | 'minutes', digits: string | undefined, by: number): ReactElement => (
    <View style={tw`items-center`}>
      <IconButton
        icon="chevron-up"
        label={t(`settings.reminder.${unit}Later`)}
        onPress={() => shift(by)}
      />
      <Text variant="figure">{digits}</Text>
      <IconButton
        icon="chevron-down"
        label={t(`settings.reminder.${unit}Earlier`)}
        onPress={() => shift(-by)}
      />
    </View>
  );
  return (
    <Row testID="reminder-time" style={tw`justify-between`}>
      <Text variant="bodyBold">{t('settings.reminder.time')}</Text>
      <View style={tw`flex-row items-center`}>
        {dial('hour', hour, 60)}
        <Text variant="figure" aria-hidden>
          :
        </Text>
        {dial('minutes', minutes, 5)}
      </View>
    </Row>
  );
}
