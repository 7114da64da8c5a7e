import AsyncStorage from '@react-native-async-storage/async-storage';
import { changeSettings, settingsOf } from '@/domain/settings';
import { fakeNotifications } from '@/test-support/fake-notifications';

const { phone, module, renew } = fakeNotifications();
const settle = () => new Promise((resolve) => setTimeout(resolve));
const scheduled = () => [...phone.scheduled.values()];

/** Starts the app afresh on the same phone. */
async function start(disk = AsyncStorage) {
  jest.resetModules();
  jest.doMock('expo-notifications', () => module);
  jest.doMock('@react-native-async-storage/async-storage', () => disk);
  const { commit, loadProgress, useProgressStore } = jest.requireActual('./progress-store');
  const { switchReminder, watchReminder } = jest.requireActual('./settings-reminder');
  watchReminder();
  const [, onAppState] = jest.requireActual('react-native').AppState.addEventListener.mock.lastCall;
  const settled =
    (action) =>
    async (...values) => {
      await action(...values);
      await settle();
    };
  await settled(loadProgress)();
  return {
    settings: () => settingsOf(useProgressStore.getState().tables),
    turn: settled(switchReminder),
    change: settled((changes) => commit(changeSettings(changes))),
    comeBack: settled(() => onAppState('active')),
    reset: settled(jest.requireActual('./settings-reset').resetEverything),
  };
}

async function startWithReminder() {
  const app = await start();
  await app.turn(true);
  expect(scheduled()).toHaveLength(1);
  return app;
}

beforeEach(async () => {
  renew();
  await AsyncStorage.clear();
});

test('nothing is asked until the switch is turned on, which schedules one daily reminder', async () => {
  const app = await start();
  expect(phone.questions).toBe(0);
  await app.turn(true);
  expect(phone.questions).toBe(1);
  const [channelId] = phone.channels.keys();
  expect(scheduled()).toMatchObject([
    {
      content: { title: 'Time for some English' },
      trigger: { type: 'daily', hour: 18, minute: 0, channelId },
    },
  ]);
  await app.turn(false);
  expect(scheduled()).toEqual([]);
});

test('a new time, a new language and a restart each replace the reminder', async () => {
  const app = await startWithReminder();
  await app.change({ reminderTime: '07:05' });
  await app.change({ language: 'pl' });
  const expected = [{ content: { title: 'Czas na angielski' }, trigger: { hour: 7, minute: 5 } }];
  expect(scheduled()).toMatchObject(expected);
  await start();
  expect(scheduled()).toMatchObject(expected);
});

test('a refusal turns the switch off, and it works once permission is given', async () => {
  phone.reply = 'denied';
  const app = await start();
  await app.turn(true);
  expect(app.settings()).toMatchObject({ reminderOn: false, reminderProblem: 'denied' });
  expect(scheduled()).toEqual([]);

  phone.permission = 'granted';
  await app.turn(true);
  expect(app.settings()).toEqual({ reminderOn: true, reminderTime: '18:00' });
  expect(scheduled()).toHaveLength(1);
});

test.each([
  ['permission is withdrawn', () => (phone.permission = 'denied')],
  ['permission lapses', () => (phone.permission = 'undetermined')],
  ['notifications are switched off', () => (phone.switchedOff = true)],
  [
    'its channel is blocked',
    () => phone.channels.forEach((channel) => (channel.importance = module.AndroidImportance.NONE)),
  ],
])('the switch turns off, with no new question, when %s', async (_, withdraw) => {
  const app = await startWithReminder();
  withdraw();
  await app.comeBack();
  expect(app.settings()).toMatchObject({ reminderOn: false, reminderProblem: 'denied' });
  expect(scheduled()).toEqual([]);
  expect(phone.questions).toBe(1);
});

test('permission withdrawn while the app was closed is noticed at the next start', async () => {
  await startWithReminder();
  phone.permission = 'denied';
  expect((await start()).settings().reminderOn).toBe(false);
});

test('switching off while the system is still asking leaves no reminder', async () => {
  let allow;
  phone.reply = new Promise((resolve) => (allow = resolve));
  const app = await start();
  await app.turn(true);
  await app.turn(false);
  allow('granted');
  await settle();
  expect(scheduled()).toEqual([]);
});

test('a phone that cannot schedule turns the switch off', async () => {
  phone.broken = true;
  const app = await start();
  await app.turn(true);
  expect(app.settings()).toMatchObject({ reminderOn: false, reminderProblem: 'failed' });
});

test('a failed read does not cancel the reminder', async () => {
  await startWithReminder();
  const app = await start({ ...AsyncStorage, getItem: () => Promise.reject(new Error('I/O')) });
  await app.comeBack();
  expect(scheduled()).toHaveLength(1);
});

test('a reset cancels the reminder', async () => {
  const app = await startWithReminder();
  await app.reset();
  expect(scheduled()).toEqual([]);
});
