import { createVideo } from '@/test/fakes/data';
import { createTestStores } from '@/test/support/stores';

async function createCacheFiles() {
  const { services, stores } = await createTestStores();
  services.fileSystem.files.clear();
  for (const directory of ['thumbnails', 'waveforms', 'playback', 'subtitles'])
    services.fileSystem.setFile(`file:///app/${directory}/file`, '1234');
  return { stores, files: services.fileSystem.files };
}

test('clearing the cache keeps the subtitle files that the user picked', async () => {
  const { stores, files } = await createCacheFiles();

  await stores.cache.clear();

  expect([...files.keys()]).toEqual(['file:///app/subtitles/file']);
});

test('clearing the cache keeps prepared copies while a video is open', async () => {
  const { stores, files } = await createCacheFiles();
  await stores.playback.open(createVideo());

  await stores.cache.clear();

  expect(files.has('file:///app/playback/file')).toBe(true);
});

test('the cache size counts only files that can be made again', async () => {
  const { stores } = await createCacheFiles();

  expect(await stores.cache.getSizeBytes()).toBe(12);
});
