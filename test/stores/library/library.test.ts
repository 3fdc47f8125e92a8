import { createStores, startStores, type Stores } from '@/stores';
import { createVideo } from '@/test/fakes/data';
import type { FakeServices } from '@/test/fakes/services';
import { createTestStores, flushPromises, launchStores } from '@/test/support/stores';

const CANYON = createVideo({ title: 'Canyon' });
const PIER = createVideo({ title: 'Pier' });
const getTitles = ({ library }: Stores) => library.snapshot$.peek().videos.map((video) => video.title);

async function relaunchWithPendingScan(services: FakeServices) {
  services.mediaStore.listVideos.mockReturnValue(new Promise(() => {}));
  const stores = createStores(services);
  void startStores(stores);
  await flushPromises();
  return stores;
}

describe('scanning', () => {
  test('adds a new video when the media store reports a change', async () => {
    const { services, stores } = await createTestStores({ videos: [CANYON] });

    services.mediaStore.state.videos = [PIER, CANYON];
    services.mediaStore.emitChange();
    await flushPromises();

    expect(getTitles(stores)).toEqual(['Canyon', 'Pier']);
  });

  test('drops a deleted video on return to the app', async () => {
    const { services, stores } = await createTestStores({ videos: [CANYON, PIER] });

    services.mediaStore.state.videos = [PIER];
    services.lifecycle.setForeground(true);
    await flushPromises();

    expect(getTitles(stores)).toEqual(['Pier']);
  });

  test('notifies no listener when a rescan finds no change', async () => {
    const { stores } = await createTestStores({ videos: [CANYON, PIER] });
    const listener = jest.fn();
    stores.library.snapshot$.onChange(listener);

    await stores.library.refresh();

    expect(listener).not.toHaveBeenCalled();
  });

  test('answers a burst of changes with one scan', async () => {
    const { services } = await createTestStores();
    services.mediaStore.listVideos.mockClear();

    for (let index = 0; index < 50; index += 1) services.mediaStore.emitChange();
    await flushPromises();

    expect(services.mediaStore.listVideos).toHaveBeenCalledTimes(1);
  });

  test('keeps the rows when a scan fails', async () => {
    const { services, stores } = await createTestStores({ videos: [CANYON] });
    services.mediaStore.listVideos.mockRejectedValueOnce(new Error('Cursor failure'));

    await stores.library.refresh();

    expect([stores.library.scanState$.peek(), getTitles(stores)]).toEqual(['failed', ['Canyon']]);
  });
});

describe('cached rows', () => {
  test('show while the first scan runs', async () => {
    const { services } = await createTestStores({ videos: [CANYON] });

    expect(getTitles(await relaunchWithPendingScan(services))).toEqual(['Canyon']);
  });

  test.each(['partial', 'denied'] as const)(
    'do not show when the permission has become %s',
    async (status) => {
      const { services } = await createTestStores({ videos: [CANYON] });
      services.mediaStore.state.permissionStatus = status;

      expect(getTitles(await relaunchWithPendingScan(services))).toEqual([]);
    },
  );

  test('of a partial selection are hidden on return to the app until the scan confirms them', async () => {
    const { services, stores } = await createTestStores({
      videos: [CANYON],
      permissionStatus: 'partial',
      selectedIds: [CANYON.id],
    });

    services.lifecycle.setForeground(true);

    expect(getTitles(stores)).toEqual([]);
  });

  test('are replaced by a scan when the cache file is damaged', async () => {
    const { services } = await createTestStores({ videos: [CANYON] });
    services.fileSystem.setFile('file:///app/library/library.json', '{"version":1,"vid');

    expect(getTitles((await launchStores(services)).stores)).toEqual(['Canyon']);
  });
});

describe('the permission gate', () => {
  test('stays dismissed after a relaunch', async () => {
    const { services, stores } = await createTestStores({ permissionStatus: 'undetermined' });
    stores.access.dismissGate();
    await stores.persistence.flush();

    expect((await launchStores(services)).stores.access.isGateVisible()).toBe(false);
  });

  test('returns when access is revoked after it was once dismissed', async () => {
    const { services, stores } = await createTestStores({ permissionStatus: 'undetermined' });
    stores.access.dismissGate();
    await stores.access.requestAccess();

    services.mediaStore.state.permissionStatus = 'denied';
    await stores.library.refresh();

    expect(stores.access.isGateVisible()).toBe(true);
  });
});

test('the sort order is remembered after a relaunch', async () => {
  const { services, stores } = await createTestStores({ videos: [CANYON, PIER] });
  stores.preferences.update({ sortOrder: { field: 'name', direction: 'ascending' } });
  await stores.persistence.flush();

  expect((await launchStores(services)).stores.libraryViews.getSortedVideos()).toEqual([CANYON, PIER]);
});

test('search matches the folder name', async () => {
  const { stores } = await createTestStores({ videos: [CANYON, { ...PIER, folderId: 'Downloads' }] });

  expect(
    stores.libraryViews
      .getSearch()('downl')
      .map((video) => video.title),
  ).toEqual(['Pier']);
});

test('search matches the name of every album that lists a video', async () => {
  const video = { ...PIER, otherFolderIds: ['Downloads'] };
  const { stores } = await createTestStores({ videos: [CANYON, video] });

  expect(stores.libraryViews.getSearch()('downl')).toEqual([video]);
});
