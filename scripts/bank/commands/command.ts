import { parseArgs, type ParseArgsConfig } from 'node:util';
import { userPath } from '../../user-path';

/** The command line makes no sense. */
export class UsageFault extends Error {}

export interface Outcome {
  /** For standard output. */
  lines: string[];
  failed?: boolean;
}

export type Command = (args: string[]) => Outcome | Promise<Outcome>;

type Options = NonNullable<ParseArgsConfig['options']>;
type Parsed<T extends Options> = ReturnType<
  typeof parseArgs<{ options: T; allowPositionals: true }>
>;

export function readOptions<T extends Options>(args: string[], options: T): Parsed<T>['values'] {
  try {
    return parseArgs({ args, options }).values as Parsed<T>['values'];
  } catch (error) {
    throw new UsageFault((error as Error).message);
  }
}

/** For a command that takes one path at most. */
export function readPath([typed, ...rest]: string[]): string | undefined {
  readOptions(typed?.startsWith('-') ? [typed] : rest, {});
  return typed === undefined ? undefined : userPath(typed);
}
