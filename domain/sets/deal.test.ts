import fc from 'fast-check';
import { entry, manyEntries } from '../../test-support/entries';
import { completionOf } from '../bank-filter';
import { optionOrder } from '../option-order';
import { EMPTY_TABLES } from '../rows/tables';
import { dealSimilar, dealSteps } from './deal';
import { idsOf } from './play';

const today = '2027-03-08';
const task = (filter = {}) => ({ kind: 'task', taskType: 5, filter });
const deal = (scope, entries, tables = {}, seed = 1) =>
  dealSteps(scope, { entries, tables: { ...EMPTY_TABLES, ...tables }, today, seed });
const due = (more) => ({
  state: 'open',
  streakCorrect: 0,
  dueDate: today,
  lastAnswer: '',
  ...more,
});

test('a set is about ten items, with no repeats and no passage split', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 4 }), fc.boolean(), fc.nat(), (size, isGap, seed) => {
      const entries = manyEntries(60, (i) => ({ group: `p${Math.floor(i / size)}`, isGap }));
      const steps = deal(task(), entries, {}, seed);
      const ids = idsOf(steps);
      const groups = ids.map((id) => entries.find((e) => e.id === id).group);
      expect(Math.abs(ids.length - 10)).toBeLessThanOrEqual(2);
      expect(new Set(ids).size).toBe(ids.length);
      expect(groups).toEqual([...new Set(groups)].flatMap((group) => Array(size).fill(group)));
      expect(steps).toHaveLength(isGap ? ids.length / size : ids.length);
    }),
  );
});

test('unseen items come first, then those never answered right, then the longest unmet', () => {
  const totals = {
    i0: { tries: 1, right: 1, lastAt: 9 },
    i1: { tries: 1, right: 1, lastAt: 1 },
    i2: { tries: 2, right: 0, lastAt: 20 },
  };
  expect(idsOf(deal(task(), manyEntries(4), { totals }))).toEqual(['i3', 'i2', 'i1', 'i0']);
});

test('a booklet item is dealt only once the filter asks for exam material', () => {
  const entries = [
    entry('own'),
    entry('sheet', { source: 'exam', year: 2025, session: 'main', needsBooklet: true }),
  ];
  const dealt = (filter) => idsOf(deal(task(filter), entries));
  expect(dealt({})).toEqual(['own']);
  for (const filter of [{ source: 'exam' }, { year: 2025 }, { session: 'main' }]) {
    expect(dealt(filter)).toEqual(['sheet']);
  }
  expect(dealt({ year: 2018 })).toEqual([]);
});

test('a skill drill goes from easy to hard', () => {
  const entries = manyEntries(12, (i) => ({ difficulty: 3 - (i % 3) }));
  const levels = idsOf(deal({ kind: 'skill', skill: 'passive' }, entries)).map(
    (id) => entries.find((e) => e.id === id).difficulty,
  );
  expect(levels).toEqual([1, 1, 1, 1, 2, 2, 2, 2, 3, 3]);
});

test('review asks only the due gap, and leaves booklet and recording items for last', () => {
  const gap = { group: 'text', isGap: true };
  const entries = [
    entry('sheet', { needsBooklet: true }),
    entry('heard', { needsRecording: true }),
    entry('g1', gap),
    entry('g2', gap),
    entry('g3', gap),
  ];
  const mistakes = {
    sheet: due({ streakCorrect: 1 }),
    heard: due(),
    g2: due(),
    g3: due({ dueDate: '2027-03-09' }),
  };
  expect(deal({ kind: 'review' }, entries, { mistakes })).toEqual(
    [['g2'], ['sheet'], ['heard']].map((ids) => ({ ids, mode: 'review' })),
  );
});

test('a similar item has the same skill and comes from no text already in the set', () => {
  const entries = [
    entry('missed', { group: 'text' }),
    entry('sibling', { group: 'text' }),
    entry('other', { skill: 'articles' }),
    entry('fresh'),
  ];
  const similar = (dealt) =>
    dealSimilar(entries[0], dealt, { entries, tables: EMPTY_TABLES, seed: 1 });
  expect(similar(['missed'])).toBe('fresh');
  expect(similar(['missed', 'fresh'])).toBeUndefined();
});

test('reshuffled options always move, and official ones never do', () => {
  fc.assert(
    fc.property(fc.integer({ min: 3, max: 6 }), fc.nat(), (count, seed) => {
      const written = [...Array(count).keys()];
      const exercise = { id: 'a', source: 'original', options: written.map(String) };
      expect(optionOrder(exercise, seed)).not.toEqual(written);
      expect(optionOrder(exercise, seed).sort()).toEqual(written);
      expect(optionOrder({ ...exercise, source: 'exam' }, seed)).toEqual(written);
    }),
  );
});

test('completion is neither 0 once begun nor 100 until finished', () => {
  const entries = manyEntries(400);
  const percent = (done) =>
    completionOf(
      entries,
      Object.fromEntries(entries.map(({ id }, i) => [id, { right: Number(i < done) }])),
    ).percent;
  expect([0, 1, 399, 400].map(percent)).toEqual([0, 1, 99, 100]);
});
