import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';

import { FileFault, readText } from '../read-text';
import type { PaperKey } from './catalogue';
import { draftOf, HOW_TO_CHECK, readDraftHead } from './draft';
import { cleanLines } from './parse/clean-lines';
import { TASK_HEADING } from './parse/find-task';
import { readBooklet, type BookletWording } from './parse/read-booklet';
import { pdfText } from './pdf-text';
import { recognise } from './recognise';

const MAX_FILE_MB = 30;
/** A booklet has about 15,000 characters. */
const MAX_TEXT_LENGTH = 200_000;

export interface Booklet extends BookletWording {
  path: string;
  paper: PaperKey;
  isChecked: boolean;
}

function checkSize(path: string): void {
  if (statSync(path).size > MAX_FILE_MB * 1024 * 1024) {
    throw new FileFault(`${path}: over ${MAX_FILE_MB} MB, too large for a booklet.`);
  }
}

export function readSmallText(path: string): string {
  checkSize(path);
  const text = readText(path);
  if (text.length > MAX_TEXT_LENGTH) throw new FileFault(`${path}: too long for one paper.`);
  return text;
}

function expectTasks(path: string, text: string): void {
  if (!cleanLines(text).some((line) => TASK_HEADING.test(line))) {
    throw new FileFault(
      `${path}: no tasks in it. Each starts with a line like "Zadanie 5. (0–4)".`,
    );
  }
}

/** Writes a PDF's text beside it, unless it is there already: the owner may have corrected it. */
export async function writeDraft(path: string, papers: PaperKey[]): Promise<void> {
  checkSize(path);
  const bytes = readFileSync(path);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const textPath = path.replace(/\.pdf$/i, '.txt');

  if (existsSync(textPath)) {
    const source = readDraftHead(readSmallText(textPath)).sha256;
    if (source === undefined || source === sha256) return;
  }
  const text = await pdfText(path, bytes);
  const { paper } = recognise({ path, text, sha256 }, papers);
  expectTasks(path, text);
  if (existsSync(textPath)) {
    throw new FileFault(`${path}: ${textPath} was read from another PDF. Delete it to read this.`);
  }
  writeFileSync(textPath, draftOf(text, sha256, paper), { flag: 'wx' });
}

function heldBack(paper: PaperKey, reason: string): BookletWording {
  const held = paper.tasks.flatMap(({ items }) => items.map(({ label }) => ({ label, reason })));
  return { wording: {}, passages: [], held, contradictions: 0 };
}

export function readBookletFile(path: string, papers: PaperKey[]): Booklet {
  const text = readSmallText(path);
  const { sha256, isVersionConfirmed, isChecked } = readDraftHead(text);
  const { paper, byNameAlone } = recognise({ path, text, sha256 }, papers);
  expectTasks(path, text);
  const booklet = { path, paper, isChecked };

  if (!isVersionConfirmed) {
    const reason = `the PDF is not one that the catalogue knows. If it is version ${paper.version}, write "Version confirmed: yes" at the top of the text file`;
    return { ...booklet, ...heldBack(paper, reason) };
  }
  // Only the catalogue knows which of a paper's items a PDF garbles.
  const isCatalogued = paper.bookletSha256 !== undefined;
  if (!isChecked && !isCatalogued) {
    return { ...booklet, ...heldBack(paper, HOW_TO_CHECK) };
  }

  const wording = readBooklet(text, paper, isChecked);
  if (isCatalogued && byNameAlone && wording.contradictions > 1) {
    throw new FileFault(`${path}: its tasks do not fit the key of ${paper.id}. Check its name.`);
  }
  return { ...booklet, ...wording };
}
