import { rmSync } from 'node:fs';
import { exportWeb, NO_PACK } from './web/export';

const FOLDER = 'dist-package';

// Always afresh and without the owner's pack, since a package is handed to other people.
rmSync(FOLDER, { recursive: true, force: true });
exportWeb(FOLDER, NO_PACK);
