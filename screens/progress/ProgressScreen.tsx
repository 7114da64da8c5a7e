import type { ReactElement } from 'react';
import { LevelCard } from '@/components/home/LevelCard';
import { BadgeGrid } from '@/components/progress/BadgeGrid';
import { Calendar } from '@/components/progress/Calendar';
import { StreakCard } from '@/components/progress/StreakCard';
import { XpChart } from '@/components/progress/XpChart';
import { BelowFold, Screen, SectionTitle, TabTitle } from '@/components/ui';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import { useToday } from '@/store/today-store';

export function ProgressScreen(): ReactElement {
  const t = useText();
  const today = useToday();
  const days = useProgress((tables) => tables.days);
  return (
    <Screen testID="progress">
      <TabTitle title={t('common.sections.progress')} />
      <StreakCard days={days} today={today} />
      <LevelCard />
      <SectionTitle title={t('progress.chart.title')} />
      <XpChart days={days} today={today} />
      <BelowFold>
        <SectionTitle title={t('progress.calendar.title')} />
        <Calendar days={days} today={today} />
        <BadgeGrid today={today} />
      </BelowFold>
    </Screen>
  );
}
