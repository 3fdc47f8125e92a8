import { getResumePositionMs, selectContinueWatching } from '@/lib/player/resume';
import { createTestStores } from '@/test/support/stores';

async function createWatchHistory() {
  const { services, stores } = await createTestStores();
  function watchVideos(videoCount: number) {
    for (let index = 0; index < videoCount; index += 1) {
      services.clock.advance(1_000);
      stores.watchHistory.recordPlay(`video-${index}`);
      stores.watchHistory.savePosition(`video-${index}`, 10_000, 600_000);
    }
  }
  return { ...stores.watchHistory, watchVideos };
}

test.each([
  [4_999, 0],
  [5_000, 5_000],
  [569_999, 569_999],
  [570_000, 0],
])('a position of %d ms in 10 minutes resumes at %d ms', async (positionMs, expectedMs) => {
  const history = await createWatchHistory();

  history.savePosition('video', positionMs, 600_000);

  expect(getResumePositionMs(history.getPlaybackState('video'))).toBe(expectedMs);
});

test('history drops the oldest entry beyond 200', async () => {
  const history = await createWatchHistory();

  history.watchVideos(201);

  expect([history.entries$.peek().size, history.entries$.peek().has('video-0')]).toEqual([200, false]);
});

test('history holds one entry for a video that is played twice', async () => {
  const history = await createWatchHistory();

  history.watchVideos(1);
  history.watchVideos(1);

  expect(history.entries$.peek().size).toBe(1);
});

test('Continue watching holds the 10 most recent videos, newest first', async () => {
  const history = await createWatchHistory();
  history.watchVideos(12);

  const states = selectContinueWatching(history.playbackStates$.peek().values(), () => true);

  expect([states.length, states[0].videoId, states[9].videoId]).toEqual([10, 'video-11', 'video-2']);
});

test('undoing a removal restores the resume position', async () => {
  const history = await createWatchHistory();
  history.watchVideos(1);
  const restoreVideo = history.removeVideo('video-0');

  restoreVideo();

  expect(history.getPlaybackState('video-0')?.positionMs).toBe(10_000);
});
