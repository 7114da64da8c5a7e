import { run } from './run';
import { ensureChromium } from './web/chromium';
import { exportTestBuilds } from './web/test-builds';

ensureChromium();
exportTestBuilds();
run('@playwright/test', ['test', ...process.argv.slice(2)]);
