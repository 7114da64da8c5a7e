import { eraseRecordings } from '@/services/erase-recordings';
import { eraseProgress } from './progress-store';

/** The reminder and the widget watch the store, so they follow by themselves. */
export async function resetEverything(): Promise<void> {
  await eraseProgress();
  eraseRecordings();
}
