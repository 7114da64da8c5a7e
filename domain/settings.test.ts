import fc from 'fast-check';
import { DEFAULT_SETTINGS, isSettings } from './rows/settings';
import { shiftTime } from './settings';

test.each([
  ['18:00', 60, '19:00'],
  ['08:55', 5, '09:00'],
  ['23:30', 60, '00:30'],
  ['00:00', -5, '23:55'],
])('%s moved by %i minutes is %s', (time, minutes, moved) => {
  expect(shiftTime(time, minutes)).toBe(moved);
});

test('any time that the buttons can reach can be stored, and stepped back from', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(-60, -5, 5, 60), { size: 'large' }), (steps) => {
      const reminderTime = steps.reduce(shiftTime, '18:00');
      expect(isSettings({ ...DEFAULT_SETTINGS, reminderTime })).toBe(true);
      expect(steps.map((step) => -step).reduce(shiftTime, reminderTime)).toBe('18:00');
    }),
  );
});

test.each(['24:00', '7:30', '18:60', ''])('"%s" is not a stored time', (reminderTime) => {
  expect(isSettings({ ...DEFAULT_SETTINGS, reminderTime })).toBe(false);
});
