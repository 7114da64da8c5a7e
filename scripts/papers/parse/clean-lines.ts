import { FORM_CODE } from '../form-code';

const FOOTER_PARTS = new RegExp(`${FORM_CODE.source}|Strona \\d+ z \\d+`, 'g');

const FURNITURE = [
  /^PRZENIEŚ ROZWIĄZANI/i,
  /^(\S+ )?NA KARTĘ ODPOWIEDZI!?$/,
  /^Zadani[ae] .*(kolejn|następn)\p{L}+ stron/iu,
  /^(Więcej arkuszy|Pobrano z|Arkusz pobrano)/i,
  // Rules, ornaments and icons, but not the rest of a blank.
  /^(?!.*__)[^\p{L}\p{N}.,?!★]*$/u,
  // The grid that answers are written into.
  /^(\d{1,2}\.\d\.\s*){2,}$/,
];

const MAIL_HEADER = /^(From|To|Subject|Od|Do|Temat):/;

/** Evens out what differs between PDFs, editors and keyboards. A tab between columns is kept. */
export function tidyTypography(line: string): string {
  return line
    .normalize('NFC')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, (space) => (space.includes('\t') ? '\t' : ' '))
    .replace(/[‘’`´]/g, "'")
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/(?<=^|\s)-(?=\s|$)/g, '–')
    .trim();
}

function tidyLine(line: string): string {
  // Symbol fonts put bullets and icons in the private-use area.
  const plain = line
    .replace(/^\s*[\p{Co}●▪◦·](?=\s*[\p{L}\p{N}£$])/u, '• ')
    .replace(/\p{Co}/gu, '');
  return tidyTypography(tidyTypography(plain).replace(FOOTER_PARTS, '')).replace(
    /^(•|–|[A-H]\.|\d{1,2}\.(\d\.)?|\p{L}+:)\t/u,
    '$1 ',
  );
}

/** The booklet's lines, without blank ones, comments, footers and stamps. */
export function cleanLines(text: string): string[] {
  const lines = text
    .split(/\r\n|[\n\r\f\u2028\u2029]/)
    .map(tidyLine)
    .filter((line) => !/^#(\s|$)/.test(line) && !FURNITURE.some((pattern) => pattern.test(line)));
  // A drawn mail window has a counter on its attachment icon.
  return lines.filter((line, at) => !(/^\d$/.test(line) && MAIL_HEADER.test(lines[at + 1] ?? '')));
}
