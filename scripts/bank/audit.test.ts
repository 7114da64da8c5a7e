import { drawSample, withoutKeys } from './commands/blind';
import { compareWithKeys } from './commands/compare';
import { forJudge } from './commands/offers';
import { groupByPassage } from './exercise-groups';
import { choice, gap, passage, typed } from './fixtures/sample';
import { parseSolutions } from './solutions';

const items = [typed(), choice(), gap(1, 'A'), gap(2, 'B')];
const solve = (...lines) =>
  parseSolutions('solver.jsonl', lines.map((line) => JSON.stringify(line)).join('\n'), items);

test('a solver sees the question alone, and a passage once', () => {
  const { prompt, cue } = typed();
  const [A, B, C] = choice().options;
  expect(groupByPassage(items, [passage()]).map(withoutKeys)).toEqual([
    { form: 'translation', id: 'typed', prompt, cue, maxWords: 4 },
    { form: 'situation', id: 'choice', prompt: choice().prompt, options: { A, B, C } },
    {
      form: 'word-bank',
      text: passage().text,
      options: { A: 'on', B: 'all', C: 'of' },
      items: [
        { id: 'text-1', gap: 1 },
        { id: 'text-2', gap: 2 },
      ],
    },
  ]);
});

test('a seed always draws the same sample, and another seed draws another', () => {
  const bank = Array.from({ length: 100 }, (_, index) => typed({ id: `t-${index}` }));
  expect(drawSample(bank, 10, '1')).toHaveLength(10);
  expect(drawSample(bank, 10, '1')).toEqual(drawSample(bank, 10, '1'));
  expect(drawSample(bank, 10, '2')).not.toEqual(drawSample(bank, 10, '1'));
});

test("a judge sees each typed answer once, with neither the key nor the solver's verdict", () => {
  const { prompt, cue } = typed();
  const offered = (right, wrong) =>
    forJudge(solve({ id: 'choice', defensible: ['A'] }, { id: 'typed', right, wrong }));
  const offers = ['Tidy', 'will clean', 'will tidying'];
  expect(offered(['will clean'], ['will tidying', 'Tidy', 'will clean'])).toEqual([
    { form: 'translation', id: 'typed', prompt, cue, maxWords: 4, offers },
  ]);
  expect(offered(['will tidying', 'Tidy'], ['will clean'])).toEqual(offered(offers, []));
});

test('each kind of disagreement is shown with the key and counted', () => {
  const report = compareWithKeys(
    solve(
      { id: 'choice', defensible: ['A'] },
      { id: 'text-1', defensible: ['A', 'C'] },
      { id: 'text-2', defensible: ['B'] },
      {
        id: 'typed',
        right: ['Will tidy.', 'will clean', 'is going to tidy up'],
        wrong: ['will tidy', 'tidy'],
      },
    ),
  );
  expect(report).toContain('  good answer refused: "will clean"; key: will tidy');
  expect(report).toContain('  several defensible options: A "on", C "of"; key: A "on"');
  expect(report.join()).not.toContain('text-2');
  expect(report.slice(-7)).toEqual([
    'Items: 4 (3 choice, 1 typed)',
    'Keys not among the defensible options: 1',
    'Items with a second defensible option: 1',
    'Good typed answers offered: 2',
    'Good typed answers refused: 1 (50.00%)',
    'Answers over the word limit, left out of those two: 1',
    'Wrong answers accepted: 1 of 2',
  ]);
});

test.each([
  [{ id: 'nothing', defensible: ['A'] }, 'no item has the id nothing'],
  [{ id: 'choice', defensible: ['D'] }, 'choice needs "defensible", with letters from A, B, C'],
  [{ id: 'typed', defensible: ['A'] }, 'typed is typed, so it needs "right"'],
  [{ id: 'text-1', defensible: ['B'] }, 'text-1 is solved twice'],
])('the solution %j is refused with its line', (line, message) => {
  expect(() => solve({ id: 'text-1', defensible: ['A'] }, line)).toThrow(`line 2: ${message}`);
});
