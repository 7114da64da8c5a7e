// Jest cannot load pdfjs, which is an ES module, so tests run this in a process of its own.
import { readFileSync } from 'node:fs';

import { pdfText } from '../pdf-text';

const [path = ''] = process.argv.slice(2);
void pdfText(path, readFileSync(path)).then(console.log);
