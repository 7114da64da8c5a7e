import type { Rows, TableName, Tables } from './rows/tables';

export interface Attempt {
  exerciseId: string;
  answer: string;
  correct: boolean;
  mode: 'practice' | 'review' | 'exam';
  createdAt: number;
}

export interface XpEvent {
  amount: number;
  reason: 'practice' | 'review' | 'flashcard' | 'essay' | 'exam';
  createdAt: number;
}

/** New values of whole rows, where null deletes. Applying it twice is the same as once. */
export type RowChanges = { [Name in TableName]?: Record<string, Rows[Name] | null> };

/** What one action of the learner does. It is stored whole or not at all. */
export interface Change {
  rows?: RowChanges;
  attempts?: Attempt[];
  xpEvents?: XpEvent[];
}

export type Rule = (tables: Tables, now: Date) => Change;

export function changedTables(rows: RowChanges): TableName[] {
  return Object.keys(rows) as TableName[];
}

type Table = Record<string, unknown>;

/** `inOrder` and then the store apply the same rows, and a long table is slow to copy twice. */
const applied = new WeakMap<Table, { to: Table; gave: Table }>();

function applyTo(to: Table, changes: Table): Table {
  const earlier = applied.get(changes);
  if (earlier?.to === to) return earlier.gave;
  // Over a thousand rows copy more than twice as fast this way as by spreading.
  const gave: Table = Object.create(null);
  for (const id in to) gave[id] = to[id];
  for (const [id, row] of Object.entries(changes)) {
    if (row === null) delete gave[id];
    else gave[id] = row;
  }
  applied.set(changes, { to, gave });
  return gave;
}

export function applyRows(tables: Tables, rows: RowChanges = {}): Tables {
  const next: Record<TableName, object> = { ...tables };
  for (const name of changedTables(rows)) next[name] = applyTo(tables[name], rows[name] ?? {});
  return next as Tables;
}

export function mergeRows(earlier: RowChanges = {}, later: RowChanges = {}): RowChanges {
  const merged: Partial<Record<TableName, object>> = { ...earlier };
  for (const name of changedTables(later)) {
    merged[name] = earlier[name] ? { ...earlier[name], ...later[name] } : later[name];
  }
  return merged as RowChanges;
}

/** Makes one rule of several. Each sees the tables as the one before it left them. */
export function inOrder(...rules: Rule[]): Rule {
  return (tables, now) => {
    const whole: Required<Change> = { rows: {}, attempts: [], xpEvents: [] };
    let current = tables;
    let last: RowChanges | undefined;
    for (const rule of rules) {
      current = applyRows(current, last);
      const { rows, attempts = [], xpEvents = [] } = rule(current, now);
      last = rows;
      whole.rows = mergeRows(whole.rows, rows);
      whole.attempts.push(...attempts);
      whole.xpEvents.push(...xpEvents);
    }
    return whole;
  };
}
