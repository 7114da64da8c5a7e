import type { KeyboardTypeOptions } from 'react-native';

export const ENGLISH_KEYBOARD: KeyboardTypeOptions = 'default';
