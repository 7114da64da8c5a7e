import type { ItemKey } from '../catalogue';
import { leadingLetter, optionEnd, readOptions } from './options';
import { readPassage } from './passage';
import { expectNothing, itemLines, labelIndex, Unreadable } from './printed-task';
import type { PrintedTask, Reading } from './printed-task';
import { endsSentence, isPolish, joinLines, startsLowercase, wordsOf } from './prose';

const MAX_QUESTION_LENGTH = 300;
const MIN_TEXT_WORDS = 8;

function withoutTextNumbers(lines: string[]): string[] {
  return lines.filter((line) => !/^Tekst \d\.?( \(.*\))?$/.test(line));
}

function readQuestion(task: PrintedTask, item: ItemKey): Reading & { after: string[] } {
  const lines = withoutTextNumbers(itemLines(task.lines, item.label));
  const { before, options, after } = readOptions(lines, task.key.letters);
  const prompt = joinLines(before);
  if (prompt === '' || startsLowercase(prompt) || prompt.length > MAX_QUESTION_LENGTH) {
    throw new Unreadable('its question is missing, or mixed with other text');
  }
  return { wording: { prompt, options }, after };
}

export function readListeningChoice(task: PrintedTask, item: ItemKey): Reading {
  const { wording, after } = readQuestion(task, item);
  expectNothing(after);
  return { wording };
}

export function readSituation(task: PrintedTask, item: ItemKey): Reading {
  const reading = readListeningChoice(task, item);
  const { prompt } = reading.wording;
  if (!endsSentence(prompt) || !isPolish(prompt))
    throw new Unreadable('its situation is cut short');
  return reading;
}

/** The options that all the items of a listening task share, perhaps after an opening for them. */
export function readListeningOptions({ key, lines }: PrintedTask): Reading {
  const unnumbered = lines.filter((line) => !/^\d\.\d\.$/.test(line));
  const { before, options, after } = readOptions(unnumbered, key.letters);
  const stem = options.every(startsLowercase) ? before.splice(0, 1) : [];
  expectNothing([...before, ...after]);
  return { wording: { prompt: '', options: options.map((text) => joinLines([...stem, text])) } };
}

/** A short text stands between the last option of the item before and its own question. */
export function readShortText(task: PrintedTask, item: ItemKey): Reading {
  const { wording, after } = readQuestion(task, item);
  if (item === task.key.items.at(-1)) expectNothing(after);

  const above = task.lines.slice(0, labelIndex(task.lines, item.label));
  const lastLetter = task.key.letters?.at(-1);
  const lastOption = above.findLastIndex((line) => leadingLetter(line) === lastLetter);
  const lines = above.slice(lastOption < 0 ? 0 : optionEnd(above, lastOption));
  const passage = readPassage(withoutTextNumbers(lines));
  if (wordsOf(lines.join(' ')).length < MIN_TEXT_WORDS) {
    throw new Unreadable('the file lacks most of its text');
  }
  return { wording, passage };
}
