import { AppState } from 'react-native';
import type { Settings } from '@/domain/rows/settings';
import { changeSettings, hourAndMinute, settingsOf } from '@/domain/settings';
import { DEVICE_LANGUAGE, TRANSLATORS } from '@/lib/i18n';
import * as phone from '@/services/reminder';
import { commit, useProgressStore } from './progress-store';

/** One request to the phone at a time, so that a slow one cannot undo a later one. */
let queue = Promise.resolve();
let mayAsk = false;

const stored = (): Settings => settingsOf(useProgressStore.getState().tables);

function switchOff(reminderProblem: Settings['reminderProblem']): void {
  if (stored().reminderOn) commit(changeSettings({ reminderOn: false, reminderProblem }));
}

async function matchSettings(): Promise<void> {
  const { reminderOn, reminderTime, language = DEVICE_LANGUAGE } = stored();
  if (!reminderOn) return phone.cancelReminder();
  const t = TRANSLATORS[language];
  const ask = mayAsk;
  mayAsk = false;
  if (!(await phone.mayRemind(t('settings.reminder.title'), ask))) return switchOff('denied');
  await phone.scheduleReminder(hourAndMinute(reminderTime), {
    title: t('settings.reminder.notification.title'),
    body: t('settings.reminder.notification.body'),
  });
}

function update(): void {
  // Before loading, or after a failed read, the settings are not known.
  if (useProgressStore.getState().status !== 'ready') return;
  queue = queue.then(matchSettings).catch(() => switchOff('failed'));
}

/** Only the learner's own tap may bring up the system's question. */
export function switchReminder(reminderOn: boolean): void {
  mayAsk = reminderOn;
  commit(changeSettings({ reminderOn, reminderProblem: undefined }));
}

/**
 * Keeps the phone's notification in step with the settings: at start, after any change or reset, and on
 * return from the background, where permission may have been withdrawn.
 */
export function watchReminder(): void {
  if (!phone.REMINDERS_AVAILABLE) return;
  useProgressStore.subscribe((state, before) => {
    if (state.status !== before.status || state.tables.settings !== before.tables.settings)
      update();
  });
  AppState.addEventListener('change', (state) => {
    if (state === 'active') update();
  });
}
