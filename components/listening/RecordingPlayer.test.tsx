import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { findPaper, findRecording } from '@/content/papers';
import { eraseProgress, loadProgress } from '@/store/progress-store';
import { disk, server } from '../../test-support/fake-file-system';
import { standInAudio } from '../../test-support/stand-in-audio';
import { RecordingPlayer } from './RecordingPlayer';
import { RecordingRow } from './RecordingRow';

let mockAudio;
let mockOnline;
jest.mock('@/services/audio/device-audio', () => ({
  deviceAudio: { open: (...request) => mockAudio.open(...request) },
}));
jest.mock('expo-network', () => ({ useNetworkState: () => ({ isConnected: mockOnline }) }));
jest.mock('expo-file-system', () => jest.requireActual('../../test-support/fake-file-system'));
jest.mock('@expo/vector-icons/Ionicons', () => 'Icon');
jest.useFakeTimers();

const recording = findRecording('cke-2025-main');
const SAVED = 'file:///cache/cke-2025-main.mp3';
const wait = (seconds) => act(() => jest.advanceTimersByTimeAsync(1000 * seconds));
const sleep = (seconds) => new Promise((resolve) => setTimeout(resolve, 1000 * seconds));
const show = (view) => render(<NavigationContainer>{view}</NavigationContainer>);

async function play(seconds) {
  fireEvent.press(screen.getByTestId('play'));
  await wait(seconds);
}

beforeEach(async () => {
  mockAudio = standInAudio();
  mockOnline = true;
  disk.clear();
  server.respond = async ({ write }) => write(1000);
  await loadProgress();
  await eraseProgress();
});

describe('in an exam', () => {
  function Exam({ stored }) {
    const [, redraw] = useState();
    const keep = (change) => redraw({ ...Object.assign(stored, change) });
    const exam = {
      ...stored,
      onBegin: () => keep({ playsLeft: stored.playsLeft - 1 }),
      onPosition: (startSec) => keep({ startSec }),
      onEnd: () => keep({ startSec: 0 }),
    };
    return <RecordingPlayer recording={recording} exam={exam} />;
  }

  test.each(['silence', 'missing'])(
    'a server that answers with %s uses up no play',
    async (reply) => {
      const stored = { playsLeft: 2, startSec: 0 };
      mockAudio.reply = reply;
      show(<Exam stored={stored} />);
      await play(15);
      expect(screen.getByText('Recording unavailable, try later')).toBeTruthy();
      expect(screen.getByTestId('play')).toBeDisabled();
      expect(stored).toEqual({ playsLeft: 2, startSec: 0 });
    },
  );

  test('there are two plays, across pauses and restarts, and no seeking', async () => {
    const stored = { playsLeft: 2, startSec: 0 };
    show(<Exam stored={stored} />);
    expect(screen.queryByTestId('cues')).toBeNull();
    expect(screen.getAllByRole('button')).toHaveLength(1);
    await play(11);
    fireEvent.press(screen.getByTestId('pause'));
    expect(stored).toEqual({ playsLeft: 1, startSec: 11 });
    await play(50);
    expect(stored).toEqual({ playsLeft: 1, startSec: 0 });

    await play(20);
    screen.unmount();
    expect(mockAudio.sounding).toBe(false);
    show(<Exam stored={stored} />);
    expect(stored).toEqual({ playsLeft: 0, startSec: 20 });
    await play(41);
    expect(stored).toEqual({ playsLeft: 0, startSec: 0 });
    expect(screen.getByTestId('play')).toBeDisabled();
  });
});

describe('the saved copy', () => {
  const open = () =>
    show(
      <>
        <RecordingRow paper={findPaper('2025-main')} recording={recording} />
        <RecordingPlayer recording={recording} />
      </>,
    );

  async function playOnce() {
    open();
    await play(2);
    screen.unmount();
  }

  test('is made on the first play, however slowly, and then plays offline', async () => {
    server.respond = async ({ write }) => {
      for (const bytes of [1, 2, 3]) await sleep(10).then(() => write(bytes));
    };
    open();
    await wait(60);
    expect(screen.getByText('Stream')).toBeTruthy();
    await play(2);
    expect(screen.getByText('Downloading')).toBeTruthy();
    await wait(30);
    expect(screen.getByText('Saved on the phone')).toBeTruthy();

    screen.unmount();
    mockOnline = false;
    open();
    await play(2);
    expect(mockAudio.opened).toEqual([recording.remoteUrl, SAVED]);
    expect(screen.queryByTestId('recording-problem')).toBeNull();
  });

  test('is not kept from a download that stalls half-way', async () => {
    server.respond = ({ write }) => new Promise(() => write(500));
    open();
    await play(16);
    expect(screen.getByText('Stream')).toBeTruthy();
    expect(disk.size).toBe(0);
    expect(mockAudio.sounding).toBe(true);
  });

  test.each([
    ['evicted', () => disk.clear()],
    ['cut short', () => disk.set(SAVED, 400)],
  ])('is not trusted once %s, and is made again', async (_, damage) => {
    await playOnce();
    damage();
    mockOnline = false;
    open();
    expect(screen.getByText('Recording needs internet')).toBeTruthy();
    screen.unmount();

    mockOnline = true;
    await playOnce();
    expect(mockAudio.opened).toEqual([recording.remoteUrl, recording.remoteUrl]);
    expect([...disk]).toEqual([[SAVED, 1000]]);
  });

  test('gives way to the stream if it will not play', async () => {
    await playOnce();
    mockAudio.reply = 'missing';
    open();
    await play(1);
    fireEvent.press(screen.getByTestId('retry-recording'));
    expect(mockAudio.opened).toEqual([recording.remoteUrl, SAVED, recording.remoteUrl]);
  });
});
