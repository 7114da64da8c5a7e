import { defaultPackDir } from './papers/pack';
import { exportWeb } from './web/export';
import { serveCommand } from './web/serve.mjs';

void serveCommand('dist', () => exportWeb('dist', defaultPackDir()));
