const { execFileSync } = require('node:child_process');
const { join } = require('node:path');

/** Metro and Jest call this as they start, so neither ever sees stale content. */
module.exports = function compileContent() {
  execFileSync(process.execPath, [require.resolve('tsx/cli'), 'scripts/content/compile.ts'], {
    cwd: join(__dirname, '..'),
    stdio: 'inherit',
  });
};
