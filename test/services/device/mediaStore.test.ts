import { createDetails, createNativeError, mediaLibrary, nativeModule, setPlatform } from './support/phone';

import { createMediaStore } from '@/services/device/library/mediaStore';

import { disk } from './support/fileLibraries';

const GRANTED = { granted: true, status: 'granted', accessPrivileges: 'all' };
const LIMITED = { granted: true, status: 'granted', accessPrivileges: 'limited' };
const DENIED = { granted: false, status: 'denied', accessPrivileges: 'none' };
const UNDETERMINED = { granted: false, status: 'undetermined', accessPrivileges: 'none' };
const EXPORT_URI = 'file:///cache/exports/Beach.mp4';

const getContentUri = (rowId: number) => `content://media/external/video/media/${rowId}`;

describe('permissions', () => {
  test.each([
    ['granted', GRANTED],
    ['partial', LIMITED],
    ['denied', DENIED],
    ['undetermined', UNDETERMINED],
  ])('reports %s', async (expectedStatus, response) => {
    mediaLibrary.getPermissionsAsync.mockResolvedValue(response);

    expect(await createMediaStore().getPermissionStatus()).toBe(expectedStatus);
  });

  test('requests videos only', async () => {
    mediaLibrary.requestPermissionsAsync.mockResolvedValue(GRANTED);

    await createMediaStore().requestPermission();

    expect(mediaLibrary.requestPermissionsAsync.mock.calls).toEqual([[false, ['video']]]);
  });

  test.each([
    ['android', 33, false],
    ['android', 34, true],
    ['ios', 0, true],
  ] as const)('on %s at apiLevel %d, supportsPartialAccess is %s', (os, apiLevel, expected) => {
    setPlatform(os, apiLevel);

    expect(createMediaStore().supportsPartialAccess).toBe(expected);
  });

  test('does not observe the library before access is granted', async () => {
    mediaLibrary.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
    const store = createMediaStore();

    store.addChangeListener(jest.fn());
    await store.getPermissionStatus();

    expect(mediaLibrary.addListener).not.toHaveBeenCalled();
  });

  test('reports library changes after access is granted', async () => {
    mediaLibrary.requestPermissionsAsync.mockResolvedValue(LIMITED);
    const store = createMediaStore();
    const listener = jest.fn();
    store.addChangeListener(listener);
    await store.requestPermission();

    mediaLibrary.addListener.mock.calls[0][0]({ hasIncrementalChanges: false });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('scan', () => {
  test('reads 2,500 videos with 3 native calls', async () => {
    const rows = Array.from({ length: 2500 }, (_, index) => createDetails({ uri: getContentUri(index) }));
    nativeModule.queryVideos.mockImplementation(async (offset, limit) => rows.slice(offset, offset + limit));

    const videos = await createMediaStore().listVideos();

    expect([videos.length, nativeModule.queryVideos.mock.calls.length]).toEqual([2500, 3]);
  });

  test('lists a row once when two pages hold it', async () => {
    const rows = Array.from({ length: 1000 }, (_, index) => createDetails({ uri: getContentUri(index) }));
    nativeModule.queryVideos.mockResolvedValueOnce(rows).mockResolvedValueOnce(rows.slice(-1));

    expect(await createMediaStore().listVideos()).toHaveLength(1000);
  });

  test('names the unnamed bucket at the root of a volume', async () => {
    const folders = [{ id: '1', name: '', path: '/storage/emulated/0' }];
    nativeModule.queryVideos.mockResolvedValue([createDetails({ folders })]);
    const store = createMediaStore();

    await store.listVideos();

    expect(await store.listFolders()).toMatchObject([{ name: 'Storage' }]);
  });

  test('maps a row to a VideoItem', async () => {
    nativeModule.queryVideos.mockResolvedValue([createDetails()]);

    expect(await createMediaStore().listVideos()).toEqual([
      {
        id: 'content://media/external/video/media/1',
        uri: 'content://media/external/video/media/1',
        title: 'Beach',
        fileName: 'Beach.mp4',
        folderId: 'camera',
        sizeBytes: 1000,
        durationMs: 60_000,
        width: 1920,
        height: 1080,
        dateModified: '2023-11-14T22:13:20.000Z',
        mimeType: 'video/mp4',
        isCloudOnly: false,
      },
    ]);
  });

  test('counts an iOS video in each of its albums, and one with no album in Photos', async () => {
    setPlatform('ios');
    const albums = ['Trip', 'Family'].map((name) => ({ id: name, name, path: name }));
    nativeModule.queryVideos.mockResolvedValue([
      createDetails({ uri: 'ph://1', folders: albums }),
      createDetails({ uri: 'ph://2', folders: [] }),
    ]);
    nativeModule.getSizeBytes.mockImplementation(async (uri) => (uri === 'ph://1' ? 1000 : 7));
    const store = createMediaStore();

    await store.listVideos();

    expect(await store.listFolders()).toMatchObject([
      { name: 'Trip', videoCount: 1, totalBytes: 1000 },
      { name: 'Family', videoCount: 1, totalBytes: 1000 },
      { name: 'Photos', videoCount: 1, totalBytes: 7 },
    ]);
  });

  test('getInfo opens the file that the id names, with no scan', async () => {
    nativeModule.getSizeBytes.mockRejectedValue(createNativeError('file_not_found'));

    await expect(createMediaStore().getInfo(getContentUri(4))).rejects.toMatchObject({
      code: 'file_not_found',
    });

    expect(nativeModule.getSizeBytes.mock.calls).toEqual([['content://media/external/video/media/4']]);
  });

  test.each([
    [1000, 'content://media/external/video/media/1'],
    [999, 'content://files/9'],
  ])("getVideo gives a file manager's Beach.mp4 of %d bytes the id %s", async (sizeBytes, expectedId) => {
    nativeModule.queryVideos.mockResolvedValue([createDetails()]);
    nativeModule.getVideoDetails.mockImplementation(async (uri) =>
      createDetails({ uri, sizeBytes, folders: [] }),
    );
    const store = createMediaStore();
    await store.listVideos();

    expect((await store.getVideo('content://files/9')).id).toBe(expectedId);
  });
});

describe('saveToAlbum', () => {
  beforeEach(() => {
    nativeModule.getVideoDetails.mockImplementation(async (uri) => createDetails({ uri }));
    mediaLibrary.Asset.create.mockResolvedValue({ id: 'ph://saved' });
    mediaLibrary.Album.create.mockResolvedValue({
      id: 'created',
      getAssets: async () => [9, 120, 31].map((rowId) => ({ id: getContentUri(rowId) })),
    });
  });

  test("on Android, resolves with the album's newest row", async () => {
    expect(await createMediaStore().saveToAlbum(EXPORT_URI)).toMatchObject({
      video: { id: 'content://media/external/video/media/120' },
      isInAlbum: true,
    });
  });

  test('on Android 10, rejects with album_refused when the storage permission is refused', async () => {
    setPlatform('android', 29);
    mediaLibrary.requestPermissionsAsync.mockResolvedValue(DENIED);

    await expect(createMediaStore().saveToAlbum(EXPORT_URI)).rejects.toMatchObject({ code: 'album_refused' });
  });

  test('rejects with insufficient_storage when the copy fails on a full disk', async () => {
    disk.freeBytes = 500;
    mediaLibrary.Album.create.mockRejectedValue(new Error('write failed'));

    await expect(createMediaStore().saveToAlbum(EXPORT_URI)).rejects.toMatchObject({
      code: 'insufficient_storage',
    });
  });

  test('reports a library change', async () => {
    const store = createMediaStore();
    const listener = jest.fn();
    store.addChangeListener(listener);

    await store.saveToAlbum(EXPORT_URI);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  describe('on iOS', () => {
    beforeEach(() => setPlatform('ios'));

    test.each([
      ['existing', { id: 'existing' }],
      ['created', null],
    ])('with full access, saves into the %s album', async (expectedAlbumId, existingAlbum) => {
      mediaLibrary.getPermissionsAsync.mockResolvedValue(GRANTED);
      mediaLibrary.Album.get.mockResolvedValue(existingAlbum);

      await createMediaStore().saveToAlbum(EXPORT_URI);

      expect(mediaLibrary.Asset.create.mock.calls).toMatchObject([[EXPORT_URI, { id: expectedAlbumId }]]);
    });

    test('with limited access, saves outside the album', async () => {
      mediaLibrary.getPermissionsAsync.mockResolvedValue(LIMITED);

      expect(await createMediaStore().saveToAlbum(EXPORT_URI)).toMatchObject({
        video: { id: 'ph://saved' },
        isInAlbum: false,
      });
    });

    test('asks for access when the user has not answered yet', async () => {
      mediaLibrary.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
      mediaLibrary.requestPermissionsAsync.mockResolvedValue(GRANTED);

      expect((await createMediaStore().saveToAlbum(EXPORT_URI)).isInAlbum).toBe(true);
    });

    test('with add-only access, succeeds although the video cannot be read back', async () => {
      mediaLibrary.getPermissionsAsync.mockResolvedValue(DENIED);
      mediaLibrary.requestPermissionsAsync.mockResolvedValue(GRANTED);
      nativeModule.getVideoDetails
        .mockResolvedValueOnce(createDetails())
        .mockRejectedValueOnce(createNativeError('permission_denied'));

      expect((await createMediaStore().saveToAlbum(EXPORT_URI)).video).toMatchObject({
        id: 'ph://saved',
        sizeBytes: 1000,
      });
    });

    test('with no access, rejects with album_refused', async () => {
      mediaLibrary.getPermissionsAsync.mockResolvedValue(DENIED);
      mediaLibrary.requestPermissionsAsync.mockResolvedValue(DENIED);

      await expect(createMediaStore().saveToAlbum(EXPORT_URI)).rejects.toMatchObject({
        code: 'album_refused',
      });
    });
  });
});
