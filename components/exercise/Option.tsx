import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Tap, Text, type IconName } from '@/components/ui';
import type { Colour } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';

export type OptionState = 'idle' | 'picked' | 'right' | 'wrong';

const LOOKS: Record<OptionState, { box: string; disc: string; ink: Colour; icon?: IconName }> = {
  idle: { box: 'border-outline bg-card', disc: 'bg-quiet', ink: 'ink' },
  picked: { box: 'border-pickedEdge bg-picked', disc: 'bg-pickedEdge', ink: 'onPastel' },
  right: { box: 'border-rightEdge bg-right', disc: '', ink: 'rightInk', icon: 'checkmark-circle' },
  wrong: { box: 'border-wrongEdge bg-wrong', disc: '', ink: 'wrongInk', icon: 'close-circle' },
};

/** Under a passage, options are lower, since each line saved is one more line of the text. */
const SHAPES = {
  row: 'min-h-14 gap-3 px-3',
  lowRow: 'gap-2 px-2',
  sentence: 'gap-2 px-2 py-0.5',
  chip: 'max-w-full grow gap-2 px-2',
};

export type OptionShape = keyof typeof SHAPES;

interface OptionProps {
  letter: string;
  /** Empty on an answer sheet. */
  text: string;
  state: OptionState;
  chosen: boolean;
  locked: boolean;
  shape: OptionShape;
  /** Such as the gap that already holds it. */
  note?: string;
  onPress: () => void;
}

export function Option(props: OptionProps): ReactElement {
  const { letter, text, state, chosen, locked, shape, note, onPress } = props;
  const { tw } = useTheme();
  const t = useText();
  const { box, disc, ink, icon } = LOOKS[state];
  const verdict = icon && t(state === 'right' ? 'player.rightAnswer' : 'player.verdicts.wrong');
  return (
    <Tap
      role="radio"
      aria-checked={chosen}
      aria-label={[`${letter}. ${text}`.trim(), note, verdict].filter(Boolean).join(', ')}
      testID={`option-${letter}`}
      disabled={locked}
      onPress={onPress}
      style={tw.style(
        'flex-row items-center rounded-xl border-2 py-1.5',
        box,
        SHAPES[shape],
        !text && 'justify-center gap-0 px-0',
      )}
    >
      <View style={tw.style(`min-h-7 min-w-7 items-center justify-center rounded-full ${disc}`)}>
        <Text variant="smallBold" colour={ink}>
          {letter}
        </Text>
      </View>
      {text !== '' && (
        <Text
          variant={shape === 'sentence' ? 'small' : 'body'}
          language="en"
          style={tw`shrink grow`}
        >
          {text}
        </Text>
      )}
      {note !== undefined && (
        <Text variant="captionBold" colour="quietInk">
          {note}
        </Text>
      )}
      {icon && <Icon name={icon} colour={ink} size={text ? 24 : 16} />}
    </Tap>
  );
}
