import { readFlashcards } from '../../scripts/bank/read-flashcards';

export const cards = readFlashcards();

/** Stored states in which every card rests until 20 March, but for the first few, due in these boxes. */
export function withDueBoxes(boxes) {
  const states = cards.map(({ id }, index) => [
    id,
    index < boxes.length
      ? { box: boxes[index], dueDate: '2027-03-08', lastSeen: index }
      : { box: 2 + (index % 3), dueDate: '2027-03-20', lastSeen: 0 },
  ]);
  return { cards: Object.fromEntries(states) };
}

export async function startCards(page) {
  await page.getByTestId('tab-flashcards').click();
  await page.getByTestId('cards-hero').getByRole('button').click();
}

export async function grade(page, known) {
  await page.getByTestId('card-front').click();
  await page.getByTestId(known ? 'card-known' : 'card-unknown').click();
}
