import { inOrder } from '../domain/change';
import { sectionOfTask } from '../domain/exam/pages';
import { closeSection, startExamInstead, writeAnswer, writeEssay } from '../domain/exam/sitting';
import { choice } from '../scripts/bank/fixtures/sample';

export const RIGHT = 'B';
export const WRONG = 'A';

/** Four items in each of three sections. */
export const PAPER = [5, 7, 12].flatMap((taskType) =>
  [1, 2, 3, 4].map((n) => choice({ id: `task${taskType}-${n}`, taskType })),
);

/** Starts an exam and writes these answers, in the paper's order, without handing it in. */
export function sitting(id, answers, essay = '') {
  return inOrder(
    startExamInstead(id, { id: 'paper', timeLimitMin: 120 }, 'functions'),
    ...PAPER.flatMap((item, index) => [
      closeSection(sectionOfTask(PAPER[index - 1]?.taskType ?? 5), sectionOfTask(item.taskType)),
      writeAnswer(item, answers[index] ?? ''),
    ]),
    closeSection('language', 'writing'),
    writeEssay(essay),
  );
}
