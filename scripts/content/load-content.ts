import type { OfficialContent } from '@/types/content';
import { readBank } from '../bank/read-bank';
import { loadOfficialContent } from '../papers/official-content';
import { FileFault } from '../read-text';

/** Everything that a build bundles: the original bank, the catalogue and any imported wording. */
export function loadContent(): OfficialContent {
  const { files, faults } = readBank();
  if (faults.length > 0) throw new FileFault(faults.join('\n'));
  const official = loadOfficialContent();
  return {
    ...official,
    exercises: [...files.flatMap((file) => file.exercises), ...official.exercises],
    passages: [...files.flatMap((file) => file.passages), ...official.passages],
  };
}
