import type { PaperKey } from './catalogue';

export const HOW_TO_CHECK =
  'compare the text file with the booklet, then write "Text checked: yes" at its top';

/** What the head of a text file says of the text. A file with no such head is the owner's own. */
export interface DraftHead {
  /** Of the PDF that the text was read from. */
  sha256?: string;
  isVersionConfirmed: boolean;
  isChecked: boolean;
}

/** The editable text of a PDF, under a head that the owner answers. */
export function draftOf(text: string, sha256: string, paper: PaperKey): string {
  const isTrusted = sha256 === paper.bookletSha256;
  return [
    `# The text of ${paper.id}, as read from its PDF. It is never overwritten.`,
    `# Once you have seen that the booklet is version ${paper.version}, change "no" to "yes" here:`,
    `# Version confirmed: ${isTrusted ? 'yes' : 'no'}`,
    '# Once you have compared this text with the booklet and put it in reading order, here too:',
    '# Text checked: no',
    `# PDF: ${sha256}`,
    '',
    text,
    '',
  ].join('\n');
}

export function readDraftHead(text: string): DraftHead {
  const field = (name: string): string | undefined =>
    new RegExp(`^[ \\t#]*${name}:(.*)`, 'im').exec(text)?.[1]?.trim();
  const sha256 = /^[\da-f]{64}$/.exec(field('PDF') ?? '')?.[0];
  const isYes = (name: string): boolean =>
    /^(yes|tak)$/i.test(field(name) ?? (sha256 ? '' : 'yes'));
  return {
    sha256,
    isVersionConfirmed: isYes('Version confirmed'),
    isChecked: isYes('Text checked'),
  };
}
