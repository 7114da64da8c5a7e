import { createRequire } from 'node:module';
import { readText } from '../read-text';
import { filesIn } from './read-bank';

export const SPELLING_FOLDER = 'content/spelling';

type Knows = (word: string) => boolean;

export interface Dictionaries {
  british: Knows;
  american: Knows;
  polish: Knows;
  /** The authors' own lists. */
  listed: Knows;
}

function readWordLists(): Set<string> {
  const lists = filesIn(SPELLING_FOLDER, '.txt').map((path) => readText(path).replace(/#.*/g, ''));
  return new Set(lists.join('\n').normalize().toLowerCase().split(/\s+/));
}

export async function loadDictionaries(): Promise<Dictionaries> {
  const cspell = await import('cspell-lib');
  const { resolve } = createRequire(`${process.cwd()}/`);
  const { dictionaryDefinitions } = cspell.mergeSettings(
    await cspell.getDefaultBundledSettingsAsync(),
    await cspell.readSettings(resolve('@cspell/dict-en-gb-mit/cspell-ext.json')),
    await cspell.readSettings(resolve('@cspell/dict-pl_pl/cspell-ext.json')),
  );
  const load = async (name: string): Promise<Knows> => {
    const dictionary = await cspell.getDictionary({ dictionaryDefinitions, dictionaries: [name] });
    // Ignoring case would also ignore Polish accents.
    return (word) => dictionary.has(word, { ignoreCase: false });
  };
  const listed = readWordLists();
  return {
    british: await load('en-gb'),
    american: await load('en_us'),
    polish: await load('pl-pl'),
    listed: (word) => listed.has(word.toLowerCase()),
  };
}
