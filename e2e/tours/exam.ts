import { confirm, goBack, goOn, refuse, startPaper, withExam } from '../support/exam';
import { dismissRewards, give, pressMain, tapHero } from '../support/play';
import { FIRST_BADGE } from '../support/stored';

export async function tour({ page, app, visit }) {
  const openTab = (screen, index) => page.getByTestId(screen).getByRole('tab').nth(index).click();
  const goOnTo = async (position) => {
    const reached = async () => parseInt(await page.getByTestId('position').textContent());
    while ((await reached()) < position) await goOn(page);
  };

  await app.open({ rows: { ...FIRST_BADGE, ...withExam('mock-1') } });
  await page.getByTestId('tile-exam').click();
  await visit('exam-list');
  await openTab('exams', 1);
  await visit('exam-no-results');
  await openTab('exams', 0);
  await page.getByTestId('exam-paper-2019-main').click();
  await visit('exam-rules-official');
  await goBack(page, 'exam-rules');
  await page.getByTestId('exam-paper-mock-2').click();
  await visit('exam-rules-mock');
  await page.getByTestId('start-exam').click();
  await visit('exam-abandon');
  await refuse(page);

  await app.restart();
  await tapHero(page);
  await give(page, false);
  await visit('exam-choice');
  await goBack(page, 'exam');
  await visit('exam-leave');
  await refuse(page);
  await goOnTo(6);
  await give(page, true);
  await visit('exam-typed');
  await pressMain(page);
  await visit('exam-close-section');
  await confirm(page);
  await goOnTo(11);
  await give(page, true);
  await visit('exam-gaps');
  await goOnTo(27);
  await page.getByTestId('essay-field').fill('Hi Tom,\nWe have a dog now. She is called Luna.');
  await page.clock.fastForward('01:51:00');
  await visit('exam-essay-last-minutes');
  await pressMain(page);
  await visit('exam-hand-in');
  await confirm(page);
  await page.getByTestId('exam-results').waitFor();
  await dismissRewards(page);
  await visit('exam-results');
  await openTab('exam-results', 1);
  await visit('exam-results-answers');
  await openTab('exam-results', 2);
  await visit('exam-results-essay');

  await goBack(page, 'exam-results');
  await startPaper(page, '2025-main');
  await page.getByTestId('exam-sheet').getByRole('radio').first().click();
  await visit('exam-listening');
  await goOnTo(3);
  await visit('exam-sheet');
  await page.clock.fastForward('02:00:00');
  await page.getByTestId('exam-results').waitFor();
  await visit('exam-results-timed-out');
  await openTab('exam-results', 1);
  await visit('exam-results-unscored');
  await goBack(page, 'exam-results');
  await openTab('exams', 1);
  await visit('exam-past-results');
}
