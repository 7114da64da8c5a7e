import { FORMAT_VERSION, KEYS } from '../../services/storage/format';
import { readProgress } from '../../services/storage/read';

/** The stored values of a learner with these tables. */
export function storedValues(rows) {
  const tables = Object.entries(rows).map(([name, table]) => [
    KEYS.table(name),
    JSON.stringify(table),
  ]);
  if (tables.length === 0) return {};
  return { [KEYS.format]: String(FORMAT_VERSION), ...Object.fromEntries(tables) };
}

/** The tables as the app would read them from the page's storage now. */
export async function storedTables(page) {
  const values = await page.evaluate(() => ({ ...localStorage }));
  return (await readProgress({ getItem: async (key) => values[key] ?? null })).tables;
}

/** Tables with an unfinished set, which Home offers to resume. A step is an id or a list of gaps. */
export function withSet(steps, more = {}) {
  const ids = steps.map((step) => [step].flat());
  const set = {
    steps: ids.map((step) => ({ ids: step, mode: 'practice' })),
    position: 0,
    seed: 1,
    drafts: { unused: 'begun' },
    results: {},
    touchedAt: 0,
  };
  return {
    sets: { 'task:13': { ...set, scope: { kind: 'task', taskType: 13, filter: {} } } },
    ...more,
  };
}

export const dueMistake = (more = {}) => ({
  state: 'open',
  streakCorrect: 0,
  dueDate: '2027-03-08',
  lastAnswer: '',
  ...more,
});

/** Having it already keeps the first answer's badge dialog out of a test's way. */
export const FIRST_BADGE = { badges: { firstExercise: { unlockedAt: 0 } } };
