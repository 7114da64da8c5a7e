import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { recordings } from '@/content/papers';
import { loadProgress, save } from './progress-store';
import { savedPath, saveRecording } from './recording-store';
import { resetEverything } from './settings-reset';

const [recording] = recordings;

test.each([
  ['stops when told to', (signal) => signal.aborted],
  ['finishes all the same', () => false],
])('a reset leaves nothing of a download that %s', async (_, gaveUp) => {
  let arrive;
  const download = jest.spyOn(File, 'downloadFileAsync').mockClear();
  download.mockImplementation(async (_url, file, { signal }) => {
    await new Promise((resolve) => (arrive = resolve));
    file.write('sound');
    if (gaveUp(signal)) throw new Error('Aborted');
  });
  await loadProgress();
  const saving = saveRecording(recording);
  await resetEverything();
  expect(download.mock.calls[0][2].signal.aborted).toBe(true);
  arrive();
  await saving;
  await save();
  expect([Paths.cache.list(), await AsyncStorage.getAllKeys()]).toEqual([[], []]);

  const again = saveRecording(recording);
  arrive();
  await again;
  expect(savedPath(recording.id)).toBeDefined();
  await resetEverything();
});
