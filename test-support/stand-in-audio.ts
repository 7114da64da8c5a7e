/**
 * An `AudioSource` that needs no network, for fake timers. `reply` is "clip", "missing" or "silence",
 * and a clip starts after `delayMs`. Like a real player it reports its position while it buffers.
 */
export function standInAudio(options = {}) {
  const source = {
    reply: 'clip',
    delayMs: 0,
    seconds: 60,
    ...options,
    opened: [],
    sounding: false,
    open(uri, listener) {
      source.opened.push(uri);
      source.listener = listener;
      let [position, age] = [0, 0];
      const ticker = setInterval(() => {
        age += 500;
        if (source.reply === 'missing') return listener.onError();
        const loaded = source.reply === 'clip' && age > source.delayMs;
        if (loaded && source.sounding) position += 0.5;
        if (position >= source.seconds) return listener.onEnd();
        return listener.onTime(position, loaded ? source.seconds : 0);
      }, 500);
      return {
        play(fromSec = position) {
          position = fromSec;
          source.sounding = true;
        },
        pause: () => (source.sounding = false),
        close() {
          source.sounding = false;
          clearInterval(ticker);
        },
      };
    },
  };
  return source;
}
