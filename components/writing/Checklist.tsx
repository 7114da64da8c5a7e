import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CARD, Icon, SectionTitle, Tap, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { EssayDraft } from '@/domain/rows/essay';
import { CHECKLIST } from '@/domain/writing/essays';
import { XP } from '@/domain/xp';
import { useText } from '@/hooks/useText';

interface ChecklistProps {
  ticks: boolean[];
  rewarded: boolean;
  onEdit: (edits: Pick<EssayDraft, 'checklistTicks'>) => void;
}

export function Checklist({ ticks, rewarded, onEdit }: ChecklistProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const ticked = CHECKLIST.map((_, index) => ticks[index] === true);
  const toggle = (toggled: number): void =>
    onEdit({ checklistTicks: ticked.map((tick, index) => (index === toggled ? !tick : tick)) });
  return (
    <>
      <SectionTitle title={t('writing.checklistTitle')} />
      <Text variant="small" colour="soft" style={tw`-mt-2`}>
        {t(rewarded ? 'writing.checklistRewarded' : 'writing.checklistReward', { xp: XP.essay })}
      </Text>
      <View role="group" aria-label={t('writing.checklistTitle')} style={tw.style(`${CARD} px-3`)}>
        {CHECKLIST.map((point, index) => (
          <Tap
            key={point}
            role="checkbox"
            aria-checked={ticked[index]}
            onPress={() => toggle(index)}
            style={tw.style(
              'flex-row items-center gap-3 py-2',
              index > 0 && 'border-t border-outline',
            )}
          >
            <Icon
              name={ticked[index] ? 'checkbox' : 'square-outline'}
              colour={ticked[index] ? 'accent' : 'soft'}
            />
            <Text variant="small" style={tw`flex-1`}>
              {t(`writing.checklist.${point}`)}
            </Text>
          </Tap>
        ))}
      </View>
    </>
  );
}
