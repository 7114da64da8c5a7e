import { randomUUID } from 'node:crypto';
import { settleReplies } from '../domain/answering';
import { applyRows } from '../domain/change';
import { EMPTY_TABLES } from '../domain/rows/tables';
import { KEY_PREFIX, KEYS } from '../services/storage/format';
import { readProgress } from '../services/storage/read';
import { ProgressWriter } from '../services/storage/writer';

/** The rule for one answer, outside any set. */
export function answering(
  id,
  outcome,
  { mode = 'practice', skill = 'passive', answer = 'typed' } = {},
) {
  return settleReplies([{ exercise: { id, skill }, answer, outcome }], mode, () => () => ({}));
}

/** Applies rules in memory, each as `[time, rule]`, and returns the tables. */
export function after(steps, tables = EMPTY_TABLES) {
  return steps.reduce(
    (current, [time, rule]) => applyRows(current, rule(current, new Date(time)).rows),
    tables,
  );
}

/** One run of the app over a store, without the React side. */
export async function startApp(store) {
  const stored = await readProgress(store);
  if (stored.status !== 'ready') throw new Error(`The store is ${stored.status}`);
  const writer = new ProgressWriter(store, stored, randomUUID);
  const app = {
    tables: stored.tables,
    apply(rule, time) {
      const change = rule(app.tables, new Date(time));
      app.tables = applyRows(app.tables, change.rows);
      writer.add(change, app.tables);
    },
    commit(rule, time) {
      app.apply(rule, time);
      return writer.flush();
    },
    reset() {
      app.tables = EMPTY_TABLES;
      writer.reset();
      return writer.flush();
    },
    flush: () => writer.flush(),
  };
  return app;
}

function readValue({ values }, key) {
  const value = JSON.parse(values.get(key) ?? '{}');
  return value.parts ? JSON.parse(value.parts.map((part) => values.get(part)).join('')) : value;
}

/** Every row of a log, read as docs/storage.md describes. */
export function readLog(store, log) {
  const journal = readValue(store, KEYS.journal);
  if (journal.reset) return [];
  const recent = journal[log] ?? [];
  const superseded = recent[0] && KEYS.page(log, recent[0]);
  const pages = [...store.values.keys()].filter(
    (key) =>
      key.startsWith(`${KEY_PREFIX}${log}:`) && key !== superseded && !key.includes(':part:'),
  );
  return [...pages.flatMap((key) => readValue(store, key)), ...recent];
}
