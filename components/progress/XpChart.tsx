import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card, Row, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { recentXp } from '@/domain/progress/recent-xp';
import { useLanguage, useText } from '@/hooks/useText';
import { formatDay } from '@/lib/format-date';
import type { DaysProps } from './days-props';

const HEIGHT = 112;
/** The height of a day without XP. Every other bar is taller, however little it holds. */
const STUB = 3;

export function XpChart({ days, today }: DaysProps): ReactElement {
  const { tw, colours } = useTheme();
  const t = useText();
  const language = useLanguage();
  const { bars, from, total, best, learningDays } = useMemo(
    () => recentXp(days, today),
    [days, today],
  );
  const slot = 100 / bars.length;
  const summary =
    total > 0
      ? t('progress.chart.summary', { count: learningDays, best })
      : t('progress.chart.empty');
  return (
    <Card testID="xp-chart">
      <View>
        <Text variant="header">{total} XP</Text>
        <Text variant="small" colour="soft">
          {summary}
        </Text>
      </View>
      <View accessible role="img" aria-label={t('progress.chart.label', { total })}>
        <Svg width="100%" height={total > 0 ? HEIGHT : STUB}>
          {bars.map(({ date, xp }, index) => {
            const height = xp > 0 ? Math.max(2 * STUB, (HEIGHT * xp) / best) : STUB;
            return (
              <Rect
                key={date}
                x={`${(index + 0.15) * slot}%`}
                y={total > 0 ? HEIGHT - height : 0}
                width={`${0.7 * slot}%`}
                height={height}
                rx={3}
                fill={xp > 0 ? colours.action : colours.outline}
              />
            );
          })}
        </Svg>
      </View>
      <Row style={tw`justify-between`}>
        <Text variant="caption" colour="soft">
          {formatDay(from, language)}
        </Text>
        <Text variant="caption" colour="soft">
          {t('progress.today')}
        </Text>
      </Row>
    </Card>
  );
}
