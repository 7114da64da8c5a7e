import type { Language } from '@/types/content';
import { flag, oneOf, optional, shape, text } from './shape';

/** The table's one row is called "app". */
export interface Settings {
  reminderOn: boolean;
  /** HH:mm */
  reminderTime: string;
  /** Unset, it follows the device. */
  language?: Language;
}
export const isSettings = shape<Settings>({
  reminderOn: flag,
  reminderTime: text,
  language: optional(oneOf('pl', 'en')),
});

export const DEFAULT_SETTINGS: Settings = { reminderOn: false, reminderTime: '18:00' };
