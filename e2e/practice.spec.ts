import { expect, test } from './support/app';
import * as play from './support/play';
import { FIRST_BADGE, storedTables, withSet } from './support/stored';

const { button, exercises } = play;
const original = exercises.filter((exercise) => exercise.source === 'original');
const back = (page) => button(page, 'Back').click();

test('acceptance 1: a fresh install shows streak 0, level 1, 0 XP and no mistakes', async ({
  page,
  app,
}) => {
  await app.open();
  await expect(page.getByTestId('streak')).toHaveText('0');
  await expect(page.getByTestId('level')).toHaveText('Level 1');
  await expect(page.getByTestId('xp')).toHaveText('0 XP');
  await expect(page.getByTestId('mistakes-due')).toHaveText('0');
});

test('acceptance 2: one right type 8 item gives 10 XP, streak 1 and the first badge', async ({
  page,
  app,
}) => {
  await app.open();
  await play.openTask(page, 8);
  await play.answer(page, true);
  await expect(page.getByTestId('verdict')).toHaveText('Gap 1: Correct');
  await expect(page.getByTestId('gap-2')).toHaveText(/^\(2\)\s_+$/);
  await expect(page.getByTestId('reward')).toBeHidden();

  await back(page);
  await expect(page.getByTestId('reward')).toContainText('First exercise');
  await app.restart();
  await expect(page.getByTestId('xp')).toHaveText('10 XP');
  await expect(page.getByTestId('streak')).toHaveText('1');
  await expect(page.getByTestId('reward')).toBeHidden();
});

test('acceptance 3: a type 6 item that accepts "I\'ve" takes " i\'ve  been there."', async ({
  page,
  app,
}) => {
  const item = original.find((e) => e.taskType === 6 && e.answers.includes("I've been there"));
  await app.open({ rows: withSet([item.id]) });
  await play.tapHero(page);
  await page.getByTestId('answer-field').fill(" i've  been there.");
  await play.pressMain(page);
  await expect(page.getByTestId('verdict')).toHaveText('Correct');
});

for (const taskType of [5, 6, 7, 8, 9, 11, 12, 13]) {
  test(`a whole set of task ${taskType} can be played, and its summary adds up`, async ({
    page,
    app,
  }) => {
    await app.open({ rows: FIRST_BADGE });
    await play.openTask(page, taskType);
    const total = Number((await page.getByTestId('position').innerText()).split('/')[1]);
    for (let number = 1; number <= total; number++) {
      await expect(page.getByTestId('position')).toHaveText(`${number}/${total}`);
      const { explanation } = await play.answer(page, number > 1);
      await expect(page.getByTestId('explanation')).toHaveText(explanation);
      await play.pressMain(page);
    }
    const summary = page.getByTestId('summary');
    await expect(summary.getByTestId('score')).toHaveText(`${total - 1}/${total}`);
    await expect(summary.getByTestId('earned')).toContainText(`+${10 * (total - 1) + 2} XP`);
    await expect(summary.getByTestId('miss')).toHaveCount(1);
    await button(page, 'Done').click();
    await expect(page.getByTestId(`task-${taskType}`)).not.toContainText(/\D0%/);
  });
}

test('a new pupil is answering after one tap, and stopping half-way loses nothing', async ({
  page,
  app,
}) => {
  await app.open({ rows: FIRST_BADGE });
  await play.tapHero(page);
  await play.answer(page, true);
  await play.pressMain(page);
  const missed = await play.answer(page, false);
  await button(page, 'Finish the set').click();
  await expect(page.getByTestId('score')).toHaveText('1/2');
  await expect(page.getByTestId('summary')).toContainText('88 XP to level 2');

  await button(page, 'Practise the misses').click();
  await expect(page.getByTestId('position')).toHaveText('1/1');
  expect((await play.current(page)).id).toBe(missed.id);
  await app.restart();
  await expect(page.getByTestId('xp')).toHaveText('12 XP');
});

test('a set survives closing the app, half-typed answer included', async ({ page, app }) => {
  await app.open({ rows: FIRST_BADGE });
  await play.openTask(page, 13);
  await play.answer(page, true);
  await play.pressMain(page);
  await page.getByTestId('answer-field').pressSequentially('<b>has be');
  const { id } = await play.current(page);

  await app.restart();
  await expect(page.getByTestId('hero')).toContainText('1 of 10 answered');
  await play.tapHero(page);
  await expect(page.getByTestId('answer-field')).toHaveValue('<b>has be');
  await expect(page.getByTestId('gap-0')).toHaveText('<b>has be');
  expect((await play.current(page)).id).toBe(id);
});

test('Check marks each filled gap and leaves the other open', async ({ page, app }) => {
  await app.open({ rows: FIRST_BADGE });
  await play.openTask(page, 12);
  await play.give(page, true);
  await page.getByRole('tab', { name: 'Gap 3' }).click();
  await play.answer(page, false);
  await expect(page.getByTestId('verdict')).toHaveText(['Gap 1: Correct', 'Gap 3: Not quite']);
  await button(page, 'Next gap').click();
  await expect(page.getByTestId('position')).toHaveText(/^2\//);
  await expect(page.getByTestId('feedback')).toHaveCount(0);
  await expect(button(page, 'Check')).toBeDisabled();
});

test('a blank or over-limit answer says why, and "I don\'t know" earns nothing', async ({
  page,
  app,
}) => {
  await app.open();
  await play.openTask(page, 13);
  const { id, maxWords, answers } = await play.current(page);
  const field = page.getByTestId('answer-field');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toHaveText('Type an answer first.');
  await field.fill("it's one two three four");
  await field.press('Enter');
  await expect(page.getByTestId('field-counter')).toHaveText(`5 / ${maxWords} words`);
  await expect(page.getByRole('alert')).toHaveText(`Too many words: the limit is ${maxWords}.`);
  await expect(button(page, 'Check')).toBeDisabled();

  await button(page, "I don't know").click();
  await expect(page.getByTestId('model')).toHaveText(answers[0]);
  const { days, mistakes } = await storedTables(page);
  expect([days, Object.keys(mistakes)]).toEqual([{}, [id]]);
});

test('a known wrong answer gets its reason, the rule card and a similar item', async ({
  page,
  app,
}) => {
  await app.open({ rows: FIRST_BADGE });
  await play.openTask(page, 13);
  const missed = await play.answer(page, false);
  await expect(page.getByTestId('reason')).toHaveText(missed.wrongAnswers[0].why);
  await page.getByRole('button', { name: /^Rule:/ }).click();
  await expect(page.getByTestId('rule-card')).toContainText('The usual trap');
  await button(page, 'Close').click();

  await button(page, 'Try a similar one').click();
  await expect(page.getByTestId('position')).toHaveText('2/11');
  const similar = await play.current(page);
  expect([similar.skill, similar.id === missed.id]).toEqual([missed.skill, false]);
});

test('a misspelt answer is named a spelling slip, with the missing letter marked', async ({
  page,
  app,
}) => {
  const item = original.find((e) => e.kind === 'typed' && /\bstopped\b/.test(e.answers[0]));
  await app.open({ rows: withSet([item.id]) });
  await play.tapHero(page);
  await page.getByTestId('answer-field').fill(item.answers[0].replace('stopped', 'stoped'));
  await play.pressMain(page);
  await expect(page.getByTestId('verdict')).toHaveText('Spelling slip');
  await expect(page.getByTestId('difference')).toHaveText('p');
});

test('a rare good answer is right, and only the usual answers are taught', async ({
  page,
  app,
}) => {
  const item = original.find((e) => e.kind === 'typed' && e.answers[1] && e.rareAnswers?.[1]);
  const [typed, untyped] = item.rareAnswers;
  await app.open({ rows: withSet([item.id]) });
  await play.tapHero(page);
  await page.getByTestId('answer-field').fill(typed);
  await play.pressMain(page);
  await expect(page.getByTestId('feedback')).toContainText('10 XP');
  await expect(page.getByTestId('given')).toContainText(typed);
  await expect(page.getByTestId('model')).toHaveText(item.answers[0]);
  await expect(page.getByTestId('other-answers')).toContainText(item.answers[1]);
  await expect(page.getByTestId('feedback')).not.toContainText(untyped);
});

test('a level-up is celebrated once, after the verdict has been read', async ({ page, app }) => {
  await app.open({ rows: { ...FIRST_BADGE, days: { '2027-03-01': { xp: 95 } } } });
  await play.openTask(page, 5);
  await play.answer(page, true);
  await expect(page.getByTestId('verdict')).toBeVisible();
  await expect(page.getByTestId('reward')).toBeHidden();
  await play.pressMain(page);
  await expect(page.getByTestId('reward')).toContainText('Level 2');
  await play.dismissRewards(page);
  await play.answer(page, true);
  await play.pressMain(page);
  await expect(page.getByTestId('position')).toHaveText('3/10');
  await expect(page.getByTestId('reward')).toBeHidden();
});

test('Home and the Task bank offer the weakest skill, easier items first', async ({
  page,
  app,
}) => {
  const skills = { passive: { recent: '00010' }, articles: { recent: '10101' } };
  await app.open({ rows: { skills } });
  await page.getByTestId('tab-bank').click();
  await page.getByRole('tab', { name: 'By skill' }).click();
  await expect(page.getByTestId(/^weak-/)).toContainText(['The passive', 'Articles']);
  await page.getByTestId('tab-home').click();
  await expect(page.getByTestId('hero')).toContainText('Lately 1 of 5 right');
  await play.tapHero(page);
  expect(await play.current(page)).toMatchObject({ skill: 'passive', difficulty: 1 });
});

test('once loaded, practice needs no connection', async ({ page, context, app }) => {
  const laterScreens = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('later-screens'),
  );
  await app.open();
  await laterScreens;
  await context.setOffline(true);
  await play.openTask(page, 7);
  await play.answer(page, true);
  await expect(page.getByTestId('verdict')).toHaveText('Correct');
});
