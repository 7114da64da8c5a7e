import { expect, test } from './support/app';
import { answer, button, openTask, pressMain, tapHero } from './support/play';
import { enter, itemOf, itemsOf, openPapers, openSheet, rowOf, wrongLetter } from './support/sheet';
import { dueMistake, FIRST_BADGE, storedTables, withSet } from './support/stored';

const item = (label) => itemOf('2025-main', label);
const mark = (page) => page.getByTestId('mark-sheet').click();
const stored = (page, pick) => expect.poll(async () => pick(await storedTables(page)));
const xp = ({ days }) => days['2027-03-08']?.xp;
const mistakeIds = ({ mistakes }) => Object.keys(mistakes).sort();

async function filter(page, group, name) {
  await page.getByTestId(`filter-${group}`).getByRole('radio', { name, exact: true }).click();
}

test.describe('the whole sheet', () => {
  test('the list says what each paper has, and how many are missing', async ({ page, app }) => {
    await app.open();
    await openPapers(page);
    await expect(page.getByTestId(/^paper-\d/)).toHaveCount(8);
    await expect(page.getByTestId('paper-2025-main')).toContainText(
      `Keys to ${itemsOf('2025-main').length} items · needs the booklet · recording`,
    );
    await expect(page.getByTestId('paper-2019-main')).toContainText('no recording');
    await expect(page.getByTestId('missing-papers')).toContainText('14');
  });

  test('a paper is entered and marked at once, by task and in total', async ({ page, app }) => {
    const items = itemsOf('2025-main');
    const missed = item('5.2');
    const right = items.length - 1;
    await app.open();
    const sheet = await openSheet(page, '2025-main');
    await expect(sheet).toContainText('version X');
    await expect(sheet.getByTestId('sheet-task-1')).toContainText('pages 3, 4');
    await expect(sheet.getByRole('link', { name: 'Open the booklet' })).toBeVisible();
    for (const each of items)
      await enter(page, each, each === missed ? wrongLetter(each) : undefined);
    await mark(page);

    await expect(page.getByTestId('score')).toHaveText(`${right}/${items.length}`);
    await expect(page.getByTestId('score')).toBeInViewport();
    await stored(page, xp).toBe(10 * right + 2);
    await stored(page, mistakeIds).toEqual([missed.id]);
    await button(page, 'Task 5: 3 of 4 right').click();
    await expect(rowOf(page, missed)).toBeInViewport();
    await expect(rowOf(page, missed).getByTestId('model')).toHaveText(missed.answers[0]);
    await expect(rowOf(page, missed).getByTestId('explanation')).toHaveText(missed.explanation);
  });

  test('blank and over-limit items stay open, and drafts survive a restart', async ({
    page,
    app,
  }) => {
    await app.open();
    await openSheet(page, '2025-main');
    await enter(page, item('5.1'));
    await enter(page, item('6.1'), 'one two three four');
    await stored(page, ({ sheets }) => sheets['2025-main']?.drafts[item('6.1').id]).toBeTruthy();
    await app.restart();
    await openSheet(page, '2025-main');
    await page.getByTestId('mark-sheet').dblclick();

    await expect(page.getByTestId('score')).toHaveText('1/1');
    await expect(page.getByTestId('not-marked')).toHaveText('Too long, so not marked: 6.1');
    await expect(rowOf(page, item('6.1'))).toContainText('the limit is 3');
    await expect(page.getByTestId('feedback')).toHaveCount(0);
    await enter(page, item('6.1'));
    await page.keyboard.press('Enter');
    await expect(rowOf(page, item('6.2')).getByRole('textbox')).toBeFocused();
    await mark(page);
    await expect(page.getByTestId('score')).toHaveText('2/2');
    await stored(page, xp).toBe(20);
    await stored(page, mistakeIds).toEqual([]);
  });

  test('an unlisted answer in task 10 counts once the pupil has judged it', async ({
    page,
    app,
  }) => {
    await app.open();
    await openSheet(page, '2025-main');
    await enter(page, item('10.1'), 'coś podobnego');
    await enter(page, item('10.2'), 'coś innego');
    await mark(page);
    await button(page, 'Compare now').click();
    await expect(rowOf(page, item('10.1')).getByTestId('model')).toBeInViewport();
    await stored(page, xp).toBeUndefined();

    await button(rowOf(page, item('10.1')), 'Yes, the same').click();
    await button(rowOf(page, item('10.2')), 'No').click();
    await expect(page.getByTestId('score')).toHaveText('1/2');
    await stored(page, xp).toBe(12);
    await stored(page, mistakeIds).toEqual([item('10.2').id]);
  });

  test('starting afresh asks first, and keeps what was earned', async ({ page, app }) => {
    await app.open();
    await openSheet(page, '2025-main');
    await enter(page, item('1.1'));
    await mark(page);
    await page.getByTestId('start-afresh').click();
    await button(page, 'Cancel').click();
    await expect(page.getByTestId('score')).toHaveText('1/1');

    await page.getByTestId('start-afresh').click();
    await button(page.getByTestId('confirm'), 'Start afresh').click();
    await expect(page.getByTestId('sheet-results')).toBeHidden();
    await expect(rowOf(page, item('1.1')).getByRole('radio', { checked: false })).toHaveCount(3);
    await stored(page, xp).toBe(10);
  });
});

test.describe('an official item in the player', () => {
  test('with no wording it is an answer sheet that names its page', async ({ page, app }) => {
    await app.open({ rows: FIRST_BADGE });
    await page.getByTestId('tab-bank').click();
    await filter(page, 'source', 'Exam');
    await filter(page, 'year', '2025');
    await page.getByTestId('task-5').click();
    await expect(page.getByTestId('booklet')).toContainText('2025 main paper');
    await expect(page.getByTestId('booklet')).toContainText('Version X · page 6 · item 5.1');
    await answer(page, true);
    await expect(page.getByTestId('verdict')).toHaveText('Correct');
    await stored(page, xp).toBe(10);
  });

  test('the learner judges an answer that no list holds', async ({ page, app }) => {
    await app.open({ rows: withSet([item('10.1').id, item('10.2').id], FIRST_BADGE) });
    await tapHero(page);
    await page.getByTestId('answer-field').fill('coś podobnego');
    await pressMain(page);
    await expect(page.getByTestId('verdict')).toHaveText('Compare with the key');
    await expect(page.getByTestId('main-action')).toBeDisabled();
    await button(page, 'Yes, the same').click();
    await expect(page.getByTestId('verdict')).toHaveText('Correct');
    await stored(page, xp).toBe(10);
  });

  test('a mistake that needs the booklet can be put off for a week', async ({ page, app }) => {
    const { id } = item('5.1');
    await app.open({ rows: { mistakes: { [id]: dueMistake() } } });
    await page.getByTestId('tile-mistakes').click();
    await button(page, 'Review (1)').click();
    await button(page, 'Put off for a week').click();
    await expect(page.getByTestId('mistakes')).toContainText('Nothing to review.');
    await stored(page, ({ mistakes }) => mistakes[id]).toEqual(
      dueMistake({ dueDate: '2027-03-15' }),
    );
  });

  test('the filters narrow the bank, and say when nothing is left', async ({ page, app }) => {
    const official = (year) =>
      itemsOf(`${year}-main`).filter(({ taskType }) => taskType === 5).length;
    const years = [2019, 2020, 2021, 2022, 2023, 2024, 2025, 2026];
    const all = years.reduce((sum, year) => sum + official(year), 0);
    const row = page.getByTestId('task-5');
    const nothing = page.getByText('No items match these filters.');
    await app.open();
    await page.getByTestId('tab-bank').click();
    await filter(page, 'source', 'Exam');
    await expect(row).toContainText(`${all} items · ${all} need the booklet`);
    await filter(page, 'year', '2024');
    await filter(page, 'session', 'Main');
    await expect(row).toContainText(`${official(2024)} items · ${official(2024)} need the booklet`);

    await filter(page, 'session', 'Trial');
    await expect(nothing).toBeVisible();
    await button(page, 'Clear the filters').click();
    await filter(page, 'year', '2017');
    await expect(nothing).toBeVisible();
    await filter(page, 'source', 'Original');
    await expect(row).toBeVisible();
    await expect(row).not.toContainText('booklet');
  });
});

test.describe('with imported wording', () => {
  test.use({ build: 'withPaper' });

  test('an official text plays in full, and counts on its paper', async ({ page, app }) => {
    await app.open({ rows: FIRST_BADGE });
    await page.getByTestId('tab-bank').click();
    await filter(page, 'session', 'Trial');
    await openTask(page, 8);
    await expect(page.getByTestId('stimulus')).toContainText('a small white goat');
    await expect(page.getByTestId('stimulus')).toContainText('a story made up for this test paper');
    await expect(page.getByTestId('booklet')).toBeHidden();
    await page.getByRole('radio', { name: /^B\. The driver was counting coins/ }).click();
    await pressMain(page);
    await expect(page.getByTestId('verdict')).toContainText('Correct');
    await stored(page, xp).toBe(10);

    await app.restart();
    await openPapers(page);
    const row = page.getByTestId('paper-2099-trial');
    await expect(row).toContainText('Keys to 29 items · wording of 28');
    await expect(row).toContainText('3%');
  });

  test('its sheet still takes bare letters', async ({ page, app }) => {
    await app.open();
    const sheet = await openSheet(page, '2099-trial');
    await sheet.getByRole('radiogroup', { name: 'Item 5.1' }).getByTestId('option-B').click();
    await expect(sheet).not.toContainText('May I open the window?');
    await mark(page);
    await expect(page.getByTestId('score')).toHaveText('1/1');
  });
});
