import { readTopics } from '../../scripts/bank/read-topics';

/** The topic at the top of the list. */
export const topic = readTopics().findLast(({ source }) => source === 'exam');

export const savedEssay = (text, more = {}) => ({
  topicId: topic.id,
  text,
  wordCount: text.split(' ').length,
  checklistTicks: [],
  updatedAt: Date.parse('2027-03-05T12:00:00Z'),
  rewarded: false,
  ...more,
});

export async function openTopic(page) {
  await page.getByTestId('tile-writing').click();
  await page.getByTestId(topic.id).click();
}

export async function tickAll(page) {
  for (const box of await page.getByRole('checkbox').all()) await box.click();
}
