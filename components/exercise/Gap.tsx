import type { ReactElement } from 'react';
import { Text } from '@/components/ui';
import type { Colour } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';

export interface GapFill {
  /** What stands in the gap. Empty while it is open. */
  words: string;
  /** "Given" is a gap that is not being asked, filled in so that the text reads. */
  state: 'open' | 'active' | 'answered' | 'given';
  cue?: string;
  number?: number;
  onPress?: () => void;
}

const LOOKS: Record<Exclude<GapFill['state'], 'given'>, { fill: Colour; ink: Colour }> = {
  open: { fill: 'quiet', ink: 'ink' },
  active: { fill: 'picked', ink: 'ink' },
  answered: { fill: 'right', ink: 'rightInk' },
};

const BLANK = '__________';

/** Sits inside a line of text, and wraps with it. */
export function Gap({ words, state, cue, number, onPress }: GapFill): ReactElement {
  const { tw } = useTheme();
  if (state === 'given') return <Text>{words}</Text>;
  const { fill, ink } = LOOKS[state];
  return (
    <>
      {cue !== undefined && (
        <Text variant="bodyBold" colour="hintInk">
          ({cue}){' '}
        </Text>
      )}
      <Text
        testID={`gap-${number ?? 0}`}
        variant="bodyBold"
        colour={words ? ink : 'accent'}
        onPress={onPress}
        style={tw.style(`bg-${fill}`, words !== '' && 'underline')}
      >
        {number !== undefined && `(${number})\u00a0`}
        {words || BLANK}
      </Text>
    </>
  );
}
