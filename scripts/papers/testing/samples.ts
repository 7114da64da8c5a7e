/// <reference types="jest" />
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseKeyFile } from '../key-file';

export const ROOT = join(__dirname, '..', '..', '..');
export const FIXTURES = join(ROOT, 'e2e', 'fixtures', 'papers');
export const BOOKLET = readFileSync(join(FIXTURES, '2099-trial.txt'), 'utf8');
export const KEY = readFileSync(join(FIXTURES, '2099-trial.key.txt'), 'utf8');
export const PAPER = parseKeyFile('2099-trial.key.txt', KEY, []);

/** The board's own booklets may not be committed, so tests of them run only where they are at hand. */
export const OFFICIAL = join(ROOT, '..', 'shared', 'official');
export const describeOfficial = existsSync(OFFICIAL) ? describe : describe.skip;

const scratchFolders: string[] = [];
afterAll(() =>
  scratchFolders.forEach((folder) => rmSync(folder, { recursive: true, force: true })),
);

export function folderWith(files: Record<string, string | Uint8Array> = {}): string {
  const folder = mkdtempSync(join(tmpdir(), 'papers-'));
  scratchFolders.push(folder);
  Object.entries(files).forEach(([name, content]) => writeFileSync(join(folder, name), content));
  return folder;
}
