import { normalise } from '@/domain/matching/normalise';
import { GAP } from './wording';

/** An answer in its place in the prompt. A punctuation mark is a token of its own. */
export interface FilledGap {
  tokens: string[];
  /** The answer is `tokens.slice(start, end)`. */
  start: number;
  end: number;
}

const TOKEN = /[\p{L}\p{N}\p{Sc}'-]+|[^\s"]/gu;

function tokenise(text: string): string[] {
  // The matcher's normal form drops final punctuation, which the added word shields.
  return (normalise(`${text} end`).match(TOKEN) ?? []).slice(0, -1);
}

export function fillGap(prompt: string, answer: string): FilledGap {
  const [before = [], after = []] = prompt.split(GAP).map(tokenise);
  const own = tokenise(normalise(answer));
  const start = before.length;
  return { tokens: [...before, ...own, ...after], start, end: start + own.length };
}

export function isWord(token = ''): boolean {
  return /[\p{L}\p{N}]/u.test(token);
}

/** The positions of the answer's own tokens. */
export function answerPositions({ start, end }: FilledGap): number[] {
  return Array.from({ length: end - start }, (_, offset) => start + offset);
}

/** The answer with `count` tokens, from the one at `at`, written another way. */
export function rewrite(gap: FilledGap, at: number, count: number, text: string): string {
  return [...gap.tokens.slice(gap.start, at), text, ...gap.tokens.slice(at + count, gap.end)]
    .join(' ')
    .replace(/ (?=[.,;:!?])/g, '');
}

/** "Isn't there…?", "Why don't…?" or a question tag: the subject comes next, so n't cannot be "not". */
export function opensQuestion({ tokens }: FilledGap, at: number): boolean {
  const previous = tokens[at - 1];
  if (previous === 'why') return true;
  const opensClause =
    !isWord(previous) || (/^(and|but|so)$/.test(previous ?? '') && !isWord(tokens[at - 2]));
  const subjectFollows = /^(i|you|he|she|it|we|they|there)$/.test(tokens[at + 1] ?? '');
  return opensClause && (subjectFollows || tokens.slice(at).find((t) => !isWord(t)) === '?');
}
