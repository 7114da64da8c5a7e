import { expect, test } from './support/app';
import * as play from './support/play';
import { dueMistake, FIRST_BADGE, storedTables } from './support/stored';

const { button, exercises } = play;
const ofForm = (form) => exercises.filter((e) => e.source === 'original' && e.form === form);
const dueRows = (items) => ({
  ...FIRST_BADGE,
  mistakes: Object.fromEntries(items.map(({ id }) => [id, dueMistake()])),
});

test('acceptance 6: a mistake reviewed right on two separate days is cleared', async ({
  page,
  app,
}) => {
  const due = page.getByTestId('mistakes-due');
  await app.open({ rows: FIRST_BADGE });
  await play.openTask(page, 5);
  const { id } = await play.answer(page, false);
  await button(page, 'Finish the set').click();
  await app.restart();
  await expect(due).toHaveText('0');
  await expect(page.getByTestId('mistakes-due-note')).toHaveText('1 more later');

  for (const [reviews, day] of ['09', '10'].entries()) {
    await app.restart(`2027-03-${day}T08:00:00+01:00`);
    await expect(due).toHaveText('1');
    await play.tapHero(page);
    await expect(page.getByTestId('clearing')).toHaveText(`${reviews} of 2 right reviews`);
    await play.answer(page, true);
    await play.pressMain(page);
    await expect(page.getByTestId('summary').getByText('1 mistake cleared')).toHaveCount(reviews);
    await button(page, 'Done').click();
    await expect(due).toHaveText('0');
  }
  expect((await storedTables(page)).mistakes[id].state).toBe('cleared');
  await expect(page.getByTestId('mistakes-due-note')).toBeHidden();
  await due.click();
  await expect(page.getByText('Nothing to review.', { exact: true })).toBeVisible();
});

test('a wrong answer at 23:58 is due at 00:01, with no restart', async ({ page, app }) => {
  await app.open({ time: '2027-03-08T23:50:00+01:00', rows: FIRST_BADGE });
  await play.tapHero(page);
  await page.clock.setSystemTime(new Date('2027-03-08T23:58:00+01:00'));
  await play.answer(page, false);
  await button(page, 'Back').click();
  await expect(page.getByTestId('mistakes-due')).toHaveText('0');
  await page.clock.fastForward('03:00');
  await expect(page.getByTestId('mistakes-due')).toHaveText('1');
});

test('the list shows the last wrong answer and the due date, but not the key', async ({
  page,
  app,
}) => {
  const [item] = ofForm('translation');
  const mistakes = {
    [item.id]: dueMistake({ lastAnswer: 'me no know', dueDate: '2027-03-15' }),
    'gone-1': dueMistake(),
  };
  await app.open({ rows: { mistakes } });
  await page.getByTestId('mistakes-due').click();
  const card = page.getByTestId('mistake');
  await expect(card).toContainText('me no know');
  await expect(card).toContainText('Due 15 March');
  await expect(card).not.toContainText(item.answers[0]);
});

test('review reshuffles the options, and asks only the due gap of a text', async ({
  page,
  app,
}) => {
  const gap = ofForm('word-bank').find((item) => item.gap === 2);
  await app.open({ rows: dueRows([gap]) });
  await play.tapHero(page);
  await expect(page.getByTestId(/^gap-/)).toHaveText([/^\(2\)/]);
  const shown = (await page.getByTestId('exercise').getByRole('radio').allInnerTexts()).map(
    (text) => text.slice(1).trim(),
  );
  expect(shown).not.toEqual(gap.options);
  expect([...shown].sort()).toEqual([...gap.options].sort());
  await play.answer(page, true);
  await expect(page.getByTestId('verdict')).toHaveText('Gap 2: Correct');
});

test('reshuffled texts keep the letters of their options', async ({ page, app }) => {
  await app.open({ rows: dueRows(ofForm('match-texts').slice(0, 1)) });
  await play.tapHero(page);
  for (const letter of 'ABC') {
    const label = await page.getByTestId(`option-${letter}`).getAttribute('aria-label');
    await expect(page.getByTestId('stimulus').getByText(label, { exact: true })).toBeVisible();
  }
});

test('a long queue comes in batches of about ten', async ({ page, app }) => {
  await app.open({
    rows: dueRows([...ofForm('situation').slice(0, 12), ...ofForm('keyword').slice(0, 12)]),
  });
  await expect(page.getByTestId('hero')).toContainText('24 mistakes are due');
  await play.tapHero(page);
  await expect(page.getByTestId('position')).toHaveText('1/10');
});
