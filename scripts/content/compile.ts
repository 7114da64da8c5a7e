import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { packEntries } from '@/content/entry-list';
import { readFlashcards } from '../bank/read-flashcards';
import { readMockPapers } from '../bank/read-mock-papers';
import { readRuleCards, readSkills, readThemes } from '../bank/read-syllabus';
import { readTopics } from '../bank/read-topics';
import { FileFault } from '../read-text';
import { entryOf, englishWordsOf } from './derive';
import { loadContent } from './load-content';

const FOLDER = 'content/generated';

function compile(): Record<string, unknown> {
  const { exercises, passages, papers, recordings } = loadContent();
  const flashcards = readFlashcards();
  return {
    entries: packEntries(exercises.map(entryOf)),
    exercises,
    passages,
    papers,
    recordings,
    words: englishWordsOf(exercises, passages).join(' '),
    skills: readSkills(),
    themes: readThemes(),
    'rule-cards': readRuleCards(),
    flashcards,
    'card-ids': flashcards.map((card) => card.id),
    topics: readTopics(),
    'mock-papers': readMockPapers(),
  };
}

try {
  mkdirSync(FOLDER, { recursive: true });
  for (const [name, value] of Object.entries(compile())) {
    const path = join(FOLDER, `${name}.json`);
    const json = JSON.stringify(value);
    // An untouched file keeps a running Metro from rebuilding.
    if (!existsSync(path) || readFileSync(path, 'utf8') !== json) writeFileSync(path, json);
  }
} catch (error) {
  if (!(error instanceof FileFault)) throw error;
  console.error(error.message);
  process.exit(1);
}
