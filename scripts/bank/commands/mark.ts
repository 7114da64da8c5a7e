import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { isAccepted } from '@/domain/matching/match';
import { FileFault } from '../../read-text';
import { parseJsonLines } from '../json-lines';
import { readOptions, type Command } from './command';

const SOURCE = 'Standard input';

const line = z.object({ answers: z.array(z.string()), typed: z.string() });

async function readInput(): Promise<string> {
  const bytes = await buffer(process.stdin);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new FileFault(`${SOURCE} is not UTF-8 text.`);
  }
}

export const mark: Command = async (args) => {
  readOptions(args, {});
  const cases = parseJsonLines(SOURCE, await readInput(), line);
  return { lines: cases.map(({ answers, typed }) => String(isAccepted({ answers }, typed))) };
};
