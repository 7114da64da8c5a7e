import { create } from 'zustand';
import { EMPTY_TABLES } from '@/domain/rows/tables';
import { download, isIntact } from '@/services/audio/cache';
import type { Recording } from '@/types/content';
import { commit, useProgressStore } from './progress-store';

/** Whether each recording is being downloaded, by id. */
export const useDownloads = create<Record<string, boolean>>(() => ({}));

export function savedPath(id: string): string | undefined {
  const copy = useProgressStore.getState().tables.recordings[id];
  return copy && isIntact(copy) ? copy.localPath : undefined;
}

export async function saveRecording(recording: Recording): Promise<void> {
  const { id } = recording;
  if (useDownloads.getState()[id] || savedPath(id)) return;
  useDownloads.setState({ [id]: true });
  const stop = new AbortController();
  // Only a reset puts the empty tables back.
  const unwatch = useProgressStore.subscribe(({ tables }) => {
    if (tables === EMPTY_TABLES) stop.abort();
  });
  // A failed download leaves the recording as a stream, and the next play tries again.
  const copy = await download(recording, stop).catch(() => undefined);
  unwatch();
  if (copy && !stop.signal.aborted) commit(() => ({ rows: { recordings: { [id]: copy } } }));
  useDownloads.setState({ [id]: false });
}

export function forgetRecording(id: string): void {
  commit(({ recordings }) => (recordings[id] ? { rows: { recordings: { [id]: null } } } : {}));
}
