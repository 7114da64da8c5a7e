import { letterAt } from '@/domain/letters';
import { countWords } from '@/domain/matching/normalise';

import { CHOICE_FORMS, TYPED_FORMS, type ItemKey, type TaskKey } from './catalogue';

type Form = TaskKey['form'];

/** A fault in one line of a key file. */
export class KeyFault extends Error {}

const FORMS: readonly Form[] = [...CHOICE_FORMS, ...TYPED_FORMS];
const LISTENING = FORMS.filter((form) => form.startsWith('listening'));

/** The forms that each task can have. Where there is one, the key file need not name it. */
const TASK_FORMS: Record<number, readonly Form[]> = {
  1: LISTENING,
  2: LISTENING,
  3: LISTENING,
  4: LISTENING,
  5: ['situation'],
  6: ['dialogue-word', 'dialogue-open', 'dialogue-translation'],
  7: ['short-text'],
  8: ['missing-sentences'],
  9: ['match-texts'],
  10: ['polish-gaps'],
  11: ['word-bank'],
  12: ['cloze'],
  13: ['brackets', 'keyword', 'translation'],
};

function usualOptionCount(form: Form, items: number): number {
  if (form === 'word-bank') return 6;
  const hasOneSpare = ['listening-match', 'listening-reaction', 'missing-sentences'].includes(form);
  return hasOneSpare ? items + 1 : 3;
}

/** A task from the rest of its line, such as "page 16, keyword, 4 words". */
export function readTaskLine(number: number, details: string, itemCount: number): TaskKey {
  const forms = TASK_FORMS[number];
  if (!forms) throw new KeyFault('a key has tasks 1 to 13 only');
  if (itemCount === 0) throw new KeyFault(`task ${number} has no answers under it`);

  let form = forms.length === 1 ? forms[0] : undefined;
  let pages: number[] | undefined;
  let maxWords: number | undefined;
  let optionCount: number | undefined;
  for (const detail of details
    .toLowerCase()
    .split(/\s*[,;]\s*/)
    .filter(Boolean)) {
    const [, first, last] = /^pages? (\d{1,2})(?: ?- ?(\d{1,2}))?$/.exec(detail) ?? [];
    const [, count, unit] = /^([1-8]) (word|option)s?$/.exec(detail) ?? [];
    const named = forms.find((known) => known === detail);
    if (first) pages = [...new Set([first, last ?? first])].map(Number);
    else if (unit === 'word') maxWords = Number(count);
    else if (unit) optionCount = Number(count);
    else if (named) form = named;
    else {
      const known = `"page 7", "pages 8-9", "3 words", "4 options" or ${forms.join(', ')}`;
      throw new KeyFault(`"${detail}" is none of ${known}`);
    }
  }

  if (!pages) throw new KeyFault(`give the page, as in "Task ${number}, page 7"`);
  if (!form) throw new KeyFault(`name the task's form: ${forms.join(', ')}`);
  if (CHOICE_FORMS.some((choice) => choice === form)) {
    const length = optionCount ?? usualOptionCount(form, itemCount);
    const letters = Array.from({ length }, (_, index) => letterAt(index)).join('');
    return { number, form, pages, letters, items: [] };
  }
  if (!maxWords && !form.endsWith('-gaps')) throw new KeyFault('give the limit, as in "3 words"');
  return { number, form, pages, maxWords, items: [] };
}

/** The task's next item, from a line such as "6.1 how far / how close". */
export function readItemLine(task: TaskKey, label: string, printed: string): ItemKey {
  const expected = `${task.number}.${task.items.length + 1}`;
  if (label !== expected) throw new KeyFault(`expected item ${expected} here, not ${label}`);

  if (task.letters) {
    const letter = printed.toUpperCase().replace(/\.$/, '');
    if (![...task.letters].includes(letter)) {
      throw new KeyFault(`the answer to ${label} must be one of the letters ${task.letters}`);
    }
    return { label, answers: [letter] };
  }

  const [first = '', ...others] = printed
    .split(/\s*\/\s*/)
    .map((text) => text.replace(' + ', ' and '));
  for (const answer of [first, ...others]) {
    const words = countWords(answer);
    if (words === 0) throw new KeyFault(`an answer to ${label} is empty`);
    if (/[()]/.test(answer)) throw new KeyFault('write each answer in full, with no brackets');
    if (words > (task.maxWords ?? Infinity)) {
      throw new KeyFault(`"${answer}" is over the limit of ${task.maxWords} words`);
    }
  }
  return { label, answers: [first, ...others], twoBlanks: printed.includes(' + ') || undefined };
}
