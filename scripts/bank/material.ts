import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type {
  Exercise,
  Flashcard,
  MockPaper,
  Passage,
  RuleCard,
  Skill,
  Theme,
  WritingTopic,
} from '@/types/content';
import { loadOfficialContent } from '../papers/official-content';
import { FileFault } from '../read-text';
import { loadDictionaries, type Dictionaries } from './dictionaries';
import { BANK_FOLDER, readBank } from './read-bank';
import { FLASHCARDS_FOLDER, readFlashcards } from './read-flashcards';
import { MOCK_PAPERS_FILE, readMockPapers } from './read-mock-papers';
import { readRuleCards, readSkills, readThemes, RULE_CARDS_FILE } from './read-syllabus';
import { readTopics, TOPICS_FILE } from './read-topics';
import { NOTHING_RELEASED, readReleased, RELEASED_FILE, type Released } from './released';

export type Filed<T> = T & { path: string };

/** Everything that the rules look at. */
export interface Material {
  /** The whole bank was read, so whatever it lacks is really missing. */
  isWhole: boolean;
  items: Filed<Exercise>[];
  passages: Filed<Passage>[];
  officialItems: Filed<Exercise>[];
  flashcards: Filed<Flashcard>[];
  topics: Filed<WritingTopic>[];
  mockPapers: Filed<MockPaper>[];
  ruleCards: RuleCard[];
  skills: Skill[];
  themes: Theme[];
  released: Released;
  dictionaries: Dictionaries;
}

const OFFICIAL_FOLDER = 'content/official';

/** Each is filed under its paper's notes, because that is where our own words about it are. */
function readOfficialItems(): Filed<Exercise>[] {
  return loadOfficialContent().exercises.map((item) => ({
    ...item,
    path: join(OFFICIAL_FOLDER, 'notes', `${item.place?.paperId}.json`),
  }));
}

/** Reads all the content, or only the items of one folder. An unreadable file stops nothing else. */
export async function readMaterial(
  folder = BANK_FOLDER,
): Promise<{ material: Material; unreadable: string[] }> {
  const { files, faults: unreadable } = readBank(folder);
  const isBank = resolve(folder) === resolve(BANK_FOLDER);

  function attempt<T>(path: string, read: () => T): T | undefined {
    if (!existsSync(path)) return undefined;
    try {
      return read();
    } catch (error) {
      if (!(error instanceof FileFault)) throw error;
      unreadable.push(error.message);
      return undefined;
    }
  }

  const besideBank: typeof attempt = (path, read) => (isBank ? attempt(path, read) : undefined);

  const material: Material = {
    items: files.flatMap(({ path, exercises }) => exercises.map((item) => ({ ...item, path }))),
    passages: files.flatMap(({ path, passages }) => passages.map((text) => ({ ...text, path }))),
    officialItems: besideBank(OFFICIAL_FOLDER, readOfficialItems) ?? [],
    flashcards: (besideBank(FLASHCARDS_FOLDER, readFlashcards) ?? []).map((card) => ({
      ...card,
      path: join(FLASHCARDS_FOLDER, `${card.categoryId}.json`),
    })),
    topics: (besideBank(TOPICS_FILE, readTopics) ?? []).map((topic) => ({
      ...topic,
      path: TOPICS_FILE,
    })),
    mockPapers: (besideBank(MOCK_PAPERS_FILE, readMockPapers) ?? []).map((paper) => ({
      ...paper,
      path: MOCK_PAPERS_FILE,
    })),
    ruleCards: besideBank(RULE_CARDS_FILE, readRuleCards) ?? [],
    released: attempt(RELEASED_FILE, readReleased) ?? NOTHING_RELEASED,
    skills: readSkills(),
    themes: readThemes(),
    dictionaries: await loadDictionaries(),
    isWhole: isBank && unreadable.length === 0,
  };
  return { material, unreadable };
}
