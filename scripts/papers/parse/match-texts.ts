import type { PassageSection } from '@/types/content';

import type { ItemKey } from '../catalogue';
import { leadingLetter } from './options';
import { paragraphsOf } from './paragraphs';
import { expectOpening, takeCredit } from './passage';
import { itemLines, leadingLabel, quote, Unreadable } from './printed-task';
import type { PrintedTask, Reading } from './printed-task';
import { endsSentence, isCapitals, joinLines, startsLowercase, wordsOf } from './prose';

const MAX_HEADING_WORDS = 7;
const MIN_TEXT_WORDS = 15;
const MISPLACED = 'each letter must stand at the start of its own text';

function isHeading(line: string): boolean {
  return isCapitals(line) || (wordsOf(line).length <= MAX_HEADING_WORDS && !/[.,]/.test(line));
}

/** A heading in capitals, or an author's name. */
function isTitle(line = ''): boolean {
  return isCapitals(line) || /^\p{L}+$/u.test(line);
}

/** A letter printed beside the middle of its text leaves the text above it unfinished. */
function checkText(lines: string[]): void {
  expectOpening(lines);
  const last = lines.at(-1) ?? '';
  const isProse = wordsOf(last).length > MAX_HEADING_WORDS || /[.?!] /.test(last);
  const breaksOff = last.endsWith(',') || (isProse && /\s[\p{L}']+$/u.test(last));
  if (breaksOff) throw new Unreadable(`a text breaks off at ${quote(last)}; ${MISPLACED}`);
  if (wordsOf(lines.join(' ')).length < MIN_TEXT_WORDS) {
    throw new Unreadable('the file lacks one of its texts');
  }
}

function readTexts(lines: string[], letters = ''): { title?: string; sections: PassageSection[] } {
  const starts = lines.flatMap((line, index) => (leadingLetter(line) ? [index] : []));
  if (lines.map(leadingLetter).join('') !== letters) {
    throw new Unreadable(`the texts should be ${[...letters].join(', ')}; ${MISPLACED}`);
  }
  const [title, ...stray] = paragraphsOf(lines.slice(0, starts[0]));
  if (stray.length > 0 || (title && !isHeading(title))) throw new Unreadable(MISPLACED);

  const texts = starts.map((start, index) => {
    const [first = '', ...rest] = lines.slice(start, starts[index + 1]);
    const own = [first.slice(2).trim(), ...rest].filter(Boolean);
    checkText(own);
    return paragraphsOf(own);
  });
  // Unless the last text is signed in the same way, a title at a text's end is the next text's.
  const endsOnTitle = texts.map((own) => isTitle(own.at(-1)) && !endsSentence(own.at(-1) ?? ''));
  const isStranded = texts.slice(1).some(([first], at) => endsOnTitle[at] && !isTitle(first));
  if (isStranded && !endsOnTitle.at(-1)) throw new Unreadable(MISPLACED);

  const areTitled = texts.every(([first, ...rest]) => rest.length > 0 && isTitle(first));
  const sections = texts.map((paragraphs) =>
    areTitled
      ? { title: paragraphs[0], text: paragraphs.slice(1).join('\n') }
      : { text: paragraphs.join('\n') },
  );
  return { title, sections };
}

export function readMatchTexts(task: PrintedTask, item: ItemKey): Reading {
  const { credit, rest } = takeCredit(task.lines);
  const lines = rest.map((line) => line.replace(/^(?:Tekst )?([A-H])\.?$/, '$1.'));
  const questions = task.key.items.map(({ label }) => joinLines(itemLines(lines, label)));
  const unfinished = questions.find((question) => !endsSentence(question));
  if (unfinished !== undefined) throw new Unreadable(`a question breaks off: ${quote(unfinished)}`);

  // Questions in lower case finish an opening that is printed once, above them.
  const above = lines.slice(0, lines.findIndex(leadingLabel));
  const stem = questions.some(startsLowercase) ? (above.pop() ?? '') : undefined;
  if (stem !== undefined) {
    const isOpening = /^\p{Lu}/u.test(stem) && !/[.?!]$/.test(stem.replace(/\.\.\.$/, ''));
    if (!isOpening || !questions.every(startsLowercase)) {
      throw new Unreadable('its questions lack their opening words');
    }
  }

  const { title, sections } = readTexts(above, task.key.letters);
  const question = questions[task.key.items.indexOf(item)] ?? '';
  return {
    wording: {
      prompt: stem ? `${stem.replace(/\s?(:|…|\.\.\.)$/, '')} ${question}` : question,
      options: sections.map((section) => section.title ?? ''),
    },
    passage: { title, text: '', sections, credit },
  };
}
