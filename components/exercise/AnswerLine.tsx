import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { Piece } from '@/domain/matching/compare';

interface AnswerLineProps {
  label: string;
  /** Plain words, or words whose differing pieces are to be marked. */
  words: string | Piece[][];
  side: 'typed' | 'model';
  testID?: string;
}

/** A difference is struck through or underlined, so that it does not rest on colour. */
export function AnswerLine({ label, words, side, testID }: AnswerLineProps): ReactElement {
  const { tw } = useTheme();
  const marked = side === 'typed' ? 'text-wrongInk line-through' : 'text-rightInk underline';
  const plainModel = side === 'model' && typeof words === 'string';
  const markUp = (word: Piece[], index: number): ReactElement => (
    <Fragment key={index}>
      {index > 0 && ' '}
      {word.map(({ text, differs }, place) =>
        differs ? (
          <Text key={place} variant="bodyBold" testID="difference" style={tw.style(marked)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Fragment>
  );
  return (
    <View>
      <Text variant="captionBold" colour="quietInk">
        {label}
      </Text>
      <Text variant={plainModel ? 'bodyBold' : 'body'} language="en" testID={testID}>
        {typeof words === 'string' ? words : words.map(markUp)}
      </Text>
    </View>
  );
}
