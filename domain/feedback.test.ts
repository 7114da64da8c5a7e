import { lessonFor } from './feedback';

const item = {
  kind: 'typed',
  form: 'keyword',
  cue: 'UP',
  answers: ["didn't give up", 'never gave up'],
};
const lesson = (answer, outcome, more) =>
  lessonFor({ ...item, ...more }, { answer, outcome }, () => false);

test.each([
  ["didn't stop", 'givenWord'],
  ['gave up never', 'wordOrder'],
  ["didn't giv up", 'spelling'],
  ['was giving up', undefined],
])('"%s" gets the hint %s', (answer, hint) => {
  expect(lesson(answer, 'wrong').hint).toBe(hint);
});

test('a right answer is shown with the other accepted ones', () => {
  expect(lesson('Never gave up.', 'right')).toMatchObject({
    model: 'never gave up',
    otherAnswers: ["didn't give up", 'did not give up'],
  });
});

test('a rare answer is right and shown beside the key, but is taught to no one', () => {
  const rare = { rareAnswers: ['just never gave up'] };
  expect(lesson('just never gave up', 'right', rare)).toMatchObject({
    given: 'just never gave up',
    model: "didn't give up",
    tolerated: false,
  });
  expect(lesson('never gave up', 'right', rare)).toEqual(lesson('never gave up', 'right'));
  expect(lesson('just gave up', 'wrong', rare)).toEqual(lesson('just gave up', 'wrong'));
});

test('a slip that the board tolerates is shown beside the clean key', () => {
  const shown = lesson('never gav up', 'right', { alsoAccepted: ['never gav up'] });
  expect(shown).toMatchObject({ tolerated: true, given: 'never gav up', model: "didn't give up" });
});

test.each([
  ['never gav up', 'right'],
  ['never gave up', 'wrong'],
])('"%s" stays %s in an old result, whatever the key says now', (answer, outcome) => {
  expect(lesson(answer, outcome)).toMatchObject({
    verdict: outcome,
    given: answer,
    model: "didn't give up",
  });
});
