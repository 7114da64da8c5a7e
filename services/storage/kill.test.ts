import { inOrder } from '@/domain/change';
import { submitExam } from '@/domain/exam/submit';
import { totalXp } from '@/domain/level';
import { keepDraft, saveEssay } from '@/domain/writing/essays';
import { PAPER, RIGHT, sitting, WRONG } from '../../test-support/exam-paper';
import { fakeStorage } from '../../test-support/fake-storage';
import { answering, readLog, startApp } from '../../test-support/learner';
import { KEYS } from './format';

const TIME = '2027-03-08T12:00';
const PLACE = { essayId: 'essay', topicId: 'topic' };
const WORK = { text: 'Cześć, Tom! '.repeat(40), checklistTicks: Array(8).fill(true) };
const nth = (n) => answering(`item-${n}`, n % 3 ? 'right' : 'wrong');
const committing = (rule) => (app) => app.commit(rule, TIME);
const hasFolded = (store) => store.written.includes(KEYS.table('days'));

/** What the next start finds. The logs' ids are random, so they are only checked for repeats. */
async function found(values) {
  const store = fakeStorage(values);
  const logs = ['attempts', 'xpEvents'].map((log) => readLog(store, log));
  const ids = logs.flat().map(([, id]) => id);
  expect(new Set(ids).size).toBe(ids.length);
  const { tables } = await startApp(store);
  return { tables, logs: logs.map((rows) => rows.map((row) => row.toSpliced(1, 1))) };
}

/** Starts the app on these values, acts, and kills it once it has made that many writes. */
async function run(values, act, writes = Infinity) {
  const store = fakeStorage(values);
  store.writesLeft = writes;
  await act(await startApp(store)).catch((error) => expect(error.message).toBe('killed'));
  return store;
}

/** What is on disk after each write of the act, from none to all. */
async function everyKill(values, act) {
  const { written } = await run(values, act);
  const disks = [];
  for (let writes = 0; writes <= written.length; writes++) {
    disks.push((await run(values, act, writes)).snapshot());
  }
  return disks;
}

/** A learner with pages, a running exam, a draft, and a journal that one more answer may fold. */
async function learner({ aboutToFold, more = () => ({}) }) {
  const exam = sitting('exam', [RIGHT, RIGHT, RIGHT, RIGHT, WRONG, RIGHT], 'Dear Ola');
  const first = inOrder(more, ...Array.from({ length: 80 }, (_, n) => nth(n)));
  let values = (await run({}, committing(first))).snapshot();
  values = (
    await run(values, committing(inOrder(exam, keepDraft(PLACE, WORK), nth(0))))
  ).snapshot();
  for (let n = 80; aboutToFold; n++) {
    const store = await run(values, committing(answering(`item-${n}`, 'right')));
    if (hasFolded(store)) break;
    values = store.snapshot();
  }
  return values;
}

/** Enough answers to fold whatever the kill left in the journal. */
async function carryOn(app) {
  await app.commit(answering('next', 'right'), TIME);
  await app.commit(inOrder(...Array.from({ length: 80 }, (_, n) => nth(n))), TIME);
}
const carriedOn = async (values) => found((await run(values, carryOn)).snapshot());

/** Each disk holds the state of the first or of the last, and never goes back to the first. */
async function expectWholeOrAbsent(disks, savedBy) {
  const ends = [disks[0], disks.at(-1)];
  const states = await Promise.all(ends.map(found));
  const laterStates = await Promise.all(ends.map(carriedOn));
  for (const [writes, disk] of disks.entries()) {
    expect(await found(disk)).toEqual(states[Number(writes >= savedBy)]);
    expect(await carriedOn(disk)).toEqual(laterStates[Number(writes >= savedBy)]);
  }
  return states;
}

/** The first write of a run is the format's number, and the second is the journal. */
const JOURNAL_WRITE = 2;

describe.each([
  ['an answer', answering('a-new-item-of-the-bank', 'wrong'), { xp: 2, attempts: 1 }],
  ['an exam submission', submitExam('exam', PAPER), { xp: 42, attempts: 6 }],
  ['an essay save', saveEssay(PLACE, WORK), { xp: 30, attempts: 0 }],
])('killed between any two writes of %s', (_, rule, gain) => {
  test.each([false, true])('it is whole or absent (folding: %s)', async (aboutToFold) => {
    const values = await learner({ aboutToFold });
    expect(hasFolded(await run(values, committing(rule)))).toBe(aboutToFold);
    const disks = await everyKill(values, committing(rule));
    const [before, after] = await expectWholeOrAbsent(disks, JOURNAL_WRITE);
    expect({
      xp: totalXp(after.tables.days) - totalXp(before.tables.days),
      attempts: after.logs[0].length - before.logs[0].length,
    }).toEqual(gain);
  });
});

test('a kill while a table in parts is rewritten leaves it whole', async () => {
  const long = (letter) => () => ({
    rows: { essayDrafts: { long: { text: letter.repeat(700_000), checklistTicks: [] } } },
  });
  const values = await learner({ more: long('a') });
  const disks = await everyKill(values, committing(inOrder(long('b'), nth(1))));
  // The journal is this long too, so its two parts are written before it.
  const [, after] = await expectWholeOrAbsent(disks, JOURNAL_WRITE + 2);
  expect(after.tables.essayDrafts.long.text).toBe('b'.repeat(700_000));
});

test('a reset is whole or absent, even if the start that finishes it is killed too', async () => {
  const disks = await everyKill(await learner({}), (app) => app.reset());
  expect(disks.length).toBeGreaterThan(8);
  const [, after] = await expectWholeOrAbsent(disks, 1);
  expect(after).toEqual(await found({}));

  for (const disk of disks.slice(1)) {
    const finishing = await everyKill(disk, (app) => app.flush());
    expect(finishing.at(-1)).toEqual({});
    for (const again of finishing) expect(await found(again)).toEqual(after);
  }
});
