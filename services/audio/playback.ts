import type { AudioSource, Track, TrackListener } from './audio-source';

/** The player has no timeout of its own, and can report "buffering" for ever. */
export const TIMEOUT_MS = 15_000;

/** Two reports further apart than this are a seek, not sound. */
const LONGEST_STEP_SEC = 5;

export interface PlaybackState {
  /** "Loading" lasts from a press until sound is heard. */
  phase: 'stopped' | 'loading' | 'playing' | 'failed';
  positionSec: number;
  /** Known once the recording has played. */
  durationSec?: number;
}

export interface PlaybackOwner {
  /** Asked each time that the recording is opened, since a saved copy can come and go. */
  locate: () => string;
  onChange: (state: PlaybackState) => void;
  onEnd: () => void;
}

export function isRunning({ phase }: PlaybackState): boolean {
  return phase === 'loading' || phase === 'playing';
}

/** Plays one recording. It opens nothing before `play`, and believes only a position that moves. */
export class Playback {
  private state: PlaybackState;
  private track?: Track;
  private timer?: ReturnType<typeof setTimeout>;
  private reportedSec = 0;
  /** Where the track has yet to be taken. */
  private seekSec?: number;

  constructor(
    private readonly source: AudioSource,
    private readonly owner: PlaybackOwner,
    startSec = 0,
  ) {
    this.state = { phase: 'stopped', positionSec: startSec };
  }

  play(): void {
    const fromSec = this.track ? this.seekSec : this.state.positionSec || undefined;
    this.seekSec = undefined;
    this.reportedSec = this.state.positionSec;
    this.update({ phase: 'loading' });
    try {
      this.track ??= this.source.open(this.owner.locate(), this.listener);
      this.track.play(fromSec);
    } catch {
      this.close({ phase: 'failed' });
    }
  }

  pause(): void {
    if (!isRunning(this.state)) return;
    this.track?.pause();
    this.update({ phase: 'stopped' });
  }

  seekTo(positionSec: number): void {
    this.seekSec = positionSec;
    this.update({ positionSec });
    if (isRunning(this.state)) this.play();
  }

  /** Lets go of the stream. Playing again opens it at the same place. */
  stop(): void {
    this.close(isRunning(this.state) ? { phase: 'stopped' } : {});
  }

  private readonly listener: TrackListener = {
    onTime: (positionSec, durationSec) => {
      const step = positionSec - this.reportedSec;
      this.reportedSec = positionSec;
      if (!isRunning(this.state) || !(step > 0 && step < LONGEST_STEP_SEC)) return;
      this.update({ phase: 'playing', positionSec, ...(durationSec > 0 && { durationSec }) });
    },
    onInterrupt: () => {
      if (this.state.phase === 'playing') this.pause();
    },
    onEnd: () => {
      this.close({ phase: 'stopped', positionSec: 0 });
      this.owner.onEnd();
    },
    onError: () => this.close({ phase: 'failed' }),
  };

  private close(change: Partial<PlaybackState>): void {
    this.track?.close();
    this.track = undefined;
    this.update(change);
  }

  private update(change: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...change };
    clearTimeout(this.timer);
    if (isRunning(this.state)) this.timer = setTimeout(this.listener.onError, TIMEOUT_MS);
    this.owner.onChange(this.state);
  }
}
