import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { readChecked } from '../content/read-checked';
import { FileFault } from '../read-text';
import { flatten, type Flattened } from './flatten';
import { bankFileSchema } from './schema';

export const BANK_FOLDER = 'content/bank';

export interface Bank {
  files: (Flattened & { path: string })[];
  /** One entry for each file that could not be read. */
  faults: string[];
}

/** The files of one kind in a folder and below it. A file stands for itself. */
export function filesIn(folder: string, extension: string): string[] {
  if (statSync(folder).isFile()) return [folder];
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.toLowerCase().endsWith(extension))
    .sort()
    .map((name) => join(folder, name));
}

export function readBank(folder = BANK_FOLDER): Bank {
  const bank: Bank = { files: [], faults: [] };
  for (const path of filesIn(folder, '.json')) {
    try {
      bank.files.push({ path, ...flatten(readChecked(path, bankFileSchema)) });
    } catch (error) {
      if (!(error instanceof FileFault)) throw error;
      bank.faults.push(error.message);
    }
  }
  return bank;
}
