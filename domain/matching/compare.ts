import { diffArrays, diffChars } from 'diff';
import type { AnswerKey } from '@/types/content';
import { modelAnswers } from './match';
import { tidy } from './normalise';

export interface Piece {
  text: string;
  /** The other side lacks it. */
  differs: boolean;
}

export interface Comparison {
  /** The accepted answer nearest to what was typed. */
  closest: string;
  /** One list of pieces for each word. */
  typed: Piece[][];
  model: Piece[][];
  /** The right words in the right order, but misspelt. */
  spellingSlip: boolean;
}

type IsEnglishWord = (word: string) => boolean;

const GRAMMAR_ENDING = /(s'|'s|s|ed|d|en|n|ing|er|est|ly)$/;

function distance(a: string, b: string): number {
  const changes = diffChars(a, b, { ignoreCase: true });
  const count = (side: 'added' | 'removed'): number =>
    changes.reduce((sum, change) => sum + (change[side] ? change.count : 0), 0);
  return Math.max(count('added'), count('removed'));
}

function looksAlike(typed: string, model: string): boolean {
  return distance(typed, model) <= (model.length >= 6 ? 2 : 1);
}

/** "Plays" for "play" or "taked" for "taken" is a matter of grammar, though one letter is off. */
function differsInEnding(typed: string, model: string): boolean {
  const stems = (word: string): string[] => [word, word.replace(GRAMMAR_ENDING, '')];
  return stems(typed).some((stem) => stems(model).includes(stem));
}

function isSpellingSlip(typed: string[], model: string[], isWord: IsEnglishWord): boolean {
  if (typed.join('') === model.join('')) return true;
  return (
    typed.length === model.length &&
    model.every((right, index) => {
      const word = typed[index] ?? '';
      if (word === right || word === right.replace("n't", 'nt')) return true;
      return looksAlike(word, right) && !isWord(word) && !differsInEnding(word, right);
    })
  );
}

/** Marks the letters of `word` that its counterpart lacks, or all of it if the two are unlike. */
function markLetters(word: string, counterpart: string | undefined): Piece[] {
  if (!counterpart) return [{ text: word, differs: true }];
  return diffChars(counterpart, word, { ignoreCase: true })
    .filter((change) => !change.removed)
    .map((change) => ({ text: change.value, differs: change.added }));
}

function markWords(typed: string[], model: string[]): Pick<Comparison, 'typed' | 'model'> {
  const marked: Pick<Comparison, 'typed' | 'model'> = { typed: [], model: [] };
  const next = (words: string[], side: Piece[][], count = 0): string[] =>
    words.slice(side.length, side.length + count);
  const comparator = (a: string, b: string): boolean => a.toLowerCase() === b.toLowerCase();
  const changes = diffArrays(typed, model, { comparator });

  changes.forEach((change, index) => {
    if (!change.added && !change.removed) {
      const same = (text: string): Piece[] => [{ text, differs: false }];
      marked.typed.push(...next(typed, marked.typed, change.count).map(same));
      marked.model.push(...next(model, marked.model, change.count).map(same));
      return;
    }
    const neighbour = changes[change.removed ? index + 1 : index - 1];
    const replaced = neighbour && (neighbour.added || neighbour.removed) ? neighbour.value : [];
    for (const word of change.value) {
      const counterpart = replaced.find((other) =>
        change.removed ? looksAlike(word, other) : looksAlike(other, word),
      );
      marked[change.removed ? 'typed' : 'model'].push(markLetters(word, counterpart));
    }
  });
  return marked;
}

/** Shows how a wrong answer differs from the nearest right one, typography aside. */
export function compareWithKey(key: AnswerKey, answer: string, isWord: IsEnglishWord): Comparison {
  const typed = tidy(answer);
  const closest = modelAnswers(key).reduce((best, model) =>
    distance(typed, model) < distance(typed, best) ? model : best,
  );
  const lowerWords = (text: string): string[] => text.toLowerCase().split(' ');
  return {
    closest,
    ...markWords(typed.split(' '), closest.split(' ')),
    spellingSlip: isSpellingSlip(lowerWords(typed), lowerWords(closest), isWord),
  };
}
