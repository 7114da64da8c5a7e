import type { ReactElement } from 'react';
import { CountCards } from '@/components/home/CountCards';
import { Greeting } from '@/components/home/Greeting';
import { LevelCard } from '@/components/home/LevelCard';
import { NextStepHero } from '@/components/home/NextStepHero';
import { SectionTiles } from '@/components/home/SectionTiles';
import { BelowFold, Screen, SectionTitle } from '@/components/ui';
import { useText } from '@/hooks/useText';

export function HomeScreen(): ReactElement {
  const t = useText();
  return (
    <Screen testID="home">
      <Greeting />
      <NextStepHero />
      <LevelCard />
      <CountCards />
      <SectionTitle title={t('home.sectionsTitle')} />
      <BelowFold>
        <SectionTiles />
      </BelowFold>
    </Screen>
  );
}
