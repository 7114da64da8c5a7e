import { expect, test } from './support/app';
import { cards, grade, startCards, withDueBoxes } from './support/cards';
import { button } from './support/play';
import { storedTables } from './support/stored';

const [first, second] = cards;
const stateOf = async (page, { id }) => (await storedTables(page)).cards[id];

test('acceptance 4: Unknown sends a card from box 2 to box 1, due today', async ({ page, app }) => {
  await app.open({ rows: withDueBoxes([2]) });
  await startCards(page);
  await expect(page.getByTestId('card-box')).toHaveText('Box 2');
  await grade(page, false);
  await page.getByTestId('cards-done').click();
  await expect(page.getByTestId('cards-hero')).toContainText('1 card due today');
  await expect(page.getByTestId(`category-${first.categoryId}`).getByTestId('box-1')).toHaveText(
    '1',
  );
  expect(await stateOf(page, first)).toMatchObject({ box: 1, dueDate: '2027-03-08' });
});

test('acceptance 5: Known moves a card from box 3 to box 4, due in 7 days', async ({
  page,
  app,
}) => {
  await app.open({ rows: withDueBoxes([3]) });
  await startCards(page);
  await expect(page.getByTestId('card-term')).toHaveText(first.term);
  await expect(page.getByText(first.translation)).toHaveCount(0);
  await page.getByTestId('card-front').click();
  await expect(page.getByTestId('card-back')).toContainText(first.translation);
  await expect(page.getByTestId('card-back')).toContainText(first.example);
  await page.getByTestId('card-known').click();
  await expect(page.getByTestId('earned')).toContainText('+5 XP');
  await page.getByTestId('cards-done').click();
  await expect(page.getByTestId('cards-hero')).toContainText('The next cards are due on 15 March.');
  expect(await stateOf(page, first)).toMatchObject({ box: 4, dueDate: '2027-03-15' });

  await app.restart('2027-03-14T23:00:00+01:00');
  await expect(page.getByTestId('cards-due')).toHaveText('0');
  await app.restart('2027-03-15T00:10:00+01:00');
  await expect(page.getByTestId('cards-due')).toHaveText('1');
});

test('a double tap on Known grades one card once', async ({ page, app }) => {
  await app.open({ rows: withDueBoxes([1, 1]) });
  await startCards(page);
  await page.getByTestId('card-front').click();
  await page.getByTestId('card-known').dblclick();
  await expect(page.getByTestId('card-term')).toHaveText(second.term);
  await app.restart();
  await expect(page.getByTestId('xp')).toHaveText('5 XP');
  expect([(await stateOf(page, first)).box, (await stateOf(page, second)).box]).toEqual([2, 1]);
});

test('a session ends after 20 cards, even if all are Unknown', async ({ page, app }) => {
  await app.open();
  await expect(page.getByTestId('cards-due')).toHaveText(String(cards.length));
  await page.getByTestId('tab-flashcards').click();
  await page.getByTestId('category-school').click();
  for (let turn = 0; turn < 20; turn++) await grade(page, false);
  await expect(page.getByTestId('score')).toHaveText('0/20');
  const seen = Object.keys((await storedTables(page)).cards);
  expect(
    cards.filter(({ id, categoryId }) => categoryId === 'school' && seen.includes(id)),
  ).toHaveLength(20);
  await button(page, 'More cards').click();
  await expect(page.getByTestId('position')).toHaveText('1/20');
  await expect(page.getByTestId('card-box')).toHaveText('Box 1');
});

test('a category with no card due shows the next due date', async ({ page, app }) => {
  await app.open({ rows: withDueBoxes([]) });
  await page.getByTestId('tab-flashcards').click();
  await page.getByTestId('category-people').click();
  await expect(page.getByTestId('cards-resting')).toContainText('due on 20 March');
});
