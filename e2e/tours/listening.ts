import { exercises } from '../support/play';
import { standInForBoard } from '../support/recording';
import { enter, itemOf, wrongLetter } from '../support/sheet';
import { dueMistake } from '../support/stored';

const own = exercises.filter(
  ({ source, audioId }) => source === 'original' && audioId === 'cke-2025-main',
);

export async function tour({ page, app, visit }) {
  const board = await standInForBoard(page, { reply: 'missing' });
  await app.open({ rows: { mistakes: { [itemOf('2025-main', '2.1').id]: dueMistake() } } });
  await page.getByTestId('tile-listening').click();
  await visit('listening');

  await page.getByTestId('recording-2025-main').click();
  await visit('recording');
  await page.getByTestId('play').click();
  await page.getByTestId('recording-problem').waitFor();
  await visit('recording-unavailable');

  board.reply = 'clip';
  await page.getByTestId('retry-recording').click();
  await page.getByTestId('cues').getByRole('radio').nth(1).click();
  await page.getByTestId('recording-time').filter({ hasText: /\d/ }).waitFor();
  await enter(page, own[0], wrongLetter(own[0]));
  await enter(page, own[1]);
  await page.getByTestId('mark-sheet').click();
  await visit('recording-score');
  await page.getByTestId('task-score-1').click();
  await visit('recording-marked');

  await page.getByTestId('pause').click();
  await page.getByTestId('question-source').getByRole('radio').last().click();
  await page.context().setOffline(true);
  await page.getByTestId('recording-problem').waitFor();
  await visit('recording-offline');
  await page.context().setOffline(false);

  await app.restart();
  await page.getByTestId('tile-mistakes').click();
  await page.getByTestId('mistakes').getByRole('button').last().click();
  await page.getByTestId('recording-player').waitFor();
  await visit('listening-review');
}
