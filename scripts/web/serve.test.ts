import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const BIN = 'bin/exam-practice-trainer.mjs';
const root = mkdtempSync(join(tmpdir(), 'trainer-package-'));
const command = join(root, BIN);
let server;
let url;

beforeAll(async () => {
  for (const file of [BIN, 'scripts/web/serve.mjs']) cpSync(file, join(root, file));
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
  mkdirSync(join(root, 'dist-package'));
  writeFileSync(join(root, 'dist-package', 'index.html'), 'the app');
  server = spawn(process.execPath, [command, '--port', '0'], { cwd: tmpdir() });
  [url] = /http:\S+/.exec(String(await once(server.stdout, 'data')));
});

afterAll(() => {
  server.kill();
  rmSync(root, { recursive: true });
});

test('the packaged command serves its build on loopback, from any folder', async () => {
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/$/);
  expect(await (await fetch(url)).text()).toBe('the app');
  expect((await fetch(`${url}..%2f${BIN}`)).status).toBe(404);
});

test('a taken port, a bad port and an unknown option each get a plain message', () => {
  const refusal = (...args) =>
    spawnSync(process.execPath, [command, ...args], { encoding: 'utf8' });
  expect(refusal('--port', new URL(url).port)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('is in use'),
  });
  expect(refusal('--port', '99999').stderr).toContain('must be a number');
  expect(refusal('--host').stderr).toContain("Unknown option '--host'");
});
