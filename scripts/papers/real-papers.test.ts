import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { loadCatalogue, type PaperKey, type TaskKey } from './catalogue';
import { importFolder } from './import-folder';
import { loadOfficialContent } from './official-content';
import { readBooklet } from './parse/read-booklet';
import { runScript } from './testing/run-script';
import { describeOfficial, folderWith, OFFICIAL, PAPER } from './testing/samples';

const catalogue = loadCatalogue();
const textOf = ({ id }: PaperKey) => readFileSync(join(OFFICIAL, 'booklets', `${id}.txt`), 'utf8');
const words = (text: string) => text.match(/\p{L}+/gu)?.join(' ') ?? '';

describeOfficial("the board's booklets", () => {
  it('give wording to every explained item but those in speech bubbles', async () => {
    const pack = folderWith();
    expect((await importFolder(join(OFFICIAL, 'booklets'), pack)).refusals).toEqual([]);
    const { exercises } = loadOfficialContent(pack);

    const explained = exercises.filter(({ explanation }) => explanation);
    expect(explained.filter((e) => e.needsBooklet).map(({ id }) => id.slice(4))).toEqual([
      '2019-main-6.1',
      '2019-main-6.2',
      '2019-main-6.3',
      '2022-main-6.1',
      '2022-main-6.2',
    ]);
    const worded = exercises.filter(({ needsBooklet }) => !needsBooklet);
    expect(worded).toHaveLength(306);
    const unexplained = worded.filter((e) => e.taskType > 4 && e.taskType !== 10 && !e.explanation);
    expect(unexplained).toEqual([]);
  });

  it.each(catalogue)('$id comes out word for word, however it was saved', (paper) => {
    const text = textOf(paper);
    const booklet = readBooklet(text, paper, true);
    const source = words(text.replace(/^(OJAP|Na podstawie:|Źródło:).*/gm, ''));
    const texts = [
      ...booklet.passages.flatMap((own) => [own, ...(own.sections ?? [])]).map((own) => own.text),
      ...Object.values(booklet.wording).flatMap(({ options }) => options ?? []),
    ];
    expect(texts.filter((own) => !source.includes(words(own)))).toEqual([]);
    expect(texts.join('\n')).not.toMatch(/albo C|Uwaga|Zadanie|Strona/);

    const resaved = text.replace(/[–−]/g, '-').replaceAll('\n', '\r\n\r\n');
    expect(readBooklet(resaved, paper, true)).toEqual(booklet);
  });

  it('hold back a task whose letters stand in the middle of their texts', async () => {
    const [outcome] = (await importFolder(join(OFFICIAL, 'garbled'), folderWith())).papers;
    expect(outcome?.booklet?.wording).toEqual({});
    expect(outcome?.booklet?.held.find(({ label }) => label === '9.1')?.reason).toMatch(/letter/);
  });

  it('match the keys that the catalogue was made from', () => {
    for (const paper of catalogue) {
      const source = JSON.parse(readFileSync(join(OFFICIAL, 'keys', `${paper.id}.json`), 'utf8'));
      const expected = source.tasks
        .flatMap((task: { items: unknown[] }) => task.items)
        .map((item: Record<string, string>) => [
          item.label,
          (item.key ?? item.answers?.[0])?.replaceAll('’', "'"),
          (item.alsoAccepted?.length ?? 0) + (item.rejected?.length ?? 0),
        ]);
      const items = paper.tasks.flatMap((task) => task.items);
      expect(
        items.map(({ label, answers, alsoAccepted = [], rejected = [] }) => [
          label,
          answers[0],
          alsoAccepted.length + rejected.length,
        ]),
      ).toEqual(expected);
    }
  });
});

describeOfficial("the board's PDFs of other exams", () => {
  const task = (
    number: number,
    form: TaskKey['form'],
    letters: string,
    count: number,
  ): TaskKey => ({
    number,
    form,
    letters,
    pages: [1],
    items: Array.from({ length: count }, (_, at) => ({
      label: `${number}.${at + 1}`,
      answers: ['A'],
    })),
  });
  const tasks = [
    task(2, 'listening-match', 'ABCDEF', 5),
    task(3, 'listening-choice', 'ABC', 5),
    task(6, 'listening-choice', 'ABCD', 5),
    task(7, 'missing-sentences', 'ABCDE', 4),
  ];

  it.each(['MJAP-P0-100-2305', 'MJAP-P0-100-2306'])('%s gives its choice tasks whole', (name) => {
    const { output } = runScript('testing/print-pdf.ts', [join(OFFICIAL, 'pdf', `${name}.pdf`)]);
    expect(output).not.toContain('arkusze.pl');

    const { held, passages, wording } = readBooklet(output, { ...PAPER, tasks }, false);
    expect(held).toEqual([]);
    expect(passages).toEqual([
      {
        id: expect.any(String),
        title: expect.stringMatching(/^[A-Z ]+$/),
        text: expect.stringMatching(/^[A-Z][^]+\[1\][^]+\[2\][^]+\[3\][^]+\[4\][^]+[.!”]$/),
        credit: expect.stringMatching(/^Na podstawie: www\.\S+$/),
      },
    ]);
    expect(passages[0]?.text.split('\n')).toHaveLength(3);
    wording['7.1']?.options?.forEach((option) => expect(option).toMatch(/^[A-Z].{40,}\.$/));
  });

  it('are each refused as another exam', () => {
    const { status, output } = runScript('cli.ts', [join(OFFICIAL, 'pdf')], {
      PAPERS_PACK: folderWith(),
    });
    expect(status).toBe(1);
    expect(output.match(/\.pdf: another exam/g)).toHaveLength(3);
  });
});
