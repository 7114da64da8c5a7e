import type { ItemKey } from '../catalogue';
import { takeCredit } from './passage';
import { BLANK, everyMatch, itemLines, LABEL, leadingLabel, Unreadable } from './printed-task';
import type { PrintedTask, Reading } from './printed-task';
import { joinLines } from './prose';
import { readGap } from './sentences';

const SPEAKER = /^(?:(\p{Lu}\p{L}*(?: \p{L}+)?):|([XY])\.)(?:\s|$)/u;

interface Turn {
  speaker: string;
  words: string;
}

function turnsOf(lines: string[]): Turn[] {
  const turns: Turn[] = [];
  for (const line of lines) {
    const [printed = '', name, letter] = SPEAKER.exec(line) ?? [];
    const speaker = name ?? letter;
    const turn = turns.at(-1);
    if (speaker) turns.push({ speaker, words: line.slice(printed.length) });
    else if (turn) turn.words = joinLines([turn.words, line]);
    else throw new Unreadable('it names no speakers: start each speech bubble with "X:" or "Y:"');
  }
  return turns;
}

/** Where the dialogue with the gap in turn `gap` starts, the previous gap being in turn `before`. */
function dialogueStart(turns: Turn[], before: number, gap: number): number {
  const speakers = turns.map(({ speaker }) => speaker);
  const between = speakers.map((_, at) => at).filter((at) => at > Math.max(before, 1) && at <= gap);
  const clues = [
    (at: number): boolean => speakers[at] === speakers[at - 1],
    (at: number): boolean => speakers.indexOf(speakers[at] ?? '') === at,
    (at: number): boolean => speakers[at] === speakers[0] && at < turns.length - 1,
  ];
  const starts = clues.map((clue) => between.filter(clue)).find(({ length }) => length > 0) ?? [];
  const [start, other] = starts;
  if (start === undefined || other !== undefined) {
    throw new Unreadable(
      "it is unclear where a dialogue ends: put each item's number above its own",
    );
  }
  return start;
}

/** The turns of one item, when the numbers stand at the gaps and not above the dialogues. */
function turnsAround({ key, instruction, lines }: PrintedTask, item: ItemKey): Turn[] {
  const turns = turnsOf(lines);
  const labels = turns.map(({ words }) => everyMatch(words, LABEL).map(([, label]) => label));
  const gaps = key.items.map(({ label }) => labels.findIndex((own) => own.join() === label));
  if (gaps.some((gap, index) => gap <= (gaps[index - 1] ?? -1))) {
    throw new Unreadable('each gap must have its number, in order, in a turn of its own');
  }

  const index = key.items.indexOf(item);
  const [before, gap = 0, after] = [gaps[index - 1], gaps[index], gaps[index + 1]];
  // In one long conversation, an item shows all that is said between its neighbours' gaps.
  if (/^\S+ (poniższ\S+ )?(dialog|rozmowę)(?!\p{L})/u.test(instruction))
    return turns.slice((before ?? -1) + 1, after);
  return turns.slice(
    before === undefined ? 0 : dialogueStart(turns, before, gap),
    after === undefined ? undefined : dialogueStart(turns, gap, after),
  );
}

export function readDialogue(printed: PrintedTask, item: ItemKey): Reading {
  const task = { ...printed, lines: takeCredit(printed.lines).rest };
  const [first = ''] = task.lines;
  const isNumberedAbove = leadingLabel(first) && !BLANK.test(first.replace(/[XY]:.*/, ''));
  const turns = isNumberedAbove
    ? turnsOf(itemLines(task.lines, item.label))
    : turnsAround(task, item);
  if (turns.length < 2) throw new Unreadable('its dialogue has only one turn');

  const text = turns.map(({ speaker, words }) => `${speaker}: ${words}`).join('\n');
  return readGap(task, item, text.replace(new RegExp(`${LABEL.source}\\s*`), ''));
}
