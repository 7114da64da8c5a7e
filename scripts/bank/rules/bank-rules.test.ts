import { findFaults, RULES } from '../find-faults';
import { card, choice, gap, material, passage, typed } from '../fixtures/sample';

const faults = (rule, changes) =>
  RULES[rule](material(changes)).map(({ id, message }) => `${id}: ${message}`);
const many = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const sections = many(3, (index) => ({ title: `Name ${index}`, text: 'A story.' }));

test('sound content has no fault', () => {
  expect(findFaults(material())).toEqual([]);
});

test('a fault names its file, item and rule', () => {
  expect(findFaults(material({ items: [typed({ skill: 'flying' })], passages: [] }))).toEqual([
    'a.json: typed: the skill "flying" is not in content/skills.json [known-labels]',
  ]);
});

test("no authoring rule applies to the board's lists", () => {
  const official = typed({ id: 'official', prompt: '', answers: ['it is not (at all) so bad'] });
  expect(findFaults(material({ officialItems: [official] }))).toEqual([]);
});

test.each([
  ['known-labels', { items: [choice({ theme: 'space' })] }, 'choice: the theme "space"'],
  ['known-labels', { flashcards: [card({ categoryId: 'space' })] }, 'card: the theme "space"'],
  ['unique-ids', { items: [typed(), choice({ id: 'typed' })] }, 'typed: this id is already used'],
  ['options-differ', { items: [choice({ options: ['Yes.', 'No.', 'yes!'] })] }, 'offered twice'],
  ['passage-gaps', { passages: [passage({ text: 'Only [1] here.' })] }, 'need [1] [2]'],
  ['passage-gaps', { passages: [passage({ text: 'See [2] and [1].' })] }, 'need [1] [2]'],
  ['shared-options', { items: [gap(1, 'A'), gap(2, 'A')] }, 'text-2: A is already the answer'],
  ['every-text-used', { passages: [passage({ sections })] }, 'text C answers no question'],
  ['near-duplicate', { passages: [passage(), passage({ id: 'copy' })] }, 'copy: nearly the same'],
  [
    'near-duplicate',
    { items: [typed(), typed({ prompt: 'My aunt ___ her kitchen before the guests come.' })] },
    'nearly the same as typed',
  ],
  [
    'same-scene',
    {
      items: [
        typed(),
        typed({
          id: 'retold',
          prompt: 'X: Our guests are here!\nY: Then I ___ this room at once.',
        }),
      ],
    },
    'retold: the same scene as typed',
  ],
  [
    'repeated-explanation',
    { items: [typed(), choice({ explanation: 'mowa o przyszłości!' })] },
    'choice: the same explanation as typed',
  ],
  ['flashcard-deck', { flashcards: [card(), card({ term: 'Shelf' })] }, 'already the term'],
  ['flashcard-example', { flashcards: [card({ example: 'Put it down.' })] }, 'does not use'],
])('%s fires (%#)', (rule, changes, message) => {
  expect(faults(rule, changes)).toEqual([expect.stringContaining(message)]);
});

test.each([
  [{ explanation: 'Poprawna jest odpowiedź B.' }, 1],
  [{ explanation: 'Odpowiedź A to oferta.' }, 1],
  [{ explanation: 'Zdanie „C” to rada.' }, 1],
  [{ explanation: 'Druga opcja to oferta.' }, 1],
  [{ explanation: 'W ostatniej odpowiedzi brak prośby.' }, 1],
  [{ explanation: 'Mówi o tym trzeci tekst.', form: 'match-texts' }, 1],
  [{ options: ['Tea.', 'Coffee.', 'None of the above.'] }, 1],
  [{ explanation: 'A tu mowa o „vitamin C”. A „Plan B” to co innego.' }, 0],
  [{ explanation: 'Pierwsze zdanie tekstu mówi o 20°C.' }, 0],
])('option-letter finds in %j %d faults', (changes, count) => {
  expect(faults('option-letter', { items: [choice(changes)] })).toHaveLength(count);
});

test('letter-balance wants each letter right about equally often', () => {
  const keyed = (letters) => many(30, (at) => choice({ answers: [letters[at % letters.length]] }));
  expect(faults('letter-balance', { items: keyed('ABC') })).toEqual([]);
  expect(faults('letter-balance', { items: keyed('ABBC') })).toEqual([
    expect.stringContaining('task 5: B is right in 15 of 30'),
  ]);
});

test('longest-option allows 45% and no more', () => {
  const longest = (count) => many(20, (at) => choice({ answers: [at < count ? 'C' : 'A'] }));
  expect(faults('longest-option', { items: longest(9) })).toEqual([]);
  expect(faults('longest-option', { items: longest(10) })).toEqual([
    expect.stringContaining('10 of 20'),
  ]);
});

test('coverage wants 12 items and a card for each skill, every theme, and a topic', () => {
  const whole = { isWhole: true, items: many(11, () => typed({ theme: 'sport' })) };
  expect(faults('coverage', whole)).toEqual([
    'future: has 11 of the 12 items that a skill needs',
    'future: a skill needs one rule card, and this has 0',
    'home: no item has this theme',
    'all topics: there is no writing topic',
  ]);
  const items = [...whole.items, typed()];
  const complete = { ...whole, items, ruleCards: [{ skill: 'future' }], topics: [{}] };
  expect(faults('coverage', complete)).toEqual([]);
});

test('flashcard-deck wants 450 cards, and some in every category', () => {
  const deck = (count, categoryId) => ({
    isWhole: true,
    flashcards: many(count, (at) => card({ term: `term ${at}`, categoryId })),
  });
  expect(faults('flashcard-deck', deck(450, 'home'))).toEqual([]);
  expect(faults('flashcard-deck', deck(449, 'sport'))).toEqual([
    'all cards: there are 449 of the 450 cards needed',
    'all cards: no cards for home',
  ]);
});

test.each([
  ['shelf', 'The shelves are full.'],
  ['take off', 'The plane took off late.'],
  ['tidy your room', 'She tidied her room.'],
  ['shop', 'We went shopping.'],
])('flashcard-example finds "%s" in "%s"', (term, example) => {
  expect(faults('flashcard-example', { flashcards: [card({ term, example })] })).toEqual([]);
});
