import { expect, test } from './support/app';
import { answer, dismissRewards, exercises, tapHero } from './support/play';
import { withSet } from './support/stored';

const days = { '2027-03-06': { xp: 20 }, '2027-03-07': { xp: 80 }, '2027-03-08': { xp: 40 } };

async function openProgress(page) {
  await page.getByTestId('tab-progress').click();
  return page.getByTestId('progress');
}

test('acceptance 11: a streak of 3 is 0 after two days without activity', async ({ page, app }) => {
  await app.open({ rows: { days } });
  await expect(page.getByTestId('streak')).toHaveText('3');
  await app.restart('2027-03-11T08:00:00+01:00');
  await expect(page.getByTestId('streak')).toHaveText('0');

  const progress = await openProgress(page);
  await expect(progress.getByTestId('streak-days')).toHaveText('0 days');
  await expect(progress.getByTestId('xp')).toHaveText('140 XP');
  await expect(progress.getByTestId('learning-day')).toHaveCount(3);
});

test('the chart draws 30 days to scale, and the calendar pages back', async ({ page, app }) => {
  await app.open({ rows: { days: { ...days, '2027-02-01': { xp: 500 } } } });
  const progress = await openProgress(page);
  const chart = progress.getByTestId('xp-chart');
  await expect(chart).toContainText('140 XPEarned on 3 days. Best day: 80 XP.');
  const heights = await chart
    .locator('rect')
    .evaluateAll((bars) => bars.map((bar) => bar.getBoundingClientRect().height));
  expect(heights).toHaveLength(30);
  expect(heights.slice(-3).map((height) => height / heights[28])).toEqual([0.25, 1, 0.5]);

  await expect(progress.getByRole('img', { name: 'Today: 40 XP' })).toBeVisible();
  await expect(progress.getByTestId('month-forward')).toBeDisabled();
  await progress.getByTestId('month-back').click();
  await expect(progress.getByTestId('month')).toHaveText('February 2027');
  await expect(progress.getByTestId('learning-day')).toHaveAccessibleName('1 February: 500 XP');
  await expect(progress.getByTestId('month-back')).toBeDisabled();
});

test('an answer shows in the badges and the streak of an open Progress tab', async ({
  page,
  app,
}) => {
  const item = exercises.find(
    ({ form, source }) => form === 'translation' && source === 'original',
  );
  await app.open({ rows: withSet([item.id]) });
  const progress = await openProgress(page);
  await expect(progress.getByTestId('badges-earned')).toHaveText('0 of 8');
  await expect(progress.getByRole('img', { name: 'Locked' })).toHaveCount(8);
  await expect(progress.getByTestId('badge-exam80')).toContainText('0% of 80%');

  await page.getByTestId('tab-home').click();
  await tapHero(page);
  await answer(page, true);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByTestId('reward').waitFor();
  await dismissRewards(page);
  await openProgress(page);
  await expect(progress.getByTestId('badges-earned')).toHaveText('1 of 8');
  await expect(progress.getByTestId('badge-firstExercise')).toContainText('Earned 8 March');
  await expect(progress.getByTestId('badge-streak7')).toContainText('1 of 7');
});
