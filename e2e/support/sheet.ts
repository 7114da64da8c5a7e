import { exercises } from './play';

export const itemsOf = (paperId) => exercises.filter(({ place }) => place?.paperId === paperId);

export const itemOf = (paperId, label) =>
  itemsOf(paperId).find(({ place }) => place.label === label);

export const rowOf = (scope, { id }) => scope.getByTestId(`sheet-item-${id}`);

export const wrongLetter = ({ answers }) => (answers[0] === 'A' ? 'B' : 'A');

/** Enters an answer in its row, the key unless another is given. */
export function enter(scope, exercise, answer = exercise.answers[0]) {
  const row = rowOf(scope, exercise);
  return exercise.kind === 'typed'
    ? row.getByRole('textbox').fill(answer)
    : row.getByTestId(`option-${answer}`).click();
}

export async function openPapers(page) {
  await page.getByTestId('tab-bank').click();
  await page.getByTestId('official-papers').click();
}

export async function openSheet(page, paperId) {
  await openPapers(page);
  await page.getByTestId(`paper-${paperId}`).click();
  return page.getByTestId('paper-sheet');
}

export async function openRecording(page, paperId) {
  await page.getByTestId('tile-listening').click();
  await page.getByTestId(`recording-${paperId}`).click();
  return page.getByTestId('recording');
}
