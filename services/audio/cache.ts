import { File, Paths } from 'expo-file-system';
import type { CachedRecording } from '@/domain/rows/cached-recording';
import type { Recording } from '@/types/content';
import { TIMEOUT_MS } from './playback';

/** The system may empty the cache folder at any time, so the stored row alone proves nothing. */
export function isIntact({ localPath, bytes }: CachedRecording): boolean {
  const file = new File(localPath);
  return file.exists && file.size === bytes;
}

/**
 * Resolves to nothing where the platform keeps no copies. If the download fails, stalls or is stopped,
 * it rejects and leaves no file.
 */
export async function download(
  { id, remoteUrl }: Recording,
  stop: AbortController,
): Promise<CachedRecording | undefined> {
  // Android leaves a broken download behind, so only a finished one gets the real name.
  const partial = new File(Paths.cache, `${id}.part`);
  const whole = new File(Paths.cache, `${id}.mp3`);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const keepWaiting = (): void => {
    clearTimeout(timer);
    timer = setTimeout(() => stop.abort(), TIMEOUT_MS);
  };
  try {
    keepWaiting();
    const options = { idempotent: true, signal: stop.signal, onProgress: keepWaiting };
    await File.downloadFileAsync(remoteUrl, partial, options);
    await partial.move(whole, { overwrite: true });
    // A stop can come too late for the download to notice.
    if (stop.signal.aborted) throw new Error('The download was stopped');
    return { localPath: whole.uri, bytes: whole.size };
  } catch (error) {
    for (const file of [partial, whole]) if (file.exists) file.delete();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
