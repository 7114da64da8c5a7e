import fc from 'fast-check';
import { after } from '../../test-support/learner';
import { totalXp } from '../level';
import { scoreOf } from './score';
import { judgeOnSheet, markSheet, startAfresh, unmarkedOf, writeOnSheet } from './sheet';

const letter = { id: 'letter', kind: 'choice', options: ['', '', ''], answers: ['B'] };
const words = { id: 'words', kind: 'typed', answers: ['has gone'], maxWords: 3 };
const meaning = { id: 'meaning', kind: 'typed', answers: ['w środę'], byMeaning: true };
const all = [letter, words, meaning];

const run = (...rules) => after(rules.map((rule) => ['2027-03-08T12:00', rule]));
const write = ({ id }, answer) => writeOnSheet('paper', id, answer);
const mark = markSheet('paper', all);

test('a blank or over-limit item gets no result, mistake or XP', () => {
  const tables = run(write(letter, 'B'), write(words, 'a b c d'), write(meaning, ' '), mark);
  expect(Object.keys(tables.sheets.paper.results)).toEqual(['letter']);
  expect(unmarkedOf(tables.sheets.paper, all)).toEqual({ ready: [], refused: [words] });
  expect([totalXp(tables.days), tables.mistakes]).toEqual([10, {}]);
});

test('an undecided answer is outside the score until it is judged', () => {
  const steps = [write(meaning, 'środa'), mark];
  const score = (...more) => scoreOf(run(...steps, ...more).sheets.paper.results, all);
  expect(score()).toEqual({ right: 0, marked: 0, undecided: 1, open: 2, xp: 0 });
  const judged = score(judgeOnSheet('paper', meaning, true));
  expect(judged).toEqual({ right: 1, marked: 1, undecided: 0, open: 2, xp: 10 });
});

test('marking or wiping one part of a sheet leaves the rest alone', () => {
  const filled = [write(letter, 'A'), write(words, 'has gone'), markSheet('paper', [letter])];
  const tables = run(...filled, startAfresh('paper', [letter]));
  expect(tables.sheets.paper).toEqual({ drafts: { words: 'has gone' }, results: {} });
  expect([totalXp(tables.days), Object.keys(tables.mistakes)]).toEqual([2, ['letter']]);
});

test('whatever is typed and pressed, an item counts once and the sheet agrees with the XP', () => {
  const item = fc.constantFrom(...all);
  const answer = fc.oneof(fc.constantFrom('', 'A', 'B', 'has gone', 'w środę'), fc.string());
  const step = fc.oneof(
    fc.tuple(item, answer).map(([exercise, text]) => write(exercise, text)),
    fc.tuple(item, fc.boolean()).map(([exercise, same]) => judgeOnSheet('paper', exercise, same)),
    fc.constant(mark),
  );
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30, size: 'max' }), (steps) => {
      const { sheets, totals, days, mistakes } = run(...steps);
      const { right, marked, xp } = scoreOf(sheets.paper?.results ?? {}, all);
      expect(Object.values(totals).map(({ tries }) => tries)).toEqual(Array(marked).fill(1));
      expect(Object.keys(mistakes)).toHaveLength(marked - right);
      expect([xp, totalXp(days)]).toEqual(Array(2).fill(10 * right + 2 * (marked - right)));
    }),
  );
});
