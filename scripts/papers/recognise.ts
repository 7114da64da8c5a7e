import { basename } from 'node:path';

import { FileFault } from '../read-text';
import type { PaperKey } from './catalogue';
import { FORM_CODE } from './form-code';
import { everyMatch } from './parse/printed-task';

const STANDARD_FORM = 'OJAP-100';

/** The paper that a name such as 2025-main.txt stands for. */
export function paperIdIn(path: string): string | undefined {
  return /^\d{4}-(main|additional|trial)(?![a-z])/.exec(basename(path).toLowerCase())?.[0];
}

export interface Recognised {
  paper: PaperKey;
  /** Nothing inside the file says which paper it is. */
  byNameAlone: boolean;
}

/** Tells which paper a booklet is: by its PDF's hash, else its form code, else the file's name. */
export function recognise(
  { path, text, sha256 }: { path: string; text: string; sha256?: string },
  papers: PaperKey[],
): Recognised {
  const refusal = (cause: string): FileFault => new FileFault(`${path}: ${cause}`);

  const codes = everyMatch(text, FORM_CODE);
  const own = codes.filter(([, form]) => form === STANDARD_FORM);
  if (codes[0] && own.length === 0) {
    throw refusal(`another exam (${codes[0][0]}), not the standard English ${STANDARD_FORM}.`);
  }
  const forms = [...new Set(own.flatMap(([, form, , date]) => (date ? `${form}-${date}` : [])))];
  if (forms.length > 1) throw refusal(`several papers in one file (${forms.join(', ')}).`);

  const [form] = forms;
  const marked =
    papers.find((paper) => sha256 && paper.bookletSha256 === sha256) ??
    papers.find((paper) => form && paper.form === form);
  const named = papers.find(({ id }) => id === paperIdIn(path));
  const paper = marked ?? (form && named?.form ? undefined : named);
  if (!paper) {
    const unknown = form ?? paperIdIn(path);
    throw refusal(
      unknown
        ? `the catalogue lacks ${unknown}. Add its key file: see docs/official-papers.md.`
        : 'another exam, or a booklet with no form code. If it is one, name it like 2025-main.',
    );
  }

  const versions = [...own, ...everyMatch(basename(path), FORM_CODE)].map((code) => code[2]);
  const other = versions.find((version) => version && version !== paper.version);
  if (other) throw refusal(`version ${other}, but the key is version ${paper.version}'s.`);
  return { paper, byNameAlone: !marked };
}
