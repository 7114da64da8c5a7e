import type { ReactElement } from 'react';
import { RecordingPlayer } from '@/components/listening/RecordingPlayer';
import { Button, Screen, StepHeader } from '@/components/ui';
import { findPaper, findRecording } from '@/content/papers';
import { useTheme } from '@/contexts/ThemeContext';
import type { PracticeSet, Step } from '@/domain/rows/practice-set';
import { idsOf, isSettled, writeDraft } from '@/domain/sets/play';
import { useHeldRewards } from '@/hooks/useHeldRewards';
import { useStep } from '@/hooks/useStep';
import { useLanguage, useText } from '@/hooks/useText';
import { scopeName } from '@/lib/labels';
import { commit } from '@/store/progress-store';
import { useRewardStore } from '@/store/reward-store';
import { findSimilar, goOnTo, putOffInSet } from '@/store/set-actions';
import type { Exercise } from '@/types/content';
import { BookletLink } from './BookletLink';
import { ExerciseView } from './ExerciseView';
import { PlayerFooter } from './PlayerFooter';
import { StepFeedback } from './StepFeedback';
import { StepPills } from './StepPills';

interface SetPlayerProps {
  setKey: string;
  set: PracticeSet;
  step: Step;
  exercises: [Exercise, ...Exercise[]];
  onEnd: () => void;
}

export function SetPlayer({ setKey, set, step, exercises, onEnd }: SetPlayerProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const language = useLanguage();
  const { active, marked, allSettled, main, ...actions } = useStep(setKey, set, exercises, onEnd);
  const ids = idsOf(set.steps);
  const done = ids.filter((id) => isSettled(set, id)).length;
  const unanswered = step.ids.filter((id) => !set.results[id]);
  // A reward waits for the next item. The hold is in place before it is earned, so it never flashes.
  const noReward = useRewardStore(({ queue }) => queue.length === 0);
  useHeldRewards(noReward || unanswered.length < step.ids.length);

  const reshuffled = step.mode === 'review' || set.scope.kind === 'misses';
  const needsMore = active.needsBooklet || active.form.startsWith('listening');
  const recording = findRecording(active.audioId);
  // A recording with no known address can still be found on the board's page.
  const unheardPaper =
    needsMore && !active.needsBooklet && !recording && findPaper(active.place?.paperId);
  const canPutOff = step.mode === 'review' && needsMore && unanswered.length > 0;

  const feedbackOn = (exercise: Exercise): ReactElement | undefined => {
    const result = set.results[exercise.id];
    const similar = allSettled && result?.outcome !== 'right' && findSimilar(set, exercise);
    return (
      result && (
        <StepFeedback
          key={exercise.id}
          exercise={exercise}
          result={result}
          onJudge={(meansSame) => actions.judge(exercise, meansSame)}
          onSimilar={similar ? () => goOnTo(setKey, similar) : undefined}
        />
      )
    );
  };

  return (
    <Screen
      fixed
      testID="player"
      header={
        <StepHeader
          title={scopeName(set.scope, language)}
          position={ids.indexOf(active.id) + 1}
          total={ids.length}
          done={done}
          trailing={
            <Button
              look="plain"
              label={t('player.finishShort')}
              aria-label={t('player.finish')}
              style={tw`px-1`}
              onPress={onEnd}
            />
          }
        />
      }
      footer={
        <PlayerFooter
          main={main}
          moment={`${active.id} ${main.kind} ${done}`}
          onGiveUp={actions.giveUp}
        />
      }
    >
      <ExerciseView
        key={active.passageId ?? active.id}
        exercises={exercises}
        active={active}
        answers={set}
        shuffleSeed={reshuffled ? set.seed : undefined}
        lead={
          <>
            <StepPills set={set} step={step} exercise={active} />
            {recording && <RecordingPlayer recording={recording} task={active.taskType} />}
            {unheardPaper && <BookletLink paper={{ ...unheardPaper, bookletUrl: undefined }} />}
            {canPutOff && (
              <Button
                look="link"
                icon="time-outline"
                label={t('player.putOff')}
                onPress={() => putOffInSet(setKey, unanswered)}
              />
            )}
          </>
        }
        feedback={marked.length > 0 && marked.map(feedbackOn)}
        onActivate={actions.activate}
        onAnswer={(id, answer) => commit(writeDraft(setKey, id, answer))}
        onSubmit={actions.check}
      />
    </Screen>
  );
}
