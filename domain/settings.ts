import type { Rule } from './change';
import { DEFAULT_SETTINGS, type Settings } from './rows/settings';
import type { Tables } from './rows/tables';

const MINUTES_A_DAY = 24 * 60;

export function settingsOf(tables: Tables): Settings {
  return tables.settings.app ?? DEFAULT_SETTINGS;
}

export function changeSettings(changes: Partial<Settings>): Rule {
  return (tables) => ({ rows: { settings: { app: { ...settingsOf(tables), ...changes } } } });
}

export function hourAndMinute(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Moves an HH:mm time round the clock face, by less than a day. */
export function shiftTime(time: string, minutes: number): string {
  const { hour, minute } = hourAndMinute(time);
  const total = (hour * 60 + minute + minutes + MINUTES_A_DAY) % MINUTES_A_DAY;
  return [Math.floor(total / 60), total % 60].map((n) => String(n).padStart(2, '0')).join(':');
}
