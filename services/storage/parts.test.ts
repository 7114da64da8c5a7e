import { submitExam } from '@/domain/exam/submit';
import { PAPER, RIGHT, sitting } from '../../test-support/exam-paper';
import { fakeStorage } from '../../test-support/fake-storage';
import { startApp } from '../../test-support/learner';
import { KEYS } from './format';
import { readProgress, setAside } from './read';

const TIME = '2027-03-08T12:00';
const DRAFTS = KEYS.table('essayDrafts');
const partKeys = (store) => [...store.values.keys()].filter((key) => key.includes(':part:'));
const drafting = (text) => () => ({ rows: { essayDrafts: { a: { text, checklistTicks: [] } } } });

async function withDraft(text) {
  const store = fakeStorage();
  await (await startApp(store)).commit(drafting(text), TIME);
  return store;
}

test("exams that add up to more than Android's 2 MB still open", async () => {
  const store = fakeStorage();
  const app = await startApp(store);
  for (let n = 0; n < 120; n++) {
    app.apply(sitting(`exam-${n}`, [RIGHT], 'żółć'.repeat(2500)), TIME);
    await app.commit(submitExam(`exam-${n}`, PAPER), TIME);
  }
  expect(Buffer.byteLength(JSON.stringify(app.tables.exams))).toBeGreaterThan(2 * 2 ** 20);
  expect((await startApp(store)).tables).toEqual(app.tables);
  expect(partKeys(store)).toHaveLength(3);
});

test.each(['', 'a'])('no cut falls inside an emoji (after "%s")', async (shift) => {
  const text = shift + '😀'.repeat(400_000);
  const store = await withDraft(text);
  const throughUtf8 = [...store.values].map(([key, raw]) => [key, Buffer.from(raw).toString()]);
  const { tables } = await startApp(fakeStorage(Object.fromEntries(throughUtf8)));
  expect(tables.essayDrafts.a.text === text).toBe(true);
});

test('a table that shrinks in a later run leaves no part behind', async () => {
  const store = await withDraft('a'.repeat(700_000));
  expect(partKeys(store)).toHaveLength(2);
  await (await startApp(store)).commit(drafting('a'.repeat(20_000)), TIME);
  expect(partKeys(store)).toEqual([]);
});

test('a missing part is damage, even where the rest would read as a table', async () => {
  const store = await withDraft('a'.repeat(1_500_000));
  store.values.delete(partKeys(store)[1]);
  const { status, damaged } = await readProgress(store);
  expect([status, damaged[0].key]).toEqual(['damaged', DRAFTS]);
  await setAside(store, damaged, new Date(1));
  expect(partKeys(store).filter((key) => key.startsWith(KEYS.backup(DRAFTS, 1)))).toHaveLength(2);
  expect((await readProgress(store)).status).toBe('ready');
});
