import { daysAfter } from '../../domain/dates';

/** Seven weeks with gaps, which end in a streak of nine days. */
const days = Object.fromEntries(
  Array.from({ length: 50 }, (_, back) => back)
    .filter((back) => back < 9 || back % 3 !== 0)
    .map((back) => [daysAfter('2027-03-08', -back), { xp: 2 + ((back * 53 + 70) % 170) }]),
);
const earned = { unlockedAt: Date.parse('2027-03-06T12:00:00Z') };

export async function tour({ page, app, visit }) {
  await app.open({ rows: { days, badges: { firstExercise: earned, streak7: earned } } });
  await page.getByTestId('tab-progress').click();
  await page.getByTestId('progress').waitFor();
  await visit('progress');
  await page.getByTestId('month-back').click();
  await page.getByTestId('calendar').scrollIntoViewIfNeeded();
  await visit('progress-calendar');
  await page.getByTestId('badge-streak100').scrollIntoViewIfNeeded();
  await visit('progress-badges');

  await app.restart('2027-10-08T12:00:00+02:00');
  await page.getByTestId('tab-progress').click();
  await page.getByTestId('progress').waitFor();
  await visit('progress-idle');
}
