import { createDetails, createNativeError, flushPromises, nativeModule, setPlatform } from './support/phone';

import type { VideoDetails } from '@/modules/offcut-media/types';
import { createMediaStore } from '@/services/device/library/mediaStore';

/** A higher index is a newer video. */
const createRow = (index: number, overrides: Partial<VideoDetails> = {}) =>
  createDetails({ uri: `ph://${index}`, sizeBytes: 0, modifiedAtMs: index * 1000, ...overrides });

function setRows(rows: VideoDetails[]) {
  nativeModule.queryVideos.mockImplementation(async (offset, limit) => rows.slice(offset, offset + limit));
}

/** Each store stands for one launch of the app. */
async function scanLibrary() {
  const store = createMediaStore();
  const onChange = jest.fn();
  store.addChangeListener(onChange);
  const videos = await store.listVideos();
  await flushPromises();
  return { store, videos, onChange };
}

beforeEach(() => {
  setPlatform('ios');
  setRows([createRow(0)]);
  nativeModule.getSizeBytes.mockResolvedValue(500);
});

test('a scan sets the size of a video in Photos', async () => {
  expect((await scanLibrary()).videos).toMatchObject([{ sizeBytes: 500, isCloudOnly: false }]);
});

test('a scan marks a video that is only in iCloud', async () => {
  nativeModule.getSizeBytes.mockRejectedValue(createNativeError('cloud_only'));

  expect((await scanLibrary()).videos).toMatchObject([{ sizeBytes: 0, isCloudOnly: true }]);
});

test('a video that cannot be opened is listed with no size', async () => {
  nativeModule.getSizeBytes.mockRejectedValue(createNativeError('io_failure'));

  expect((await scanLibrary()).videos).toMatchObject([{ sizeBytes: 0, isCloudOnly: false }]);
});

test('the next launch opens no video whose size is known', async () => {
  await scanLibrary();
  nativeModule.getSizeBytes.mockClear();

  const { videos } = await scanLibrary();

  expect([videos[0].sizeBytes, nativeModule.getSizeBytes.mock.calls.length]).toEqual([500, 0]);
});

test('a video that was trimmed in Photos is measured again', async () => {
  const { store } = await scanLibrary();
  setRows([createRow(0, { durationMs: 10_000 })]);
  nativeModule.getSizeBytes.mockResolvedValue(80);

  expect(await store.listVideos()).toMatchObject([{ sizeBytes: 80 }]);
});

describe('with 101 videos', () => {
  beforeEach(() => setRows(Array.from({ length: 101 }, (_, index) => createRow(index))));

  test('a scan does not wait for the oldest', async () => {
    const { videos } = await scanLibrary();

    expect(videos.filter(({ sizeBytes }) => sizeBytes === 0).map(({ uri }) => uri)).toEqual(['ph://0']);
  });

  test('a library change announces the remaining size', async () => {
    const { store, onChange } = await scanLibrary();

    expect([onChange.mock.calls.length, (await store.listVideos())[0].sizeBytes]).toEqual([1, 500]);
  });
});

describe('after a video was only in iCloud', () => {
  beforeEach(() => nativeModule.getSizeBytes.mockRejectedValueOnce(createNativeError('cloud_only')));

  test('a rescan does not open it again', async () => {
    await (await scanLibrary()).store.listVideos();

    expect(nativeModule.getSizeBytes).toHaveBeenCalledTimes(1);
  });

  test('the next launch finds it downloaded', async () => {
    await scanLibrary();

    const { store } = await scanLibrary();

    expect(await store.listVideos()).toMatchObject([{ sizeBytes: 500, isCloudOnly: false }]);
  });

  test('probing it finds it downloaded', async () => {
    const { store } = await scanLibrary();

    await Promise.allSettled([store.getInfo('ph://0')]);

    expect(await store.listVideos()).toMatchObject([{ sizeBytes: 500, isCloudOnly: false }]);
  });
});

test('getVideo sets the size of a video in Photos', async () => {
  nativeModule.getVideoDetails.mockResolvedValue(createRow(7));

  expect((await createMediaStore().getVideo('ph://7')).sizeBytes).toBe(500);
});
