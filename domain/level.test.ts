import fc from 'fast-check';
import { levelAt } from './level';

test.each([
  [0, 1, 0, 100],
  [99, 1, 99, 100],
  [100, 2, 0, 200],
  [299, 2, 199, 200],
  [300, 3, 0, 300],
  [600, 4, 0, 400],
])('%i XP is level %i with %i of %i', (xp, number, earned, span) => {
  expect(levelAt(xp)).toEqual({ number, earned, span });
});

test('the levels passed and the XP into this one add up to the total', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000), (xp) => {
      const { number, earned, span } = levelAt(xp);
      expect(50 * number * (number - 1) + earned).toBe(xp);
      expect(earned).toBeLessThan(span);
    }),
  );
});
