import { nextRecord } from './commands/release';
import { choice, material, typed } from './fixtures/sample';
import { releasedIds } from './rules/released-ids';

const released = nextRecord(material({ items: [typed(), choice()] }), [], []);
const later = (items, record = released) => material({ isWhole: true, released: record, items });
const faults = (bank) => releasedIds(bank).map(({ id, message }) => `${id}: ${message}`);
const other = typed({ prompt: 'Look! The bus ___ at last.', answers: ['is coming'] });

test('a small edit and a new id are no fault', () => {
  const edited = typed({ prompt: 'My older sister ___ her room before our guests arrive.' });
  expect(faults(later([edited, choice(), { ...other, id: 'new' }]))).toEqual([]);
});

test('a dropped id is a fault until it is retired, and then it cannot come back', () => {
  const dropped = later([typed()]);
  expect(faults(dropped)).toEqual([expect.stringContaining('choice: this released id is gone')]);
  expect(() => nextRecord(dropped, [], [])).toThrow('--retire choice');

  const record = nextRecord(dropped, ['choice'], []);
  expect(faults(later([typed()], record))).toEqual([]);
  expect(faults(later([typed(), choice()], record))).toEqual([expect.stringContaining('retired')]);
});

test('an id given to a different item is a fault until it is rewritten on purpose', () => {
  const reused = later([other, choice()]);
  expect(faults(reused)).toEqual([expect.stringContaining('released for a different item')]);
  expect(() => nextRecord(reused, [], [])).toThrow('--rewrite typed');
  expect(faults(later([other, choice()], nextRecord(reused, [], ['typed'])))).toEqual([]);
});

test('an id is not called dropped when only part of the bank was read', () => {
  expect(faults({ ...later([typed()]), isWhole: false })).toEqual([]);
});

test('release refuses an id that it cannot retire or rewrite', () => {
  const bank = later([typed(), choice()]);
  expect(() => nextRecord(bank, ['typed'], [])).toThrow('Delete typed before');
  expect(() => nextRecord(bank, [], ['typo'])).toThrow('typo is not a released id');
  expect(() => nextRecord(later([typed()]), [], ['choice'])).toThrow('No item has the id choice');
});
