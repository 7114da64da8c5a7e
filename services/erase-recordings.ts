import { Paths } from 'expo-file-system';

/** Goes by the folder and not by the stored rows, which know nothing of an unfinished download. */
export function eraseRecordings(): void {
  for (const entry of Paths.cache.list()) {
    if (/\.(mp3|part)$/.test(entry.name)) entry.delete();
  }
}
