import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from './support/app';
import { inspect } from './support/inspect';
import { enlargeText } from './support/large-text';
import { tour as duel } from './tours/duel';
import { tour as exam } from './tours/exam';
import { tour as flashcards } from './tours/flashcards';
import { tour as listening } from './tours/listening';
import { tour as papers } from './tours/papers';
import { tour as practice } from './tours/practice';
import { tour as progress } from './tours/progress';
import { tour as settings } from './tours/settings';
import { tour as writing } from './tours/writing';

/** Each tour, and the routes at which it must stop. */
const TOURS = {
  practice: [practice, 'Home', 'Bank', 'Player', 'Summary', 'Mistakes'],
  exam: [exam, 'Exams', 'ExamRules', 'Exam', 'ExamResults'],
  papers: [papers, 'Papers', 'PaperSheet'],
  listening: [listening, 'Listening', 'Recording'],
  flashcards: [flashcards, 'Flashcards', 'CardSession'],
  writing: [writing, 'Writing', 'Essay'],
  duel: [duel, 'Duel'],
  progress: [progress, 'Progress'],
  settings: [settings, 'Settings', 'About'],
};

const PHONES = {
  'in English, light, at 320×568': {
    use: { locale: 'en-GB', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  },
  'in Polish, dark, with text at 200%': {
    use: { locale: 'pl-PL', colorScheme: 'dark' },
    textScale: 2,
  },
};

test('the tours between them stop at every screen', () => {
  const files = readdirSync('e2e/tours').map((file) => file.replace('.ts', ''));
  expect(Object.keys(TOURS).sort()).toEqual(files.sort());
  const source = readFileSync('navigation/later-screens.ts', 'utf8');
  const screens = ['Home', ...source.match(/(?<=^ +)\w+(?=: )/gm)];
  const toured = Object.values(TOURS).flatMap(([, ...routes]) => routes);
  expect(toured.sort()).toEqual(screens.sort());
});

for (const [phone, { use, textScale }] of Object.entries(PHONES)) {
  test.describe(phone, () => {
    test.use({ ...use, reducedMotion: 'reduce' });

    // The `app` fixture fails a test in which any request leaves the app's origin.
    for (const [name, [tour, ...routes]] of Object.entries(TOURS)) {
      test(`every ${name} screen is usable and private`, async ({ page, app }) => {
        test.slow();
        // The same items are dealt on every run.
        await page.addInitScript(() => {
          let state = 8;
          Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
          crypto.randomUUID = () => String(Math.random());
        });
        const found = [];
        const reached = [];
        page.on('pageerror', ({ message }) => found.push(`page error: ${message}`));
        const expectEnlarged = textScale && (await enlargeText(page, textScale));
        const visit = async (stop) => {
          const { route, faults } = await inspect(page);
          reached.push(route);
          found.push(...faults.map((fault) => `${stop}: ${fault}`));
        };
        await tour({ page, app, visit });
        await expectEnlarged?.();
        expect(found).toEqual([]);
        expect(reached).toEqual(expect.arrayContaining(routes));
      });
    }
  });
}
