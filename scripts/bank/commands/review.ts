import { writeFileSync } from 'node:fs';
import { loadContent } from '../../content/load-content';
import { reviewPage } from '../review-page';
import { readPath, UsageFault, type Command } from './command';

export const review: Command = (args) => {
  const path = readPath(args) ?? 'bank-review.html';
  // Someone who takes the argument for the file to review must not lose that file.
  if (!/\.html?$/i.test(path)) throw new UsageFault('Name the page to write, ending in .html.');
  const { exercises, passages } = loadContent();
  // An official item without our explanation has nothing of ours to check.
  const items = exercises.filter((item) => item.explanation);
  writeFileSync(path, reviewPage(items, passages));
  return { lines: [`Wrote ${items.length} items to ${path}.`] };
};
