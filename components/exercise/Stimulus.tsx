import { Fragment, useRef, type ReactElement } from 'react';
import { Card, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { letterAt } from '@/domain/letters';
import type { Exercise, Language, Passage } from '@/types/content';
import type { GapFill } from './Gap';
import { GappedText } from './GappedText';

interface StimulusProps {
  exercise: Exercise;
  passage?: Passage;
  fills: Record<number, GapFill>;
  /** The order of a matching task's texts, which is that of its options. */
  order: number[];
  /** Reports how far down in the scrolling area the active gap is. */
  onGapAt: (y: number) => void;
}

/** Task 10 mixes both languages, so it claims neither. */
function languageOf({ form }: Exercise): Language | undefined {
  if (form === 'polish-gaps') return undefined;
  return form === 'situation' ? 'pl' : 'en';
}

/** The card with what the learner reads: a passage, or else the item's own sentence. */
export function Stimulus({
  exercise,
  passage,
  fills,
  order,
  onGapAt,
}: StimulusProps): ReactElement {
  const { tw } = useTheme();
  const place = useRef<{ card: number; gap?: number }>({ card: 0 });
  const report = (measured: Partial<typeof place.current>): void => {
    const { card, gap } = Object.assign(place.current, measured);
    if (gap !== undefined) onGapAt(card + gap);
  };
  const typed = exercise.kind === 'typed' ? exercise : undefined;
  const sections = passage?.sections && order.map((index) => passage.sections?.[index]);
  return (
    <Card testID="stimulus" onLayout={({ nativeEvent }) => report({ card: nativeEvent.layout.y })}>
      {passage?.title !== undefined && (
        <Text variant="section" language="en">
          {passage.title}
        </Text>
      )}
      {typed?.sourceSentence !== undefined && <Text language="en">{typed.sourceSentence}</Text>}
      {typed?.form === 'keyword' && (
        <Card tone="hint" style={tw`self-start rounded-lg px-3 py-1`}>
          <Text variant="bodyBold" colour="hintInk" language="en">
            {typed.cue}
          </Text>
        </Card>
      )}
      <GappedText
        text={passage?.text ?? exercise.prompt}
        language={languageOf(exercise)}
        fills={fills}
        activeGap={exercise.gap}
        onGapAt={(gap) => report({ gap })}
      />
      {sections?.map((section, index) => (
        <Fragment key={index}>
          <Text variant="bodyBold" colour="accent" language="en" style={tw`mt-1`}>
            {letterAt(index)}. {section?.title}
          </Text>
          <GappedText text={section?.text ?? ''} language="en" />
        </Fragment>
      ))}
      {passage?.credit !== undefined && (
        <Text variant="caption" colour="soft" language="pl">
          {passage.credit}
        </Text>
      )}
    </Card>
  );
}
