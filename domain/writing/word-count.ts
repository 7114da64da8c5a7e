import type { WritingTopic } from '@/types/content';
import { countWords } from '../matching/normalise';

export const MAX_ESSAY_LENGTH = 10_000;

/** Only emoticons with a letter or a digit need naming: a run of bare marks is no word anyway. */
const SIGNATURE_OR_EMOTICON =
  /^[("„“-]*(?:xyz|[:;=]['’]?-?[bcdopsx3]+|x-?d+|<\/?3+|[ot][._][ot])[^\p{L}\p{N}]*$/iu;

/** The exam's rule: words are counted by spaces, leaving out emoticons and the signature XYZ. */
export function countEssayWords(text: string): number {
  const chunks = text.split(/\s+/).filter((chunk) => !SIGNATURE_OR_EMOTICON.test(chunk));
  return countWords(chunks.join(' '));
}

export type WordRange = Pick<WritingTopic, 'minWords' | 'maxWords'>;

export function fitOf(words: number, range: WordRange): 'short' | 'within' | 'long' {
  if (words < range.minWords) return 'short';
  return words > range.maxWords ? 'long' : 'within';
}
