import { File, Paths } from 'expo-file-system';
import { recordings } from '@/content/papers';
import { loadProgress } from './progress-store';
import { savedPath, saveRecording } from './recording-store';
import { resetEverything } from './settings-reset';

const cached = () => Paths.cache.list().map(({ name }) => name);

test('a reset deletes saved and half-saved recordings, and nothing else in the cache', async () => {
  const [saved, halfSaved] = recordings;
  jest.useFakeTimers();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file) => {
    file.write('sound');
    return url === saved.remoteUrl ? file : new Promise(() => undefined);
  });
  new File(Paths.cache, 'font.ttf').write('letters');
  await loadProgress();
  await saveRecording(saved);
  void saveRecording(halfSaved);
  expect(savedPath(saved.id)).toBeDefined();
  expect(cached()).toHaveLength(3);

  await resetEverything();
  expect(cached()).toEqual(['font.ttf']);
});
