import { material } from '../fixtures/sample';
import { readBank } from '../read-bank';
import { readMockPapers } from '../read-mock-papers';
import { readTopics } from '../read-topics';
import { mockPapers } from './mock-papers';

const items = readBank().files.flatMap((file) => file.exercises);

function faultsAfter(spoil) {
  const papers = readMockPapers();
  spoil(...papers);
  const all = material({ isWhole: true, items, topics: readTopics(), mockPapers: papers });
  return mockPapers(all).map(({ id, message }) => `${id}: ${message}`);
}

test('the five mock papers are sound', () => {
  expect(readMockPapers()).toHaveLength(5);
  expect(faultsAfter(() => {})).toEqual([]);
});

test.each([
  ['no task 5 item gone', (one) => (one.tasks[0].exerciseIds[0] = 'gone')],
  [
    'no task 6 item',
    (one) => one.tasks[1].exerciseIds.fill(items.find((i) => i.taskType === 5).id),
  ],
  ['its tasks and items are 5: 3,', (one) => one.tasks[0].exerciseIds.pop()],
  ['task 8 must be all the items of one text', (one) => one.tasks[3].exerciseIds.reverse()],
  ['is already in mock-1', (one, two) => (two.tasks[0] = one.tasks[0])],
  ['is already in mock-1', (one, two) => (two.topicId = one.topicId)],
  ['no original topic', (one) => (one.topicId = 'topic-2025-main')],
  ['two papers have this id', (one, two) => (two.id = one.id)],
])('a spoilt paper is refused: %s', (message, spoil) => {
  expect(faultsAfter(spoil)).toContainEqual(expect.stringContaining(message));
});
