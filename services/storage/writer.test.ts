import { randomUUID } from 'node:crypto';
import { totalXp } from '@/domain/level';
import { EMPTY_TABLES } from '@/domain/rows/tables';
import { fakeStorage } from '../../test-support/fake-storage';
import { answering, readLog, startApp } from '../../test-support/learner';
import { KEYS } from './format';
import { readProgress } from './read';
import { ProgressWriter } from './writer';

const TIME = '2027-03-08T12:00';
const isPage = (key) => /:(attempts|xpEvents):/.test(key);
const nth = (n) =>
  answering(`item-${n % 1600}`, n % 3 ? 'right' : 'wrong', { answer: 'żółta łódź' });

test('answers given while a slow save is under way are all kept, in order', async () => {
  const store = fakeStorage();
  const app = await startApp(store);
  const saves = [];
  for (let n = 0; n < 300; n++) {
    saves.push(app.commit(nth(n), TIME));
    for (let tick = 0; tick < n % 7; tick++) await undefined;
  }
  await Promise.all(saves);
  expect((await startApp(store)).tables).toEqual(app.tables);
  expect(readLog(store, 'attempts').map((row) => row[2])).toEqual(
    Array.from({ length: 300 }, (_, n) => `item-${n}`),
  );
});

test('a reset during a save deletes what came before it and keeps what comes after', async () => {
  for (let ticks = 0; ticks < 40; ticks++) {
    const store = fakeStorage({ 'another-app': 'kept' });
    const app = await startApp(store);
    for (let n = 0; n < 80; n++) app.apply(nth(n), TIME);
    const saving = app.flush();
    for (let tick = 0; tick < ticks; tick++) await undefined;
    await Promise.all([saving, app.reset(), app.commit(answering('later', 'right'), TIME)]);
    expect(totalXp((await startApp(store)).tables.days)).toBe(10);
    expect(readLog(store, 'attempts')).toHaveLength(1);
    expect(store.values.get('another-app')).toBe('kept');
  }
});

test('a reset leaves no key behind', async () => {
  const store = fakeStorage({ [KEYS.backup(KEYS.journal, 1)]: 'old' });
  const app = await startApp(store);
  for (let n = 0; n < 200; n++) await app.commit(nth(n), TIME);
  await app.reset();
  expect(store.snapshot()).toEqual({});
  expect((await startApp(store)).tables).toEqual(EMPTY_TABLES);
});

test('no value ever shrinks into the size that iOS stores another way', async () => {
  const store = fakeStorage();
  const app = await startApp(store);
  for (let n = 0; n < 200; n++) await app.commit(nth(n), TIME);
  const small = [...store.values].filter(([, value]) => value.length <= 1024);
  expect(small.map(([key]) => key)).toEqual([KEYS.format]);
});

/** The rules spend their time copying tables, so this makes an answer's rows itself, in place. */
function answerInPlace(tables, n) {
  const [id, correct] = [`item-${n % 1601}`, n % 4 > 0];
  const createdAt = Date.parse(TIME) + n * 300_000;
  const today = new Date(createdAt).toISOString().slice(0, 10);
  const amount = correct ? 10 : 2;
  const answer = 'have never been';
  const { tries = 0, right = 0 } = tables.totals[id] ?? {};
  const mistake = { state: 'open', streakCorrect: 0, dueDate: today, lastAnswer: answer };
  const rows = {
    totals: { [id]: { tries: tries + 1, right: right + Number(correct), lastAt: createdAt } },
    days: { [today]: { xp: (tables.days[today]?.xp ?? 0) + amount } },
    ...(!correct && { mistakes: { [id]: mistake } }),
  };
  for (const name in rows) Object.assign(tables[name], rows[name]);
  return {
    rows,
    attempts: [{ exerciseId: id, answer, correct, mode: 'practice', createdAt }],
    xpEvents: [{ amount, reason: 'practice', createdAt }],
  };
}

test("100,000 answers fit Android's limits, and old pages are never read or rewritten", async () => {
  const store = fakeStorage();
  const stored = await readProgress(store);
  const writer = new ProgressWriter(store, stored, randomUUID);
  for (let n = 0; n < 100_000; n++) {
    writer.add(answerInPlace(stored.tables, n), stored.tables);
    if (n % 50 === 49) await writer.flush();
  }
  const pagesWritten = store.written.filter(isPage);
  expect(new Set(pagesWritten).size).toBe(pagesWritten.length);
  expect(store.used()).toBeGreaterThan(6 * 2 ** 20);
  expect(store.used()).toBeLessThan(20 * 2 ** 20);

  const { tables } = await startApp(store);
  expect(tables).toEqual(stored.tables);
  expect(totalXp(tables.days)).toBe(75_000 * 10 + 25_000 * 2);
  expect(store.read.filter(isPage)).toEqual([]);
  expect(readLog(store, 'attempts')).toHaveLength(100_000);
  expect(readLog(store, 'xpEvents')).toHaveLength(100_000);
});
