import fc from 'fast-check';
import { EMPTY_TABLES } from '../rows/tables';
import { badgeStandings } from './badge-standings';
import { monthRange, monthsAfter, weeksOf } from './calendar';
import { recentXp } from './recent-xp';

test('the chart holds today and the 29 days before it, and nothing else', () => {
  const days = {
    '2026-10-02': { xp: 500 },
    '2026-10-03': { xp: 12 },
    '2026-10-25': { xp: 40 },
    '2026-10-26': { xp: 0 },
    '2026-11-01': { xp: 10 },
    '2026-11-02': { xp: 700 },
  };
  const { bars, ...sums } = recentXp(days, '2026-11-01');
  expect(sums).toEqual({ from: '2026-10-03', total: 62, best: 40, learningDays: 4 });
  expect(new Set(bars.map(({ date }) => date)).size).toBe(30);
  expect(bars.at(-1)).toEqual({ date: '2026-11-01', xp: 10 });
});

test('every month lists each of its days once, under its weekday', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 240 }), (offset) => {
      const month = monthsAfter('2020-01', offset);
      const weeks = weeksOf(month);
      const length = new Date(Date.UTC(2020, offset + 1, 0)).getUTCDate();
      const numbers = weeks.flat().flatMap((date) => (date ? Number(date.slice(8)) : []));
      expect(numbers).toEqual(Array.from({ length }, (_, index) => index + 1));
      for (const week of weeks) {
        expect(week.some(Boolean)).toBe(true);
        week.forEach((date, column) => {
          if (date) expect(new Date(date).getUTCDay()).toBe((column + 1) % 7);
        });
      }
    }),
  );
});

test('the calendar reaches every learning day, even one after today', () => {
  expect(monthRange({}, '2027-03-31')).toEqual({ first: '2027-03', last: '2027-03' });
  const days = { '2027-04-01': { xp: 2 }, '2026-12-24': { xp: 2 } };
  expect(monthRange(days, '2027-03-31')).toEqual({ first: '2026-12', last: '2027-04' });
});

test('an earned badge stays complete after its streak has ended, and a locked one counts', () => {
  const tables = {
    ...EMPTY_TABLES,
    days: { '2027-03-07': { xp: 2 }, '2027-03-08': { xp: 2 } },
    badges: { streak7: { unlockedAt: 5 }, retired: { unlockedAt: 6 } },
  };
  const standings = badgeStandings(tables, '2027-03-08');
  expect(standings).toHaveLength(8);
  expect(standings).toContainEqual({ id: 'streak7', reached: 7, target: 7, unlockedAt: 5 });
  expect(standings).toContainEqual({ id: 'streak30', reached: 2, target: 30 });
});
