import type { Language } from '@/types/content';
import { flag, oneOf, optional, shape } from './shape';

/** The table's one row is called "app". */
export interface Settings {
  reminderOn: boolean;
  /** HH:mm */
  reminderTime: string;
  /** Why the reminder switched itself off. */
  reminderProblem?: 'denied' | 'failed';
  /** Unset, it follows the device. */
  language?: Language;
}
export const isSettings = shape<Settings>({
  reminderOn: flag,
  reminderTime: (time) => typeof time === 'string' && /^([01]\d|2[0-3]):[0-5]\d$/.test(time),
  reminderProblem: optional(oneOf('denied', 'failed')),
  language: optional(oneOf('pl', 'en')),
});

export const DEFAULT_SETTINGS: Settings = { reminderOn: false, reminderTime: '18:00' };
