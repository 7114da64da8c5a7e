import { totalXp } from '@/domain/level';
import { EMPTY_TABLES } from '@/domain/rows/tables';
import { fakeStorage } from '../../test-support/fake-storage';
import { answering, readLog, startApp } from '../../test-support/learner';
import fullTables from '../../test-support/stored-data/v1-full.tables.json';
import full from '../../test-support/stored-data/v1-full.json';
import practiceTables from '../../test-support/stored-data/v1-practice.tables.json';
import practice from '../../test-support/stored-data/v1-practice.json';

// The samples stand for what is on pupils' phones. If one fails, mend the code and leave the sample.
describe.each([
  ['practice only', practice, practiceTables, { xp: 1032, attempts: 112 }],
  ['every table', full, fullTables, { xp: 1927, attempts: 194 }],
])('format 1, %s', (_, values, tables, { xp, attempts }) => {
  test('opens whole, and opening writes nothing', async () => {
    const store = fakeStorage(values);
    const app = await startApp(store);
    await app.flush();
    expect(app.tables).toEqual({ ...EMPTY_TABLES, ...tables });
    expect(totalXp(app.tables.days)).toBe(xp);
    expect(readLog(store, 'xpEvents').reduce((sum, row) => sum + row[2], 0)).toBe(xp);
    expect(readLog(store, 'attempts')).toHaveLength(attempts);
    expect(readLog(store, 'attempts')[0].slice(2)).toEqual([
      't13b-127',
      'żółta "łódź"',
      0,
      'practice',
    ]);
    expect(store.written).toEqual([]);
  });

  test('keeps all of it through further answers and a fold', async () => {
    const store = fakeStorage(values);
    const app = await startApp(store);
    const rule = answering('new', 'right', { skill: 'new' });
    for (let n = 0; n < 150; n++) await app.commit(rule, '2027-03-09T12:00');
    const reopened = (await startApp(store)).tables;
    expect(reopened).toMatchObject(tables);
    expect(totalXp(reopened.days)).toBe(xp + 1500);
    expect(readLog(store, 'attempts')).toHaveLength(attempts + 150);
  });
});

test('the full sample fills all 14 tables of format 1', () => {
  expect(Object.values(fullTables).filter((rows) => Object.keys(rows).length > 0)).toHaveLength(14);
});
