import { KEYS } from '../../services/storage/format';
import { confirm, refuse } from '../support/exam';
import { exercises, give, pressMain, tapHero } from '../support/play';
import { dueMistake, FIRST_BADGE, withSet } from '../support/stored';

const FORMS = ['situation', 'keyword', 'short-text', 'missing-sentences', 'match-texts', 'cloze'];

const first = (form) => exercises.find((e) => e.form === form && e.source === 'original');
const official = exercises.find((e) => e.needsBooklet && e.taskType === 5);

/** An item's id, with those of the gaps that share its screen. */
const stepOf = ({ id, gap, passageId }) =>
  gap ? exercises.filter((e) => e.gap && e.passageId === passageId).map((e) => e.id) : [id];

async function homeAndBank({ page, app, visit }) {
  await app.open();
  await visit('home');
  await page.getByTestId('tile-duel').scrollIntoViewIfNeeded();
  await visit('home-tiles');
  await page.getByTestId('tile-mistakes').click();
  await page.getByTestId('mistakes').waitFor();
  await visit('mistakes-empty');
  await page.getByTestId('mistakes').getByRole('button').last().click();
  await page.getByTestId('task-5').waitFor();
  await visit('bank-tasks');
  await page.getByTestId('filter-year').getByRole('radio').last().click();
  await page.getByTestId('task-5').waitFor({ state: 'hidden' });
  await visit('bank-no-match');
  await page.getByTestId('bank').getByRole('tab').last().click();
  await visit('bank-skills');
}

async function player({ page, app, visit }) {
  const items = [...FORMS.map(first), first('word-bank'), official];
  await app.open({ rows: withSet(items.map(stepOf), FIRST_BADGE) });
  await tapHero(page);
  for (const [index, item] of items.entries()) {
    const name = item === official ? 'official' : item.form;
    for (const id of stepOf(item)) {
      await page.locator(`[id="exercise-${id}"]`).waitFor();
      await give(page, index > 2 && index !== 4);
      if (id === item.id) await visit(`player-${name}`);
      await pressMain(page);
      await page.getByTestId('verdict').waitFor();
      if (id === item.id) await visit(`player-${name}-verdict`);
      if (item.form === 'keyword') {
        await page.getByTestId('feedback').getByRole('button').first().click();
        await visit('rule-card');
        await page.getByTestId('rule-card').getByRole('button').click();
      }
      await pressMain(page);
    }
  }
  await page.getByTestId('reward').waitFor();
  await visit('reward');
  await page.getByTestId('reward').getByRole('button').click();
  await visit('summary');
  await page.getByTestId('miss').first().scrollIntoViewIfNeeded();
  await visit('summary-misses');
}

async function review({ page, app, visit }) {
  const mistakes = {
    [first('translation').id]: dueMistake({ lastAnswer: 'no idea', streakCorrect: 1 }),
    [first('cloze').id]: dueMistake({ lastAnswer: 'B', dueDate: '2027-03-10' }),
  };
  await page.evaluate(() => localStorage.clear());
  await app.open({ rows: { ...FIRST_BADGE, mistakes } });
  await page.getByTestId('tile-mistakes').click();
  await page.getByTestId('mistakes').waitFor();
  await visit('mistakes');
  await page.getByTestId('mistakes').getByRole('button').last().click();
  await give(page, true);
  await visit('review');
  await pressMain(page);
  await visit('review-cleared');
}

async function troubles({ page, app, visit }) {
  await page.evaluate(() => localStorage.clear());
  await app.open({ rows: FIRST_BADGE, raw: { [KEYS.table('mistakes')]: '{"cut sho' } });
  await visit('damaged-data');
  const goOn = page.getByTestId('trouble').getByRole('button').last();
  await goOn.click();
  await visit('damaged-data-confirm');
  await refuse(page);
  await goOn.click();
  await confirm(page);

  await page.getByTestId('home').waitFor();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  });
  await tapHero(page);
  await give(page, true);
  await page.getByTestId('save-warning').waitFor();
  await visit('save-warning');
}

export async function tour(guide) {
  for (const part of [homeAndBank, player, review, troubles]) await part(guide);
}
