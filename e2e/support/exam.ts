import { expect, NOON } from './app';
import { pressMain } from './play';

export const minutesAfterNoon = (minutes) => new Date(Date.parse(NOON) + minutes * 60_000);

/** Tables with an exam that began at noon. */
export function withExam(paperId, sitting) {
  const startedAt = Date.parse(NOON);
  const times = { seenAt: startedAt, endsAt: minutesAfterNoon(120).getTime() };
  const fresh = { ...times, section: 'functions', page: 0, answers: {}, essay: '', plays: 0 };
  const exam = { paperId, state: 'inProgress', startedAt, sitting: { ...fresh, ...sitting } };
  return { exams: { exam } };
}

export const confirm = (page) => page.getByTestId('confirm').getByRole('button').first().click();
export const refuse = (page) => page.getByTestId('confirm').getByRole('button').last().click();

/** The header's back button comes first on every pushed screen. */
export const goBack = (page, screen) =>
  page.getByTestId(screen).getByRole('button').first().click();

export async function startPaper(page, paperId) {
  await page.getByTestId('tile-exam').click();
  await page.getByTestId(`exam-paper-${paperId}`).click();
  await page.getByTestId('start-exam').click();
}

/** Presses the main button, and agrees if it asks to close the section or hand in. */
export async function goOn(page) {
  const before = await page.getByTestId('position').textContent();
  const stayed = page.getByTestId('position').getByText(before, { exact: true });
  await pressMain(page);
  await expect(async () => {
    if (await page.getByTestId('confirm').isVisible()) await confirm(page);
    expect(await stayed.count()).toBe(0);
  }).toPass({ timeout: 15_000, intervals: [50] });
}
