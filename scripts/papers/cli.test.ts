import { readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { importFolder } from './import-folder';
import { readPack } from './pack';
import { makePdf } from './testing/make-pdf';
import { runScript } from './testing/run-script';
import { BOOKLET, FIXTURES, folderWith, KEY } from './testing/samples';

const papers = (pack: string, ...args: string[]) =>
  runScript('cli.ts', args, { PAPERS_PACK: pack, INIT_CWD: join(FIXTURES, '..') });

async function importedPack() {
  const pack = folderWith();
  await importFolder(FIXTURES, pack);
  return pack;
}

it("imports a folder named from where the owner stands, and clears only the pack's files", () => {
  const pack = folderWith({ 'mine.json': '{}' });
  const { status, output } = papers(pack, 'papers');
  expect(status).toBe(0);
  expect(output).toMatch(/wording for 28 of 29 items.*\n {2}1\.1: its options are pictures/);
  expect(readPack(pack)).toHaveLength(1);

  expect(papers(pack, '--clear').status).toBe(0);
  expect(readdirSync(pack)).toEqual(['mine.json']);
});

it('says where to download each paper when the folder is empty', () => {
  const { output } = papers(folderWith(), folderWith());
  expect(output.match(/^20\d\d-main +OJAP-100-\d{4} +https:/gm)).toHaveLength(8);
});

it('refuses a missing folder and an unknown option', () => {
  expect(papers(folderWith(), 'nowhere')).toEqual({
    status: 1,
    output: expect.stringContaining('nowhere is not a folder'),
  });
  expect(papers(folderWith(), '--force').status).toBe(2);
});

it('takes a PDF through a draft to the same wording, and keeps corrections', async () => {
  const folder = folderWith({ '2099-trial.pdf': makePdf(BOOKLET), '2099-trial.key.txt': KEY });
  const draft = join(folder, '2099-trial.txt');
  const pack = folderWith();

  expect(papers(pack, folder).output).toMatch(/wording for 0 of 29[^]*Version confirmed: yes/);
  const corrected = readFileSync(draft, 'utf8').replace(/: no$/gm, ': yes');
  writeFileSync(draft, corrected);
  papers(pack, folder);
  expect(readPack(pack)).toEqual(readPack(await importedPack()));

  writeFileSync(join(folder, '2099-trial.pdf'), makePdf(`${BOOKLET}\nAnother print`));
  expect(papers(pack, folder).output).toMatch(/was read from another PDF/);
  expect(readFileSync(draft, 'utf8')).toBe(corrected);
});

it('names the cause for each bad file, and leaves the pack as it was', async () => {
  const pack = await importedPack();
  const before = readPack(pack);
  const files = {
    '2099-trial.key.txt': KEY,
    '2099-trial.pdf': makePdf(BOOKLET).slice(0, 900),
    'empty.pdf': '',
    'huge.pdf': '',
    'latin2.txt': Uint8Array.of(0x5a, 0xb3, 0x79),
    'maths.pdf': makePdf(`${BOOKLET}OMAP-100-9912`),
    'scan.pdf': makePdf(''),
  };
  const folder = folderWith(files);
  truncateSync(join(folder, 'huge.pdf'), 31 * 1024 * 1024);

  const { status, output } = papers(pack, folder);
  expect(status).toBe(1);
  expect(output).toMatch(/2099-trial.pdf: the PDF is damaged/);
  expect(output).toMatch(/empty.pdf: the PDF is damaged/);
  expect(output).toMatch(/huge.pdf: over 30 MB/);
  expect(output).toMatch(/latin2.txt: not UTF-8/);
  expect(output).toMatch(/maths.pdf: another exam/);
  expect(output).toMatch(/scan.pdf: a scan with no text/);
  expect(readPack(pack)).toEqual(before);
  expect(readdirSync(folder).sort()).toEqual(Object.keys(files));
});

it('uses the fuller of two files of one paper', async () => {
  const folder = folderWith({
    '2099-trial.key.txt': KEY,
    '2099-trial (part).txt': BOOKLET.slice(0, 2000),
    '2099-trial.txt': BOOKLET,
  });
  const [outcome] = (await importFolder(folder, folderWith())).papers;
  expect(outcome?.passedOver).toEqual([join(folder, '2099-trial (part).txt')]);
});
