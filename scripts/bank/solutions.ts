import { z } from 'zod';
import { letterAt } from '@/domain/letters';
import type { ChoiceExercise, Exercise, TypedExercise } from '@/types/content';
import { parseJsonLines } from './json-lines';

export interface ChoiceSolution {
  item: ChoiceExercise;
  defensible: string[];
}

export interface TypedSolution {
  item: TypedExercise;
  right: string[];
  wrong: string[];
}

export type Solution = ChoiceSolution | TypedSolution;

const list = z.array(z.string()).transform((entries) => [...new Set(entries)]);
const line = z.object({
  id: z.string(),
  defensible: list.optional(),
  right: list.optional(),
  wrong: list.default([]),
});

/** A solution, or the reason why the line is not one. */
function solution(written: z.infer<typeof line>, item?: Exercise): Solution | string {
  const { id, defensible, right, wrong } = written;
  if (!item) return `no item has the id ${id}`;
  if (item.kind === 'typed')
    return right ? { item, right, wrong } : `${id} is typed, so it needs "right"`;
  const letters = item.options.map((_, index) => letterAt(index));
  return defensible?.every((letter) => letters.includes(letter))
    ? { item, defensible }
    : `${id} needs "defensible", with letters from ${letters.join(', ')}`;
}

/** Reads a solver's JSON Lines. An item solved twice is refused, since it would skew the totals. */
export function parseSolutions(source: string, text: string, items: Exercise[]): Solution[] {
  const byId = new Map(items.map((item) => [item.id, item]));
  const seen = new Set<string>();
  const schema = line.transform((written, context) => {
    const { id } = written;
    const result = seen.has(id) ? `${id} is solved twice` : solution(written, byId.get(id));
    seen.add(id);
    if (typeof result !== 'string') return result;
    context.addIssue(result);
    return z.NEVER;
  });
  return parseJsonLines(source, text, schema);
}
