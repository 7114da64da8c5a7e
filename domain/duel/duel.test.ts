import fc from 'fast-check';
import { manyEntries } from '@/test-support/entries';
import { EMPTY_TABLES } from '../rows/tables';
import { dealQuestions, recordDuel, ROUND_COUNTS, takeTurn, turnOf, winnerOf } from './duel';

const NOW = new Date('2027-03-08T12:00');

const duelOf = (rounds) => ({
  id: 'duel',
  nicknames: { A: 'Ola', B: 'Kuba' },
  questions: Array.from({ length: rounds }, (_, id) => ({ id, kind: 'choice', answers: ['C'] })),
  answers: { A: [], B: [] },
});
const play = (duel, answers) =>
  answers.reduce((sofar, answer) => takeTurn(sofar, turnOf(sofar), answer), duel);

test('questions are different original items of the tasks that need no passage or recording', () => {
  const entries = manyEntries(260, (index) => ({
    taskType: (index % 13) + 1,
    source: index % 2 ? 'exam' : 'original',
  }));
  const fit = entries
    .filter(({ taskType, source }) => [5, 6, 13].includes(taskType) && source === 'original')
    .map(({ id }) => id);
  fc.assert(
    fc.property(fc.constantFrom(...ROUND_COUNTS), fc.uuid(), (rounds, seed) => {
      const dealt = dealQuestions(entries, rounds, seed);
      expect(new Set(dealt).size).toBe(rounds);
      expect(fit).toEqual(expect.arrayContaining(dealt));
    }),
  );
});

test('both players get each question in turn', () => {
  const turns = [0, 1, 2, 3, 4].map((taken) => turnOf(play(duelOf(2), Array(taken).fill('A'))));
  expect(turns.map((turn) => turn && `${turn.player}${turn.question.id}`)).toEqual([
    'A0',
    'B0',
    'A1',
    'B1',
    undefined,
  ]);
});

test('a double tap does not answer for the rival', () => {
  const turn = turnOf(duelOf(2));
  const once = takeTurn(duelOf(2), turn, 'C');
  expect(takeTurn(once, turn, 'C')).toBe(once);
});

test('a finished duel has its winner or a tie, and stores the score and nothing else', () => {
  const answer = fc.constantFrom('C', 'A', '');
  fc.assert(
    fc.property(fc.array(fc.tuple(answer, answer), { minLength: 1 }), (rounds) => {
      const duel = play(duelOf(rounds.length), rounds.flat());
      const [scoreA, scoreB] = [0, 1].map(
        (seat) => rounds.filter((pair) => pair[seat] === 'C').length,
      );
      expect(winnerOf(duel)).toBe({ 1: 'A', '-1': 'B' }[Math.sign(scoreA - scoreB)]);
      expect(recordDuel(duel)(EMPTY_TABLES, NOW)).toEqual({
        rows: { duels: { duel: { rounds: rounds.length, scoreA, scoreB, createdAt: +NOW } } },
      });
    }),
  );
});

test('an unfinished duel stores nothing', () => {
  expect(recordDuel(play(duelOf(2), ['C', 'C', 'C']))(EMPTY_TABLES, NOW)).toEqual({});
});
