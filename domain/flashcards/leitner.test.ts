import fc from 'fast-check';
import { after } from '@/test-support/learner';
import { totalXp } from '../level';
import { EMPTY_TABLES } from '../rows/tables';
import { dealCards, standingOf } from './deck';
import { gradeCard } from './leitner';

const TODAY = '2027-03-08';
const NOON = `${TODAY}T12:00`;
const inBox = (box, dueDate = TODAY, lastSeen = 0) => ({ box, dueDate, lastSeen });
const holding = (cards) => ({ ...EMPTY_TABLES, cards });
const deck = Array.from({ length: 30 }, (_, index) => ({ id: `c${index}` }));

test.each([
  [undefined, 2, '2027-03-09'],
  [1, 2, '2027-03-09'],
  [2, 3, '2027-03-11'],
  [3, 4, '2027-03-15'],
  [4, 5, '2027-03-22'],
  [5, 5, '2027-03-22'],
])('Known moves a card from box %s to box %i, due on %s', (from, box, dueDate) => {
  const { cards, days } = after(
    [[NOON, gradeCard('c', true)]],
    holding(from ? { c: inBox(from) } : {}),
  );
  expect(cards.c).toMatchObject({ box, dueDate });
  expect(totalXp(days)).toBe(5);
});

test('Unknown sends a card to box 1, due today, and makes no learning day', () => {
  const { cards, days } = after([[NOON, gradeCard('c', false)]], holding({ c: inBox(4) }));
  expect(cards.c).toMatchObject({ box: 1, dueDate: TODAY });
  expect(days).toEqual({});
});

test('once a card is known, no further tap that day moves it or earns anything', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5 }), fc.array(fc.boolean()), (box, taps) => {
      const once = after([[NOON, gradeCard('c', true)]], holding({ c: inBox(box) }));
      expect(
        after(
          taps.map((known) => [NOON, gradeCard('c', known)]),
          once,
        ),
      ).toEqual(once);
    }),
  );
});

test('a session holds up to 20 due cards, each once, with the begun ones first', () => {
  const state = fc.record({
    box: fc.integer({ min: 1, max: 5 }),
    dueDate: fc.constantFrom('2027-03-01', TODAY, '2027-03-09'),
    lastSeen: fc.nat(),
  });
  const anyId = fc.constantFrom('gone', ...deck.map(({ id }) => id));
  fc.assert(
    fc.property(fc.dictionary(anyId, state, { maxKeys: 30, size: 'max' }), (states) => {
      const ids = dealCards(deck, states, TODAY).map(({ id }) => id);
      const begun = deck.filter(({ id }) => states[id]?.dueDate <= TODAY).map(({ id }) => id);
      const unseen = deck.filter(({ id }) => !states[id]).map(({ id }) => id);
      expect(ids).toHaveLength(Math.min(20, begun.length + unseen.length));
      expect(new Set(ids).size).toBe(ids.length);
      expect(begun).toEqual(expect.arrayContaining(ids.slice(0, begun.length)));
      expect(unseen).toEqual(expect.arrayContaining(ids.slice(begun.length)));
    }),
  );
});

test('a deck counts new cards in box 1 and ignores a card that it lacks', () => {
  const states = {
    c0: inBox(3),
    c1: inBox(5, '2027-03-20'),
    c2: inBox(2, '2027-03-10'),
    gone: inBox(2, '2027-03-09'),
  };
  expect(standingOf(deck, states, TODAY)).toEqual({
    due: 28,
    boxes: [27, 1, 1, 0, 1],
    nextDue: '2027-03-10',
  });
});
