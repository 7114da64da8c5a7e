import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { readFlashcards } from './read-flashcards';
import { readTopics } from './read-topics';

const home = mkdtempSync(join(tmpdir(), 'bank-'));
afterAll(() => rmSync(home, { recursive: true }));

function bank(args, input = '') {
  return spawnSync(process.execPath, ['scripts/launch.mjs', 'scripts/bank/cli.ts', ...args], {
    input,
    env: { ...process.env, INIT_CWD: home },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function save(name, content) {
  const path = join(home, name);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, typeof content === 'string' ? content : JSON.stringify(content));
  return path;
}

const onWindows = (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}`;
const item = {
  id: 'x-1',
  skill: 'past-simple',
  theme: 'home',
  difficulty: 1,
  prompt: 'Last week Mike and Kasia ___ the door grey.',
  cue: 'pomalowali',
  maxWords: 3,
  answers: ['painted', 'colored'],
  wrongAnswers: [{ answer: 'paintted', why: 'W „paintted” jest o jedną literę za dużo.' }],
  explanation: "Praca Mike'a i Kasi już się skończyła, więc dodaj „-ed” do „paint”.",
};

test('a sound file saved on Windows passes, found from the folder that the user is in', () => {
  save('sound/a.json', onWindows(JSON.stringify({ form: 'translation', items: [item] }, null, 2)));
  expect(bank(['check', 'sound'])).toMatchObject({
    status: 0,
    stdout: 'Items checked: 1. Faults: 0.\n',
  });
});

test('misspellings in both languages are found, beside files that cannot be read', () => {
  const prompt = 'My neighbor ___ the dooor.';
  const misspelt = { ...item, prompt, answers: ['paintid'], explanation: 'To już sie stało.' };
  save('faulty/a.json', { form: 'translation', items: [misspelt] });
  save('faulty/b.json', onWindows('{\n"form": "translation",\n"items": [}\n'));
  save('faulty/c.json', { form: 'translation', items: [{ ...item, difficulty: 9 }] });
  const { status, stdout } = bank(['check', 'faulty']);
  expect(status).toBe(1);
  const unknown = [...stdout.matchAll(/a\.json: x-1: unknown word "(.+?)".*\[spelling\]/g)];
  expect(unknown.map(([, word]) => word)).toEqual(['dooor', 'neighbor', 'paintid', 'sie']);
  expect(stdout).toContain('b.json:3: broken JSON');
  expect(stdout).toContain('c.json: x-1 difficulty');
});

test('mark gives the verdict of every matching case, saved on Windows', () => {
  const text = readFileSync('test-support/matching.jsonl', 'utf8');
  const verdicts = text
    .trim()
    .split('\n')
    .map((line) => `${JSON.parse(line).correct}\n`);
  expect(bank(['mark'], onWindows(`${text}\n\n`)).stdout).toBe(verdicts.join(''));
});

test('mark names a bad line and gives no verdicts, which would be out of step', () => {
  expect(bank(['mark'], '{"answers":["a"],"typed":"a"}\n{"answers":["a"]}\n')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('line 2: typed'),
  });
});

test('export comes whole through a pipe', () => {
  const exercises = JSON.parse(bank(['export']).stdout);
  expect(exercises.length).toBeGreaterThan(1000);
  expect(exercises.filter(({ prompt, answers }) => !prompt || !answers.length)).toEqual([]);
});

test('review writes a page, but never over a file of another kind', () => {
  const path = save('precious.json', '[]');
  expect(bank(['review', 'precious.json']).status).toBe(2);
  expect(readFileSync(path, 'utf8')).toBe('[]');
  expect(bank(['review', 'page.html']).status).toBe(0);
  expect(readFileSync(join(home, 'page.html'), 'utf8')).toContain('<h2>Task 13');
});

test.each([[['polish']], [['blind', '--sample', '5']]])('%j gets the usage', (args) => {
  expect(bank(args)).toMatchObject({ status: 2, stderr: expect.stringContaining('Usage:') });
});

test("a flashcard takes its category from its file's name", () => {
  const card = { id: 'f-1', term: 'oar', translation: 'wiosło', example: 'Hold the oar.' };
  const path = save('cards/sport.json', [card]);
  expect(readFlashcards(dirname(path))).toEqual([{ ...card, categoryId: 'sport' }]);
});

test('only a topic from a paper may name a year', () => {
  const words = { title: 'Rower', text: 'Napisz.', points: ['a', 'b', 'c'] };
  const topic = { id: 'w-1', source: 'original', ...words, minWords: 50, maxWords: 120 };
  expect(readTopics(save('topics.json', [topic]))).toEqual([topic]);
  expect(() => readTopics(save('topics.json', [{ ...topic, year: 2025 }]))).toThrow('w-1');
});
