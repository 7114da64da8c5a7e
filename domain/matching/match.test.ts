import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { findObstacle, isAccepted, matchAnswer, modelAnswers } from './match';
import { countWords } from './normalise';

const contract = readFileSync('test-support/matching.jsonl', 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

test.each(contract)('$why: "$typed" is $correct', ({ answers, typed, correct }) => {
  expect(isAccepted({ answers }, typed)).toBe(correct);
});

test.each([
  ["doesn't like", 'doesn´t like', true],
  ["doesn't like", 'doesnʼt like…', true],
  ['was built', '\ufeffwas\u2009bu\u00adilt\ufe0f', true],
  ['say "hello"', 'say „hello”', true],
  ["I'm sure they'll win", "I am sure they'll win", true],
  ["'m not afraid of", 'am not afraid of', true],
  ["No, I don't, I think", 'no, I do not, I think', true],
  ["shan't go", 'shall not go', true],
  ["won't come", 'wo not come', false],
  ["can't swim", 'ca not swim', false],
  ["ain't here", 'ai not here', false],
  ["isn't it", 'is not it', false],
  ["isn't it, Tom", 'is not it, Tom', false],
  ["Can't we go", 'cannot we go', false],
  ["Why doesn't Tom", 'why does not Tom', false],
  ["I'd like", 'I had like', false],
  ["let's go", 'let is go', false],
  ["my parents' car", 'my parents car', false],
  ["my parents'", 'my parents', false],
  ['kupić książki', 'kupic ksiazki', false],
  ['constructor', '__proto__', false],
])('key "%s", typed "%s": %s', (key, typed, correct) => {
  expect(isAccepted({ answers: [key] }, typed)).toBe(correct);
});

test("an item's wrong answers override an expansion and give their reason", () => {
  const wrong = { answer: 'Is not there', why: 'Szyk pytania.' };
  const key = { answers: ["Isn't there"], wrongAnswers: [wrong] };
  expect(matchAnswer(key, 'is not there')).toEqual({ kind: 'wrong', known: wrong });
  expect(modelAnswers(key)).toEqual(["Isn't there"]);
});

test('the full form of a known wrong answer gets the same reason', () => {
  const wrong = { answer: "didn't went", why: 'Po „did” bezokolicznik.' };
  const key = { answers: ["didn't go"], wrongAnswers: [wrong] };
  expect(matchAnswer(key, 'did not went')).toEqual({ kind: 'wrong', known: wrong });
});

test('a tolerated slip is right but never a model', () => {
  const key = { answers: ['how far'], alsoAccepted: ['how many kilometrs'] };
  expect(matchAnswer(key, 'How many kilometrs')).toEqual({ kind: 'tolerated' });
  expect(modelAnswers(key)).toEqual(['how far']);
});

test('only an unlisted answer to an item marked by meaning is left to the learner', () => {
  const key = { answers: ['zamku'], wrongAnswers: [{ answer: 'wieży' }], byMeaning: true };
  expect(['zamku', 'wieży', 'twierdzy', ''].map((typed) => matchAnswer(key, typed).kind)).toEqual([
    'right',
    'wrong',
    'undecided',
    'wrong',
  ]);
});

test('blank, overlong and over-limit answers cannot be marked', () => {
  const key = { answers: ["don't have to"], maxWords: 3 };
  expect(findObstacle(key, ' ?! ')).toBe('blank');
  expect(findObstacle(key, 'a'.repeat(201))).toBe('too-long');
  expect(findObstacle(key, 'do not have to')).toBe('too-many-words');
  expect(findObstacle(key, 'don’t  have to .')).toBeUndefined();
  expect(isAccepted(key, 'do not have to')).toBe(false);
  expect(countWords("a well-known – it's")).toBe(3);
});

describe('properties', () => {
  const word = fc.oneof(
    fc.stringMatching(/^[a-z]{1,8}$/),
    fc.constantFrom("don't", "I've", "he's", 'well-known', 'café', "can't", 'you'),
  );
  const phrase = fc.array(word, { minLength: 1, maxLength: 4 }).map((words) => words.join(' '));
  const twins = {
    ' ': [' ', '  ', '\t', '\u00a0', '\u202f', '\n', ' \u200b'],
    "'": ["'", '’', '‘', '`', '´', 'ʼ'],
    '-': ['-', '–', '—', '‑'],
    é: ['é', 'e\u0301', 'É'],
  };
  const retype = (text, dice) => {
    const pick = (choices) => choices[dice.next().value % choices.length];
    const body = [...text].map((c) => pick(twins[c] ?? [c, c.toUpperCase(), `${c}\u200d`]));
    return pick(['', ' ', '\ufeff']) + body.join('') + pick(['', '.', ' ?!', '…', ' ', ',']);
  };

  test('no typographic change, to the answer or to the key, alters a verdict', () => {
    const dice = fc.infiniteStream(fc.nat());
    fc.assert(
      fc.property(phrase, phrase, fc.boolean(), dice, (answer, other, same, rolls) => {
        const typed = same ? answer : other;
        const verdict = isAccepted({ answers: [answer] }, typed);
        if (same) expect(verdict).toBe(true);
        expect(isAccepted({ answers: [retype(answer, rolls)] }, retype(typed, rolls))).toBe(
          verdict,
        );
      }),
    );
  });

  test('a changed letter is wrong unless it spells another listed answer', () => {
    const answers = fc.array(phrase, { minLength: 1, maxLength: 3 });
    const letter = fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz');
    fc.assert(
      fc.property(answers, fc.nat(), letter, fc.boolean(), (listed, at, to, alsoListed) => {
        const [first] = listed;
        const index = at % first.length;
        fc.pre(/[a-z]/.test(first[index]) && first[index] !== to);
        const typed = first.slice(0, index) + to + first.slice(index + 1);
        const all = alsoListed ? [...listed, typed] : listed;
        expect(isAccepted({ answers: all }, typed)).toBe(all.includes(typed));
      }),
    );
  });
});

test('a rare answer is right in its short and full forms, but is no model', () => {
  const key = { answers: ['hates'], rareAnswers: ["doesn't much like"], maxWords: 4 };
  expect(matchAnswer(key, 'Doesn’t much like.')).toEqual({ kind: 'right' });
  expect(matchAnswer(key, 'does not much like')).toEqual({ kind: 'right' });
  expect(matchAnswer(key, "doesn't much likes")).toEqual({ kind: 'wrong' });
  expect(modelAnswers(key)).toEqual(['hates']);
});
