import { isAbsolute, relative, resolve } from 'node:path';

/** npm runs a script in the project's root, whichever folder the user typed the path in. */
export function userPath(typed: string): string {
  const path = resolve(process.env.INIT_CWD ?? '.', typed);
  const inProject = relative('.', path) || '.';
  return inProject.startsWith('..') || isAbsolute(inProject) ? path : inProject;
}
