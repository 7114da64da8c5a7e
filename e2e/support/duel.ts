import { give } from './play';

export async function startDuel(page, first, second) {
  await page.getByTestId('nickname-A').fill(first);
  await page.getByTestId('nickname-B').fill(second);
  await page.getByTestId('duel-start').click();
}

/** From the hand-over to the next one. Returns the question. */
export async function playTurn(page, right) {
  await page.getByTestId('duel-ready').click();
  const question = await give(page, right);
  await page.getByTestId('duel-lock').click();
  return question;
}
