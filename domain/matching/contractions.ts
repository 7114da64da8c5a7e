import { tidy } from './normalise';

const IRREGULAR = new Map([
  ["can't", 'cannot'],
  ["won't", 'will not'],
  ["shan't", 'shall not'],
]);

/** 's and 'd are absent because each has two readings. */
const ENDINGS = new Map([
  ["n't", 'not'],
  ["'ve", 'have'],
  ["'m", 'am'],
  ["'re", 'are'],
  ["'ll", 'will'],
]);

const CONTRACTION = /^([a-z]*?)(n't|'ve|'m|'re|'ll)$/i;
const SUBJECT_PRONOUN = /^(i|you|he|she|it|we|they)$/i;

function fullForm(word: string, before = '', after = ''): string | undefined {
  const [, stem = '', ending = ''] = CONTRACTION.exec(word) ?? [];
  const full = ENDINGS.get(ending.toLowerCase());
  if (!full || word.toLowerCase() === "ain't") return undefined;
  const opensQuestion = SUBJECT_PRONOUN.test(after) || before.toLowerCase() === 'why';
  if (full === 'not' && opensQuestion) return undefined;
  const irregular = IRREGULAR.get(word.toLowerCase());
  return irregular ? word.charAt(0) + irregular.slice(1) : `${stem} ${full}`.trim();
}

/** The answer itself, then each way of writing its contractions out in full. */
export function withFullForms(answer: string): string[] {
  const words = tidy(answer).split(' ');
  return words.reduce(
    (starts, word, index) => {
      const [, bare = word, mark = ''] = /^(.+?)([.,;:!?]*)$/.exec(word) ?? [];
      const full = fullForm(
        bare,
        words[index - 1],
        mark ? '' : words[index + 1]?.replace(/\W+$/, ''),
      );
      const forms = full ? [word, full + mark] : [word];
      return starts.flatMap((start) => forms.map((form) => `${start} ${form}`.trim()));
    },
    [''],
  );
}
