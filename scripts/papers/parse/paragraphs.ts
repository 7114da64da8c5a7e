import { leadingLabel } from './printed-task';
import { endsSentence, isAddress, isCapitals, isPolish, joinLines, startsLowercase } from './prose';

/** No printed line is longer, so such a line is a paragraph that someone has already joined. */
const MAX_PRINTED_LINE = 120;
/** Letters differ in width, so a line this near to its widest neighbour counts as full. */
const FULL_LINE = 0.94;
const SHORT_LINE = 0.6;
const LONG_LINE = 75;
const NEIGHBOURS = 2;

const OWN_LINE = /^([•*–★]|\d{1,2}\. |\d{1,2}:\d\d \p{Lu}|\p{Lu}\p{L}*:(\s|$)|Tekst \d)/u;
const GREETING = /^(\S+ ){0,2}\S+,$/;
const HEADER = /^(Tekst \d\.?|(From|To|Subject|Od|Do|Temat):.*)$/;
const LINKING_WORD = / (a|an|the|of|to|for|in|on|at|by|from|with|and|or|than|is|are|w|z|na)$/;

/** Whether the next line's first word would not have fitted. The board never ends a line on "a". */
function isFull(lines: string[], index: number): boolean {
  const near = lines.slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 2);
  const isWrapped = near.some(
    (line, at) => at > 0 && startsLowercase(line) && !GREETING.test(near[at - 1] ?? ''),
  );
  const width = Math.max(...near.map(({ length }) => length));
  const [opening = ''] = /^(\S{1,2} |\d+\.\d\. )?\S{1,15}/.exec(lines[index + 1] ?? '') ?? [];
  const length = `${lines[index]} ${opening}`.length;
  return isWrapped && width <= MAX_PRINTED_LINE && length > width * FULL_LINE;
}

/** A name, a price or a date on a line of its own, which no sentence runs into. */
function isFragment(lines: string[], index: number): boolean {
  const [line = '', next = ''] = lines.slice(index, index + 2);
  const isShort = line.length < (lines[index - 1]?.length ?? 0) * SHORT_LINE;
  return isShort && !/[.?!…_]/.test(line) && !startsLowercase(next);
}

function runsOn(lines: string[], index: number): boolean {
  const [line = '', next = ''] = lines.slice(index, index + 2);
  if (/^[_.,?!]/.test(next)) return true;
  if (OWN_LINE.test(next) || HEADER.test(line)) return false;
  if (GREETING.test(line) && !startsLowercase(line)) return false;
  if (startsLowercase(next)) return !(endsSentence(line) && isAddress(next));
  if (isCapitals(line)) return isCapitals(next) && /^(OF|AT|FOR|AND|IN|TO) /.test(next);
  if (/\p{L}-$/u.test(line) || LINKING_WORD.test(line)) return true;
  if (isCapitals(next) || isFragment(lines, index + 1)) return false;
  // The Polish message may be a chat, whose speakers only a line's end keeps apart.
  if (endsSentence(line)) return !isPolish(next) && isFull(lines, index);
  const isLong = line.length >= LONG_LINE && line.length <= MAX_PRINTED_LINE;
  const opensOnGap = leadingLabel(next) !== undefined && !line.endsWith(':');
  return isLong || opensOnGap || /[,–]$/.test(line) || next.startsWith('(') || isFull(lines, index);
}

/** Joins wrapped lines, and keeps headings, list items, greetings and paragraphs apart. */
export function paragraphsOf(lines: string[]): string[] {
  const groups: string[][] = [];
  lines.forEach((line, index) => {
    if (index > 0 && runsOn(lines, index - 1)) groups.at(-1)?.push(line);
    else groups.push([line]);
  });
  return groups.map(joinLines);
}
