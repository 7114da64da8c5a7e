import type { z } from 'zod';
import { FileFault } from '../read-text';

/** One value for each line that is not blank. The fault has a line for each bad one. */
export function parseJsonLines<T>(source: string, text: string, schema: z.ZodType<T>): T[] {
  const values: T[] = [];
  const faults: string[] = [];
  text.split(/\r\n?|\n/).forEach((line, index) => {
    if (line.trim() === '') return;
    const complain = (...parts: string[]): void => {
      faults.push([`${source}, line ${index + 1}`, ...parts].filter(Boolean).join(': '));
    };
    try {
      const result = schema.safeParse(JSON.parse(line));
      if (result.success) values.push(result.data);
      result.error?.issues.forEach((issue) => complain(issue.path.join(' '), issue.message));
    } catch (error) {
      if (!(error instanceof SyntaxError)) throw error;
      complain(`broken JSON (${error.message})`);
    }
  });
  if (faults.length > 0) throw new FileFault(faults.join('\n'));
  return values;
}
