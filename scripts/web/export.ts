import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { QUIET_EXPO, run } from '../run';

/** A folder that is never made, for builds that must not see the owner's imported wording. */
export const NO_PACK = 'dist-no-pack';

/** Top-level names that cannot change what is bundled. */
const UNBUNDLED =
  /^(\.|dist|node_modules$|android$|ios$|docs$|e2e$|test-|playwright|papers|bank-review)|\.(md|tgz)$/;

const UNBUNDLED_FOLDERS = [join('content', 'generated'), join('scripts', 'bench')];

function filesUnder(path: string): string[] {
  if (!existsSync(path) || UNBUNDLED_FOLDERS.includes(path)) return [];
  if (!statSync(path).isDirectory()) return /\.test\.tsx?$/.test(path) ? [] : [path];
  return readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(packFolder: string): string {
  const hash = createHash('sha256');
  const roots = [...readdirSync('.').filter((name) => !UNBUNDLED.test(name)), packFolder];
  for (const file of roots.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Exports the web build into `folder`, unless what is there was made from the same files. */
export function exportWeb(folder: string, packFolder: string): void {
  const stamp = join(folder, '.fingerprint');
  const wanted = fingerprint(packFolder);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  const args = ['export', '--platform', 'web', '--output-dir', folder];
  run('expo', args, { ...QUIET_EXPO, CI: '1', PAPERS_PACK: resolve(packFolder) });
  writeFileSync(stamp, wanted);
}
