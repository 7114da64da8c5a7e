import { createHash } from 'node:crypto';
import { letterAt } from '@/domain/letters';
import type { Exercise } from '@/types/content';
import { loadContent } from '../../content/load-content';
import { groupByPassage, type Group } from '../exercise-groups';
import { wholeText } from '../shown';
import { readOptions, UsageFault, type Command } from './command';

/** Names each field that a solver may see, so that a new field cannot leak a key. */
function question(item: Exercise): Record<string, unknown> {
  const { id, gap } = item;
  const asked = { id, gap, prompt: item.prompt || undefined };
  if (item.kind === 'typed') {
    return {
      ...asked,
      sourceSentence: item.sourceSentence,
      cue: item.cue,
      maxWords: item.maxWords,
    };
  }
  if (item.form === 'match-texts') return asked;
  const options = Object.fromEntries(item.options.map((option, at) => [letterAt(at), option]));
  return { ...asked, options };
}

export function withoutKeys({ passage, items }: Group): object {
  const [first] = items;
  const { form } = first;
  if (!passage) return { form, ...question(first) };
  const text = wholeText(passage);
  if (form !== 'missing-sentences' && form !== 'word-bank') {
    return { form, text, items: items.map(question) };
  }
  const { options } = question(first);
  return { form, text, options, items: items.map(({ id, gap }) => ({ id, gap })) };
}

/** The same seed draws the same items, in the bank's order. */
export function drawSample(items: Exercise[], size: number, seed: string): Exercise[] {
  const lot = ({ id }: Exercise): string =>
    createHash('sha256').update(`${seed} ${id}`).digest('hex');
  const drawn = new Set(items.map(lot).sort().slice(0, size));
  return items.filter((item) => drawn.has(lot(item)));
}

export const blind: Command = (args) => {
  const value = { type: 'string' } as const;
  const { type, form, sample, seed } = readOptions(args, {
    type: value,
    form: value,
    sample: value,
    seed: value,
  });
  if ((sample ?? seed) !== undefined && !(seed && /^[1-9]\d*$/.test(sample ?? ''))) {
    throw new UsageFault('A sample needs a whole number and a seed: --sample 200 --seed 1');
  }
  const { exercises, passages } = loadContent();
  const chosen = exercises
    .filter((item) => item.source === 'original')
    .filter((item) => type === undefined || String(item.taskType) === type)
    .filter((item) => form === undefined || item.form === form);
  if (chosen.length === 0) throw new UsageFault('No original item has that type and form.');
  const items = seed ? drawSample(chosen, Number(sample), seed) : chosen;
  return {
    lines: groupByPassage(items, passages).map((group) => JSON.stringify(withoutKeys(group))),
  };
};
