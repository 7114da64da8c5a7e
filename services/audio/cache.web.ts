import type { CachedRecording } from '@/domain/rows/cached-recording';
import type { Recording } from '@/types/content';

// A page has no cache folder, so in a browser a recording is always streamed.

export function isIntact(_copy: CachedRecording): boolean {
  return false;
}

export async function download(
  _recording: Recording,
  _stop: AbortController,
): Promise<CachedRecording | undefined> {
  return undefined;
}
