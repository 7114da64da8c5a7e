import fc from 'fast-check';
import { after } from '@/test-support/learner';
import { totalXp } from '../level';
import { EMPTY_TABLES } from '../rows/tables';
import {
  BLANK_ESSAY,
  canKeepDraft,
  CHECKLIST,
  deleteEssay,
  keepDraft,
  MAX_TABLE_BYTES,
  refusalToSave,
  saveEssay,
} from './essays';
import { shelfOf } from './shelf';

const TIME = '2027-03-08T12:00';
const place = { essayId: 'mine', topicId: 'trip' };
const ALL = CHECKLIST.map(() => true);
const work = (text, checklistTicks = []) => ({ text, checklistTicks });
const run = (rules, tables) =>
  after(
    rules.map((rule) => [TIME, rule]),
    tables,
  );

test('saving turns the draft into an essay', () => {
  const drafted = run([keepDraft(place, work('Hi Tom'))]);
  expect(drafted.essayDrafts).toEqual({ trip: work('Hi Tom') });
  const saved = run([saveEssay(place, work('Hi Tom'))], drafted);
  expect(saved.essayDrafts).toEqual({});
  expect(saved.essays.mine).toMatchObject({ topicId: 'trip', text: 'Hi Tom', wordCount: 2 });
});

test('edits to a saved essay are a draft of their own, until they are undone', () => {
  const edited = run([
    saveEssay(place, work('Hi')),
    keepDraft({ ...place, essayId: 'second' }, work('Another')),
    keepDraft(place, work('Hi there')),
  ]);
  expect(edited.essays.mine.text).toBe('Hi');
  expect(edited.essayDrafts).toEqual({ trip: work('Another'), mine: work('Hi there') });
  for (const rule of [keepDraft(place, work('Hi')), deleteEssay('mine')]) {
    expect(run([rule], edited).essayDrafts).toEqual({ trip: work('Another') });
  }
});

test('opening a topic stores nothing', () => {
  expect(keepDraft(place, BLANK_ESSAY)(EMPTY_TABLES, new Date(TIME))).toEqual({});
});

test.each(['', ' \n ', '\u200b', '... :D XYZ'])('%j is blank and cannot be saved', (text) => {
  expect(refusalToSave(EMPTY_TABLES, place, work(text, ALL), new Date(TIME))).toBe('blank');
  expect(run([saveEssay(place, work(text, ALL))])).toEqual(EMPTY_TABLES);
});

test('an essay earns 30 XP once, if it is ever saved with every point ticked', () => {
  const ticks = fc.oneof(fc.constant(ALL), fc.array(fc.boolean(), { maxLength: ALL.length }));
  fc.assert(
    fc.property(fc.array(ticks), (saves) => {
      const { days } = run(saves.map((each) => saveEssay(place, work('Hi', each))));
      const complete = saves.some((each) => each.filter(Boolean).length === ALL.length);
      expect(totalXp(days)).toBe(complete ? 30 : 0);
    }),
  );
});

test('deleting an essay keeps its XP', () => {
  const tables = run([saveEssay(place, work('Hi', ALL)), deleteEssay('mine')]);
  expect([tables.essays, totalXp(tables.days)]).toEqual([{}, 30]);
});

describe('with long essays of three-byte characters', () => {
  const long = work('語'.repeat(10_000));
  const places = Array.from({ length: 52 }, (_, n) => ({ essayId: `e${n}`, topicId: `t${n}` }));
  const bytes = (table) => Buffer.byteLength(JSON.stringify(table));

  test('a save past the limit is refused, keeps its draft, and works after a deletion', () => {
    const full = run([...places.map((each) => saveEssay(each, long)), keepDraft(place, long)]);
    expect(Object.keys(full.essays)).toHaveLength(49);
    expect(bytes(full.essays)).toBeLessThan(MAX_TABLE_BYTES);
    expect(refusalToSave(full, place, long, new Date(TIME))).toBe('essaysFull');
    expect(run([saveEssay(place, long)], full)).toEqual(full);
    expect(run([deleteEssay('e0'), saveEssay(place, long)], full).essays.mine).toBeDefined();
  });

  test('a draft past the limit is refused, keeps the one before, and can still be saved', () => {
    const full = run([
      keepDraft(place, work('Hi')),
      ...places.map((each) => keepDraft(each, long)),
    ]);
    expect(bytes(full.essayDrafts)).toBeLessThan(MAX_TABLE_BYTES);
    expect(canKeepDraft(full, place, long)).toBe(false);
    expect(run([keepDraft(place, long)], full).essayDrafts.trip).toEqual(work('Hi'));
    expect(run([saveEssay(place, long)], full).essays.mine.text).toBe(long.text);
  });
});

test('the shelf has drafts, then essays from the latest, and skips a topic that is gone', () => {
  const tables = after([
    ['2027-03-01T12:00', saveEssay({ essayId: 'old', topicId: 'trip' }, work('One'))],
    ['2027-03-02T12:00', saveEssay({ essayId: 'new', topicId: 'trip' }, work('Two'))],
    ['2027-03-03T12:00', saveEssay({ essayId: 'orphan', topicId: 'gone' }, work('Three'))],
    [TIME, keepDraft(place, work('Four'))],
  ]);
  expect(shelfOf(tables, [{ id: 'trip' }]).map(({ id }) => id)).toEqual(['trip', 'new', 'old']);
});
