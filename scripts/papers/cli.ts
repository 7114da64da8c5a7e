import { mkdirSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

import { FileFault } from '../read-text';
import { loadCatalogue } from './catalogue';
import { importFolder } from './import-folder';
import { userPath } from '../user-path';
import { clearPack, defaultPackDir } from './pack';
import { describeDownloads, describePack, describePaper } from './report';

const USAGE = `npm run papers                 import the booklets in papers/
npm run papers -- <folder>     import the booklets, PDF or text, in another folder
npm run papers -- --clear      remove all imported wording

docs/official-papers.md explains the rest.`;

async function importPapers(named?: string): Promise<number> {
  const folder = named === undefined ? resolve(__dirname, '..', '..', 'papers') : userPath(named);
  if (named === undefined) mkdirSync(folder, { recursive: true });
  if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
    throw new FileFault(`${folder} is not a folder. Name the folder that holds the booklets.`);
  }

  const packDir = defaultPackDir();
  const { papers, refusals } = await importFolder(folder, packDir);
  if (papers.length + refusals.length === 0) {
    console.log(describeDownloads(folder, loadCatalogue()));
    return 0;
  }
  papers.forEach((paper) => console.log(describePaper(paper)));
  refusals.forEach((refusal) => console.error(`Refused ${refusal}`));
  console.log(papers.length > 0 ? `\n${describePack(packDir)}` : 'The pack is unchanged.');
  return refusals.length > 0 ? 1 : 0;
}

async function run([argument, ...extra]: string[]): Promise<number> {
  if (argument === '--help' || argument === '-h') {
    console.log(USAGE);
    return 0;
  }
  if (argument === '--clear' && extra.length === 0) {
    const hadPack = clearPack(defaultPackDir()) > 0;
    console.log(
      hadPack ? 'Removed the pack. Build again to drop its wording.' : 'There is no pack.',
    );
    return 0;
  }
  if (argument?.startsWith('-') || extra.length > 0) {
    console.error(USAGE);
    return 2;
  }
  return importPapers(argument);
}

run(process.argv.slice(2)).then(
  (status) => (process.exitCode = status),
  (error: unknown) => {
    console.error(error instanceof FileFault ? error.message : error);
    process.exitCode = 1;
  },
);
