import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { LocalDate } from '@/domain/dates';
import { useLanguage, useText } from '@/hooks/useText';
import { formatDay } from '@/lib/format-date';

interface CalendarDayProps {
  date: LocalDate;
  /** Unset when it is not a learning day. */
  xp?: number;
  isToday: boolean;
}

/** A learning day is a filled disc and any other a bare number, so colour is not the only sign. */
export function CalendarDay({ date, xp, isToday }: CalendarDayProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const language = useLanguage();
  const learnt = xp !== undefined;
  const label = [
    isToday ? t('progress.today') : formatDay(date, language),
    learnt ? `${xp} XP` : t('progress.calendar.noXp'),
  ].join(': ');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={learnt ? 'learning-day' : undefined}
      style={tw.style(
        'aspect-square w-11/12 max-w-10 items-center justify-center rounded-full',
        learnt && 'bg-action',
      )}
    >
      {isToday && <View style={tw`absolute -inset-0.5 rounded-full border-2 border-flame`} />}
      <Text variant={learnt ? 'captionBold' : 'caption'} colour={learnt ? 'onAction' : 'soft'}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}
