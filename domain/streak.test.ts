import { after, answering } from '../test-support/learner';
import { travelTo } from '../test-support/time-zone';
import { localDateOf } from './dates';
import { streakOn } from './streak';

const daysOf = (...dates) => Object.fromEntries(dates.map((date) => [date, { xp: 2 }]));

afterEach(() => travelTo('Europe/Warsaw'));

test.each([
  ['2027-05-10', 3],
  ['2027-05-11', 3],
  ['2027-05-12', 0],
])('three days to 10 May are, on %s, a streak of %i', (today, streak) => {
  expect(streakOn(daysOf('2027-05-06', '2027-05-08', '2027-05-09', '2027-05-10'), today)).toBe(
    streak,
  );
});

test('a streak runs through a new year and a leap day', () => {
  expect(streakOn(daysOf('2027-12-31', '2028-01-01'), '2028-01-01')).toBe(2);
  expect(streakOn(daysOf('2028-02-28', '2028-02-29', '2028-03-01'), '2028-03-01')).toBe(3);
});

test('the night the clocks go back is one day, however long', () => {
  const tables = after([
    ['2026-10-24T12:00+02:00', answering('a', 'right')],
    ['2026-10-25T00:10+02:00', answering('b', 'wrong')],
    ['2026-10-25T23:50+01:00', answering('c', 'right')],
  ]);
  expect(streakOn(tables.days, '2026-10-25')).toBe(2);
  expect(tables.mistakes.b.dueDate).toBe('2026-10-26');
});

test('flying west keeps the day that has not begun there yet', () => {
  const moment = '2027-05-11T00:30+02:00';
  const { days } = after([
    ['2027-05-10T12:00+02:00', answering('a', 'right')],
    [moment, answering('b', 'right')],
  ]);
  travelTo('Europe/London');
  const today = localDateOf(new Date(moment));
  expect(today).toBe('2027-05-10');
  expect(Object.keys(days)).toEqual(['2027-05-10', '2027-05-11']);
  expect(streakOn(days, today)).toBe(2);
  expect(streakOn(daysOf('2027-05-11'), today)).toBe(1);
});

test('a day far ahead, from a wrong clock, neither counts nor breaks the streak', () => {
  expect(streakOn(daysOf('2027-05-09', '2027-05-10', '2031-01-01'), '2027-05-10')).toBe(2);
});
