import type { ItemKey } from '../catalogue';
import { readOptions } from './options';
import { isAfterword, readGappedText } from './passage';
import { BLANK, expectNothing, itemLines, LABEL, leadingLabel, Unreadable } from './printed-task';
import type { PrintedTask, Reading } from './printed-task';
import { isPolish, wordsOf } from './prose';

/** The shortest English text of a task 10 has about twice as many. */
const MIN_SOURCE_WORDS = 60;

function withOptions(reading: Reading, options: string[]): Reading {
  return { ...reading, wording: { ...reading.wording, options } };
}

export function readListeningNotes(task: PrintedTask, item: ItemKey): Reading {
  return readGappedText(task, item, task.lines);
}

/** Missing sentences and word banks: one list of options, above the text or below it. */
export function readSharedOptions(task: PrintedTask, item: ItemKey): Reading {
  const { before, options, after } = readOptions(task.lines, task.key.letters);
  if (before.length > 0) expectNothing(after.filter((line) => !isAfterword(line)));
  return withOptions(readGappedText(task, item, [...before, ...after]), options);
}

/** Below the text, each gap's number is printed again, with its own options. */
export function readCloze(task: PrintedTask, item: ItemKey): Reading {
  const lastGap = task.lines.findLastIndex((line) => BLANK.test(line));
  const start = task.lines.findIndex((line, index) => index > lastGap && leadingLabel(line));
  if (start < 0) throw new Unreadable('its options are missing, or stand side by side');

  const below = task.lines.slice(start);
  const lists = below.filter((line) => !isAfterword(line));
  // The gaps share a screen, so one broken list holds back all of them.
  const options = task.key.items.map(({ label }) => {
    const list = readOptions(itemLines(lists, label), task.key.letters);
    expectNothing([...list.before, ...list.after]);
    return list.options;
  });
  const text = [...task.lines.slice(0, start), ...below.filter(isAfterword)];
  return withOptions(readGappedText(task, item, text), options[task.key.items.indexOf(item)] ?? []);
}

/** English texts, then a Polish message with the gaps. A text printed as a picture leaves no lines. */
export function readPolishGaps(task: PrintedTask, item: ItemKey): Reading {
  const reading = readGappedText(task, item, task.lines);
  const aboveGaps = task.lines.slice(
    0,
    task.lines.findIndex((line) => LABEL.test(line)),
  );
  const english = aboveGaps.filter((line) => !isPolish(line)).join('\n');
  const [, ...numberedTexts] = english.split(/^Tekst \d\.?$/m);
  const lacksOne = numberedTexts.some((text) => wordsOf(text).length < MIN_SOURCE_WORDS / 3);
  if (lacksOne || wordsOf(english).length < MIN_SOURCE_WORDS) {
    throw new Unreadable('the file lacks part of its English text');
  }
  return reading;
}
