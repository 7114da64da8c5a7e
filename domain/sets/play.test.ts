import { entry, manyEntries } from '../../test-support/entries';
import { after } from '../../test-support/learner';
import { totalXp } from '../level';
import { nextStepFor } from '../next-step';
import { EMPTY_TABLES } from '../rows/tables';
import * as play from './play';
import { summarise } from './summary';

const choice = (id) => ({ id, kind: 'choice', options: ['x', 'y', 'z'], answers: ['A'] });
const typed = { id: 't', kind: 'typed', answers: ['went'], maxWords: 3 };
const gaps = ['g1', 'g2', 'g3'].map(choice);
const KEY = 'misses';

const run = (exercises, rules, { mode = 'practice', tables } = {}) => {
  const steps = [
    { ids: exercises.map(({ id }) => id), mode },
    { ids: ['last'], mode },
  ];
  const all = [play.startSet({ kind: KEY }, steps, 1), ...rules];
  return after(
    all.map((rule) => ['2027-03-08T12:00', rule]),
    { ...EMPTY_TABLES, ...tables },
  );
};
const draft = (id, answer) => play.writeDraft(KEY, id, answer);

test('Check marks each filled gap as one answer and leaves the others open', () => {
  const tables = run(gaps, [
    draft('g1', 'A'),
    draft('g3', 'B'),
    play.checkStep(KEY, gaps),
    play.nextStep(KEY),
  ]);
  expect(tables.sets[KEY].results).toEqual({
    g1: { answer: 'A', outcome: 'right', xp: 10 },
    g3: { answer: 'B', outcome: 'wrong', xp: 2 },
  });
  expect([totalXp(tables.days), tables.sets[KEY].position]).toEqual([12, 0]);
  expect(summarise(tables.sets[KEY])).toMatchObject({
    answered: 2,
    right: 1,
    xp: 12,
    misses: [{ id: 'g3', answer: 'B' }],
  });
});

test('checking twice counts once, in XP and in the review counter', () => {
  const mistakes = {
    t: { state: 'open', streakCorrect: 0, dueDate: '2027-03-08', lastAnswer: '' },
  };
  const check = play.checkStep(KEY, [typed]);
  const rules = [
    draft('t', 'went'),
    check,
    check,
    play.giveUp(KEY, typed),
    draft('t', 'go'),
    check,
  ];
  const tables = run([typed], rules, { mode: 'review', tables: { mistakes } });
  expect([totalXp(tables.days), tables.totals.t.tries, tables.mistakes.t.streakCorrect]).toEqual([
    10, 1, 1,
  ]);
});

test('Next twice moves one step', () => {
  const tables = run([typed], [play.giveUp(KEY, typed), play.nextStep(KEY), play.nextStep(KEY)]);
  expect(tables.sets[KEY].position).toBe(1);
});

test.each(['', ' ?! ', 'I really think he went'])('"%s" costs and earns nothing', (answer) => {
  const tables = run([typed], [draft('t', answer), play.checkStep(KEY, [typed])]);
  expect([tables.sets[KEY].results, tables.days, tables.mistakes]).toEqual([{}, {}, {}]);
});

test('a typed answer stops at 200 characters', () => {
  expect(run([typed], [draft('t', 'a'.repeat(5000))]).sets[KEY].drafts.t).toHaveLength(200);
});

test("the learner's own verdict counts once, like any other", () => {
  const note = { ...typed, byMeaning: true };
  const judge = (same) => play.judgeInSet(KEY, note, same);
  const rules = [draft('t', 'walked'), play.checkStep(KEY, [note]), judge(false), judge(true)];
  const tables = run([note], rules);
  expect([totalXp(tables.days), tables.mistakes.t.lastAnswer]).toEqual([2, 'walked']);
});

test('a similar item inside a review is ordinary practice', () => {
  const { steps } = run([typed], [play.insertNext(KEY, 'extra')], { mode: 'review' }).sets[KEY];
  expect(steps.map(({ ids, mode }) => `${ids} ${mode}`)).toEqual([
    't review',
    'extra practice',
    'last review',
  ]);
});

test('taking out an earlier step keeps the learner on the same one', () => {
  const rules = [
    play.giveUp(KEY, typed),
    play.nextStep(KEY),
    play.removeItems(KEY, (id) => id === 't'),
  ];
  const { steps, position } = run([typed], rules).sets[KEY];
  expect(steps[position].ids).toEqual(['last']);
});

describe("Home's next step", () => {
  const bank = {
    entries: [...manyEntries(3), entry('sheet', { needsBooklet: true })],
    skillIds: ['passive'],
  };
  const mistake = { state: 'open', streakCorrect: 0, dueDate: '2027-03-08', lastAnswer: '' };
  const offer = (tables) => nextStepFor({ ...EMPTY_TABLES, ...tables }, bank, '2027-03-08').kind;

  test('is an exam, an unfinished set, due mistakes, a weak spot or a new set, in that order', () => {
    const reasons = Object.entries({
      exams: { e: { state: 'inProgress' } },
      sets: run([typed], [draft('t', 'we')]).sets,
      mistakes: { i0: mistake },
      skills: { passive: { recent: '00000' } },
    });
    const offers = [0, 1, 2, 3, 4].map((skip) => offer(Object.fromEntries(reasons.slice(skip))));
    expect(offers).toEqual(['exam', 'resume', 'review', 'weak-spot', 'new-set']);
  });

  test('is never a booklet mistake, nor a set that was only glanced at', () => {
    expect(offer({ mistakes: { sheet: mistake }, sets: run([typed], []).sets })).toBe('new-set');
  });
});
