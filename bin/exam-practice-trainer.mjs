#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { serveCommand } from '../scripts/web/serve.mjs';

await serveCommand(fileURLToPath(new URL('../dist-package', import.meta.url)));
