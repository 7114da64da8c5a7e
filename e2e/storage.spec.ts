import { KEYS } from '../services/storage/format';
import { expect, test } from './support/app';
import * as play from './support/play';
import { FIRST_BADGE } from './support/stored';

const { button } = play;
const rows = { ...FIRST_BADGE, days: { '2027-03-01': { xp: 500 } } };

test("a second tab waits, then takes over with the first one's progress", async ({
  page,
  context,
  app,
}) => {
  await app.open({ rows });
  const second = await context.newPage();
  await second.goto(app.url);
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await play.tapHero(page);
  await play.answer(page, true);
  await expect(page.getByTestId('verdict')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('xp')).toHaveText('510 XP');
});

test('a damaged value is set aside only after a confirmation', async ({ page, app }) => {
  const key = KEYS.table('mistakes');
  const stored = () => page.evaluate(() => ({ ...localStorage }));
  await app.open({ rows, raw: { [key]: '{"cut sho' } });
  await button(page, 'Try again').click();
  await button(page, 'Go on without it').click();
  await button(page, 'Cancel').click();
  expect((await stored())[key]).toBe('{"cut sho');

  await button(page, 'Go on without it').click();
  await button(page.getByTestId('confirm'), 'Go on without it').click();
  await expect(page.getByTestId('xp')).toHaveText('500 XP');
  expect(Object.values(await stored())).toContain('{"cut sho');
});

test('data from a newer version asks for an update and offers no way to overwrite it', async ({
  page,
  app,
}) => {
  await app.open({ rows, raw: { [KEYS.format]: '2' } });
  await expect(page.getByText('Update the app')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('a full disk is shown, and the answer is saved once there is room', async ({ page, app }) => {
  await app.open({ rows });
  await page.evaluate(() => {
    for (let size = 2 ** 22, n = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${n++}`, 'x'.repeat(size));
      } catch {
        size = Math.floor(size / 2);
      }
    }
  });
  await play.tapHero(page);
  await play.answer(page, true);
  await expect(page.getByTestId('save-warning')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await page.clock.fastForward(6000);
  await expect(page.getByTestId('save-warning')).toBeHidden();
  await app.restart();
  await expect(page.getByTestId('xp')).toHaveText('510 XP');
});
