// npm runs `prepare` for `npm pack` and for an install from git, which both need the build. It also runs
// it for an install inside the checkout, which does not.
import { spawnSync } from 'node:child_process';
import { relative, resolve } from 'node:path';

const startedHere = relative('.', resolve(process.env.INIT_CWD ?? '.')) === '';
const packing = ['pack', 'publish'].includes(process.env.npm_command);

if (packing || !startedHere) {
  // Its output goes to stderr, because npm prints the package's name on stdout.
  const args = ['scripts/launch.mjs', 'scripts/build-package.ts'];
  process.exit(spawnSync(process.execPath, args, { stdio: ['ignore', 2, 2] }).status ?? 1);
}
