import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readChecked } from '../content/read-checked';
import { FileFault } from '../read-text';
import { flatten, type Flattened } from './flatten';
import { bankFileSchema } from './schema';

export interface Bank {
  files: (Flattened & { path: string })[];
  /** One entry for each file that could not be read. */
  faults: string[];
}

export function readBank(folder = 'content/bank'): Bank {
  const bank: Bank = { files: [], faults: [] };
  const names = readdirSync(folder, { recursive: true, encoding: 'utf8' });
  for (const name of names.filter((candidate) => /\.json$/i.test(candidate)).sort()) {
    const path = join(folder, name);
    try {
      bank.files.push({ path, ...flatten(readChecked(path, bankFileSchema)) });
    } catch (error) {
      if (!(error instanceof FileFault)) throw error;
      bank.faults.push(error.message);
    }
  }
  return bank;
}
