import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { applyRows, type Rule } from '@/domain/change';
import { EMPTY_TABLES, type Tables } from '@/domain/rows/tables';
import { now } from '@/services/clock';
import { readProgress, setAside, type DamagedValue } from '@/services/storage/read';
import { becomeSoleWriter } from '@/services/storage/sole-writer';
import { ProgressWriter } from '@/services/storage/writer';
import { dropRewards, queueRewards } from './reward-store';

const RETRY_SAVE_MS = 5000;

export type LoadProblem = 'unreadable' | 'damaged' | 'newer' | 'open-elsewhere';

interface ProgressState {
  status: 'loading' | 'ready' | LoadProblem;
  tables: Tables;
  saveFailed: boolean;
}

export const useProgressStore = create<ProgressState>(() => ({
  status: 'loading',
  tables: EMPTY_TABLES,
  saveFailed: false,
}));

const { getState, setState } = useProgressStore;

let writer: ProgressWriter | undefined;
let loading: Promise<void> | undefined;
let damaged: DamagedValue[] = [];
let retryTimer: ReturnType<typeof setTimeout> | undefined;
const waitingForLoad: Rule[] = [];

/** Writes whatever is unsaved, and keeps trying if that fails. */
export async function save(): Promise<void> {
  let saveFailed = false;
  try {
    await writer?.flush();
  } catch {
    saveFailed = true;
  }
  clearTimeout(retryTimer);
  if (saveFailed) retryTimer = setTimeout(save, RETRY_SAVE_MS);
  if (saveFailed !== getState().saveFailed) setState({ saveFailed });
}

/** The one way to change progress. The state changes at once, and the save follows. */
export function commit(rule: Rule): void {
  if (!writer) {
    waitingForLoad.push(rule);
    return;
  }
  const before = getState().tables;
  const change = rule(before, now());
  if (Object.keys(change).length === 0) return;
  const tables = applyRows(before, change.rows);
  writer.add(change, tables);
  setState({ tables });
  queueRewards(before, tables);
  void save();
}

async function open(toSetAside: DamagedValue[]): Promise<void> {
  try {
    await becomeSoleWriter(() => setState({ status: 'open-elsewhere' }));
    await setAside(AsyncStorage, toSetAside, now());
    const reading = await readProgress(AsyncStorage);
    damaged = reading.status === 'damaged' ? reading.damaged : [];
    if (reading.status !== 'ready') return setState({ status: reading.status });
    writer = new ProgressWriter(AsyncStorage, reading, randomUUID);
    setState({ status: 'ready', tables: reading.tables });
  } catch {
    return setState({ status: 'unreadable' });
  }
  waitingForLoad.splice(0).forEach(commit);
  await save();
}

function openOnce(toSetAside: DamagedValue[]): Promise<void> {
  if (writer) return Promise.resolve();
  loading ??= open(toSetAside).finally(() => (loading = undefined));
  return loading;
}

export function loadProgress(): Promise<void> {
  return openOnce([]);
}

export function loadWithoutDamagedValues(): Promise<void> {
  return openOnce(damaged);
}

/** Deletes every table and log. */
export async function eraseProgress(): Promise<void> {
  if (!writer) return;
  writer.reset();
  setState({ tables: EMPTY_TABLES });
  dropRewards();
  await save();
}
