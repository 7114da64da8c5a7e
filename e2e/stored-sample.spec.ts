import sample from '../test-support/stored-data/v1-full.json';
import { expect, test } from './support/app';

test('data stored in format 1 shows its XP, essay and exam result', async ({ page, app }) => {
  await app.open({ raw: sample });
  await expect(page.getByTestId('xp')).toHaveText(/^1,?927 XP$/);

  await page.getByTestId('tile-writing').click();
  await page.getByTestId('essay-row').click();
  await expect(page.getByTestId('essay-field')).toHaveValue(
    'Hi Tom,\nCome to Kraków and see our mountains! 🙂',
  );

  await app.restart();
  await page.getByTestId('tile-exam').click();
  await page.getByRole('tab', { name: 'Your results' }).click();
  await page.getByTestId('past-result').click();
  await expect(page.getByTestId('score')).toHaveText('50%');
  await page.getByRole('tab', { name: 'Essay' }).click();
  await expect(page.getByTestId('report-essay')).toContainText('Hello Sam, we have a new dog.');
});
