import { number, shape, text } from './shape';

/** By recording id. */
export interface CachedRecording {
  localPath: string;
  bytes: number;
}
export const isCachedRecording = shape<CachedRecording>({ localPath: text, bytes: number });
