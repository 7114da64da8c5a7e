import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar, Card, Row, Square, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { levelAt, totalXp } from '@/domain/level';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';

export function LevelCard(): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const xp = totalXp(useProgress((tables) => tables.days));
  const { number, earned, span } = levelAt(xp);
  const toNext = t('common.toNextLevel', { xp: span - earned, level: number + 1 });
  return (
    <Card style={tw`flex-row items-center gap-3 p-3`}>
      <Square gradient="duel" icon="trophy-outline" />
      <View style={tw`flex-1 gap-1`}>
        <Row style={tw`justify-between gap-y-0`}>
          <Text variant="section" testID="level">
            {t('common.level', { level: number })}
          </Text>
          <Text variant="smallBold" colour="accent" testID="xp">
            {xp} XP
          </Text>
        </Row>
        <Bar colour="xp" share={earned / span} label={toNext} />
        <Text variant="caption" colour="soft">
          {toNext}
        </Text>
      </View>
    </Card>
  );
}
