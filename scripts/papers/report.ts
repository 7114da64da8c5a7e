import { basename } from 'node:path';

import type { PaperKey } from './catalogue';
import { HOW_TO_CHECK } from './draft';
import { wordedCount, type PaperOutcome } from './import-folder';
import { loadOfficialContent } from './official-content';
import { NOT_CHECKED, type HeldItem } from './parse/read-booklet';

function heldLines(held: HeldItem[], total: number): string[] {
  const lines = [...new Set(held.map(({ reason }) => reason))].map((reason) => {
    const labels = held.filter((item) => item.reason === reason).map(({ label }) => label);
    return `  ${labels.length === total ? 'All items' : labels.join(', ')}: ${reason}`;
  });
  const awaitsCheck = held.some(({ reason }) => reason.endsWith(NOT_CHECKED));
  return awaitsCheck ? [...lines, `  To release the unchecked ones, ${HOW_TO_CHECK}.`] : lines;
}

export function describePaper({ paper, booklet, passedOver, keptEarlier }: PaperOutcome): string {
  const total = paper.tasks.flatMap(({ items }) => items).length;
  const source = booklet ? basename(booklet.path) : 'a key with no booklet';
  const held = booklet?.held ?? [];
  const summary = `${paper.id} (${source}): wording for ${wordedCount(booklet)} of ${total} items.`;
  return [
    held.length > 0 ? `${summary} Answer sheets:` : summary,
    ...heldLines(held, total),
    ...passedOver.map((path) => `  Not used: ${basename(path)}, which is the same paper.`),
    ...(keptEarlier ? ['  The pack keeps this paper as it was imported before.'] : []),
  ].join('\n');
}

export function describePack(packDir: string): string {
  const { exercises } = loadOfficialContent(packDir);
  const worded = exercises.filter(({ needsBooklet }) => !needsBooklet).length;
  return `The next build will have wording for ${worded} of ${exercises.length} official items.`;
}

export function describeDownloads(folder: string, catalogue: PaperKey[]): string {
  return [
    `There is no .pdf or .txt file in ${folder}.`,
    'Download the English booklets in version X into it, then run this command again:',
    '',
    ...catalogue.map(
      ({ id, form, bookletUrl, pageUrl }) => `${id}  ${form}  ${bookletUrl ?? pageUrl}`,
    ),
  ].join('\n');
}
