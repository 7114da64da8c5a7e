import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { LevelCard } from '@/components/home/LevelCard';
import { MissCard } from '@/components/summary/MissCard';
import { GOOD_SHARE, ScoreGauge } from '@/components/summary/ScoreGauge';
import { Button, Confetti, List, Screen, SectionTitle } from '@/components/ui';
import { findExercise } from '@/content/exercises';
import { useTheme } from '@/contexts/ThemeContext';
import { useKeys } from '@/hooks/useKeys';
import { useOpenMistakes } from '@/hooks/useOpenMistakes';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { pulse } from '@/lib/haptics';
import type { ScreenProps } from '@/navigation/routes';
import { openMisses, openSet } from '@/store/set-actions';

export function SummaryScreen({ route, navigation }: ScreenProps<'Summary'>): ReactElement {
  const { scope, answered, right, xp, cleared, misses } = route.params.summary;
  const { tw } = useTheme();
  const t = useText();
  const { due } = useOpenMistakes();
  const waiting = !useSteady('summary');
  const good = right / answered >= GOOD_SHARE;
  const headline = misses.length === 0 ? 'perfect' : good ? 'good' : 'keepGoing';
  const hasMore = scope.kind === 'review' ? due.length > 0 : scope.kind !== 'misses';

  const play = (setKey: string | undefined): void =>
    setKey ? navigation.replace('Player', { setKey }) : navigation.goBack();
  useEffect(() => {
    if (good) pulse(true);
  }, [good]);
  useKeys((key) => {
    if (key === 'Enter' && !waiting) navigation.goBack();
    return key === 'Enter';
  });

  return (
    <Screen
      fixed
      finish
      testID="summary"
      footer={
        <>
          {misses.length > 0 && (
            <Button
              look="outlined"
              label={t('summary.practiseMisses')}
              waiting={waiting}
              onPress={() => play(openMisses(misses.map(({ id }) => id)))}
            />
          )}
          <View style={tw`flex-row gap-2`}>
            {hasMore && (
              <Button
                look="outlined"
                label={t(scope.kind === 'review' ? 'summary.reviewMore' : 'summary.another')}
                waiting={waiting}
                style={tw`shrink grow`}
                onPress={() => play(openSet(scope))}
              />
            )}
            <Button
              label={t('common.done')}
              waiting={waiting}
              style={tw`grow`}
              onPress={navigation.goBack}
            />
          </View>
        </>
      }
    >
      <List
        items={misses}
        header={
          <>
            <ScoreGauge
              share={right / answered}
              figure={`${right}/${answered}`}
              label={t('summary.score', { right, answered })}
              headline={t(`summary.${headline}`)}
              message={t(misses.length > 0 ? 'summary.comeBack' : 'summary.allRight')}
              xp={xp}
              bonus={cleared > 0 ? t('summary.cleared', { count: cleared }) : undefined}
            />
            <LevelCard />
            {misses.length > 0 && <SectionTitle title={t('summary.misses')} />}
          </>
        }
        render={({ id, answer }) => {
          const exercise = findExercise(id);
          return exercise && <MissCard exercise={exercise} answer={answer} />;
        }}
      />
      {good && <Confetti />}
    </Screen>
  );
}
