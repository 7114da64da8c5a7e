import { standInAudio } from '../../test-support/stand-in-audio';
import { Playback } from './playback';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());
const wait = (seconds) => jest.advanceTimersByTime(1000 * seconds);

function playing(options, startSec) {
  const source = standInAudio(options);
  const seen = {};
  const owner = {
    locate: () => 'clip',
    onChange: (state) => Object.assign(seen, state),
    onEnd() {},
  };
  const playback = new Playback(source, owner, startSec);
  playback.play();
  return { source, playback, seen };
}

test.each([0, 30])('buffering for ever at second %i fails at 15 s, and not before', (startSec) => {
  const { seen, source } = playing({ reply: 'silence' }, startSec);
  wait(14.9);
  expect(seen.phase).toBe('loading');
  wait(0.1);
  expect(seen).toEqual({ phase: 'failed', positionSec: startSec });
  expect(source.sounding).toBe(false);
});

test('a slow server is waited for', () => {
  const { seen } = playing({ delayMs: 14_000 });
  wait(20);
  expect(seen).toEqual({ phase: 'playing', positionSec: 6, durationSec: 60 });
});

test('a stream that dries up fails, and goes on from the same place', () => {
  const { seen, source, playback } = playing();
  wait(10);
  source.reply = 'silence';
  wait(15);
  expect(seen.phase).toBe('failed');
  source.reply = 'clip';
  playback.play();
  wait(2);
  expect(seen).toMatchObject({ phase: 'playing', positionSec: 12 });
});

test('neither a long pause nor a phone call is a timeout', () => {
  const { seen, source, playback } = playing();
  wait(2);
  playback.pause();
  wait(60);
  expect(seen).toMatchObject({ phase: 'stopped', positionSec: 2 });
  playback.play();
  wait(1);
  source.listener.onInterrupt();
  wait(60);
  expect(seen).toMatchObject({ phase: 'stopped', positionSec: 3 });
});

test('a jump is heard from its target, made while playing or paused', () => {
  const { seen, playback } = playing();
  wait(30);
  playback.seekTo(5);
  wait(1);
  expect(seen.positionSec).toBe(6);
  playback.pause();
  playback.seekTo(40);
  wait(1);
  playback.play();
  wait(1);
  expect(seen.positionSec).toBe(41);
});
