import { grade, startCards, withDueBoxes } from '../support/cards';

export async function tour({ page, app, visit }) {
  await app.open({ rows: withDueBoxes([3, 1, 4]) });
  await page.getByTestId('tab-flashcards').click();
  await page.getByTestId('flashcards').waitFor();
  await visit('flashcards');
  await startCards(page);
  await visit('card-front');
  await page.getByTestId('card-front').click();
  await visit('card-back');
  await page.getByTestId('card-known').click();
  await grade(page, false);
  await grade(page, true);
  await visit('card-summary');
  await page.getByTestId('cards-more').click();
  await grade(page, true);
  await page.getByTestId('cards-done').click();
  await visit('flashcards-none-due');
  await page.getByTestId('category-people').click();
  await visit('cards-resting');
}
