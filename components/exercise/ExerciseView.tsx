import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Scroller, Text } from '@/components/ui';
import { passageOf } from '@/content/exercises';
import { useTheme } from '@/contexts/ThemeContext';
import type { Answers } from '@/domain/answering';
import { indexOfLetter, letterAt } from '@/domain/letters';
import { optionOrder } from '@/domain/option-order';
import { useKeepInView } from '@/hooks/useKeepInView';
import { useKeys } from '@/hooks/useKeys';
import { useText } from '@/hooks/useText';
import type { Exercise } from '@/types/content';
import { AnswerField } from './AnswerField';
import { BookletCard } from './BookletCard';
import { gapFills } from './gap-fills';
import { GapTabs } from './GapTabs';
import { Instruction } from './Instruction';
import { Options } from './Options';
import { Stimulus } from './Stimulus';

export interface ExerciseViewProps {
  /** One item, or the gaps of one text that are being asked. */
  exercises: Exercise[];
  /** The one that the control answers. */
  active: Exercise;
  /** With no results, as in an exam, nothing is ever revealed. */
  answers: Answers;
  shuffleSeed?: number;
  /** Goes above the instruction, such as a row of pills. */
  lead?: ReactNode;
  /** Goes under the control, and is scrolled into view when it appears. */
  feedback?: ReactNode;
  onActivate: (id: string) => void;
  onAnswer: (id: string, answer: string) => void;
  /** Enter in the answer field. */
  onSubmit?: () => void;
}

const GAP_HEIGHT = 48;

/** The letters that the other gaps hold, where the gaps draw on one list of options. */
function lettersInUse({
  exercises,
  active,
  answers,
}: ExerciseViewProps): Record<string, number | undefined> {
  const others = active.form === 'cloze' ? [] : exercises.filter((other) => other !== active);
  const held = ({ id, answers: [key] }: Exercise): string | undefined =>
    answers.results[id] ? key : answers.drafts[id];
  return Object.fromEntries(others.map((other) => [held(other), other.gap]));
}

/**
 * Shows an exercise and takes its answer, for practice, exams and duels alike. A passage scrolls on its
 * own above its question. Give it a `key` of the passage or item, in a `Screen` that is `fixed`.
 */
export function ExerciseView(props: ExerciseViewProps): ReactElement {
  const { exercises, active, answers, shuffleSeed, lead, feedback, onActivate, onAnswer } = props;
  const { tw } = useTheme();
  const t = useText();
  const upper = useKeepInView();
  const lower = useKeepInView();
  const [submittedId, setSubmittedId] = useState<string>();
  const [firstId] = useState(active.id);

  const passage = passageOf(active);
  const result = answers.results[active.id];
  const answer = result?.answer ?? answers.drafts[active.id] ?? '';
  const order = active.kind === 'choice' ? optionOrder(active, shuffleSeed) : [];

  useKeys((key) => {
    const index = order[indexOfLetter(key.toUpperCase())];
    if (index === undefined || result) return false;
    onAnswer(active.id, letterAt(index));
    return true;
  });

  // A text opens at its top. The view follows the gap once the learner moves on, or if it is the only one.
  const follow = exercises.length === 1 || active.id !== firstId ? upper.show : upper.showOnResize;
  const showGap = (y: number): void => {
    if (passage || !result) follow(y - GAP_HEIGHT, y);
  };

  const control = (
    <>
      {passage && active.prompt !== '' && (
        <Text variant="bodyBold" language="en" testID="question">
          {active.prompt}
        </Text>
      )}
      {active.kind === 'choice' && !(result && passage) && (
        <Options
          exercise={active}
          answer={answer}
          revealed={result !== undefined}
          shuffleSeed={shuffleSeed}
          usedIn={lettersInUse(props)}
          onAnswer={(letter) => onAnswer(active.id, letter)}
        />
      )}
      {feedback ? (
        <View
          style={tw`gap-3`}
          onLayout={({ nativeEvent: { layout } }) =>
            (passage ? lower : upper).show(layout.y, layout.y + layout.height)
          }
        >
          {feedback}
        </View>
      ) : null}
    </>
  );
  const hasLowerPane = passage && (active.kind === 'choice' || feedback);

  return (
    <View style={tw`flex-1`} testID="exercise" id={`exercise-${active.id}`}>
      <Scroller
        {...upper.scroller}
        aria-label={t('player.reading')}
        role="region"
        style={tw`flex-1`}
      >
        {lead}
        <Instruction form={active.form} />
        {active.needsBooklet && active.place ? (
          <BookletCard place={active.place} />
        ) : (
          (passage || active.prompt !== '') && (
            <Stimulus
              exercise={active}
              passage={passage}
              fills={gapFills(exercises, active, answers, onActivate)}
              order={order}
              onGapAt={showGap}
            />
          )
        )}
        {!passage && control}
      </Scroller>
      {passage && (
        <View style={tw`max-h-[54%] border-t border-outline`}>
          {exercises.length > 1 && <GapTabs {...{ exercises, active, answers, onActivate }} />}
          {hasLowerPane ? (
            <Scroller key={active.id} {...lower.scroller} contentContainerStyle={tw`gap-2 pb-1`}>
              {control}
            </Scroller>
          ) : null}
        </View>
      )}
      {active.kind === 'typed' && !result && (
        <View style={tw`px-5 pt-1`}>
          <AnswerField
            key={active.id}
            exercise={active}
            answer={answer}
            attempted={submittedId === active.id}
            autoFocus={!passage && !active.needsBooklet}
            onAnswer={(text) => onAnswer(active.id, text)}
            onSubmit={() => {
              setSubmittedId(active.id);
              props.onSubmit?.();
            }}
          />
        </View>
      )}
    </View>
  );
}
