import { PALETTES } from '../constants/palette';
import { expect, test } from './support/app';
import { button, exercises } from './support/play';
import { dueMistake, FIRST_BADGE, storedTables, withSet } from './support/stored';

const originals = exercises.filter(({ source }) => source === 'original');

test('acceptance 12: after a confirmed reset, Home matches a fresh install', async ({
  page,
  app,
}) => {
  const home = page.getByTestId('home');
  await app.open();
  await page.getByTestId('tile-duel').waitFor();
  const fresh = await home.innerText();

  const [{ id }] = originals;
  const rows = withSet([id], {
    ...FIRST_BADGE,
    days: { '2027-03-07': { xp: 300 }, '2027-03-08': { xp: 12 } },
    mistakes: { [id]: dueMistake() },
  });
  await app.open({ rows, raw: { 'another-site': 'kept' } });
  await expect(home.getByTestId('xp')).toHaveText('312 XP');
  await button(page, 'Settings').click();
  await button(page, 'Reset progress').click();
  await button(page, 'Cancel').click();
  expect(await storedTables(page)).toMatchObject(rows);

  await button(page, 'Reset progress').click();
  await button(page, 'Delete everything').click();
  await expect(home).toHaveText(fresh, { useInnerText: true });
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['another-site']);
  await app.restart();
  await expect(home).toHaveText(fresh, { useInnerText: true });
});

test('the language changes at once, is kept, and can follow the device again', async ({
  page,
  app,
}) => {
  await app.open();
  await button(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Polski' }).click();
  await expect(page.getByRole('heading', { name: 'Ustawienia' })).toBeVisible();
  await app.restart();
  await expect(page.locator('html')).toHaveAttribute('lang', 'pl');
  await button(page, 'Ustawienia').click();
  await page.getByRole('radio', { name: 'Systemowy' }).click();
  await expect(page.getByRole('radio', { name: 'Device' })).toBeChecked();
});

test('a browser says that it cannot remind', async ({ page, app }) => {
  await app.open();
  await button(page, 'Settings').click();
  await expect(page.getByRole('switch')).toBeDisabled();
  await expect(page.getByText('Reminders work only in the phone app')).toBeVisible();
});

test('About says who wrote the content and what this build holds', async ({ page, app }) => {
  await app.open();
  await button(page, 'Settings').click();
  await page.getByTestId('open-about').click();
  const about = page.getByTestId('about');
  await expect(about).toContainText('not made or endorsed by CKE');
  await expect(about).toContainText(`The ${originals.length} original exercises`);
  await expect(about).toContainText('No teacher has reviewed them yet');
  const items = exercises.filter(({ place }) => place?.paperId === '2025-main');
  await expect(about.getByTestId('about-2025-main')).toContainText(
    `answer sheet only, ${items.length} items`,
  );
});

test.describe('with the wording of a paper imported', () => {
  test.use({ build: 'withPaper' });

  test('About says how much of it the build has', async ({ page, app }) => {
    await app.open();
    await button(page, 'Settings').click();
    await page.getByTestId('open-about').click();
    await expect(page.getByText(/wording of [1-9]\d* of \d+ items/)).toHaveCount(1);
  });
});

for (const [colorScheme, { page: ground, infoInk }] of Object.entries(PALETTES)) {
  const rgb = (hex) => `rgb(${[...Buffer.from(hex.slice(1), 'hex')].join(', ')})`;

  test(`the ${colorScheme} page is painted before its script, and shows focus`, async ({
    page,
    app,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.route('**/*.js', (route) => route.abort());
    await page.goto(app.url);
    await expect(page).toHaveTitle('Exam Practice Trainer');
    await expect(page.locator('html')).toHaveCSS('background-color', rgb(ground));

    await page.unroute('**/*.js');
    await app.open();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Tab');
    await expect(button(page, 'Settings')).toHaveCSS('outline', `${rgb(infoInk)} solid 3px`);
  });
}
