import { FileFault } from '../read-text';
import { paperKeySchema, type PaperKey, type TaskKey } from './catalogue';
import { KeyFault, readItemLine, readTaskLine } from './key-task';
import { tidyTypography } from './parse/clean-lines';
import { paperIdIn } from './recognise';

export const KEY_FILE = /\.key\.txt$/i;

const ADDRESS = { shape: /^https:\/\/\S+$/, example: 'an address that starts with https://' };
const FACTS: Record<string, { shape: RegExp; example: string }> = {
  version: { shape: /^[XY]$/, example: 'X or Y' },
  code: { shape: /^OJAP-100-\d{4}$/, example: 'like OJAP-100-2412' },
  page: ADDRESS,
  booklet: ADDRESS,
  recording: ADDRESS,
};

const FACT_LINE = /^(version|code|page|booklet|recording) ?: ?(.*)$/i;
const TASK_LINE = /^(?:Task|Zadanie) (\d+)\b[.,:;]? ?(.*)$/i;
const ITEM_LINE = /^(\d+\.\d+)[.:]?(?: (.*))?$/;

function countItems(lines: string[]): number {
  const next = lines.findIndex((line) => TASK_LINE.test(line));
  return lines.slice(0, next < 0 ? undefined : next).filter((line) => ITEM_LINE.test(line)).length;
}

function readLines(
  path: string,
  lines: string[],
): { facts: Map<string, string>; tasks: TaskKey[] } {
  const facts = new Map<string, string>();
  const tasks: TaskKey[] = [];

  const readLine = (line: string, index: number): void => {
    const [, name, value = ''] = FACT_LINE.exec(line) ?? [];
    const [, number, details = ''] = TASK_LINE.exec(line) ?? [];
    const [, label, answer = ''] = ITEM_LINE.exec(line) ?? [];
    const fact = name && FACTS[name.toLowerCase()];
    const task = tasks.at(-1);
    if (fact) {
      if (!fact.shape.test(value)) throw new KeyFault(`${name} must be ${fact.example}`);
      facts.set(name.toLowerCase(), value);
    } else if (number) {
      if (Number(number) <= (task?.number ?? 0)) throw new KeyFault('tasks must come in order');
      const itemCount = countItems(lines.slice(index + 1));
      tasks.push(readTaskLine(Number(number), details.replaceAll('–', '-'), itemCount));
    } else if (label && task) task.items.push(readItemLine(task, label, answer));
    else throw new KeyFault('expected a line like "Task 5, page 6" or, under one, "5.1 B"');
  };

  lines.forEach((line, index) => {
    try {
      if (line !== '' && !line.startsWith('#')) readLine(line, index);
    } catch (error) {
      if (!(error instanceof KeyFault)) throw error;
      throw new FileFault(`${path}:${index + 1}: ${error.message}.`);
    }
  });
  return { facts, tasks };
}

/** Reads the typed key of a paper that the catalogue lacks. docs/official-papers.md has the format. */
export function parseKeyFile(path: string, text: string, known: PaperKey[]): PaperKey {
  const id = paperIdIn(path);
  if (!id)
    throw new FileFault(`${path}: name it like 2024-trial.key.txt or 2025-additional.key.txt.`);

  const lines = text.split(/\r\n?|\n/).map((line) => tidyTypography(line).replaceAll('\t', ' '));
  const { facts, tasks } = readLines(path, lines);
  if (tasks.length === 0) throw new FileFault(`${path}: no tasks in it.`);
  const version = facts.get('version');
  if (!version) throw new FileFault(`${path}: say which version it is for, as in "Version: X".`);

  const form = facts.get('code');
  const taken = known.find((paper) => paper.id === id || (form && paper.form === form));
  if (taken) throw new FileFault(`${path}: ${taken.id} has a key already.`);

  const [year, session] = id.split('-');
  const remoteUrl = facts.get('recording');
  return paperKeySchema.parse({
    id,
    year: Number(year),
    session,
    form,
    version,
    pageUrl: facts.get('page'),
    bookletUrl: facts.get('booklet'),
    recording: remoteUrl && { remoteUrl },
    tasks,
  });
}
