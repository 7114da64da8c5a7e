import fc from 'fast-check';
import { compareWithKey } from './compare';

const isWord = (word) => ['does', 'have', 'were'].includes(word);
const compare = (answers, typed, more = {}) => compareWithKey({ answers, ...more }, typed, isWord);
const show = (words) =>
  words.map((word) => word.map((p) => (p.differs ? `[${p.text}]` : p.text)).join('')).join(' ');

test('only the wrong word is marked, not a capital or a full stop', () => {
  const { typed, model, spellingSlip } = compare(['has lived'], 'Have Lived.');
  expect([show(typed), show(model), spellingSlip]).toEqual(['[Have] Lived', '[has] lived', false]);
});

test('a spelling slip is named, with the missing letter shown', () => {
  const { typed, model, spellingSlip } = compare(['stopped'], 'stoped');
  expect([show(typed), show(model), spellingSlip]).toEqual(['stoped', 'stop[p]ed', true]);
});

test.each([
  ['goes', 'does', false],
  ['plays', 'play', false],
  ['was taken', 'was taked', false],
  ["we're late", 'were late', false],
  ["my brother's bike", 'my brothers bike', false],
  ['is often late', 'often is late', false],
  ["don't know", 'dont know', true],
  ['who lives', 'who livs', true],
  ['received', 'recieved', true],
  ['any more', 'anymore', true],
])('key "%s", typed "%s": spelling slip %s', (key, typed, slip) => {
  expect(compare([key], typed).spellingSlip).toBe(slip);
});

test('the closest answer may be a full form, but never a tolerated slip', () => {
  expect(compare(['never went', "didn't go"], 'did not goes').closest).toBe('did not go');
  const alsoAccepted = ['can I borow'];
  expect(compare(['can I borrow'], 'can I borov', { alsoAccepted }).closest).toBe('can I borrow');
});

test('the pieces always spell out both answers', () => {
  const phrase = fc.stringMatching(/^[abAB]{1,7}( [abAB]{1,7}){0,3}$/);
  fc.assert(
    fc.property(phrase, phrase, (key, answer) => {
      const { typed, model } = compare([key], answer);
      const spelt = [typed, model].map((words) => show(words).replace(/[[\]]/g, ''));
      expect(spelt).toEqual([answer, key]);
    }),
  );
});
