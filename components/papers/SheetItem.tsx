import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AnswerField } from '@/components/exercise/AnswerField';
import { Feedback } from '@/components/exercise/Feedback';
import { Options } from '@/components/exercise/Options';
import { Card, Icon, Text, type FieldProps } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { matchAnswer } from '@/domain/matching/match';
import type { Result } from '@/domain/rows/practice-set';
import { useText } from '@/hooks/useText';
import type { Exercise } from '@/types/content';

export interface SheetItemProps {
  exercise: Exercise;
  answer: string;
  /** Locks the row and shows the verdict. Without it nothing is revealed. */
  result?: Result;
  /** Defaults to the item's printed number. */
  label?: string;
  /** Leaves out any wording that the build has, for a pupil who holds the printed paper. */
  bare?: boolean;
  fieldRef?: FieldProps['ref'];
  onAnswer: (answer: string) => void;
  /** Enter in the field. */
  onSubmit?: () => void;
  onJudge?: (meansSame: boolean) => void;
}

/** A letter's 48 dp target and the gap after it. */
const CHIP = 56;
const MOST_CHIPS_IN_A_LINE = 5;

/** A tolerated slip or a self-marked answer is right, yet the key still has something to teach. */
function isCleanHit(exercise: Exercise, { outcome, answer }: Result): boolean {
  if (outcome !== 'right') return false;
  return exercise.kind === 'choice' || matchAnswer(exercise, answer).kind === 'right';
}

/** One row of an answer sheet: an item's number, with its letters or its field. */
export function SheetItem(props: SheetItemProps): ReactElement {
  const { exercise, answer, result, bare, fieldRef, onAnswer, onSubmit, onJudge } = props;
  const { tw } = useTheme();
  const t = useText();
  const label = props.label ?? exercise.place?.label ?? '';
  const name = label === '' ? exercise.prompt : t('papers.item', { label });
  const question = bare ? '' : exercise.prompt;
  const worded = !bare && exercise.kind === 'choice' && exercise.options.some(Boolean);
  const number = (
    <Text variant="smallBold" style={tw`min-w-9`}>
      {label}
    </Text>
  );

  const control = (): ReactElement | undefined => {
    if (exercise.kind === 'typed') {
      const fieldLabel = exercise.twoBlanks ? t('papers.twoBlanks', { label }) : name;
      return result ? undefined : (
        <AnswerField
          {...{ exercise, answer, onAnswer, onSubmit }}
          ref={fieldRef}
          label={fieldLabel}
        />
      );
    }
    const shared = { answer: result?.answer ?? answer, label: name, onAnswer };
    if (worded) return <Options exercise={exercise} revealed={result !== undefined} {...shared} />;
    if (result) return undefined;
    const count = exercise.options.length;
    // Six letters do not fit a phone's width, and read better as two lines of three.
    const twoLines = count > MOST_CHIPS_IN_A_LINE;
    const size = twoLines
      ? { flexBasis: 3 * CHIP, maxWidth: 4 * CHIP - 9, marginBottom: 16 }
      : { flexBasis: count * CHIP - 8 };
    return (
      <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
        {question === '' && number}
        <View style={[tw`shrink grow`, size]}>
          <Options
            exercise={{ ...exercise, options: exercise.options.map(() => '') }}
            {...shared}
          />
        </View>
      </View>
    );
  };

  const verdict = (marked: Result): ReactElement => {
    if (worded || !isCleanHit(exercise, marked)) {
      const heading = worded || question !== '' ? undefined : label;
      return <Feedback exercise={exercise} result={marked} label={heading} onJudge={onJudge} />;
    }
    return (
      <Card tone="right" style={tw`flex-row flex-wrap items-center rounded-xl px-3 py-2`}>
        <Icon name="checkmark-circle" size={20} colour="rightInk" />
        {number}
        <Text variant="bodyBold" style={tw`shrink grow`}>
          {marked.answer}
        </Text>
        <Text variant="smallBold" colour="rightInk" testID="verdict">
          {t('player.verdicts.right')}
        </Text>
      </Card>
    );
  };

  return (
    <View testID={`sheet-item-${exercise.id}`} style={tw`gap-2`}>
      {(worded || question !== '') && (
        <Text variant="bodyBold" language="en">
          {label === '' ? question : `${label}. ${question}`}
        </Text>
      )}
      {control()}
      {result && verdict(result)}
    </View>
  );
}
