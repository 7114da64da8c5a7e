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
import { LongValues, parse } from './parts';

export interface Stored {
  tables: Tables;
  journal: Journal;
  /** The keys whose values are stored in parts. */
  split?: string[];
}

export interface DamagedValue {
  key: string;
  raw: string;
}

export type Reading =
  | ({ status: 'ready' } & Stored)
  | { status: 'damaged'; damaged: DamagedValue[] }
  | { status: 'newer' };

/** Reads the tables and the journal, never a page, and writes nothing. A failed read rejects. */
export async function readProgress(store: KeyValueStore): Promise<Reading> {
  const values = new LongValues(store);
  const damaged: DamagedValue[] = [];
  async function read<T>(key: string, check: Check, absent: T): Promise<T> {
    const raw = await values.get(key);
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
  return {
    status: 'ready',
    tables: applyRows(Object.fromEntries(tables), journal.rows),
    journal,
    split: [...values.split],
  };
}

/** Moves each damaged value under a backup key, so that the rest can be opened without it. */
export async function setAside(
  store: KeyValueStore,
  damaged: DamagedValue[],
  now: Date,
): Promise<void> {
  for (const { key, raw } of damaged) {
    await new LongValues(store).set(KEYS.backup(key, now.getTime()), raw);
    await store.removeItem(key);
  }
}
