import { expect, test } from './support/app';
import { button, exercises } from './support/play';
import { standInForBoard } from './support/recording';
import { enter, itemOf, openRecording, openSheet, rowOf, wrongLetter } from './support/sheet';
import { dueMistake, storedTables } from './support/stored';

const UNAVAILABLE = 'Recording unavailable, try later';
const own = exercises.filter(
  ({ source, audioId }) => source === 'original' && audioId === 'cke-2025-main',
);
const time = (page) => page.getByTestId('recording-time');

async function expectAnswerable(page) {
  await enter(page, own[0]);
  await page.getByTestId('mark-sheet').click();
  await expect(page.getByTestId('score')).toHaveText('1/1');
}

test('acceptance 8: offline, the message is shown and the questions stay answerable', async ({
  page,
  app,
  context,
}) => {
  await app.open();
  // In a browser the screens are a file to fetch, so they are fetched while there is a network.
  await page.getByTestId('tile-listening').click();
  await expect(page.getByTestId('listening')).toBeVisible();
  await context.setOffline(true);
  await page.getByTestId('recording-2025-main').click();
  await expect(page.getByText('Recording needs internet')).toBeVisible();
  await expect(page.getByTestId('play')).toBeDisabled();
  await expectAnswerable(page);

  await context.setOffline(false);
  await expect(page.getByTestId('play')).toBeEnabled();
  await expect(page.getByTestId('recording-problem')).toBeHidden();
});

test('a recording is asked for only on Play, then pauses, skips and jumps to a task', async ({
  page,
  app,
}) => {
  const board = await standInForBoard(page);
  await app.open();
  await page.getByTestId('tile-listening').click();
  await expect(page.getByTestId('listening').getByText('Stream', { exact: true })).toHaveCount(6);
  await page.getByTestId('recording-2025-main').click();
  await page.getByTestId('cues').getByRole('radio', { name: '2' }).click();
  await expect(time(page)).toHaveText('8:17 / 21:05');
  expect(board.requests).toEqual([]);

  await page.getByTestId('play').click();
  await expect(time(page)).toHaveText(/^8:(19|[2-5]\d) /);
  await page.getByTestId('cues').getByRole('radio', { name: '4' }).click();
  await expect(time(page)).toHaveText(/^16:(0[5-9]|[1-5]\d) /);

  await page.getByTestId('pause').click();
  await page.getByTestId('cues').getByRole('radio', { name: '3' }).click();
  await button(page, 'Back 10 seconds').click();
  await expect(time(page)).toHaveText('13:41 / 21:05');
  await page.getByTestId('timeline').click();
  await expect(time(page)).toHaveText(/^10:[2-4]\d /);
  await page.getByTestId('play').click();
  await expect(time(page)).toHaveText(/^10:[2-5]\d /);
});

test('the duration comes from the player where the catalogue lacks it', async ({ page, app }) => {
  await standInForBoard(page, { seconds: 3 });
  await app.open();
  await openRecording(page, '2022-main');
  await expect(time(page)).toHaveText('0:00');
  await page.getByTestId('play').click();
  await expect(page.getByTestId('pause')).toBeVisible();
  await expect(page.getByTestId('play')).toBeEnabled();
  await expect(time(page)).toHaveText('0:00 / 0:03');
});

test('a 404 disables playback and leaves the questions, and trying again recovers', async ({
  page,
  app,
}) => {
  const board = await standInForBoard(page, { reply: 'missing' });
  await app.open();
  await openRecording(page, '2025-main');
  await page.getByTestId('play').click();
  await expect(page.getByText(UNAVAILABLE)).toBeVisible();
  await expect(page.getByTestId('play')).toBeDisabled();
  await expectAnswerable(page);

  board.reply = 'clip';
  await button(page, 'Try again').click();
  await expect(time(page)).toHaveText(/^0:0[1-9] /);
  await expect(page.getByText(UNAVAILABLE)).toBeHidden();
});

test('a recording that buffers for ever is given up after 15 seconds', async ({ page, app }) => {
  await standInForBoard(page, { reply: 'silence' });
  await app.open();
  await openRecording(page, '2025-main');
  await page.getByTestId('play').click();
  await expect(time(page)).toHaveText('Loading…');
  await page.clock.fastForward(15_000);
  await expect(page.getByText(UNAVAILABLE)).toBeVisible({ timeout: 5000 });
  await expectAnswerable(page);
});

test('leaving the screen stops the sound', async ({ page, app }) => {
  await standInForBoard(page);
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.lastPlayed = this;
      return play.call(this);
    };
  });
  const silent = () => page.evaluate(() => window.lastPlayed.paused);
  await app.open();
  const screen = await openRecording(page, '2025-main');
  await page.getByTestId('play').click();
  await expect(time(page)).toHaveText(/^0:0[1-9] /);
  expect(await silent()).toBe(false);
  await button(screen, 'Back').click();
  await expect.poll(silent).toBe(true);
});

test('our own questions are labelled as such, under their tasks', async ({ page, app }) => {
  await app.open();
  await openRecording(page, '2025-main');
  expect(own).toHaveLength(12);
  for (const exercise of own) {
    const task = page.getByTestId(`sheet-task-${exercise.taskType}`);
    await expect(rowOf(task, exercise)).toContainText(exercise.prompt);
    await expect(task.getByText('Original', { exact: true })).toBeVisible();
  }
  await enter(page, own[0], wrongLetter(own[0]));
  await page.getByTestId('mark-sheet').click();
  await expect(rowOf(page, own[0])).toContainText(own[0].explanation);
  await expect
    .poll(async () => Object.keys((await storedTables(page)).mistakes))
    .toEqual([own[0].id]);
});

test("an official item answered under the player is on its paper's sheet too", async ({
  page,
  app,
}) => {
  const item = itemOf('2025-main', '2.1');
  await app.open();
  const sheet = await openSheet(page, '2025-main');
  await page.getByTestId('to-recording').click();
  const screen = page.getByTestId('recording');
  await enter(screen, item);
  await screen.getByTestId('mark-sheet').click();
  await button(screen, 'Back').click();
  await expect(rowOf(sheet, item)).toContainText('Correct');
  await expect(sheet.getByTestId('earned')).toContainText('+10 XP');
});

test('a listening mistake is reviewed with its recording, from its own task', async ({
  page,
  app,
}) => {
  await standInForBoard(page);
  await app.open({ rows: { mistakes: { [itemOf('2025-main', '2.1').id]: dueMistake() } } });
  await page.getByTestId('tile-mistakes').click();
  await button(page, 'Review (1)').click();
  await page.getByTestId('play').click();
  await expect(time(page)).toHaveText(/^8:(19|[2-5]\d) /);
});
