import { useMemo } from 'react';
import { useProgress } from '@/hooks/useProgress';
import { isIntact } from '@/services/audio/cache';
import { useDownloads } from '@/store/recording-store';

export type Availability = 'stream' | 'downloading' | 'saved';

export function useAvailability(recordingId: string): Availability {
  const copy = useProgress((tables) => tables.recordings[recordingId]);
  const downloading = useDownloads((downloads) => downloads[recordingId]);
  const saved = useMemo(() => copy !== undefined && isIntact(copy), [copy]);
  if (downloading) return 'downloading';
  return saved ? 'saved' : 'stream';
}
