import { enter, itemOf, openPapers, rowOf, wrongLetter } from '../support/sheet';

const item = (label) => itemOf('2025-main', label);

export async function tour({ page, app, visit }) {
  await app.open();
  await openPapers(page);
  await visit('papers');

  await page.getByTestId('paper-2025-main').click();
  await visit('sheet-blank');

  await enter(page, item('2.1'));
  await enter(page, item('4.1'), 'near the film place');
  await enter(page, item('5.1'));
  await enter(page, item('5.2'), wrongLetter(item('5.2')));
  await enter(page, item('6.1'), 'is from');
  await enter(page, item('6.2'), 'one two three four');
  await visit('sheet-over-limit');
  await enter(page, item('11.2'));
  await visit('sheet-letters');

  await page.getByTestId('mark-sheet').click();
  await visit('sheet-score');
  await page.getByTestId('go-to-judge').click();
  await visit('sheet-self-marking');
  await rowOf(page, item('4.1')).getByRole('button').first().click();
  await page.getByTestId('task-score-5').click();
  await visit('sheet-misses');

  await page.getByTestId('start-afresh').click();
  await visit('sheet-afresh');
  await page.keyboard.press('Escape');
}
