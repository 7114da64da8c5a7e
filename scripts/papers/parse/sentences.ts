import type { ItemKey } from '../catalogue';
import { BLANK, everyMatch, itemLines, KeyMismatch, quote, Unreadable } from './printed-task';
import type { PrintedTask, Reading } from './printed-task';
import { endsSentence, joinLines, wordsOf } from './prose';

const CUED_BLANK = /\(([^()]+)\)\s*___|___\s*\(([^()]+)\)/;
const KEY_WORD = /(?:^|(?<=[.?!"”])\s)([A-Z][A-Z']*(?: [A-Z']+)?)$/;

function withOneGap(text: string): string {
  const blanks = everyMatch(text, BLANK).length;
  if (blanks !== 1) throw new Unreadable(`it should have one gap, but has ${blanks}`);
  if (!endsSentence(text)) throw new Unreadable(`it breaks off: ${quote(text.slice(-40))}`);
  return text.replace(BLANK, '___');
}

function expectUnchanged(item: ItemKey, cue: string): void {
  const keyWords = wordsOf(item.answers.join(' ').replace(/n't/g, "n't not").toLowerCase());
  if (!wordsOf(cue.toLowerCase()).every((word) => keyWords.includes(word))) {
    throw new KeyMismatch(`the key does not use the given word ${quote(cue)}`);
  }
}

/** Turns a printed sentence or dialogue into a prompt with `___`, and takes out its bracketed cue. */
export function readGap({ key, instruction }: PrintedTask, item: ItemKey, text: string): Reading {
  const printed = withOneGap(text);
  const [, before, after] = CUED_BLANK.exec(printed) ?? [];
  const cue = (before ?? after)?.replace(/\s*\/\s*/g, ' / ').trim();
  const asksToTranslate = /tłumacz/i.test(instruction);
  if (
    (cue === undefined) !== (key.form === 'dialogue-open') ||
    (instruction !== '' && asksToTranslate !== key.form.endsWith('translation'))
  ) {
    throw new KeyMismatch(`it is not printed as the key's form, ${key.form}`);
  }
  if (cue && key.form === 'dialogue-word') expectUnchanged(item, cue);
  return { wording: { prompt: printed.replace(CUED_BLANK, '___'), cue } };
}

export function readCuedSentence(task: PrintedTask, item: ItemKey): Reading {
  return readGap(task, item, joinLines(itemLines(task.lines, item.label)));
}

/** A sentence, a word in capitals, then the sentence with the gap. */
export function readKeyword({ lines }: PrintedTask, item: ItemKey): Reading {
  const own = itemLines(lines, item.label);
  const at = own.findIndex((line) => KEY_WORD.test(line));
  const [printed = '', cue] = KEY_WORD.exec(own[at] ?? '') ?? [];
  if (!cue) throw new Unreadable('it has no line with the word in capitals');

  const sourceSentence = joinLines(own.slice(0, at + 1))
    .slice(0, -printed.length)
    .trim();
  if (!endsSentence(sourceSentence)) throw new Unreadable('its first sentence is cut short');
  expectUnchanged(item, cue);
  return { wording: { prompt: withOneGap(joinLines(own.slice(at + 1))), cue, sourceSentence } };
}
