import { useEffect, type ReactElement } from 'react';
import { Button, Confetti, Dialog, Icon, Text, Tint, type IconName } from '@/components/ui';
import { BADGE_ICONS } from '@/constants/badge-icons';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';
import { pulse } from '@/lib/haptics';
import type { Translate } from '@/lib/i18n';
import { dismissReward, useRewardStore, type Reward } from '@/store/reward-store';

function describe(
  t: Translate,
  reward: Reward,
): Record<'label' | 'title' | 'message', string> & { icon: IconName } {
  if (reward.kind === 'level') {
    const title = t('common.level', { level: reward.level });
    return {
      icon: 'trophy',
      label: t('rewards.levelLabel'),
      title,
      message: t('rewards.levelMessage'),
    };
  }
  return {
    icon: BADGE_ICONS[reward.id],
    label: t('rewards.badgeLabel'),
    title: t(`rewards.badges.${reward.id}.name`),
    message: t(`rewards.badges.${reward.id}.criterion`),
  };
}

/** Celebrates level-ups and badges one after another. */
export function RewardDialog(): ReactElement | null {
  const { tw } = useTheme();
  const t = useText();
  const reward = useRewardStore(({ queue, holds }) => (holds === 0 ? queue[0] : undefined));
  useEffect(() => {
    if (reward) pulse(true);
  }, [reward]);
  if (!reward) return null;
  const { icon, label, title, message } = describe(t, reward);
  return (
    <Dialog
      label={`${label}: ${title}`}
      testID="reward"
      onClose={dismissReward}
      overlay={<Confetti key={title} gold />}
    >
      <Tint
        gradient="reward"
        style={tw`h-20 w-20 items-center justify-center self-center rounded-full`}
      >
        <Icon name={icon} size={40} colour="onPastel" />
      </Tint>
      <Text variant="overline" colour="hintInk" style={tw`text-center`}>
        {label}
      </Text>
      <Text variant="title" role="heading" style={tw`-mt-2 text-center`}>
        {title}
      </Text>
      <Text colour="soft" style={tw`text-center`}>
        {message}
      </Text>
      <Button label={t('rewards.dismiss')} onPress={dismissReward} />
    </Dialog>
  );
}
