import {
  findObstacle,
  goodAnswers,
  isAccepted,
  matchAnswer,
  modelAnswers,
} from '@/domain/matching/match';
import { normalise } from '@/domain/matching/normalise';
import skills from '@/content/skills.json';

import { loadCatalogue, loadNotes } from './catalogue';
import { importFolder } from './import-folder';
import { loadOfficialContent } from './official-content';
import { FIXTURES, folderWith } from './testing/samples';

const content = loadOfficialContent(folderWith());
const typed = content.exercises.filter((exercise) => exercise.kind === 'typed');
const byId = (id: string) => content.exercises.find((exercise) => exercise.id === id);

describe('with no pack', () => {
  it('has every item of the eight papers as an answer sheet', () => {
    const ids = content.exercises.map(({ id }) => id);
    expect(new Set(ids).size).toBe(370);
    expect(content.papers.flatMap(({ tasks }) => tasks.flatMap((t) => t.exerciseIds))).toEqual(ids);
    expect(content.exercises.every((e) => e.needsBooklet && e.prompt === '')).toBe(true);
    expect(content.passages).toEqual([]);
    expect(byId('cke-2025-main-8.1')).toMatchObject({
      source: 'exam',
      year: 2025,
      session: 'main',
      place: { paperId: '2025-main', label: '8.1', pages: [10] },
      options: ['', '', '', ''],
      answers: ['D'],
    });
  });

  it('gives a recording to the listening items of the six papers that have one', () => {
    expect(content.recordings).toHaveLength(6);
    for (const { taskType, year = 0, audioId } of content.exercises) {
      expect(audioId).toBe(taskType <= 4 && year >= 2021 ? `cke-${year}-main` : undefined);
    }
  });

  it('leaves only the listening gaps and task 10 to be marked by meaning', () => {
    for (const { taskType, byMeaning } of typed) {
      expect(Boolean(byMeaning)).toBe(taskType <= 4 || taskType === 10);
    }
    expect(typed.filter(({ twoBlanks }) => twoBlanks).map(({ id }) => id)).toEqual([
      'cke-2020-main-3.3',
      'cke-2021-main-3.2',
      'cke-2026-main-4.2',
    ]);
  });
});

describe('marking', () => {
  it.each(typed.map((key) => [key.id, key] as const))('%s follows its lists', (_, key) => {
    const good = goodAnswers(key);
    const accepted = [...good, ...(key.alsoAccepted ?? [])];
    const rejected = key.wrongAnswers?.map(({ answer }) => answer) ?? [];
    expect(accepted.filter((answer) => !isAccepted(key, answer))).toEqual([]);
    expect(rejected.filter((answer) => matchAnswer(key, answer).kind !== 'wrong')).toEqual([]);
    expect(good.filter((answer) => findObstacle(key, answer))).toEqual([]);
    expect(new Set(good.map(normalise)).size).toBe(good.length);
  });

  it("puts our variants after the board's key", () => {
    expect(byId('cke-2023-main-13.2')?.answers.slice(0, 2)).toEqual([
      "didn't close",
      'did not close',
    ]);
  });

  it('accepts a rare variant of an open gap without listing it in the verdict', () => {
    const key = typed.find(({ id }) => id === 'cke-2019-main-6.2');
    expect(matchAnswer(key, 'love that film')).toEqual({ kind: 'right' });
    expect(modelAnswers(key)).toEqual([
      'like it',
      'love it',
      'think so',
      'am enjoying it',
      'really like it',
      'enjoy it',
    ]);
  });
});

describe('our notes', () => {
  it('belong to real items, and add no answer where the board lists its own', () => {
    for (const paper of loadCatalogue()) {
      for (const [label, note] of Object.entries(loadNotes(paper.id))) {
        const exercise = byId(`cke-${paper.id}-${label}`);
        expect(exercise).toBeDefined();
        if (!note.variants && !note.rareVariants) continue;
        expect([exercise?.kind, paper.year < 2025]).toEqual(['typed', true]);
      }
    }
  });

  it('explain 194 items, each with a known skill and no option letter', () => {
    const explained = content.exercises.filter(({ explanation }) => explanation);
    expect(explained).toHaveLength(194);
    for (const { skill, explanation } of explained) {
      expect(skills.map(({ id }) => id)).toContain(skill);
      expect(explanation?.replace(/„.*?”/g, '')).not.toMatch(/ [B-F][ .,]/);
    }
  });
});

describe('with a pack', () => {
  it('adds a paper with its wording and leaves the catalogue as it was', async () => {
    const pack = folderWith();
    await importFolder(FIXTURES, pack);
    const { exercises, papers, passages } = loadOfficialContent(pack);

    expect(exercises.slice(0, 370)).toEqual(content.exercises);
    expect(papers.at(-1)).toMatchObject({ id: '2099-trial', year: 2099, session: 'trial' });
    const added = exercises.slice(370);
    expect(added.filter((e) => e.needsBooklet).map((e) => e.place?.label)).toEqual(['1.1']);
    expect(new Set(added.flatMap((e) => e.passageId ?? []))).toEqual(
      new Set(passages.map(({ id }) => id)),
    );
  });

  it('names a damaged pack file and the way out', () => {
    const pack = folderWith({ '2025-main.pack.json': '{"paperId":' });
    expect(() => loadOfficialContent(pack)).toThrow(/2025-main.pack.json is damaged.*--clear/);
  });
});
