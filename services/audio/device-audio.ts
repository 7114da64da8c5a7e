import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { AudioSource } from './audio-source';

export const deviceAudio: AudioSource = {
  open(uri, listener) {
    // Without this an iPhone's mute switch silences the recording. Should it fail, the rest still works.
    setAudioModeAsync({ playsInSilentMode: true }).catch(() => undefined);
    const player = createAudioPlayer({ uri });
    let loaded = false;
    let seeking = false;
    let wanted = false;
    let seekSec: number | undefined;

    // iOS cannot seek before the item is ready, and a browser throws on playing what never loads.
    const carryOn = (): void => {
      if (!wanted || !loaded || seeking) return;
      if (seekSec === undefined) return player.play();
      seeking = true;
      const seek = player.seekTo(seekSec, 0, 0);
      seekSec = undefined;
      seek
        .then(() => {
          seeking = false;
          carryOn();
        })
        .catch(() => wanted && listener.onError());
    };

    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return listener.onError();
      if (!loaded) {
        loaded = status.isLoaded;
        return carryOn();
      }
      if (seeking) return undefined;
      if (status.didJustFinish) return listener.onEnd();
      // A phone resumes by itself after a call or a spell in the background.
      if (!wanted) return status.playing ? player.pause() : undefined;
      if (!status.playing && !status.isBuffering && player.paused) return listener.onInterrupt();
      return listener.onTime(status.currentTime, status.duration);
    });

    const pause = (): void => {
      wanted = false;
      player.pause();
    };
    return {
      play(fromSec) {
        wanted = true;
        seekSec = fromSec ?? seekSec;
        carryOn();
      },
      pause,
      close() {
        subscription.remove();
        // On a phone `remove` only unlists the player: it takes `release` to stop the stream.
        pause();
        player.remove();
        player.release();
      },
    };
  },
};
