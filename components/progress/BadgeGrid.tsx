import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row, SectionTitle, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { LocalDate } from '@/domain/dates';
import { badgeStandings } from '@/domain/progress/badge-standings';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import { BadgeCard } from './BadgeCard';

export function BadgeGrid({ today }: { today: LocalDate }): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const { fontScale } = useWindowDimensions();
  const standings = badgeStandings(
    useProgress((tables) => tables),
    today,
  );
  const earned = standings.filter(({ unlockedAt }) => unlockedAt !== undefined).length;
  // Two columns, until large text needs the whole width.
  const column = { flexGrow: 1, flexBasis: '40%', minWidth: 128 * fontScale } as const;
  return (
    <>
      <Row style={tw`items-baseline justify-between`}>
        <SectionTitle title={t('progress.badges.title')} />
        <Text variant="smallBold" colour="soft" testID="badges-earned">
          {t('common.outOf', { part: earned, whole: standings.length })}
        </Text>
      </Row>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {standings.map((standing) => (
          <View key={standing.id} style={column}>
            <BadgeCard {...standing} />
          </View>
        ))}
      </View>
    </>
  );
}
