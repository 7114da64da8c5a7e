import { totalXp } from '@/domain/level';
import { KEYS } from '@/services/storage/format';
import { fakeStorage } from '../test-support/fake-storage';
import { answering, readLog } from '../test-support/learner';

let mockStore;
jest.mock('@react-native-async-storage/async-storage', () => mockStore);
jest.useFakeTimers({ now: new Date('2027-03-08T12:00') });

const DAYS = KEYS.table('days');
const with500Xp = () => fakeStorage({ [DAYS]: '{"2027-03-01":{"xp":500}}' });

function launch(store) {
  mockStore = store;
  jest.resetModules();
  const app = {
    ...jest.requireActual('./progress-store'),
    ...jest.requireActual('./reward-store'),
  };
  const state = () => app.useProgressStore.getState();
  return { ...app, state, xp: () => totalXp(state().tables.days) };
}

async function xpAfterRestart(store) {
  const app = launch(store);
  await app.loadProgress();
  return app.xp();
}

test('an answer that comes during a slow load is added to what was stored', async () => {
  const store = with500Xp();
  let open;
  store.gate = new Promise((resolve) => (open = resolve));
  const app = launch(store);
  const loading = app.loadProgress();
  app.commit(answering('a', 'right'));
  open();
  await loading;
  expect(await xpAfterRestart(store)).toBe(510);
});

test('a failed read is an error that writes nothing, and a retry recovers', async () => {
  const store = with500Xp();
  store.failingReads = 1;
  const app = launch(store);
  await app.loadProgress();
  app.commit(answering('a', 'right'));
  await app.save();
  await app.eraseProgress();
  expect([app.state().status, store.written]).toEqual(['unreadable', []]);
  await app.loadProgress();
  expect([app.state().status, app.xp()]).toEqual(['ready', 510]);
});

test.each([
  ['cut short', '{"a":{"state":"op'],
  ['of the wrong shape', '{"a":{"state":"open"}}'],
  ['not a table', 'null'],
])(
  'a value that is %s is never overwritten, and is kept when the learner goes on',
  async (_, raw) => {
    const store = with500Xp();
    store.values.set(KEYS.table('mistakes'), raw);
    const app = launch(store);
    await app.loadProgress();
    expect([app.state().status, store.written]).toEqual(['damaged', []]);

    await app.loadWithoutDamagedValues();
    expect([app.state().status, app.xp()]).toEqual(['ready', 500]);
    expect(store.values.get(KEYS.backup(KEYS.table('mistakes'), Date.now()))).toBe(raw);
  },
);

test('a damaged value stays in place if its backup cannot be written', async () => {
  const store = fakeStorage({ [DAYS]: '{"2027' });
  store.capacity = store.used();
  const app = launch(store);
  await app.loadProgress();
  await app.loadWithoutDamagedValues();
  expect([app.state().status, store.snapshot()]).toEqual(['unreadable', { [DAYS]: '{"2027' }]);
});

test('data from a newer format is left untouched', async () => {
  const store = fakeStorage({ [KEYS.format]: '2', [DAYS]: 'something new' });
  const app = launch(store);
  await app.loadProgress();
  await app.loadWithoutDamagedValues();
  app.commit(answering('a', 'right'));
  await app.save();
  expect([app.state().status, store.written]).toEqual(['newer', []]);
});

test('a save that fails on a full disk is shown, and retried until it lands', async () => {
  const store = with500Xp();
  const app = launch(store);
  await app.loadProgress();
  store.capacity = store.used();
  app.commit(answering('a', 'right'));
  app.commit(answering('b', 'wrong'));
  await jest.advanceTimersByTimeAsync(12_000);
  expect([app.state().saveFailed, app.xp()]).toEqual([true, 512]);

  store.capacity = Infinity;
  await jest.advanceTimersByTimeAsync(5000);
  expect(app.state().saveFailed).toBe(false);
  expect(readLog(store, 'attempts').map((row) => row[2])).toEqual(['a', 'b']);
  expect(await xpAfterRestart(store)).toBe(512);
});

test('a level-up is celebrated once, and not again after a restart', async () => {
  const store = fakeStorage({ [DAYS]: '{"2027-03-01":{"xp":95}}' });
  const app = launch(store);
  await app.loadProgress();
  app.commit(answering('a', 'right'));
  app.commit(answering('b', 'right'));
  await app.save();
  expect(app.useRewardStore.getState().queue).toEqual([
    { kind: 'badge', id: 'firstExercise' },
    { kind: 'level', level: 2 },
  ]);

  const again = launch(store);
  await again.loadProgress();
  again.commit(answering('c', 'right'));
  expect(again.useRewardStore.getState().queue).toEqual([]);
});
