import { Fragment, useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { gapDepth, paragraphsOf } from '@/domain/gaps';
import type { Language } from '@/types/content';
import { Gap, type GapFill } from './Gap';

interface GappedTextProps {
  text: string;
  language?: Language;
  /** By gap number. */
  fills?: Record<number, GapFill>;
  activeGap?: number;
  /** Reports about how far down in its parent the active gap's line ends. */
  onGapAt?: (y: number) => void;
}

const OPEN: GapFill = { words: '', state: 'open' };
const LINE = 24;

/** Lays its paragraphs straight into its parent. */
export function GappedText(props: GappedTextProps): ReactElement {
  const { text, language, fills = {}, activeGap = 0, onGapAt } = props;
  const { tw } = useTheme();
  const paragraphs = paragraphsOf(text);
  const boxes = useRef<LayoutRectangle[]>([]);

  // Text inside a line cannot be measured on a phone, so its place is judged by character count.
  const report = (): void =>
    paragraphs.forEach((paragraph, index) => {
      const depth = gapDepth(paragraph, activeGap);
      const box = boxes.current[index];
      if (box && depth >= 0) onGapAt?.(box.y + Math.min(box.height, box.height * depth + LINE));
    });
  const reportNewGap = useEffectEvent(report);
  useEffect(() => reportNewGap(), [activeGap]);

  return (
    <>
      {paragraphs.map((paragraph, index) => (
        <View
          key={index}
          style={tw`shrink-0`}
          onLayout={
            onGapAt &&
            (({ nativeEvent }) => {
              boxes.current[index] = nativeEvent.layout;
              report();
            })
          }
        >
          <Text language={language}>
            {paragraph.map((segment, place) => (
              <Fragment key={place}>
                {'text' in segment ? segment.text : <Gap {...(fills[segment.gap] ?? OPEN)} />}
              </Fragment>
            ))}
          </Text>
        </View>
      ))}
    </>
  );
}
