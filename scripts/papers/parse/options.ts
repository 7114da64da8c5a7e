import { quote, Unreadable } from './printed-task';
import { endsSentence, isAddress, joinLines, startsLowercase } from './prose';

/** A shorter line had room for another word, so it has not wrapped. */
const LONG_LINE = 60;
const NARROW_COLUMN = 20;

export interface OptionList {
  before: string[];
  options: string[];
  after: string[];
}

export function leadingLetter(line: string): string | undefined {
  return /^([A-H])\.(\s|$)/.exec(line)?.[1];
}

function continuesOption(line: string, next: string): boolean {
  if (endsSentence(line) || leadingLetter(next) || isAddress(next)) return false;
  if (startsLowercase(next)) return line.length >= NARROW_COLUMN;
  return line.length >= LONG_LINE && endsSentence(next);
}

/** The index of the first line after the option that starts at `start`. */
export function optionEnd(lines: string[], start: number): number {
  const end = lines.findIndex(
    (line, index) => index > start && !continuesOption(lines[index - 1] ?? '', line),
  );
  return end < 0 ? lines.length : end;
}

/** Short options share a line. Gives each a line of its own, unless it has one already. */
function oneOptionPerLine(lines: string[], letters: string): string[] {
  const shared = [...letters].filter((letter) => !lines.some((l) => leadingLetter(l) === letter));
  const boundary = new RegExp(`\\s(?=[${shared.join('')}]\\.(?:\\s|$))`);
  return lines.flatMap((line) => (leadingLetter(line) ? line.split(boundary) : line));
}

function checkOptions(options: string[]): void {
  if (options.every((option) => option === '')) throw new Unreadable('its options are pictures');
  if (options.includes('')) throw new Unreadable('an option is empty');
  if (new Set(options).size < options.length) throw new Unreadable('two options are the same');
  const merged = options.find((option) => /\s[A-H]\.\s/.test(option));
  if (merged) throw new Unreadable(`options run together in ${quote(merged)}`);
  const [cut, ...alike] = options.filter((option) => !endsSentence(option));
  if (cut && alike.length === 0) throw new Unreadable(`the option ${quote(cut)} seems cut short`);
}

/** Reads the first list of options, which must have exactly these letters, in order. */
export function readOptions(printed: string[], letters = ''): OptionList {
  const lines = oneOptionPerLine(printed, letters);
  const start = lines.findIndex((line) => leadingLetter(line));
  if (start < 0) throw new Unreadable('it has no options');

  const options: string[] = [];
  let at = start;
  for (const letter of letters) {
    if (leadingLetter(lines[at] ?? '') !== letter) {
      throw new Unreadable(`option ${letter} is missing or out of place`);
    }
    const end = optionEnd(lines, at);
    options.push(joinLines(lines.slice(at, end)).slice(2).trim());
    at = end;
  }
  const extra = leadingLetter(lines[at] ?? '');
  if (extra) throw new Unreadable(`it has more options than the key's ${letters}`);

  checkOptions(options);
  const hasWrapped = !leadingLetter(lines[at - 1] ?? '');
  if (hasWrapped && options.findIndex(endsSentence) === options.length - 1) {
    throw new Unreadable('it is unclear where its last option ends');
  }
  return { before: lines.slice(0, start), options, after: lines.slice(at) };
}
