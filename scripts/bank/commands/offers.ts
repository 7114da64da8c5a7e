import type { Solution } from '../solutions';
import { withoutKeys } from './blind';
import type { Command } from './command';
import { readSolutions } from './read-solutions';

/** The order is alphabetical, so that it does not tell which answers the solver thought right. */
export function forJudge(solutions: Solution[]): object[] {
  return solutions
    .filter((solution) => 'right' in solution)
    .map(({ item, right, wrong }) => ({
      ...withoutKeys({ items: [item] }),
      offers: [...new Set([...right, ...wrong])].sort((a, b) => a.localeCompare(b, 'en')),
    }));
}

export const offers: Command = (args) => ({
  lines: forJudge(readSolutions(args)).map((line) => JSON.stringify(line)),
});
