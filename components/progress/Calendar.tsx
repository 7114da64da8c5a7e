import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, IconButton, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { monthOf, monthRange, monthsAfter, weeksOf, type Month } from '@/domain/progress/calendar';
import { useText } from '@/hooks/useText';
import { CalendarDay } from './CalendarDay';
import type { DaysProps } from './days-props';

export function Calendar({ days, today }: DaysProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const [picked, setPicked] = useState<Month>();
  const { first, last } = useMemo(() => monthRange(days, today), [days, today]);
  // A reset can take away the month that was open.
  const month = picked && picked >= first && picked <= last ? picked : monthOf(today);
  const weeks = weeksOf(month);
  const count = weeks.flat().filter((date) => date && date in days).length;
  const monthName = t('progress.calendar.months').split(' ')[Number(month.slice(5)) - 1];

  const turn = (way: 'back' | 'forward', step: number, end: Month): ReactElement => (
    <View style={month === end && tw`opacity-30`}>
      <IconButton
        icon={`chevron-${way}`}
        label={t(`progress.calendar.${way}`)}
        testID={`month-${way}`}
        disabled={month === end}
        onPress={() => setPicked(monthsAfter(month, step))}
      />
    </View>
  );

  return (
    <Card testID="calendar" style={tw`gap-1 p-3`}>
      <View style={tw`flex-row items-center`}>
        {turn('back', -1, first)}
        <View aria-live="polite" style={tw`flex-1`}>
          <Text variant="bodyBold" testID="month" style={tw`text-center`}>
            {monthName} {month.slice(0, 4)}
          </Text>
          <Text variant="caption" colour="soft" style={tw`text-center`}>
            {t('progress.calendar.count', { count })}
          </Text>
        </View>
        {turn('forward', 1, last)}
      </View>
      <View aria-hidden style={tw`mt-1 flex-row`}>
        {t('progress.calendar.weekdays')
          .split(' ')
          .map((name) => (
            <Text key={name} variant="caption" colour="soft" style={tw`flex-1 text-center`}>
              {name}
            </Text>
          ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={tw`flex-row`}>
          {week.map((date, column) => (
            <View key={column} style={tw`flex-1 items-center`}>
              {date && <CalendarDay date={date} xp={days[date]?.xp} isToday={date === today} />}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}
