import type { ReactElement } from 'react';
import { Field } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import {
  countEssayWords,
  fitOf,
  MAX_ESSAY_LENGTH,
  type WordRange,
} from '@/domain/writing/word-count';
import { useText } from '@/hooks/useText';
import { NO_ASSISTANCE } from '../exercise/plain-keyboard';

interface EssayFieldProps {
  /** Its word range is advice: nothing is refused for missing it. */
  topic: WordRange;
  text: string;
  error?: string;
  onChange: (text: string) => void;
}

export function EssayField({ topic, text, error, onChange }: EssayFieldProps): ReactElement {
  const { minWords, maxWords } = topic;
  const { tw } = useTheme();
  const t = useText();
  const count = countEssayWords(text);
  const fit = t(`writing.fit.${fitOf(count, topic)}`, { minWords, maxWords });
  return (
    <Field
      {...NO_ASSISTANCE}
      multiline
      testID="essay-field"
      label={t('writing.fieldLabel')}
      counter={`${t('common.words', { count })} · ${fit}`}
      error={error ?? (text.length >= MAX_ESSAY_LENGTH ? t('writing.atLimit') : undefined)}
      maxLength={MAX_ESSAY_LENGTH}
      textAlignVertical="top"
      // A long essay scrolls inside the field, so that it does not push the count far away.
      style={tw`max-h-72 min-h-56 rounded-2xl`}
      value={text}
      onChangeText={onChange}
    />
  );
}
