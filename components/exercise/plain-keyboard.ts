import type { TextInputProps } from 'react-native';

/** A keyboard that corrects or suggests words would be doing the exercise. */
export const NO_ASSISTANCE: TextInputProps = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  autoCapitalize: 'none',
};
