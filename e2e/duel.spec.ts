import { expect, test } from './support/app';
import { playTurn, startDuel } from './support/duel';
import { button, current } from './support/play';
import { storedTables } from './support/stored';

const NICKNAMES = /Zosia|Kuba/;
const storage = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));

test.beforeEach(async ({ page, app }) => {
  await app.open();
  await page.getByTestId('tile-duel').click();
});

test('acceptance 10: four points each is a tie, and no XP changes', async ({ page }) => {
  const before = await storedTables(page);
  await startDuel(page, 'Zosia', 'Kuba');
  for (let round = 0; round < 5; round++) {
    const question = await playTurn(page, round !== 0);
    expect(await playTurn(page, round !== 1)).toBe(question);
  }
  await expect(page.getByTestId('duel-outcome')).toHaveText('It’s a tie!');
  await expect(page.getByTestId('duel-score-A')).toHaveText('4/5');
  await expect(page.getByTestId('duel-score-B')).toHaveText('4/5');
  await expect(page.getByTestId('duel-round').first()).toContainText('Zosia: no point');
  await page.getByTestId('duel-done').click();
  await expect(page.getByTestId('xp')).toHaveText('0 XP');

  const after = await storedTables(page);
  expect(Object.values(after.duels)).toMatchObject([{ rounds: 5, scoreA: 4, scoreB: 4 }]);
  expect({ ...after, duels: {} }).toEqual(before);
  expect(await storage(page)).not.toMatch(NICKNAMES);
});

test('the winner is named as typed, and a rematch starts afresh', async ({ page }) => {
  await startDuel(page, 'Zosia', ' $& %{x} <b> ');
  for (let round = 0; round < 5; round++) {
    await page.getByTestId('duel-ready').click();
    await page.getByTestId('duel-pass').click();
    await playTurn(page, true);
  }
  await expect(page.getByTestId('duel-outcome')).toHaveText('$& %{x} <b> wins!');
  await page.getByTestId('duel-rematch').click();
  await expect(page.getByTestId('duel-hand-over')).toContainText('Round 1 of 5');
});

test('the second player sees neither the first one’s answer nor a verdict', async ({ page }) => {
  await startDuel(page, 'Zosia', 'Kuba');
  for (const kind of ['choice', 'typed']) {
    await playTurn(page, true);
    await expect(page.getByTestId('duel-next')).toHaveText('Kuba');
    await expect(page.getByTestId('exercise')).toHaveCount(0);
    await page.getByTestId('duel-ready').click();
    expect((await current(page)).kind).toBe(kind);
    if (kind === 'typed') await expect(page.getByTestId('answer-field')).toHaveValue('');
    else await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
    await expect(page.getByTestId('feedback')).toHaveCount(0);
    await page.getByTestId('duel-pass').click();
  }
});

test('each nickname has its own error, and an emoji is one character', async ({ page }) => {
  await startDuel(page, '   ', 'Thirteen long');
  await expect(page.getByRole('alert')).toHaveText([
    'Type a nickname.',
    'Use at most 12 characters.',
  ]);
  await page.getByRole('radio', { name: '15' }).click();
  await startDuel(page, '👩🏽‍🚀'.repeat(12), 'K');
  await expect(page.getByTestId('duel-hand-over')).toContainText('Round 1 of 15');
});

test('leaving asks first, and no nickname is stored even in mid-duel', async ({ page }) => {
  await startDuel(page, 'Zosia', 'Kuba');
  await playTurn(page, true);
  await button(page, 'Back').click();
  await button(page, 'Keep playing').click();
  await expect(page.getByTestId('duel-next')).toHaveText('Kuba');
  expect(await storage(page)).not.toMatch(NICKNAMES);
  await button(page, 'Back').click();
  await button(page, 'Leave').click();
  await expect(page.getByTestId('duel-hand-over')).toHaveCount(0);
  expect((await storedTables(page)).duels).toEqual({});
});
