import { playTurn, startDuel } from '../support/duel';
import { give } from '../support/play';

export async function tour({ page, app, visit }) {
  await app.open();
  await page.getByTestId('tile-duel').click();
  await page.getByTestId('duel-setup').waitFor();
  await visit('duel-setup');
  await startDuel(page, '', 'A very long nickname');
  await visit('duel-errors');
  await startDuel(page, 'Maksymiliana', 'Kuba');
  await visit('duel-hand-over');
  await page.getByTestId('duel-hand-over').getByRole('button').first().click();
  await visit('duel-leave');
  await page.getByTestId('confirm').getByRole('button').last().click();

  for (const kind of ['choice', 'typed']) {
    await page.getByTestId('duel-ready').click();
    await give(page, true);
    await visit(`duel-${kind}`);
    await page.getByTestId('duel-lock').click();
    await playTurn(page, false);
  }
  for (let turn = 0; turn < 6; turn++) await playTurn(page, true);
  await visit('duel-results');
}
