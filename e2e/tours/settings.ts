import { storedValues } from '../support/stored';

export async function tour({ page, app, visit }) {
  const openSettings = async () => {
    await page.getByTestId('home').getByRole('button').first().click();
    await page.getByTestId('settings').waitFor();
  };
  await app.open();
  await openSettings();
  await visit('settings');

  await page.getByTestId('reset').click();
  await page.getByTestId('confirm').waitFor();
  await visit('settings-reset');
  await page.getByTestId('confirm').getByRole('button').last().click();

  await page.getByTestId('open-about').click();
  await page.getByTestId('about').waitFor();
  await visit('about');
  await page.getByTestId('about-2026-main').scrollIntoViewIfNeeded();
  await visit('about-papers');

  // A browser cannot reach these two states of a phone, so they are stored for it.
  const states = {
    'settings-reminder': { reminderOn: true },
    'settings-denied': { reminderOn: false, reminderProblem: 'denied' },
  };
  for (const [name, state] of Object.entries(states)) {
    const values = storedValues({ settings: { app: { reminderTime: '18:00', ...state } } });
    await page.evaluate((all) => Object.assign(localStorage, all), values);
    await app.restart();
    await openSettings();
    await visit(name);
  }
}
