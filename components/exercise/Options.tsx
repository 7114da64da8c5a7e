import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { letterAt } from '@/domain/letters';
import { optionOrder } from '@/domain/option-order';
import { useText } from '@/hooks/useText';
import type { ChoiceExercise } from '@/types/content';
import { Option, type OptionShape, type OptionState } from './Option';

interface OptionsProps {
  exercise: ChoiceExercise;
  /** The letter in the bank, which is not the one shown if the options are shuffled. */
  answer: string;
  /** Locks the options and shows which is right. */
  revealed?: boolean;
  shuffleSeed?: number;
  /** The other gap that holds each letter, where gaps share their options. */
  usedIn?: Record<string, number | undefined>;
  label?: string;
  onAnswer: (answer: string) => void;
}

const CHIP_LENGTH = 16;

function shapeFor({ options, gap, form, passageId }: ChoiceExercise): OptionShape {
  const longest = Math.max(...options.map((text) => text.length));
  if (longest === 0 || (gap !== undefined && longest <= CHIP_LENGTH)) return 'chip';
  if (form === 'missing-sentences') return 'sentence';
  return passageId === undefined ? 'row' : 'lowRow';
}

/** Tapping the picked option again takes it back. */
export function Options(props: OptionsProps): ReactElement {
  const { exercise, answer, revealed = false, shuffleSeed, usedIn = {}, label, onAnswer } = props;
  const { tw } = useTheme();
  const t = useText();
  const shape = shapeFor(exercise);
  const stateOf = (letter: string): OptionState => {
    if (revealed && letter === exercise.answers[0]) return 'right';
    if (letter !== answer) return 'idle';
    return revealed ? 'wrong' : 'picked';
  };
  return (
    <View
      role="radiogroup"
      aria-label={label ?? t('player.options')}
      style={tw.style('gap-2', shape === 'chip' && 'flex-row flex-wrap')}
    >
      {optionOrder(exercise, shuffleSeed).map((index, place) => {
        const letter = letterAt(index);
        const number = usedIn[letter];
        return (
          <Option
            key={letter}
            letter={letterAt(place)}
            text={exercise.options[index] ?? ''}
            state={stateOf(letter)}
            chosen={letter === answer}
            locked={revealed}
            shape={shape}
            note={number === undefined ? undefined : `(${number})`}
            onPress={() => onAnswer(letter === answer ? '' : letter)}
          />
        );
      })}
    </View>
  );
}
