import { loadContent } from '../../content/load-content';
import { FileFault, readText } from '../../read-text';
import { parseSolutions, type Solution } from '../solutions';
import { readPath, UsageFault } from './command';

/** The solutions in the file that the command line names. */
export function readSolutions(args: string[]): Solution[] {
  const path = readPath(args);
  if (!path) throw new UsageFault("Name the solver's file.");
  const solutions = parseSolutions(path, readText(path), loadContent().exercises);
  if (solutions.length === 0) throw new FileFault(`${path} holds no solutions.`);
  return solutions;
}
