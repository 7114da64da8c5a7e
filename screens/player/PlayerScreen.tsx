import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { SetPlayer } from '@/components/exercise/SetPlayer';
import { findExercises } from '@/content/exercises';
import { useProgress } from '@/hooks/useProgress';
import type { ScreenProps } from '@/navigation/routes';
import { finishSet } from '@/store/set-actions';

export function PlayerScreen({ route, navigation }: ScreenProps<'Player'>): ReactElement | null {
  const { setKey } = route.params;
  const set = useProgress((tables) => tables.sets[setKey]);
  const step = set?.steps[set.position];
  const [first, ...rest] = findExercises(step?.ids ?? []);

  const end = (): void => {
    const summary = finishSet(setKey);
    if (!summary) return;
    if (summary.answered > 0) navigation.replace('Summary', { summary });
    else navigation.goBack();
  };

  // Putting off the last mistake of a review leaves the set with no step to show.
  const ranOut = set !== undefined && first === undefined;
  const endByItself = useEffectEvent(end);
  useEffect(() => {
    if (ranOut) endByItself();
  }, [ranOut]);

  if (!set || !step || !first) return null;
  return (
    <SetPlayer setKey={setKey} set={set} step={step} exercises={[first, ...rest]} onEnd={end} />
  );
}
