import { after, answering } from '../test-support/learner';
import { totalXp } from './level';
import { openMistakes, putOff } from './mistakes';
import { weakSpots } from './weak-spots';

const day = (number) => `2027-03-${String(number).padStart(2, '0')}T12:00`;
const review = (outcome) => answering('a', outcome, { mode: 'review' });
const missed = [day(1), answering('a', 'wrong', { answer: 'goed' })];

test('a right answer earns 10, a wrong one 2, and either unlocks the first badge', () => {
  expect(totalXp(after([[day(1), answering('a', 'right')]]).days)).toBe(10);
  const tables = after([missed]);
  expect(totalXp(tables.days)).toBe(2);
  expect(Object.keys(tables.badges)).toEqual(['firstExercise']);
  expect(tables.mistakes.a).toEqual({
    state: 'open',
    streakCorrect: 0,
    dueDate: '2027-03-02',
    lastAnswer: 'goed',
  });
});

test('"I don\'t know" opens a mistake but makes no learning day', () => {
  const tables = after([[day(1), answering('a', 'skipped')]]);
  expect([tables.days, tables.mistakes.a.state]).toEqual([{}, 'open']);
});

test('an undecided answer counts for nothing until it is judged', () => {
  const tables = after([[day(1), answering('a', 'undecided')]]);
  expect([tables.days, tables.mistakes, tables.totals]).toEqual([{}, {}, {}]);
});

test('clearing takes right reviews on two separate days', () => {
  const sameDay = after([missed, [day(2), review('right')], [day(2), review('right')]]);
  expect(sameDay.mistakes.a).toMatchObject({
    state: 'open',
    streakCorrect: 1,
    dueDate: '2027-03-03',
  });
  expect(after([[day(3), review('right')]], sameDay).mistakes.a.state).toBe('cleared');
});

test('right practice leaves a mistake alone', () => {
  const tables = after([missed, [day(2), answering('a', 'right')]]);
  expect(tables.mistakes.a).toMatchObject({ streakCorrect: 0, dueDate: '2027-03-02' });
});

test('a wrong answer starts the count again, even on a cleared mistake', () => {
  const tables = after([
    missed,
    [day(2), review('right')],
    [day(3), review('right')],
    [day(9), answering('a', 'wrong')],
  ]);
  expect(tables.mistakes.a).toMatchObject({
    state: 'open',
    streakCorrect: 0,
    dueDate: '2027-03-10',
  });
});

test('a mistake that is put off waits seven days and keeps its count', () => {
  const tables = after([missed, [day(2), review('right')], [day(3), putOff(['a'])]]);
  expect(tables.mistakes.a).toMatchObject({ streakCorrect: 1, dueDate: '2027-03-10' });
});

test('a mistake on an id that the bank lacks is kept and not counted', () => {
  const { mistakes } = after([missed, [day(1), answering('gone', 'wrong')]]);
  expect(openMistakes([{ id: 'a' }], mistakes, '2027-03-02')).toEqual({
    due: [{ id: 'a' }],
    waiting: [],
  });
  expect(mistakes.gone.state).toBe('open');
});

test('a weak spot needs five answers, ranks by accuracy, and fades as answers improve', () => {
  const run = (skill, outcomes) =>
    [...outcomes].map((o) => [day(1), answering('a', o === '1' ? 'right' : 'wrong', { skill })]);
  const skillIds = ['few', 'shaky', 'bad', 'mended'];
  const { skills } = after([
    ...run('few', '0000'),
    ...run('shaky', '10101'),
    ...run('bad', '00010'),
    ...run('mended', `${'0'.repeat(20)}${'1'.repeat(12)}`),
  ]);
  expect(weakSpots(skills, skillIds)).toEqual([
    { skill: 'bad', right: 1, answers: 5 },
    { skill: 'shaky', right: 3, answers: 5 },
  ]);
});
