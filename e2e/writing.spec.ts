import { expect, test } from './support/app';
import { button } from './support/play';
import { storedTables } from './support/stored';
import { openTopic, savedEssay, tickAll, topic } from './support/writing';

const field = (page) => page.getByTestId('essay-field');
const back = (page, screen) => button(page.getByTestId(screen), 'Back').click();

async function save(page) {
  await page.getByTestId('essay-save').click();
  await page.getByTestId('essay-done').click();
}

/** A table with less room left than the longest essay needs. */
const nearlyFull = () => ({ old: savedEssay('a'.repeat(1_495_000), { topicId: 'gone' }) });

test('acceptance 9: a ticked essay is listed, earns 30 XP and can be deleted', async ({
  page,
  app,
}) => {
  await app.open();
  await openTopic(page);
  await expect(page.getByTestId('topic-origin')).toContainText('restated in our own words');
  await field(page).fill('We walked up the hill. '.repeat(30));
  await expect(page.getByTestId('field-counter')).toHaveText('150 words · over 50–120');
  await tickAll(page);
  await page.getByTestId('essay-save').dblclick();
  await expect(page.getByTestId('earned')).toContainText('+30 XP');
  await page.getByTestId('essay-done').click();
  await expect(page.getByTestId('essay-row')).toContainText('150 words');

  await page.getByTestId('essay-row').click();
  await field(page).fill('A shorter one.');
  await save(page);
  await expect(page.getByTestId('essay-row')).toContainText('3 words');

  await page.getByTestId('essay-row').click();
  await page.getByTestId('essay-delete').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Pick a topic to start writing.')).toBeVisible();
  await expect(page.getByTestId('essay-row')).toHaveCount(0);
  await app.restart();
  await expect(page.getByTestId('xp')).toHaveText('30 XP');
  expect((await storedTables(page)).essays).toEqual({});
});

test('the draft of a new essay survives closing the app', async ({ page, app }) => {
  await app.open();
  await openTopic(page);
  await field(page).pressSequentially('Hi <b>Tom</b>,\nguess what');
  await page.getByRole('checkbox').first().click();
  await app.restart();
  await page.getByTestId('tile-writing').click();
  await page.getByTestId('draft-row').click();
  await expect(field(page)).toHaveValue('Hi <b>Tom</b>,\nguess what');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
});

test('edits to a saved essay survive closing the app, and can be discarded', async ({
  page,
  app,
}) => {
  await app.open({ rows: { essays: { mine: savedEssay('First try') } } });
  await page.getByTestId('tile-writing').click();
  await page.getByTestId('essay-row').click();
  await field(page).fill('Second try');
  await app.restart();
  await page.getByTestId('tile-writing').click();
  await page.getByText('Unsaved changes').click();
  await expect(field(page)).toHaveValue('Second try');
  await page.getByTestId('essay-discard').click();
  await button(page, 'Discard').click();
  await expect(field(page)).toHaveValue('First try');
  await expect.poll(async () => (await storedTables(page)).essayDrafts).toEqual({});
});

test('a blank essay is refused, and a long one stops at 10,000 characters', async ({
  page,
  app,
}) => {
  await app.open();
  await openTopic(page);
  await expect(field(page)).toHaveAttribute('autocorrect', 'off');
  await expect(field(page)).toHaveAttribute('spellcheck', 'false');
  await field(page).fill('  \n');
  await page.getByTestId('essay-save').click();
  await expect(page.getByRole('alert')).toHaveText('Write something before you save.');
  await field(page).fill('word '.repeat(2100));
  await expect(page.getByRole('alert')).toHaveText('An essay stops at 10,000 characters.');
  expect(await field(page).inputValue()).toHaveLength(10_000);
});

test('with no room for an essay, saving is refused and the draft stays', async ({ page, app }) => {
  await app.open({ rows: { essays: nearlyFull() } });
  await openTopic(page);
  await field(page).fill('word '.repeat(1500));
  await page.getByTestId('essay-save').click();
  await expect(page.getByTestId('essay-refusal')).toContainText('no room for more essays');
  expect((await storedTables(page)).essayDrafts[topic.id].text).toHaveLength(7500);
});

test('with no room for a draft, leaving asks first and saving still works', async ({
  page,
  app,
}) => {
  await app.open({ rows: { essayDrafts: nearlyFull() } });
  await openTopic(page);
  await field(page).fill('word '.repeat(1500));
  await expect(page.getByRole('alert')).toContainText('no room for more drafts');
  await back(page, 'essay');
  await button(page.getByTestId('confirm'), 'Cancel').click();
  await save(page);
  await expect(page.getByTestId('essay-row')).toContainText('1500 words');
});
