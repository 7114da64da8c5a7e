import { run } from './run';
import { NO_PACK } from './web/export';

const env = { PAPERS_PACK: NO_PACK };

run('prettier', ['--check', '--log-level', 'warn', '.']);
run('eslint', ['--max-warnings', '0', '.']);
run('typescript', ['--noEmit']);
run('jest', [], env);
run('tsx', ['scripts/bank/cli.ts', 'check'], env);
run('tsx', ['scripts/test-e2e.ts']);
