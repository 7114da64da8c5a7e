import { RULES } from '../find-faults';
import { material, typed } from '../fixtures/sample';

const messages = (rule, changes) =>
  RULES[rule](material({ items: [typed(changes)] })).map((fault) => fault.message);
const refusing = (answer) => [{ answer, why: 'Błąd.' }];

test.each([
  ['one-gap', { prompt: 'No gap here.' }, 'exactly one gap'],
  ['one-gap', { prompt: 'She ___ and ___.' }, 'exactly one gap'],
  ['one-gap', { prompt: 'She _____ it.' }, 'exactly one gap'],
  ['one-gap', { prompt: 'She is ___ing it.' }, 'whole words'],
  ['answers-accepted', { answers: ['will tidy', '?'] }, 'cannot mark "?"'],
  ['answers-accepted', { answers: ['will tidy', 'Will tidy.'] }, 'listed twice'],
  ['word-limit', { answers: ['is going to tidy'], maxWords: 3 }, '"is going to tidy" is over'],
  ['word-limit', { answers: ["won't tidy up"], maxWords: 3 }, '"will not tidy up" is over'],
  ['given-word', { form: 'keyword', cue: 'TIDY', answers: ['tidies'] }, 'lacks the given word'],
  ['given-word', { form: 'dialogue-word', cue: 'do', answers: ["don't"] }, 'lacks the given word'],
  ['wrong-answers-refused', { wrongAnswers: refusing('Will tidy!') }, 'is accepted'],
  ['word-limit', { rareAnswers: ["won't really tidy up"] }, '"will not really tidy up" is over'],
  ['answers-accepted', { rareAnswers: ['will tidy'] }, 'listed twice'],
  ['markup', { rareAnswers: ['will (just) tidy'] }, 'markup'],
  ['markup', { answers: ['will *tidy*'] }, 'markup'],
  ['markup', { answers: ['will tidy/clean'] }, 'markup'],
  ['markup', { answers: ['will tidy (up)'] }, 'markup'],
  ['markup', { answers: ['will&nbsp;tidy'] }, 'markup'],
  ['markup', { explanation: 'Użyj <b>will</b>.' }, '"<b>" is markup'],
  ['markup', { explanation: 'Użyj **will**.' }, '"**will**" is markup'],
])('%s refuses %j', (rule, changes, message) => {
  expect(messages(rule, changes)).toEqual([expect.stringContaining(message)]);
});

test.each([
  ['Tom ___ fish.', 'does not eat', ["doesn't eat"]],
  ['Tom ___ swim.', 'cannot', ["can't"]],
  ['Tom ___ come.', 'will not', ["won't"]],
  ['I think ___ late.', 'we are', ["we're"]],
  ['Look, ___ my bag.', 'it is not', ["it isn't", "it's not"]],
  ['I think ___ it.', 'they have never seen', ["they've never seen"]],
  ['Perhaps they ___ soon.', 'will come', ["'ll come"]],
  ['Yes, ___.', 'I am', []],
  ['She is taller than ___ this year.', 'I am', []],
  ['I think ___ a dog.', 'they have', []],
  ['I think ___ go.', 'we have to', []],
  ['Why ___ on the list?', 'am I not', []],
  ['Which ___ coming?', 'of you are', []],
  ['James ___ clever but also kind.', 'is not only', []],
  ['Look, Tom ___ fast.', 'is running', ["'s running"]],
  ['My aunt ___ here since May.', 'has worked', ["'s worked"]],
  ['My aunt ___ it.', 'has spent £9 on', ["'s spent £9 on"]],
  ['My aunt ___ early.', 'has to leave', []],
  ['Alice ___ fast.', 'is running', []],
  ['Tom really ___ fast.', 'is running', []],
  ['Which bus ___ from here?', 'is leaving', []],
  ['Perhaps she ___ today.', 'is not coming', ["'s not coming", "isn't coming"]],
  ['Sorry, I ___ it.', 'have not read', ["'ve not read", "haven't read"]],
])('short-form: "%s" with "%s" asks for %j', (prompt, answer, wanted) => {
  const asked = messages('short-form', { prompt, answers: [answer] });
  expect(asked.map((message) => message.split('"')[1]).sort()).toEqual(wanted);
});

test.each([
  { answers: ['does not eat', "doesn't eat"] },
  { answers: ['does not eat'], wrongAnswers: refusing("doesn't eat") },
  { answers: ['does not eat'], form: 'keyword', cue: 'NOT' },
])('short-form is content with %j', (changes) => {
  expect(messages('short-form', changes)).toEqual([]);
});

test.each([
  [["it's raining"], 1],
  [["I'd like"], 1],
  [["isn't you"], 1],
  [["don't you worry"], 0],
  [["it's raining", 'it is raining'], 0],
  [["she's gone", 'she has gone'], 0],
  [["where'd you", 'where did you'], 0],
  [["Tom's bike"], 0],
  [["let's go"], 0],
])('full-form finds in %j %d missing', (answers, count) => {
  expect(messages('full-form', { answers })).toHaveLength(count);
});

test.each([
  ['Why ___ you call her?', "don't", 'do not'],
  ['___ a lift here?', "Isn't there", 'is not there'],
  ['___ like cheese?', "Doesn't Tom", 'does not tom'],
  ["X: It's cold, ___ it?\nY: Yes.", "isn't", 'is not'],
])('negative-question: "%s" with "%s" must refuse "%s"', (prompt, answer, full) => {
  const item = { prompt, answers: [answer] };
  expect(messages('negative-question', item)).toEqual([expect.stringContaining(`"${full}"`)]);
  expect(messages('negative-question', { ...item, wrongAnswers: refusing(full) })).toEqual([]);
});

test.each([
  ['___ the key, will you?', "Don't lose"],
  ['Who ___ pizza?', "doesn't like"],
  ['The shop ___ any more.', "isn't there"],
  ['Why ___ go home?', "don't we"],
])('negative-question lets "%s" have "%s"', (prompt, answer) => {
  expect(messages('negative-question', { prompt, answers: [answer] })).toEqual([]);
});

test('short-list refuses a ninth wording unless it is rare, and counts two forms as one', () => {
  const verbs = 'eat like buy cook want need sell catch'.split(' ');
  const answers = verbs.flatMap((verb) => [`doesn't ${verb}`, `does not ${verb}`]);
  const item = { prompt: 'Tom ___ fish.', answers };
  expect(messages('short-list', { ...item, rareAnswers: ['hates'] })).toEqual([]);
  expect(messages('short-list', { ...item, answers: [...answers, 'hates'] })).toEqual([
    expect.stringContaining('9 wordings'),
  ]);
});

test('word-limit asks for no full form of a negative question', () => {
  const item = { answers: ["isn't there a"], maxWords: 3 };
  expect(messages('word-limit', { ...item, prompt: 'Excuse me, ___ lift here?' })).toEqual([]);
  expect(messages('word-limit', { ...item, prompt: 'He ___ lot.' })).toHaveLength(1);
});
