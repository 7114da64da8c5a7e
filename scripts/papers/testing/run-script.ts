import { spawnSync } from 'node:child_process';

import { ROOT } from './samples';

export function runScript(
  script: string,
  args: string[],
  env: Record<string, string> = {},
): { status: number | null; output: string } {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', `scripts/papers/${script}`, ...args],
    { cwd: ROOT, env: { ...process.env, ...env }, encoding: 'utf8' },
  );
  return { status, output: stdout + stderr };
}
