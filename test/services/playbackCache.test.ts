import { FileError } from '@/lib/errors';
import { throwIfCancelled } from '@/lib/export/cancellation';
import { createPlaybackCache, type CacheEntry } from '@/services/playbackCache';
import { createFakeFileSystem } from '@/test/fakes/fileSystem';

const GIGABYTE = 1_000_000_000;

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Each byte of a fake file counts as a gigabyte. */
function setUp() {
  const fileSystem = createFakeFileSystem();
  const cache = createPlaybackCache({
    ...fileSystem,
    listFiles: async (directory) =>
      (await fileSystem.listFiles(directory)).map((file) => ({
        ...file,
        sizeBytes: file.sizeBytes * GIGABYTE,
      })),
  });

  /** Its write reports 0.5 and then waits for `gate`. */
  function createEntry(key: string, gigabyteCount = 1, gate: Promise<unknown> = Promise.resolve()) {
    const writeFile = jest.fn<Promise<void>, Parameters<CacheEntry['writeFile']>>(
      async (uri, signal, onProgress) => {
        fileSystem.setFile(uri, new Uint8Array(gigabyteCount));
        onProgress(0.5);
        await gate;
        throwIfCancelled(signal);
      },
    );
    return { key, expectedBytes: gigabyteCount * GIGABYTE, writeFile };
  }

  function createPendingEntry(key: string) {
    let finishWrite = () => {};
    const entry = createEntry(key, 1, new Promise<void>((resolve) => (finishWrite = resolve)));
    return { entry, finishWrite };
  }

  const listFileNames = async () => (await fileSystem.listFiles('playback')).map(({ name }) => name).sort();
  return { fileSystem, cache, createEntry, createPendingEntry, listFileNames };
}

test('reports progress from 0 to 1 while it writes', async () => {
  const { cache, createEntry } = setUp();
  const onProgress = jest.fn();
  await cache.ensureFile(createEntry('a'), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
});

test('reuses a complete file with no progress', async () => {
  const { cache, createEntry, fileSystem } = setUp();
  fileSystem.setFile('file:///app/playback/a.mp4', 'x');
  const entry = createEntry('a');
  const onProgress = jest.fn();

  expect(await cache.ensureFile(entry, { onProgress })).toBe('file:///app/playback/a.mp4');
  expect([entry.writeFile.mock.calls, onProgress.mock.calls]).toEqual([[], []]);
});

test('deletes the partial files of a killed process, and never reuses one', async () => {
  const { cache, createEntry, fileSystem, listFileNames } = setUp();
  fileSystem.setFile('file:///app/playback/a.part', 'x');
  fileSystem.setFile('file:///app/playback/b.part', 'x');
  const entry = createEntry('a');
  await cache.ensureFile(entry, {});

  expect(entry.writeFile).toHaveBeenCalledTimes(1);
  expect(await listFileNames()).toEqual(['a.mp4']);
});

test('leaves nothing after a failed write', async () => {
  const { cache, createEntry, listFileNames } = setUp();
  const entry = createEntry(
    'a',
    1,
    flushPromises().then(() => Promise.reject(new FileError('io_failure', 'Injected failure'))),
  );

  await expect(cache.ensureFile(entry, {})).rejects.toMatchObject({ code: 'io_failure' });
  expect(await listFileNames()).toEqual([]);
});

describe('eviction', () => {
  test('deletes the least recently used copy above 4 GB', async () => {
    const { cache, createEntry, listFileNames } = setUp();
    for (const key of ['a', 'b', 'a', 'c']) await cache.ensureFile(createEntry(key, 2), {});

    expect(await listFileNames()).toEqual(['a.mp4', 'c.mp4']);
  });

  test('keeps a copy larger than the limit alone', async () => {
    const { cache, createEntry, listFileNames } = setUp();
    await cache.ensureFile(createEntry('a'), {});
    await cache.ensureFile(createEntry('b', 9), {});

    expect(await listFileNames()).toEqual(['b.mp4']);
  });

  test('deletes a copy to make free space', async () => {
    const { cache, createEntry, fileSystem, listFileNames } = setUp();
    await cache.ensureFile(createEntry('a'), {});
    fileSystem.state.freeBytes = GIGABYTE / 2;
    await cache.ensureFile(createEntry('b'), {});

    expect(await listFileNames()).toEqual(['b.mp4']);
  });

  test('refuses a copy that cannot fit, and keeps the others', async () => {
    const { cache, createEntry, fileSystem, listFileNames } = setUp();
    await cache.ensureFile(createEntry('a'), {});
    fileSystem.state.freeBytes = GIGABYTE;

    await expect(cache.ensureFile(createEntry('b', 3), {})).rejects.toMatchObject({
      code: 'insufficient_storage',
    });
    expect(await listFileNames()).toEqual(['a.mp4']);
  });

  test('spares a copy that is being written', async () => {
    const { cache, createEntry, createPendingEntry, listFileNames } = setUp();
    void cache.ensureFile(createPendingEntry('a').entry, {});
    await flushPromises();
    await cache.ensureFile(createEntry('b'), {});

    expect(await listFileNames()).toEqual(['a.part', 'b.mp4']);
  });
});

describe('concurrent requests for one file', () => {
  test('share one write and its progress', async () => {
    const { cache, createPendingEntry } = setUp();
    const { entry, finishWrite } = createPendingEntry('a');
    const onProgress = jest.fn();
    const first = cache.ensureFile(entry, {});
    await flushPromises();
    const second = cache.ensureFile(entry, { onProgress });
    finishWrite();
    await Promise.all([first, second]);

    expect(entry.writeFile).toHaveBeenCalledTimes(1);
    expect(onProgress.mock.calls).toEqual([[0], [0.5], [1]]);
  });

  test('continue when one caller cancels', async () => {
    const { cache, createPendingEntry } = setUp();
    const { entry, finishWrite } = createPendingEntry('a');
    const controller = new AbortController();
    const first = cache.ensureFile(entry, { signal: controller.signal });
    const second = cache.ensureFile(entry, {});
    controller.abort();

    await expect(first).rejects.toMatchObject({ code: 'cancelled' });
    finishWrite();
    expect(await second).toBe('file:///app/playback/a.mp4');
  });

  test('stop and leave nothing when the last caller cancels', async () => {
    const { cache, createPendingEntry, listFileNames } = setUp();
    const { entry, finishWrite } = createPendingEntry('a');
    const controller = new AbortController();
    const request = cache.ensureFile(entry, { signal: controller.signal });
    await flushPromises();
    controller.abort();
    finishWrite();

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
    expect(await listFileNames()).toEqual([]);
  });

  test('start again while a cancelled write is still stopping', async () => {
    const { cache, createEntry, createPendingEntry, listFileNames } = setUp();
    const { entry, finishWrite } = createPendingEntry('a');
    const controller = new AbortController();
    const first = cache.ensureFile(entry, { signal: controller.signal });
    await flushPromises();
    controller.abort();
    const second = cache.ensureFile(createEntry('a'), {});
    finishWrite();

    expect(await Promise.allSettled([first, second])).toMatchObject([
      { status: 'rejected' },
      { status: 'fulfilled' },
    ]);
    expect(await listFileNames()).toEqual(['a.mp4']);
  });
});
