import { expect, test } from './support/app';
import * as play from './support/play';
import { FIRST_BADGE, storedTables, withSet } from './support/stored';
import { openTopic } from './support/writing';

const { button, exercises } = play;

/** Taps where the main button is, without waiting for it to be ready, on a clock that stands still. */
async function tapAfter(page, ms) {
  await page.clock.runFor(ms);
  const { x, y, width, height } = await page.getByTestId('main-action').boundingBox();
  await page.mouse.click(x + width - 30, y + height / 2);
}

const untilPressable = (target) => target.click({ trial: true });

/** Gives a right answer to a task's first item, unchecked, and stops the clock. */
async function readyToCheck(page, app, taskType) {
  await app.open({ rows: FIRST_BADGE });
  await play.openTask(page, taskType);
  const exercise = await play.give(page, true);
  await page.clock.pauseAt(new Date('2027-03-08T13:00:00+01:00'));
  return exercise;
}

test('two taps 80 ms apart leave the feedback up, and steady tapping still gets through', async ({
  page,
  app,
}) => {
  await readyToCheck(page, app, 5);
  await tapAfter(page, 0);
  await expect(page.getByTestId('verdict')).toHaveText('Correct');
  await tapAfter(page, 80);
  await expect(page.getByTestId('position')).toHaveText('1/10');
  for (let taps = 0; taps < 5; taps++) await tapAfter(page, 80);
  await expect(page.getByTestId('position')).toHaveText('2/10');
  expect(Object.values((await storedTables(page)).days)).toEqual([{ xp: 10 }]);
});

test('Check keeps the focus as it becomes Next, and ignores a second key press', async ({
  page,
  app,
}) => {
  await readyToCheck(page, app, 5);
  await page.getByTestId('main-action').press('Space');
  await expect(button(page, 'Next')).toBeFocused();
  await page.keyboard.press('Space');
  await expect(page.getByTestId('position')).toHaveText('1/10');
  await page.clock.runFor(400);
  await untilPressable(button(page, 'Next'));
  await page.keyboard.press('Space');
  await expect(page.getByTestId('position')).toHaveText('2/10');
});

test('Enter and a tap on Check make one attempt', async ({ page, app }) => {
  const { id } = await readyToCheck(page, app, 6);
  await page.getByTestId('answer-field').press('Enter');
  await tapAfter(page, 20);
  await expect(page.getByTestId('verdict')).toHaveText('Correct');
  const { totals, days } = await storedTables(page);
  expect([totals[id].tries, Object.values(days)]).toEqual([1, [{ xp: 10 }]]);
});

test('the answer field switches off correction, suggestions and capitals', async ({
  page,
  app,
}) => {
  await app.open();
  await play.openTask(page, 13);
  const off = {
    autocorrect: 'off',
    autocomplete: 'off',
    autocapitalize: 'none',
    spellcheck: 'false',
    maxlength: '200',
  };
  for (const [name, value] of Object.entries(off)) {
    await expect(page.getByTestId('answer-field')).toHaveAttribute(name, value);
  }
});

for (const form of ['dialogue-word', 'keyword', 'brackets']) {
  test(`under a 300 dp keyboard, the longest ${form} stem keeps its gap, field and Check in view`, async ({
    page,
    app,
  }) => {
    const length = ({ prompt, sourceSentence = '' }) => prompt.length + sourceSentence.length;
    const [longest] = exercises
      .filter((e) => e.form === form)
      .sort((a, b) => length(b) - length(a));
    await app.open({ rows: withSet([longest.id]) });
    await play.tapHero(page);
    await page.getByTestId('answer-field').waitFor();
    await page.setViewportSize({ width: 360, height: 340 });
    await play.give(page, true);
    for (const part of ['gap-0', 'answer-field', 'main-action']) {
      await expect(page.getByTestId(part)).toBeInViewport({ ratio: 0.95 });
    }
    await play.pressMain(page);
    await expect(page.getByTestId('verdict')).toBeInViewport();
  });
}

test('a long text scrolls by itself while its question stays in view', async ({ page, app }) => {
  await app.open();
  await play.openTask(page, 9);
  await page.getByTestId('stimulus').getByText(/^C\. /).scrollIntoViewIfNeeded();
  await expect(page.getByTestId('question')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('option-A')).toBeInViewport({ ratio: 1 });
});

test('a set of every kind of control can be played by keyboard on a desktop', async ({
  page,
  app,
}) => {
  const first = (form) => exercises.find((e) => e.form === form && e.source === 'original');
  const gaps = exercises.filter((e) => e.passageId === first('cloze').passageId);
  const items = [first('situation'), first('keyword'), ...gaps];
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open({
    rows: withSet([items[0].id, items[1].id, gaps.map(({ id }) => id)], FIRST_BADGE),
  });
  const resume = page.getByTestId('hero').getByRole('button');
  while (!(await resume.evaluate((node) => node === document.activeElement)))
    await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  expect((await page.getByTestId('exercise').boundingBox()).width).toBeLessThanOrEqual(640);

  for (const [index, { answers }] of items.entries()) {
    await expect(page.getByTestId('position')).toHaveText(`${index + 1}/5`);
    await page.keyboard.type(answers[0]);
    await page.keyboard.press('Enter');
    await expect(page.locator('#announcer')).toContainText('Correct.');
    await expect(page.getByTestId('verdict')).toContainText('Correct');
    await untilPressable(page.getByTestId('main-action'));
    await page.keyboard.press('Enter');
  }
  await expect(page.getByTestId('score')).toHaveText('5/5');
  await untilPressable(button(page, 'Done'));
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('summary')).toBeHidden();
});

for (const [reducedMotion, pieces] of [
  ['no-preference', 1],
  ['reduce', 0],
]) {
  test(`with reduced motion set to ${reducedMotion}, confetti shows ${pieces} times`, async ({
    page,
    app,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open({ rows: FIRST_BADGE });
    await play.tapHero(page);
    await play.answer(page, true);
    await button(page, 'Finish the set').click();
    await expect(page.getByTestId('score')).toHaveText('1/1');
    await expect(page.getByTestId('confetti')).toHaveCount(pieces);
  });
}

test('Space presses a tab, a radio, a checkbox and a button, once each', async ({ page, app }) => {
  await app.open();
  await page.getByTestId('tab-bank').click();
  const radio = page.getByRole('radio', { name: 'Original' });
  await radio.press('Space');
  await expect(radio).toBeChecked();
  const tab = page.getByTestId('bank').getByRole('tab').last();
  await tab.press('Space');
  await expect(tab).toHaveAttribute('aria-selected', 'true');

  await page.getByTestId('tab-home').click();
  await openTopic(page);
  const box = page.getByRole('checkbox').first();
  await box.press('Space');
  await expect(box).toBeChecked();
  await button(page, 'Back').press('Space');
  await expect(page.getByTestId('writing').or(page.getByTestId('confirm'))).toBeVisible();
});
