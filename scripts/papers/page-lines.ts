import { FORM_CODE } from './form-code';

/** A piece of text on a page. `y` is its baseline and grows downwards. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  fontSize: number;
}

// Each is a share of the font size.
const SAME_LINE = 0.55;
const WORD_SPACE = 0.15;
const COLUMN_SPACE = 2.5;

const STAMP_MIN_PAGES = 4;

function separator(before: TextRun | undefined, run: TextRun): string {
  if (!before) return '';
  const space = (run.x - before.x - before.width) / Math.max(before.fontSize, run.fontSize);
  if (space > COLUMN_SPACE) return '\t';
  return space > WORD_SPACE ? ' ' : '';
}

/** A page's lines, top to bottom. A tab marks where text stood side by side. */
export function pageLines(runs: TextRun[]): string[] {
  const rows: TextRun[][] = [];
  for (const run of runs.filter(({ text }) => text.trim()).sort((a, b) => a.y - b.y)) {
    const row = rows.at(-1);
    const top = row?.[0];
    if (top && run.y - top.y < SAME_LINE * Math.max(top.fontSize, run.fontSize)) row.push(run);
    else rows.push([run]);
  }
  return rows.map((row) =>
    row
      .sort((a, b) => a.x - b.x)
      .map((run, index) => separator(row[index - 1], run) + run.text)
      .join('')
      .replace(/ +/g, ' ')
      .trim(),
  );
}

/** Drops what a mirror has stamped on every page, whatever its wording. */
export function withoutStamps(pages: string[][]): string[][] {
  if (pages.length < STAMP_MIN_PAGES) return pages;
  const isStamp = (line: string): boolean => pages.every((page) => page.includes(line));
  return pages.map((page) => page.filter((line) => FORM_CODE.test(line) || !isStamp(line)));
}
