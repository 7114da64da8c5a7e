import type { ExerciseWording, Passage } from '@/types/content';

import type { ItemKey, TaskKey } from '../catalogue';

/** A task's lines as the booklet prints them, beside what the key says of it. */
export interface PrintedTask {
  key: TaskKey;
  instruction: string;
  lines: string[];
}

export type PassageText = Omit<Passage, 'id'>;

export interface Reading {
  wording: Omit<ExerciseWording, 'passageId'>;
  passage?: PassageText;
}

export type ItemReader = (task: PrintedTask, item: ItemKey) => Reading;

/** The text does not have the shape that the key expects. The message tells the owner why. */
export class Unreadable extends Error {}

/** The text reads well but is not the one that the key was written for. */
export class KeyMismatch extends Unreadable {}

/** An item's number, such as "5.1.", but not a range or a date. */
export const LABEL = /(?<![\d.:£$€])(\d{1,2}\.\d)\.(?!\d| ?[-–] ?\d+\.\d)/;
export const BLANK = /_{2,}(?:\s+_{2,})*/;

export function everyMatch(text: string, pattern: RegExp): RegExpExecArray[] {
  return [...text.matchAll(new RegExp(pattern, 'g'))];
}

export function leadingLabel(line: string): string | undefined {
  const match = LABEL.exec(line);
  return match?.index === 0 ? match[1] : undefined;
}

/** Where an item starts. */
export function labelIndex(lines: string[], label: string): number {
  const starts = lines.flatMap((line, index) => (leadingLabel(line) === label ? [index] : []));
  const [start] = starts;
  if (start === undefined) throw new Unreadable(`no line starts with "${label}."`);
  if (starts.length > 1) throw new Unreadable(`more than one line starts with "${label}."`);
  return start;
}

/** An item's lines, without its label, up to the next label. */
export function itemLines(lines: string[], label: string): string[] {
  const [first = '', ...after] = lines.slice(labelIndex(lines, label));
  const end = after.findIndex(leadingLabel);
  const own = end < 0 ? after : after.slice(0, end);
  return [first.slice(label.length + 1).trim(), ...own].filter(Boolean);
}

export function quote(line: string): string {
  return `"${line.length > 40 ? `${line.slice(0, 40)}…` : line}"`;
}

export function expectNothing(lines: string[]): void {
  if (lines[0] !== undefined) throw new Unreadable(`unexpected line ${quote(lines[0])}`);
}
