import type { KeyboardTypeOptions } from 'react-native';

/** Some Android keyboards go on suggesting words in any other kind of field. */
export const ENGLISH_KEYBOARD: KeyboardTypeOptions = 'visible-password';
