import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { FileFault } from '../read-text';
import { readBookletFile, readSmallText, writeDraft, type Booklet } from './booklet-file';
import { loadCatalogue, type PaperKey } from './catalogue';
import { KEY_FILE, parseKeyFile } from './key-file';
import { readPack, writePackedPaper } from './pack';

export interface PaperOutcome {
  paper: PaperKey;
  /** Absent when a key file came without its booklet. */
  booklet?: Booklet;
  /** Other files of the same paper. */
  passedOver: string[];
  /** The files gave no wording, so the wording of an earlier import stays. */
  keptEarlier: boolean;
}

export interface ImportOutcome {
  papers: PaperOutcome[];
  /** A message for each file that was refused. */
  refusals: string[];
}

export function wordedCount(booklet?: Pick<Booklet, 'wording'>): number {
  return Object.keys(booklet?.wording ?? {}).length;
}

function filesIn(folder: string, pattern: RegExp): string[] {
  return readdirSync(folder)
    .filter((name) => pattern.test(name) && !name.startsWith('.'))
    .sort()
    .map((name) => join(folder, name))
    .filter((path) => statSync(path, { throwIfNoEntry: false })?.isFile());
}

/** The owner's checked text comes before a draft, and a booklet before its transcript. */
function bestFirst(a: Booklet, b: Booklet): number {
  const isOwn = (booklet: Booklet): number => Number(booklet.isChecked && wordedCount(booklet) > 0);
  return isOwn(b) - isOwn(a) || wordedCount(b) - wordedCount(a);
}

/** A file that is refused changes nothing in the pack, and does not stop the others. */
export async function importFolder(folder: string, packDir: string): Promise<ImportOutcome> {
  const earlier = readPack(packDir);
  const catalogue = loadCatalogue();
  const papers = [...catalogue];
  const booklets: Booklet[] = [];
  const refusals = new Set<string>();

  const forEach = async (paths: string[], read: (path: string) => unknown): Promise<void> => {
    for (const path of paths) {
      try {
        await read(path);
      } catch (error) {
        if (error instanceof FileFault) refusals.add(error.message);
        else if (error instanceof Error && 'syscall' in error) refusals.add(error.message);
        else throw error;
      }
    }
  };
  await forEach(filesIn(folder, KEY_FILE), (path) =>
    papers.push(parseKeyFile(path, readSmallText(path), papers)),
  );
  await forEach(filesIn(folder, /\.pdf$/i), (path) => writeDraft(path, papers));
  await forEach(filesIn(folder, /(?<!\.key)\.txt$/i), (path) =>
    booklets.push(readBookletFile(path, papers)),
  );

  const outcomes = papers.flatMap((paper) => {
    const [booklet, ...others] = booklets.filter((own) => own.paper === paper).sort(bestFirst);
    const key = catalogue.includes(paper) ? undefined : paper;
    if (!booklet && !key) return [];

    const hasWording = wordedCount(booklet) > 0;
    const hadWording = wordedCount(earlier.find(({ paperId }) => paperId === paper.id)) > 0;
    const keptEarlier = hadWording && !hasWording;
    if (hasWording || (key && !keptEarlier)) {
      const { wording = {}, passages = [] } = booklet ?? {};
      writePackedPaper(packDir, { paperId: paper.id, key, wording, passages });
    }
    return [{ paper, booklet, passedOver: others.map(({ path }) => path), keptEarlier }];
  });
  return { papers: outcomes, refusals: [...refusals] };
}
