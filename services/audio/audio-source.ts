export interface TrackListener {
  /** Where the player says it is, which proves no sound. The duration is 0 until it is known. */
  onTime: (positionSec: number, durationSec: number) => void;
  /** Something else paused it, such as a phone call. */
  onInterrupt: () => void;
  onEnd: () => void;
  onError: () => void;
}

/** One opened recording. It reports nothing after `close`. */
export interface Track {
  /** Plays on, from that second if one is given, as soon as there is sound to play. */
  play: (fromSec?: number) => void;
  pause: () => void;
  close: () => void;
}

/** Where sound comes from. Opening a remote address is the app's only network request. */
export interface AudioSource {
  open: (uri: string, listener: TrackListener) => Track;
}
