import {
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { FileFault, readJson } from '../read-text';
import { paperKeySchema } from './catalogue';
import { userPath } from '../user-path';

const SUFFIX = '.pack.json';

const packedPaperSchema = z.object({
  paperId: z.string(),
  /** Only for a paper that the catalogue lacks. */
  key: paperKeySchema.optional(),
  /** By item label. */
  wording: z.record(
    z.string(),
    z.object({
      prompt: z.string(),
      options: z.array(z.string()).optional(),
      cue: z.string().optional(),
      sourceSentence: z.string().optional(),
      passageId: z.string().optional(),
      gap: z.number().optional(),
    }),
  ),
  passages: z.array(
    z.object({
      id: z.string(),
      title: z.string().optional(),
      text: z.string(),
      sections: z.array(z.object({ title: z.string().optional(), text: z.string() })).optional(),
      credit: z.string().optional(),
    }),
  ),
});

export type PackedPaper = z.infer<typeof packedPaperSchema>;

export function defaultPackDir(): string {
  const named = process.env.PAPERS_PACK;
  return named ? userPath(named) : join(__dirname, '..', '..', 'papers-pack');
}

function packFiles(packDir: string): string[] {
  const names = existsSync(packDir) ? readdirSync(packDir).sort() : [];
  return names.filter((name) => name.endsWith(SUFFIX)).map((name) => join(packDir, name));
}

export function readPack(packDir: string): PackedPaper[] {
  return packFiles(packDir).map((file) => {
    try {
      return packedPaperSchema.parse(readJson(file));
    } catch (cause) {
      throw new FileFault(`${file} is damaged. Run "npm run papers -- --clear" and import again.`, {
        cause,
      });
    }
  });
}

/** Each paper has its own file, so importing one never touches another. */
export function writePackedPaper(packDir: string, paper: PackedPaper): void {
  const file = join(packDir, paper.paperId + SUFFIX);
  mkdirSync(packDir, { recursive: true });
  writeFileSync(`${file}.tmp`, `${JSON.stringify(paper, null, 2)}\n`);
  renameSync(`${file}.tmp`, file);
}

/** Removes the pack's own files only, since PAPERS_PACK may name any folder. Returns how many. */
export function clearPack(packDir: string): number {
  const files = packFiles(packDir);
  files.forEach((file) => rmSync(file));
  if (files.length > 0 && readdirSync(packDir).length === 0) rmdirSync(packDir);
  return files.length;
}
