import { createAudioPlayer } from 'expo-audio';
import { deviceAudio } from './device-audio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: async () => {},
}));

function opened() {
  let onStatus;
  const player = {
    paused: true,
    play: jest.fn(() => (player.paused = false)),
    pause: () => (player.paused = true),
    seekTo: jest.fn(async () => {}),
    remove() {},
    release: jest.fn(),
    addListener(_, listener) {
      onStatus = listener;
      return { remove: () => (onStatus = undefined) };
    },
  };
  createAudioPlayer.mockReturnValue(player);
  const heard = { onTime: jest.fn(), onInterrupt: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  const report = (status) =>
    onStatus?.({ isLoaded: true, currentTime: 0, duration: 60, ...status });
  return { player, heard, report, track: deviceAudio.open('clip', heard) };
}

test('it seeks only once loaded, and sounds only after the seek', async () => {
  const { track, player, report, heard } = opened();
  track.play(30);
  report({ isLoaded: false, playing: true, isBuffering: true });
  expect(player.seekTo).not.toHaveBeenCalled();
  report({});
  report({ currentTime: 0.5 });
  expect(player.seekTo).toHaveBeenCalledWith(30, 0, 0);
  expect(player.play).not.toHaveBeenCalled();
  expect(heard.onTime).not.toHaveBeenCalled();
  await Promise.resolve();
  expect(player.play).toHaveBeenCalled();
});

test('an error arrives as a status, before anything has loaded', () => {
  const { track, report, heard } = opened();
  track.play();
  report({ isLoaded: false, error: 'Source error' });
  expect(heard.onError).toHaveBeenCalled();
});

test('a pause from outside is an interruption, and buffering is not', () => {
  const { track, player, report, heard } = opened();
  track.play();
  report({});
  player.paused = true;
  report({ playing: true, isBuffering: true });
  expect(heard.onInterrupt).not.toHaveBeenCalled();
  report({ playing: false });
  expect(heard.onInterrupt).toHaveBeenCalled();
});

test('a paused recording stays silent when the phone resumes it', () => {
  const { track, player, report } = opened();
  track.play();
  report({});
  track.pause();
  player.play();
  report({ playing: true });
  expect(player.paused).toBe(true);
});

test('closing during a seek releases the player and never plays it', async () => {
  const { track, player, report } = opened();
  track.play(30);
  report({});
  track.close();
  await Promise.resolve();
  expect(player.release).toHaveBeenCalled();
  expect(player.play).not.toHaveBeenCalled();
});
