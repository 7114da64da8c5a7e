import { changedTables, mergeRows, type Change } from '@/domain/change';
import { EMPTY_TABLES, type Tables } from '@/domain/rows/tables';
import {
  EMPTY_JOURNAL,
  encode,
  FORMAT_VERSION,
  KEY_PREFIX,
  KEYS,
  LOGS,
  type AttemptRow,
  type Journal,
  type KeyValueStore,
  type XpEventRow,
} from './format';
import { LongValues } from './parts';
import type { Stored } from './read';

/** About 50 answers. Past it, the journal is folded into the tables and a new page of each log. */
const FOLD_AT_LENGTH = 16_000;

function join(earlier: Journal, later: Journal): Journal {
  return {
    rows: mergeRows(earlier.rows, later.rows),
    attempts: [...earlier.attempts, ...later.attempts],
    xpEvents: [...earlier.xpEvents, ...later.xpEvents],
  };
}

/** Saves changes in order. It can only be made from what a successful read returned. */
export class ProgressWriter {
  private readonly values: LongValues;
  private tables: Tables;
  /** The journal as it is on disk. */
  private written: Journal;
  private unwritten: Journal | undefined;
  private resetWanted: boolean;
  private formatWritten = false;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    stored: Stored,
    private readonly newId: () => string,
  ) {
    this.values = new LongValues(store, stored.split);
    this.tables = stored.tables;
    this.written = stored.journal;
    this.resetWanted = stored.journal.reset === true;
  }

  /** `tables` is the state after the change. Nothing reaches the disk until `flush`. */
  add({ rows = {}, attempts = [], xpEvents = [] }: Change, tables: Tables): void {
    this.tables = tables;
    this.unwritten = join(this.unwritten ?? EMPTY_JOURNAL, {
      rows,
      attempts: attempts.map(({ createdAt, exerciseId, answer, correct, mode }): AttemptRow => {
        return [createdAt, this.newId(), exerciseId, answer, correct ? 1 : 0, mode];
      }),
      xpEvents: xpEvents.map(({ createdAt, amount, reason }): XpEventRow => {
        return [createdAt, this.newId(), amount, reason];
      }),
    });
  }

  reset(): void {
    this.tables = EMPTY_TABLES;
    this.unwritten = undefined;
    this.resetWanted = true;
  }

  /** Rejects if a write fails. Whatever it could not save is kept for the next call. */
  flush(): Promise<void> {
    const done = this.queue.then(() => this.writeAll());
    this.queue = done.catch(() => undefined);
    return done;
  }

  private async writeAll(): Promise<void> {
    while (this.resetWanted || this.unwritten) {
      if (this.resetWanted) await this.wipe();
      else if (!this.formatWritten) await this.writeFormat();
      else await this.writeJournal();
    }
  }

  private async writeFormat(): Promise<void> {
    await this.store.setItem(KEYS.format, String(FORMAT_VERSION));
    this.formatWritten = true;
  }

  private async writeJournal(): Promise<void> {
    const { tables, unwritten = EMPTY_JOURNAL } = this;
    const journal = join(this.written, unwritten);
    const value = encode(journal);
    this.unwritten = undefined;
    try {
      await this.values.set(KEYS.journal, value);
    } catch (error) {
      if (!this.resetWanted) this.unwritten = join(unwritten, this.unwritten ?? EMPTY_JOURNAL);
      throw error;
    }
    this.written = journal;
    if (value.length > FOLD_AT_LENGTH) await this.fold(journal, tables);
  }

  /** The journal is emptied last. If the app dies before that, replaying it gives the same state. */
  private async fold(journal: Journal, tables: Tables): Promise<void> {
    for (const name of changedTables(journal.rows)) {
      await this.values.set(KEYS.table(name), encode(tables[name]));
    }
    for (const log of LOGS) {
      const [first] = journal[log];
      if (first) await this.values.set(KEYS.page(log, first), encode(journal[log]));
    }
    await this.values.set(KEYS.journal, encode(EMPTY_JOURNAL));
    this.written = EMPTY_JOURNAL;
  }

  /** The mark goes in first and comes out last, so a reset cut short is finished at the next start. */
  private async wipe(): Promise<void> {
    await this.store.setItem(KEYS.journal, encode({ ...EMPTY_JOURNAL, reset: true }));
    const keys = await this.store.getAllKeys();
    await this.store.multiRemove(
      keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== KEYS.journal),
    );
    await this.store.removeItem(KEYS.journal);
    this.written = EMPTY_JOURNAL;
    this.formatWritten = false;
    this.resetWanted = false;
  }
}
