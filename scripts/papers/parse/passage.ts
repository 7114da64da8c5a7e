import type { ItemKey } from '../catalogue';
import { paragraphsOf } from './paragraphs';
import { BLANK, everyMatch, LABEL, quote, Unreadable } from './printed-task';
import type { PassageText, PrintedTask, Reading } from './printed-task';
import { isAddress, isCapitals, startsLowercase } from './prose';

const CREDIT = /^(Na podstawie|Źródło|Adapted from):/i;
const GAP = new RegExp(`(?:${LABEL.source}\\s*)?${BLANK.source}`);

/** A source line or a footnote, which belongs to the text above it. */
export function isAfterword(line: string): boolean {
  return CREDIT.test(line) || line.startsWith('*');
}

export function takeCredit(lines: string[]): { credit?: string; rest: string[] } {
  const credits: string[] = [];
  const rest: string[] = [];
  let isOpen = false;
  for (const line of lines) {
    const continues: boolean = isOpen && isAddress(line);
    const isCredit: boolean = continues || CREDIT.test(line);
    if (continues) credits.push(`${credits.pop()} ${line}`);
    else (isCredit ? credits : rest).push(line);
    isOpen = isCredit && /[;,:]$/.test(line);
  }
  return { credit: credits.join('\n') || undefined, rest };
}

export function expectOpening(lines: string[]): void {
  const [first] = lines;
  if (first === undefined) throw new Unreadable('the file lacks its text');
  if (isAfterword(first) || (startsLowercase(first) && !isAddress(first))) {
    throw new Unreadable(`the text lacks its beginning: it starts at ${quote(first)}`);
  }
}

export function readPassage(lines: string[]): PassageText {
  expectOpening(lines);
  const { credit, rest } = takeCredit(lines);
  const [first = '', ...others] = paragraphsOf(rest);
  return isCapitals(first) && others.length > 0
    ? { title: first, text: others.join('\n'), credit }
    : { text: [first, ...others].join('\n'), credit };
}

/** Reads a text whose gaps are the task's items, and writes them as [1], [2]… */
export function readGappedText({ key }: PrintedTask, item: ItemKey, lines: string[]): Reading {
  const passage = readPassage(lines);
  if (/\[\d+\]/.test(passage.text)) throw new Unreadable('the text has a number in [brackets]');

  // A blank with no number is the second blank of the item before it.
  const found = everyMatch(passage.text, GAP).map(([, label]) => label ?? '___');
  const expected = key.items.flatMap(({ label, twoBlanks }) =>
    twoBlanks ? [label, '___'] : label,
  );
  if (found.join() !== expected.join()) {
    const gaps = found.join(', ') || 'none';
    throw new Unreadable(`the gaps should be ${expected.join(', ')}, but are ${gaps}`);
  }

  let gap = 0;
  const text = passage.text.replace(new RegExp(GAP, 'g'), (_, label) => `[${label ? ++gap : gap}]`);
  return {
    wording: { prompt: '', gap: key.items.indexOf(item) + 1 },
    passage: { ...passage, text },
  };
}
