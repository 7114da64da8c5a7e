import fc from 'fast-check';

import { FileFault } from '../read-text';
import { loadCatalogue } from './catalogue';
import { parseKeyFile } from './key-file';
import { KEY, PAPER } from './testing/samples';

const catalogue = loadCatalogue();
const parse = (text: string, name = '2099-trial.key.txt') => parseKeyFile(name, text, catalogue);
const task = (number: number) => PAPER.tasks.find((own) => own.number === number);

it('works out the letters, and reads limits, alternatives and two blanks', () => {
  expect([5, 8, 11].map((number) => task(number)?.letters)).toEqual(['ABC', 'ABCD', 'ABCDEF']);
  expect(task(13)).toMatchObject({ form: 'keyword', maxWords: 3, pages: [8] });
  expect(task(4)?.items).toEqual([
    { label: '4.1', answers: ['seven', '7'] },
    { label: '4.2', answers: ['a torch and a blanket', 'torch and blanket'], twoBlanks: true },
  ]);
});

it('reads the optional facts', () => {
  const facts = 'Code: OJAP-100-9912\nRecording: https://example.org/a.mp3\nVersion: Y\n';
  expect(parse(`${facts}Task 9, pages 10 – 11, 4 options\n9.1. d`)).toMatchObject({
    form: 'OJAP-100-9912',
    version: 'Y',
    recording: { remoteUrl: 'https://example.org/a.mp3' },
    tasks: [{ pages: [10, 11], letters: 'ABCD', items: [{ answers: ['D'] }] }],
  });
});

it('reads a key typed on Windows, with tabs and curly apostrophes, the same', () => {
  const typed = KEY.replace(/^(\d+\.\d) /gm, '$1.\t').replaceAll("'", '’');
  expect(parse(typed.replaceAll('\n', ' \r\n\r\n'))).toEqual(PAPER);
});

it.each([
  ['5.2 A', '5.2 D', /:\d+: the answer to 5.2 must be one of the letters ABC/],
  ['5.2 A', '5.2 AB', /one of the letters/],
  ['5.2 A', '5.3 A', /expected item 5.2/],
  ['6.1 Whose is', '6.1', /is empty/],
  ['6.1 Whose is', '6.1 Whose (scarf) is', /no brackets/],
  ['6.1 Whose is', '6.1 And so whose is', /over the limit of 3/],
  [', keyword, 3 words', ', 3 words', /name the task's form: brackets, keyword/],
  [', keyword, 3 words', ', keyword', /give the limit/],
  ['Task 5, page 2', 'Task 5', /give the page/],
  ['Task 5, page 2', 'Task 5, page 2, cloze', /"cloze" is none of/],
  ['Task 13', 'Task 14', /tasks 1 to 13/],
  ['Task 12', 'Task 11', /in order/],
  ['Version: X', '', /which version/],
  ['Version: X', 'Version: X\nRecording: file:///a.mp3', /https/],
  ['Version: X', 'Version: X\nCode: OJAP-100-2505', /2025-main has a key already/],
])('refuses "%s" typed as "%s"', (line, typo, message) => {
  expect(() => parse(KEY.replace(line, typo))).toThrow(message);
});

it('refuses a name that gives no paper, or a catalogued one', () => {
  expect(() => parse(KEY, 'answers.key.txt')).toThrow(/name it like/);
  expect(() => parse(KEY, '2025-main.key.txt')).toThrow(/has a key already/);
});

it('meets any damage with a key or a message', () => {
  fc.assert(
    fc.property(fc.nat(KEY.length), fc.nat(20), fc.string(), (at, cut, junk) => {
      try {
        return parse(KEY.slice(0, at) + junk + KEY.slice(at + cut)).tasks.length > 0;
      } catch (error) {
        return error instanceof FileFault;
      }
    }),
  );
});
