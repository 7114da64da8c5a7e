import { rmSync } from 'node:fs';
import { run } from '../run';
import { exportWeb, NO_PACK } from './export';

const TEST_PACK = 'dist-e2e/test-pack';

/** The app as it is cloned, and the app with the wording of a made-up paper imported. */
export const TEST_BUILDS = { plain: 'dist-e2e/plain', withPaper: 'dist-e2e/with-paper' };

export function exportTestBuilds(): void {
  rmSync(TEST_PACK, { recursive: true, force: true });
  const env = { PAPERS_PACK: TEST_PACK, INIT_CWD: process.cwd() };
  run('tsx', ['scripts/papers/cli.ts', 'e2e/fixtures/papers'], env);
  exportWeb(TEST_BUILDS.withPaper, TEST_PACK);
  exportWeb(TEST_BUILDS.plain, NO_PACK);
}
