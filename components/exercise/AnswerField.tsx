import type { ReactElement } from 'react';
import { Field, type FieldProps } from '@/components/ui';
import { findObstacle, MAX_ANSWER_LENGTH } from '@/domain/matching/match';
import { countWords } from '@/domain/matching/normalise';
import { useText } from '@/hooks/useText';
import { ENGLISH_KEYBOARD } from '@/services/english-keyboard';
import type { TypedExercise } from '@/types/content';
import { NO_ASSISTANCE } from './plain-keyboard';

interface AnswerFieldProps {
  exercise: TypedExercise;
  answer: string;
  /** The learner has tried to check it, so a blank is now worth pointing out. */
  attempted?: boolean;
  autoFocus?: boolean;
  label?: string;
  ref?: FieldProps['ref'];
  onAnswer: (answer: string) => void;
  onSubmit?: () => void;
}

export function AnswerField(props: AnswerFieldProps): ReactElement {
  const { exercise, answer, attempted, autoFocus, label, ref, onAnswer, onSubmit } = props;
  const t = useText();
  const limit = exercise.maxWords;
  const obstacle = findObstacle(exercise, answer);
  const worthSaying = obstacle !== 'blank' || attempted || answer.trim() !== '';
  return (
    <Field
      {...NO_ASSISTANCE}
      ref={ref}
      testID="answer-field"
      label={label ?? t(exercise.twoBlanks ? 'player.twoBlanksLabel' : 'player.answerLabel')}
      counter={limit ? t('player.wordCount', { words: countWords(answer), limit }) : undefined}
      error={
        obstacle && worthSaying
          ? t(`player.obstacles.${obstacle}`, { limit: limit ?? 0 })
          : undefined
      }
      keyboardType={exercise.form === 'polish-gaps' ? 'default' : ENGLISH_KEYBOARD}
      placeholder={onSubmit && t('player.placeholder')}
      maxLength={MAX_ANSWER_LENGTH}
      autoFocus={autoFocus}
      returnKeyType="done"
      submitBehavior={onSubmit ? 'submit' : 'blurAndSubmit'}
      blurOnSubmit={!onSubmit}
      value={answer}
      onChangeText={onAnswer}
      onSubmitEditing={onSubmit}
    />
  );
}
