import { readFileSync } from 'node:fs';
import { parse, printParseErrorCode, type ParseError } from 'jsonc-parser';

/** A fault in a file that a person wrote. The message names the file and the cause. */
export class FileFault extends Error {}

/** Reads UTF-8, with or without a byte-order mark. */
export function readText(path: string): string {
  const bytes = readFileSync(path);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileFault(`${path}: not UTF-8 text. Save it again with the UTF-8 encoding.`);
  }
}

export function readJson(path: string): unknown {
  const text = readText(path);
  const errors: ParseError[] = [];
  const value: unknown = parse(text, errors, { disallowComments: true });
  const [first] = errors;
  if (!first) return value;
  const line = text.slice(0, first.offset).split(/\r\n?|\n/).length;
  throw new FileFault(`${path}:${line}: broken JSON (${printParseErrorCode(first.error)})`);
}
