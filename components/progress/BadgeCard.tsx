import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar, Card, Icon, Square, Text } from '@/components/ui';
import { BADGE_ICONS } from '@/constants/badge-icons';
import { useTheme } from '@/contexts/ThemeContext';
import type { BadgeStanding } from '@/domain/progress/badge-standings';
import { useLanguage, useText } from '@/hooks/useText';
import { formatDay } from '@/lib/format-date';

export function BadgeCard({ id, reached, target, unlockedAt }: BadgeStanding): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const language = useLanguage();
  const earned = unlockedAt !== undefined;
  const name = t(`rewards.badges.${id}.name`);
  const unit = id === 'exam80' ? '%' : '';
  const status = earned
    ? t('progress.badges.earned', { date: formatDay(unlockedAt, language) })
    : t('common.outOf', { part: reached + unit, whole: target + unit });
  return (
    <Card testID={`badge-${id}`} style={tw.style('grow p-3', earned && 'border-hintEdge bg-peach')}>
      <View style={tw`flex-row items-start justify-between`}>
        {earned ? (
          <Square gradient="reward" icon={BADGE_ICONS[id]} />
        ) : (
          <>
            <View style={tw`h-12 w-12 items-center justify-center rounded-xl bg-quiet`}>
              <Icon name={BADGE_ICONS[id]} colour="soft" />
            </View>
            <View accessible role="img" aria-label={t('progress.badges.locked')}>
              <Icon name="lock-closed" size={16} colour="soft" />
            </View>
          </>
        )}
      </View>
      <View style={tw`grow gap-0.5`}>
        <Text variant="smallBold">{name}</Text>
        <Text variant="caption" colour="quietInk">
          {t(`rewards.badges.${id}.criterion`)}
        </Text>
      </View>
      {!earned && <Bar share={reached / target} colour="flame" label={name} />}
      <Text variant="captionBold" colour={earned ? 'hintInk' : 'soft'}>
        {status}
      </Text>
    </Card>
  );
}
