import { readMockPapers } from '../scripts/bank/read-mock-papers';
import { expect, test } from './support/app';
import {
  confirm,
  goBack,
  goOn,
  minutesAfterNoon,
  refuse,
  startPaper,
  withExam,
} from './support/exam';
import { dismissRewards, exerciseById, give, pressMain, tapHero } from './support/play';
import { standInForBoard } from './support/recording';
import { FIRST_BADGE, storedTables } from './support/stored';

const mockIds = readMockPapers()[0].tasks.flatMap((task) => task.exerciseIds);
const exams = async (page) => Object.values((await storedTables(page)).exams);
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const row = (page, id) => page.getByTestId(`sheet-item-${id}`);

test('acceptance 7: reopened 121 minutes after its start, an exam is handed in with a results screen', async ({
  page,
  app,
}) => {
  await app.open({ rows: FIRST_BADGE });
  await startPaper(page, 'mock-1');
  await give(page, true);
  await expect.poll(async () => (await exams(page))[0].sitting.answers).not.toEqual({});

  await page.clock.setSystemTime(minutesAfterNoon(121));
  await page.reload();
  await expect(page.getByTestId('exam-results')).toContainText('Time ran out');
  await expect(page.getByTestId('score')).toHaveText('4%');

  await goBack(page, 'exam-results');
  await expect.poll(() => exams(page)).toMatchObject([{ unread: false }]);
  await app.restart();
  await expect(page.getByTestId('xp')).toContainText('4 XP');
  expect((await storedTables(page)).mistakes).toEqual({});
});

test('an exam that ran out while the app was closed is handed in at the next start', async ({
  page,
  app,
}) => {
  await app.open({ rows: withExam('mock-1') });
  await page.goto(`${app.url}metadata.json`);
  await page.clock.setSystemTime(minutesAfterNoon(121));
  expect(await exams(page)).toMatchObject([{ state: 'inProgress' }]);
  await page.goto(app.url);
  await expect(page.getByTestId('score')).toHaveText('0%');
  await goBack(page, 'exam-results');
  await expect(page.getByTestId('hero')).not.toContainText('Exam in progress');
});

test('results that nobody has looked at are shown again after a restart', async ({ page, app }) => {
  await app.open({ rows: withExam('mock-1') });
  await page.clock.fastForward('02:00:00');
  await expect.poll(() => exams(page)).toMatchObject([{ state: 'finished' }]);
  await page.reload();
  await expect(page.getByTestId('exam-results')).toContainText('Time ran out');
});

test('time running out elsewhere in the app shows the results, and going back loses nothing', async ({
  page,
  app,
}) => {
  await app.open({ rows: withExam('mock-1') });
  await page.getByTestId('tab-bank').click();
  await page.getByTestId('task-13').click();
  await page.getByTestId('answer-field').fill('half an');
  await page.clock.fastForward('02:00:00');
  await goBack(page, 'exam-results');
  await expect(page.getByTestId('answer-field')).toHaveValue('half an');
});

test('time running out closes an open rule card', async ({ page, app }) => {
  await app.open({ rows: { ...FIRST_BADGE, ...withExam('mock-1') } });
  await page.getByTestId('tab-bank').click();
  await page.getByTestId('task-13').click();
  await give(page, false);
  await pressMain(page);
  await page.getByRole('button', { name: /^Rule/ }).click();
  await expect(page.getByTestId('rule-card')).toBeVisible();
  await page.clock.fastForward('02:00:00');
  await expect(page.getByTestId('exam-results')).toBeVisible();
  await expect(page.getByTestId('rule-card')).toBeHidden();
});

test('time running out closes an open question, and no more can be answered', async ({
  page,
  app,
}) => {
  await app.open({ rows: withExam('mock-1', { section: 'writing' }) });
  await tapHero(page);
  await pressMain(page);
  await expect(page.getByTestId('confirm')).toContainText('The essay is blank.');
  await page.clock.fastForward('02:00:00');
  await expect(page.getByTestId('exam-results')).toBeVisible();
  await expect(page.getByTestId('confirm')).toBeHidden();
  await expect(page.getByTestId('exam')).toHaveCount(0);
});

test('setting the clock back gives no time back', async ({ page, app }) => {
  await app.open({ rows: withExam('mock-1') });
  await app.restart(minutesAfterNoon(100));
  await tapHero(page);
  await expect(page.getByTestId('exam-clock')).toHaveText(/^0:(20|19|18):/);
  await app.restart(minutesAfterNoon(-300));
  await tapHero(page);
  await expect(page.getByTestId('exam-clock')).toHaveText(/^0:(20|19|18):/);
  await page.clock.fastForward('20:00');
  await expect(page.getByTestId('exam-results')).toBeVisible();
});

test('a whole mock paper gives no verdict until it is handed in, and its result can be reopened', async ({
  page,
  app,
}) => {
  await app.open();
  await startPaper(page, 'mock-1');
  for (const id of mockIds) {
    await expect(page.getByTestId('exercise')).toHaveId(`exercise-${id}`);
    await give(page, id !== mockIds[0]);
    await expect(page.getByTestId('feedback')).toHaveCount(0);
    await goOn(page);
  }
  await page.getByTestId('essay-field').fill('Hi Tom, <b>we</b> have a dog!');
  expect((await storedTables(page)).days).toEqual({});
  await goOn(page);

  await expect(page.getByTestId('score')).toHaveText('96%');
  await dismissRewards(page);
  await expect(page.getByTestId('earned')).toContainText('+96 XP');
  await expect(page.getByTestId('task-score-5')).toContainText('3/4');
  await expect(page.getByTestId('left-out')).toContainText('The essay is left out');
  const { mistakes, badges } = await storedTables(page);
  expect(Object.keys(mistakes)).toEqual([mockIds[0]]);
  expect(Object.keys(badges)).toEqual(['firstExercise', 'perfectSection', 'exam80']);

  await app.restart();
  await page.getByTestId('tile-exam').click();
  await expect(page.getByTestId('exam-paper-mock-1')).toContainText('Best: 96%');
  await tab(page, 'Your results').click();
  await page.getByTestId('past-result').click();
  await tab(page, 'Answers').click();
  await expect(page.getByTestId(`report-${mockIds[0]}`)).toContainText('Not quite');
  await expect(page.getByTestId(`report-${mockIds[1]}`)).toContainText('Correct');
  await tab(page, 'Essay').click();
  await expect(page.getByTestId('report-essay')).toContainText('Hi Tom, <b>we</b> have a dog!');
});

test('answers survive a restart, and a closed section stays closed', async ({ page, app }) => {
  await app.open({ rows: withExam('mock-1', { page: 4 }) });
  await tapHero(page);
  await page.getByTestId('answer-field').fill('my answer');
  await goOn(page);
  await app.restart();
  await tapHero(page);
  await expect(page.getByTestId('position')).toHaveText('6/27');
  await page.getByTestId('previous-page').click();
  await expect(page.getByTestId('answer-field')).toHaveValue('my answer');
  await goOn(page);
  await pressMain(page);
  await expect(page.getByTestId('confirm')).toContainText('Not answered: 5.1, 5.2, 5.3, 5.4, 6.2.');
  await confirm(page);
  await expect(page.getByTestId('position')).toHaveText('7/27');
  await expect(page.getByTestId('previous-page')).toHaveCount(0);
});

test('leaving keeps the exam, and starting another asks to abandon it', async ({ page, app }) => {
  await app.open({ rows: withExam('mock-1') });
  await tapHero(page);
  await goBack(page, 'exam');
  await confirm(page);
  await startPaper(page, 'mock-2');
  await refuse(page);
  expect(await exams(page)).toMatchObject([{ state: 'inProgress' }]);
  await page.getByTestId('start-exam').click();
  await confirm(page);
  await expect(page.getByTestId('position')).toHaveText('1/27');
  expect(await exams(page)).toMatchObject([
    { paperId: 'mock-1', state: 'abandoned' },
    { paperId: 'mock-2', state: 'inProgress' },
  ]);
});

test('a paper with no wording or recording says so first, and is scored without listening', async ({
  page,
  app,
}) => {
  await app.open({ rows: FIRST_BADGE });
  await page.getByTestId('tile-exam').click();
  await page.getByTestId('exam-paper-2019-main').click();
  await expect(page.getByTestId('needs-booklet')).toBeVisible();
  await expect(page.getByTestId('no-recording')).toBeVisible();
  await page.getByTestId('start-exam').click();
  for (const id of ['cke-2019-main-1.1', 'cke-2019-main-5.1']) {
    await row(page, id)
      .getByTestId(`option-${exerciseById(id).answers[0]}`)
      .click();
    await goOn(page);
  }
  await page.clock.fastForward('02:00:00');
  await expect(page.getByTestId('exam-results')).toContainText('1 of 30 right');
  await expect(page.getByTestId('left-out')).toContainText('marked by meaning');
  await expect(page.getByTestId('left-out')).toContainText('the recording never played');
  await expect(page.getByTestId('task-score-10')).toContainText('not scored');
});

test('the recording plays twice, and a restart resets neither the count nor the place', async ({
  page,
  app,
}) => {
  await standInForBoard(page, { seconds: 8 });
  const sitting = async () => (await exams(page))[0].sitting;
  await app.open();
  await startPaper(page, '2025-main');
  await page.getByTestId('play').click();
  await expect(page.getByTestId('plays-left')).toContainText('1');
  await page.getByTestId('pause').click();
  const { playedToSec } = await sitting();
  expect(playedToSec).toBeGreaterThan(0);

  await app.restart();
  await tapHero(page);
  expect(await sitting()).toMatchObject({ plays: 1, playedToSec });
  for (const plays of [1, 2]) {
    await page.getByTestId('play').click();
    await expect(page.getByTestId('pause')).toBeVisible();
    await expect(page.getByTestId('play')).toBeVisible({ timeout: 40_000 });
    await expect.poll(sitting).not.toHaveProperty('playedToSec');
    expect(await sitting()).toMatchObject({ plays });
  }
  await app.restart();
  await tapHero(page);
  await expect(page.getByTestId('play')).toBeDisabled();
});

test('a recording that never arrives uses up no play, and the questions stay answerable', async ({
  page,
  app,
}) => {
  await standInForBoard(page, { reply: 'silence' });
  await app.open({ rows: withExam('2025-main', { section: 'listening' }) });
  await tapHero(page);
  await page.getByTestId('play').click();
  await page.clock.fastForward(15_000);
  await expect(page.getByTestId('recording-problem')).toContainText('Recording unavailable');
  await row(page, 'cke-2025-main-1.1').getByTestId('option-B').click();
  await expect
    .poll(async () => (await exams(page))[0].sitting)
    .toMatchObject({ plays: 0, answers: { 'cke-2025-main-1.1': 'B' } });
});

test('an exam whose paper has left the app ends without trapping the learner', async ({
  page,
  app,
}) => {
  await app.open({ rows: withExam('no-such-paper') });
  await tapHero(page);
  await goBack(page, 'exam-missing');
  await expect(page.getByTestId('hero')).not.toContainText('Exam in progress');
});

test.describe('with imported wording', () => {
  test.use({ build: 'withPaper' });

  test('a paper is sat with its questions on screen, listening notes included', async ({
    page,
    app,
  }) => {
    await app.open();
    await startPaper(page, '2099-trial');
    await row(page, 'cke-2099-trial-4.1').getByTestId('answer-field').fill('eleven');
    await expect(page.getByTestId('gap-1')).toContainText('eleven');
    await goOn(page);
    await expect(page.getByTestId('exercise')).toHaveId('exercise-cke-2099-trial-5.1');
    await expect(page.getByTestId('stimulus')).toBeVisible();
  });
});
