import type { TaskKey } from '../catalogue';
import { BLANK, everyMatch, KeyMismatch, LABEL, leadingLabel, Unreadable } from './printed-task';
import type { PrintedTask } from './printed-task';
import { endsSentence, isPolish, startsLowercase, wordsOf } from './prose';

export const TASK_HEADING = /^Zadanie (\d{1,2})\.?\s?(?:\(0 ?[-–] ?(\d{1,2})\))?$/i;

const MAX_TASK_LENGTH = 10_000;
const NUMBER_WORDS = ['jeden', 'dwa', 'trzy', 'cztery', 'pięć', 'sześć'];

/** The instruction is the Polish that opens a task. The app shows its own in its place. */
function instructionLength(lines: string[]): number {
  const end = lines.findIndex((line, index) => {
    if (BLANK.test(line) || /^[XY]:/.test(line)) return true;
    const isMidSentence = index > 0 && !endsSentence(lines[index - 1] ?? '');
    if (isMidSentence && (startsLowercase(line) || wordsOf(line).length === 0)) return false;
    return leadingLabel(line) !== undefined || !isPolish(line);
  });
  return end < 0 ? lines.length : end;
}

function checkAgainstKey({ key, instruction, lines }: PrintedTask, points?: string): void {
  if (points && Number(points) !== key.items.length) {
    throw new Unreadable(`the task is worth ${points} points, but the key has ${key.items.length}`);
  }
  const extra = everyMatch(lines.join('\n'), LABEL).find(
    ([, label]) =>
      label?.startsWith(`${key.number}.`) && !key.items.some((item) => item.label === label),
  );
  if (extra) throw new Unreadable(`the text has an item ${extra[1]}, which the key lacks`);

  const limit = NUMBER_WORDS.indexOf(/maksymalnie (\S+) wyraz/.exec(instruction)?.[1] ?? '') + 1;
  if (limit > 0 && limit !== key.maxWords) {
    throw new KeyMismatch(`the booklet allows ${limit} words, and the key does not say so`);
  }
}

export function findTask(booklet: string[], key: TaskKey): PrintedTask {
  const headings = booklet.flatMap((line, index) => {
    const [, number, points] = TASK_HEADING.exec(line) ?? [];
    return number ? [{ number: Number(number), points, index }] : [];
  });
  const [heading, repeated] = headings.filter(({ number }) => number === key.number);
  if (!heading) throw new Unreadable('the file lacks this task');
  if (repeated) throw new Unreadable('the file has this task twice');

  const next = headings.find(({ index }) => index > heading.index);
  const lines = booklet.slice(heading.index + 1, next?.index);
  if (lines.join('\n').length > MAX_TASK_LENGTH) throw new Unreadable('too long for one task');

  const start = instructionLength(lines);
  const task = { key, instruction: lines.slice(0, start).join(' '), lines: lines.slice(start) };
  checkAgainstKey(task, heading.points);
  return task;
}
