import { applyRows } from '@/domain/change';
import { number, tableOf, type Check } from '@/domain/rows/shape';
import { EMPTY_TABLES, ROW_CHECKS, TABLE_NAMES, type Tables } from '@/domain/rows/tables';
import {
  EMPTY_JOURNAL,
  FORMAT_VERSION,
  isJournal,
  KEYS,
  type Journal,
  type KeyValueStore,
} from './format';

export interface Stored {
  tables: Tables;
  journal: Journal;
}

export interface DamagedValue {
  key: string;
  raw: string;
}

export type Reading =
  | ({ status: 'ready' } & Stored)
  | { status: 'damaged'; damaged: DamagedValue[] }
  | { status: 'newer' };

function parse(raw: string): unknown {
  try {
    return JSON.parse(raw);
  } catch {
    return undefined;
  }
}

/** Reads the tables and the journal, never a page, and writes nothing. A failed read rejects. */
export async function readProgress(store: KeyValueStore): Promise<Reading> {
  const damaged: DamagedValue[] = [];
  async function read<T>(key: string, check: Check, absent: T): Promise<T> {
    const raw = await store.getItem(key);
    if (raw === null) return absent;
    const value = parse(raw);
    if (check(value)) return value as T;
    damaged.push({ key, raw });
    return absent;
  }

  if ((await read(KEYS.format, number, FORMAT_VERSION)) > FORMAT_VERSION) {
    return { status: 'newer' };
  }
  const journal = await read(KEYS.journal, isJournal, EMPTY_JOURNAL);
  if (journal.reset) return { status: 'ready', tables: EMPTY_TABLES, journal };

  const tables = await Promise.all(
    TABLE_NAMES.map(async (name) => [
      name,
      await read(KEYS.table(name), tableOf(ROW_CHECKS[name]), {}),
    ]),
  );
  if (damaged.length > 0) return { status: 'damaged', damaged };
  return { status: 'ready', tables: applyRows(Object.fromEntries(tables), journal.rows), journal };
}

/** Moves each damaged value under a backup key, so that the rest can be opened without it. */
export async function setAside(
  store: KeyValueStore,
  damaged: DamagedValue[],
  now: Date,
): Promise<void> {
  for (const { key, raw } of damaged) {
    await store.setItem(KEYS.backup(key, now.getTime()), raw);
    await store.removeItem(key);
  }
}
