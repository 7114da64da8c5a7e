import { test as base, expect } from '@playwright/test';
import { serve } from '../../scripts/web/serve.mjs';
import { TEST_BUILDS } from '../../scripts/web/test-builds';
import { storedValues } from './stored';

export { expect };

/** Noon in Warsaw on a Monday. Every test starts then, unless it says otherwise. */
export const NOON = '2027-03-08T12:00:00+01:00';

/**
 * `app.open()` starts the app, with `rows` as its stored tables. `test.use({ build: 'withPaper' })` picks
 * the build with imported wording. A request that leaves the app's origin is refused and fails the test,
 * unless the test has routed it itself.
 */
export const test = base.extend({
  build: ['plain', { option: true }],

  app: async ({ page, context, build }, provide) => {
    const { url, server } = await serve(TEST_BUILDS[build], 0);
    const strays = [];
    await context.route(
      (address) => !address.href.startsWith(url),
      (route) => {
        strays.push(route.request().url());
        return route.abort();
      },
    );
    const shown = () =>
      expect(page.getByTestId('home').or(page.getByTestId('trouble'))).toBeVisible();

    await provide({
      url,
      async open({ time = NOON, rows = {}, raw = {} } = {}) {
        await page.clock.install({ time: new Date(time) });
        await page.goto(`${url}metadata.json`);
        const values = { ...storedValues(rows), ...raw };
        await page.evaluate((all) => Object.assign(localStorage, all), values);
        await page.goto(url);
        await shown();
      },
      /** Closes and reopens the app, on a later clock if a time is given. */
      async restart(time) {
        if (time) await page.clock.setSystemTime(new Date(time));
        await page.reload();
        await shown();
      },
    });

    server.close();
    server.closeAllConnections();
    expect(strays).toEqual([]);
  },
});
