import { tidy } from '@/domain/matching/normalise';
import { SPELLING_FOLDER, type Dictionaries } from '../dictionaries';
import { allProse, type Prose } from '../texts';
import { faultsIn, type Rule } from './rule';

/** Addresses, anything with a digit, and endings such as -ing or 've are not words. */
const NOT_WORDS =
  /\S+@\S+|\S*www\.\S+|\p{L}*\d[\p{L}\d]*|(?<!\p{L})(?:-\p{L}+|n't|'(?:ve|ll|re)\b)/gu;
const WORD = /\p{L}+(?:'\p{L}+)*/gu;

function wordsOf(texts: Prose['english'] = []): string[] {
  const words = tidy(texts.join('\n')).replace(NOT_WORDS, ' ').match(WORD) ?? [];
  return words.filter((word) => word.length > 1);
}

function isName(word: string): boolean {
  return /^\p{Lu}/u.test(word);
}

/** Polish declines names: Toma, Olivii, Mike'owi. */
function declines(word: string, name: string): boolean {
  const stem = name.replace(/'s$/, '').replace(/[aey]$/, '');
  return (
    word.startsWith(stem) &&
    /^[ey]?'?(a|u|i|y|e|ę|ą|o|ie|em|iem|owi|ego|emu|m)$/.test(word.slice(stem.length))
  );
}

function misspelt(prose: Prose, { british, american, polish, listed }: Dictionaries): string[] {
  const isEnglish = (word: string): boolean =>
    [word, word.replace(/'(s|ll|d)$/i, '')].some(
      (form) => british(form) || listed(form) || (isName(form) && (polish(form) || american(form))),
    );
  const [english, answers] = [wordsOf(prose.english), wordsOf(prose.answers)];
  const quotable = [...english, ...answers, ...wordsOf(prose.quotable)];
  const isQuoted = (word: string): boolean =>
    quotable.some(
      (other) =>
        other.toLowerCase() === word.toLowerCase() || (isName(other) && declines(word, other)),
    );
  return [
    ...english.filter((word) => !isEnglish(word)),
    ...answers.filter((word) => !isEnglish(word) && !american(word)),
    ...wordsOf(prose.polish).filter((word) => !polish(word) && !isEnglish(word) && !isQuoted(word)),
  ];
}

export const spelling: Rule = (material) =>
  faultsIn(allProse(material), (prose) =>
    misspelt(prose, material.dictionaries).map(
      (word) =>
        `unknown word "${word}"; if it is right, add it to a list of your own, ${SPELLING_FOLDER}/<author>.txt`,
    ),
  );
