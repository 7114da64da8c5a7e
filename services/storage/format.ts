import type { Attempt, RowChanges, XpEvent } from '@/domain/change';
import { isObject, listOf, oneOf, optional, shape, tableOf } from '@/domain/rows/shape';
import { ROW_CHECKS, type TableName } from '@/domain/rows/tables';

/** docs/storage.md describes this format. A change to it needs a new number and a migration. */
export const FORMAT_VERSION = 1;

/** The part of AsyncStorage that is used. Only a write to a single key is taken to be atomic. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type AttemptRow = [
  createdAt: number,
  id: string,
  exerciseId: string,
  answer: string,
  correct: 0 | 1,
  mode: Attempt['mode'],
];
export type XpEventRow = [createdAt: number, id: string, amount: number, reason: XpEvent['reason']];

export const LOGS = ['attempts', 'xpEvents'] as const;

/** The changes that the tables and pages do not hold yet. Writing it is what saves a change. */
export interface Journal {
  rows: RowChanges;
  attempts: AttemptRow[];
  xpEvents: XpEventRow[];
  /** A reset has begun, so whatever else is still stored no longer counts. */
  reset?: true;
}

export const EMPTY_JOURNAL: Journal = { rows: {}, attempts: [], xpEvents: [] };

export const isJournal = shape<Journal>({
  rows: (rows) =>
    isObject(rows) &&
    Object.entries(rows).every(
      ([name, table]) =>
        name in ROW_CHECKS &&
        tableOf((row) => row === null || ROW_CHECKS[name as TableName](row))(table),
    ),
  attempts: listOf(Array.isArray),
  xpEvents: listOf(Array.isArray),
  reset: optional(oneOf(true)),
});

export const KEY_PREFIX = 'trainer:';

export const KEYS = {
  format: `${KEY_PREFIX}format`,
  journal: `${KEY_PREFIX}journal`,
  table: (name: TableName): string => `${KEY_PREFIX}table:${name}`,
  /** Named after its first row, so writing a page again can only replace it with a longer self. */
  page: (log: (typeof LOGS)[number], [createdAt, id]: AttemptRow | XpEventRow): string =>
    `${KEY_PREFIX}${log}:${createdAt}:${id}`,
  part: (key: string, name: string): string => `${key}:part:${name}`,
  backup: (key: string, at: number): string => `${key}:damaged:${at}`,
};

/**
 * iOS keeps a value of up to 1,024 characters in a manifest and a longer one in a file. When a value
 * shrinks it deletes the file before it writes the manifest, and a kill in between loses both. Padding
 * keeps every value in a file.
 */
export function encode(value: unknown): string {
  return JSON.stringify(value).padEnd(1025);
}
