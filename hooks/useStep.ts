import { useState } from 'react';
import type { MainAction } from '@/components/exercise/PlayerFooter';
import { canBeMarked } from '@/domain/answering';
import type { Rule } from '@/domain/change';
import { modelAnswer } from '@/domain/marking';
import type { PracticeSet } from '@/domain/rows/practice-set';
import * as play from '@/domain/sets/play';
import { pulse } from '@/lib/haptics';
import { announce } from '@/services/announce';
import { commit, useProgressStore } from '@/store/progress-store';
import type { Exercise } from '@/types/content';
import { useText } from './useText';

export interface StepControls {
  active: Exercise;
  /** The items whose verdicts are on show. */
  marked: Exercise[];
  allSettled: boolean;
  main: MainAction;
  activate: (id: string) => void;
  check: () => void;
  giveUp: () => void;
  judge: (exercise: Exercise, meansSame: boolean) => void;
}

/** Works through one step of a set: which gap is in hand, and what the main button does. */
export function useStep(
  key: string,
  set: PracticeSet,
  exercises: [Exercise, ...Exercise[]],
  onEnd: () => void,
): StepControls {
  const t = useText();
  const [shownIds, setShownIds] = useState<string[]>([]);
  const unsettled = exercises.find(({ id }) => !play.isSettled(set, id));
  const shown = exercises.filter(({ id }) => shownIds.includes(id));
  const active = shown[0] ?? unsettled ?? exercises[0];
  const marked = (shown.length > 0 ? shown : [active]).filter(({ id }) => set.results[id]);
  const activate = (id: string): void => setShownIds([id]);

  const answer = (rule: Rule): void => {
    const stored = (): PracticeSet['results'] =>
      useProgressStore.getState().tables.sets[key]?.results ?? {};
    const before = stored();
    commit(rule);
    const after = stored();
    const fresh = exercises.flatMap((exercise) => {
      const result = after[exercise.id];
      return result && result !== before[exercise.id] ? [{ exercise, ...result }] : [];
    });
    if (fresh.length === 0) return;
    setShownIds(fresh.map(({ exercise }) => exercise.id));
    pulse(fresh.every(({ outcome }) => outcome === 'right'));
    const spoken = fresh.map(
      ({ exercise, outcome }) =>
        `${t(`player.verdicts.${outcome}`)}. ${t('player.rightAnswer')}: ${modelAnswer(exercise)}`,
    );
    announce(spoken.join(' '));
  };
  const check = (): void => answer(play.checkStep(key, exercises));

  const mainAction = (): MainAction => {
    if (!set.results[active.id]) {
      const disabled = !exercises.some((exercise) => canBeMarked(set, exercise));
      return { kind: 'check', disabled, onPress: check };
    }
    if (unsettled) {
      const disabled = marked.includes(unsettled);
      return { kind: 'nextGap', disabled, onPress: () => activate(unsettled.id) };
    }
    if (set.position === set.steps.length - 1) return { kind: 'seeSummary', onPress: onEnd };
    return { kind: 'next', onPress: () => commit(play.nextStep(key)) };
  };
  const main = mainAction();

  return {
    active,
    marked,
    allSettled: !unsettled,
    main: main.kind === 'nextGap' && exercises.length === 1 ? { ...main, kind: 'next' } : main,
    activate,
    check,
    giveUp: () => answer(play.giveUp(key, active)),
    judge: (exercise, meansSame) => answer(play.judgeInSet(key, exercise, meansSame)),
  };
}
