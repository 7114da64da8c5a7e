import type { Exercise, MockPaper } from '@/types/content';
import { faultsIn, repeats, type Rule } from './rule';

/** The real exam since 2021, less listening and task 10, as "task: items". */
const EXAM_SHAPE = '5: 4, 6: 2, 7: 4, 8: 3, 9: 4, 11: 3, 12: 3, 13: 3';
const ONE_TEXT_TASKS = [8, 9, 11, 12];

function taskFaults({ number, exerciseIds }: MockPaper['tasks'][0], items: Exercise[]): string[] {
  const unfit = exerciseIds.filter(
    (id) => !items.some((item) => item.id === id && item.taskType === number),
  );
  if (unfit.length > 0) return unfit.map((id) => `the bank has no task ${number} item ${id}`);
  if (!ONE_TEXT_TASKS.includes(number)) return [];
  // A gap that is not asked is shown filled in, which would give its answer away.
  const passageId = items.find((item) => item.id === exerciseIds[0])?.passageId;
  const ofText = items.filter((item) => item.passageId === passageId).map((item) => item.id);
  return ofText.join() === exerciseIds.join()
    ? []
    : [`task ${number} must be all the items of one text, in order`];
}

export const mockPapers: Rule = ({ isWhole, mockPapers: papers, items, topics }) => {
  if (!isWhole) return [];
  const uses = papers.flatMap(({ path, id, tasks, topicId }) =>
    [...tasks.flatMap((task) => task.exerciseIds), topicId].map((used) => ({ path, id, used })),
  );
  return [
    ...faultsIn(papers, ({ tasks, topicId }) => {
      const shape = tasks.map((task) => `${task.number}: ${task.exerciseIds.length}`).join(', ');
      return [
        shape !== EXAM_SHAPE &&
          `its tasks and items are ${shape}, but the exam's are ${EXAM_SHAPE}`,
        !topics.some(({ id, source }) => id === topicId && source === 'original') &&
          `there is no original topic ${topicId}`,
        ...tasks.flatMap((task) => taskFaults(task, items)),
      ];
    }),
    ...repeats(
      papers,
      ({ id }) => id,
      () => 'two papers have this id',
    ),
    ...repeats(
      uses,
      ({ used }) => used,
      (first) => `${first.used} is already in ${first.id}`,
    ),
  ];
};
