import { createDefaultRecipe } from '@/lib/editor/recipe';
import type { VideoItem } from '@/lib/library/types';
import { createMediaInfo, createVideo } from '@/test/fakes/data';
import { createTestStores, launchStores } from '@/test/support/stores';

const DAY_MS = 86_400_000;
const ORIGINAL = createVideo({ title: 'Original' });
const MOVED = createVideo({ title: 'Renamed', folderId: 'Movies' });

async function createUserData(otherVideos: VideoItem[] = []) {
  const { services, stores } = await createTestStores({ videos: [ORIGINAL, ...otherVideos] });
  stores.watchHistory.recordPlay(ORIGINAL.id);
  stores.watchHistory.savePosition(ORIGINAL.id, 200_000, 600_000);
  stores.favorites.setFavorite(ORIGINAL.id, true);
  const projectId = stores.projects.createProject(ORIGINAL, createDefaultRecipe(createMediaInfo()));
  await stores.persistence.flush();

  function rescan(videos: VideoItem[], elapsedMs = 0) {
    services.clock.advance(elapsedMs);
    services.mediaStore.state.videos = videos;
    return stores.library.refresh();
  }
  const getPositionMs = (video: VideoItem) => stores.watchHistory.getPlaybackState(video.id)?.positionMs;
  return { services, stores, projectId, rescan, getPositionMs };
}

test('a moved file keeps its position, favorite, history entry and project', async () => {
  const { stores, projectId, rescan, getPositionMs } = await createUserData();

  await rescan([MOVED]);

  expect(getPositionMs(MOVED)).toBe(200_000);
  expect([...stores.favorites.favorites$.peek().keys()]).toEqual(['id:Renamed']);
  expect([...stores.watchHistory.entries$.peek().keys()]).toEqual(['id:Renamed']);
  expect(stores.projects.getProject(projectId)).toMatchObject({
    sourceVideoId: 'id:Renamed',
    sourceUri: 'file:///videos/Renamed.mp4',
  });
});

test('a file that moved while the app was closed and its cache cleared keeps its favorite', async () => {
  const { services } = await createUserData();
  services.fileSystem.files.clear();
  services.mediaStore.state.videos = [MOVED];

  const { stores } = await launchStores(services);

  expect(stores.favorites.isFavorite(MOVED.id)).toBe(true);
});

test('a move that changes the modification date is still followed', async () => {
  const { rescan, getPositionMs } = await createUserData();

  await rescan([{ ...MOVED, dateModified: '2027-03-15T00:00:00.000Z' }]);

  expect(getPositionMs(MOVED)).toBe(200_000);
});

test('another recording of the same size and duration does not inherit the data of a deleted file', async () => {
  const otherRecording = createVideo({ title: 'Other', dateModified: '2027-01-04T12:10:00.000Z' });
  const { rescan, getPositionMs } = await createUserData([otherRecording]);

  await rescan([otherRecording]);

  expect(getPositionMs(otherRecording)).toBeUndefined();
});

test('the position of a deleted file is kept for 29 days', async () => {
  const { rescan, getPositionMs } = await createUserData();
  await rescan([]);

  await rescan([], 29 * DAY_MS);

  expect(getPositionMs(ORIGINAL)).toBe(200_000);
});

test('the position of a deleted file is pruned after 30 days', async () => {
  const { rescan, getPositionMs } = await createUserData();
  await rescan([]);

  await rescan([], 30 * DAY_MS);

  expect(getPositionMs(ORIGINAL)).toBeUndefined();
});

test('a file that returns restarts the 30 days', async () => {
  const { rescan, getPositionMs } = await createUserData();
  await rescan([]);
  await rescan([ORIGINAL], 20 * DAY_MS);

  await rescan([], 20 * DAY_MS);

  expect(getPositionMs(ORIGINAL)).toBe(200_000);
});

test.each(['partial', 'denied'] as const)(
  'a file hidden by %s access is never treated as deleted',
  async (status) => {
    const { services, rescan, getPositionMs } = await createUserData();
    services.mediaStore.state.permissionStatus = status;
    await rescan([ORIGINAL]);

    await rescan([ORIGINAL], 90 * DAY_MS);

    expect(getPositionMs(ORIGINAL)).toBe(200_000);
  },
);

test('a file that is copied with a new date and then deleted keeps its position', async () => {
  const { rescan, getPositionMs } = await createUserData();
  const copy = { ...MOVED, fileName: ORIGINAL.fileName, dateModified: '2027-03-15T00:00:00.000Z' };
  await rescan([ORIGINAL, copy]);

  await rescan([copy]);

  expect(getPositionMs(copy)).toBe(200_000);
});

test('a moved file whose size arrives in a later scan keeps its position', async () => {
  const { rescan, getPositionMs } = await createUserData();
  const moved = { ...MOVED, dateModified: '2027-03-15T00:00:00.000Z' };
  await rescan([{ ...moved, sizeBytes: 0 }]);

  await rescan([moved]);

  expect(getPositionMs(moved)).toBe(200_000);
});

test('a file that moves after a scan without its size keeps its position', async () => {
  const { rescan, getPositionMs } = await createUserData();
  await rescan([{ ...ORIGINAL, sizeBytes: 0 }]);

  await rescan([MOVED]);

  expect(getPositionMs(MOVED)).toBe(200_000);
});

test.each([
  [29, 60_000],
  [30, undefined],
])('%i days after its last play, a file from another app has the position %s', async (dayCount, expected) => {
  const { stores, rescan, getPositionMs } = await createUserData();
  const attachment = createVideo({ title: 'Attachment' });
  stores.watchHistory.savePosition(attachment.id, 60_000, 600_000);

  await rescan([ORIGINAL], dayCount * DAY_MS);

  expect(getPositionMs(attachment)).toBe(expected);
});
