import { readBank } from '../../scripts/bank/read-bank';
import { loadOfficialContent } from '../../scripts/papers/official-content';
import { NO_PACK } from '../../scripts/web/export';

export const exercises = [
  ...readBank().files.flatMap((file) => file.exercises),
  ...loadOfficialContent(NO_PACK).exercises,
];

export const exerciseById = (id) => exercises.find((exercise) => exercise.id === id);

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** The exercise that the control on screen answers. */
export async function current(page) {
  const id = await page.getByTestId('exercise').getAttribute('id');
  return exerciseById(id.replace('exercise-', ''));
}

/** Picks or types an answer to the current exercise, without checking it. */
export async function give(page, right) {
  const exercise = await current(page);
  if (exercise.kind === 'typed') {
    const answer = right ? exercise.answers[0] : (exercise.wrongAnswers?.[0].answer ?? 'no idea');
    await page.getByTestId('answer-field').fill(answer);
    return exercise;
  }
  const keyIndex = 'ABCDEF'.indexOf(exercise.answers[0]);
  const index = right ? keyIndex : (keyIndex + 1) % exercise.options.length;
  // By its words where it has any, since review shuffles the letters.
  const text = exercise.options[index];
  const options = page.getByTestId('exercise').getByRole('radio');
  await (
    text ? options.filter({ has: page.getByText(text, { exact: true }) }) : options.nth(index)
  ).click();
  return exercise;
}

/** Check, Next and the rest are one button. */
export const pressMain = (page) => page.getByTestId('main-action').click();

export async function answer(page, right) {
  const exercise = await give(page, right);
  await pressMain(page);
  return exercise;
}

export async function dismissRewards(page) {
  while (await page.getByTestId('reward').isVisible()) {
    await page.getByTestId('reward').getByRole('button').click();
  }
}

export const tapHero = (page) => page.getByTestId('hero').getByRole('button').click();

export async function openTask(page, taskType) {
  await page.getByTestId('tab-bank').click();
  await page.getByTestId(`task-${taskType}`).click();
}
