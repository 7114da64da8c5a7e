import { openTopic, savedEssay, tickAll } from '../support/writing';

const TEXT =
  'Hi Sam,\nGuess what! Last Saturday my cousin and I built a kite from old newspapers. It flew for ten minutes and then landed in a tree.\nXYZ';

export async function tour({ page, app, visit }) {
  await app.open();
  await page.getByTestId('tile-writing').click();
  await page.getByTestId('writing').waitFor();
  await visit('writing-empty');

  const essays = Object.fromEntries(['a', 'b', 'c', 'd'].map((id) => [id, savedEssay(TEXT)]));
  await app.open({ rows: { essays, essayDrafts: { a: { text: 'Hi', checklistTicks: [] } } } });
  await openTopic(page);
  await page.getByTestId('essay-save').click();
  await visit('essay-blank');
  await page.getByTestId('essay-field').fill(TEXT);
  await visit('essay-text');
  await tickAll(page);
  await visit('essay-checklist');
  await page.getByTestId('essay-save').click();
  await visit('essay-saved');
  await page.getByTestId('essay-done').click();
  await page.getByTestId('essay-row').first().scrollIntoViewIfNeeded();
  await visit('writing-essays');
  await page.getByTestId('essay-row').first().click();
  await page.getByTestId('essay-delete').click();
  await visit('essay-delete');
}
