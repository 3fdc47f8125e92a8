import type { ResumeMode } from '@/lib/settings/preferences';
import { flushPromises } from '@/test/support/stores';

import {
  createDeferred,
  createPlayback,
  FIRST_VIDEO,
  QUEUE,
  SECOND_VIDEO,
  startPlayback,
  THIRD_VIDEO,
} from './support';

// The timers never advance in this file, as on a locked Android phone.
jest.useFakeTimers();

describe('saving', () => {
  test('saves every 5 s with the phone locked', async () => {
    const { player, services, getSavedPositionMs } = await startPlayback({ backgroundAudio: true });
    services.lifecycle.setForeground(false);

    const savedPositionsMs = [4_900, 100, 4_900, 100].map((elapsedMs) => {
      player.advance(elapsedMs);
      return getSavedPositionMs();
    });

    expect(savedPositionsMs).toEqual([undefined, 5_000, 5_000, 10_000]);
  });

  test.each(['pause', 'minimize', 'close', 'background', 'next'] as const)('saves on %s', async (action) => {
    const { playback, player, services, getSavedPositionMs } = await startPlayback({ backgroundAudio: true });
    const actions = {
      pause: player.pause,
      minimize: playback.minimize,
      close: playback.close,
      background: () => services.lifecycle.setForeground(false),
      next: () => playback.openAdjacent(1),
    };
    player.advance(7_300);

    await actions[action]();

    expect(getSavedPositionMs()).toBe(7_300);
  });

  test('saves nothing under 5 s', async () => {
    const { playback, player, getSavedPositionMs } = await startPlayback();
    player.advance(4_900);

    playback.close();

    expect(getSavedPositionMs()).toBeUndefined();
  });

  test.each([
    [569_999, false],
    [570_000, true],
  ])('at positionMs=%d saves completed=%s', async (positionMs, completed) => {
    const { playback, player, stores } = await startPlayback();
    player.seekTo(positionMs);

    playback.close();

    expect(stores.watchHistory.getPlaybackState(FIRST_VIDEO.id)?.completed).toBe(completed);
  });

  test('never gives a position to another video during quick switches', async () => {
    const { playback, player, getSavedPositionMs } = await startPlayback();
    player.seekTo(200_000);

    const openings = [playback.open(SECOND_VIDEO), playback.open(THIRD_VIDEO)];
    player.emit('timeUpdate', { positionMs: 200_100 });
    await Promise.all(openings);
    player.emit('timeUpdate', { positionMs: 200_200 });
    playback.close();

    expect(QUEUE.videos.map(getSavedPositionMs)).toEqual([200_000, undefined, undefined]);
  });

  test('keeps the saved position when the player closes during loading', async () => {
    const { playback, player, stores, getSavedPositionMs } = await createPlayback();
    stores.watchHistory.savePosition(FIRST_VIDEO.id, 200_000, 600_000);
    const load = createDeferred<Awaited<ReturnType<typeof player.load>>>();
    player.load.mockReturnValueOnce(load.promise);
    void playback.open(FIRST_VIDEO);
    await flushPromises();

    playback.close();
    load.resolve({ durationMs: 600_000, width: 1920, height: 1080, isVideoSupported: true });
    await flushPromises();

    expect([getSavedPositionMs(), playback.loadedVideo$.get()]).toEqual([200_000, null]);
  });

  test('records one history entry for a video that is played twice', async () => {
    const { playback, stores } = await startPlayback();
    playback.close();

    await playback.open(FIRST_VIDEO);

    expect([...stores.watchHistory.entries$.get().keys()]).toEqual(['id:First']);
  });
});

describe('reopening at 3:20', () => {
  async function reopenVideo(resumeMode: ResumeMode) {
    const context = await createPlayback({ resumeMode });
    context.stores.watchHistory.savePosition(FIRST_VIDEO.id, 200_000, 600_000);
    await context.playback.open(FIRST_VIDEO);
    return context;
  }

  test.each([
    ['always', { positionMs: 200_000, isPlaying: true }],
    ['never', { positionMs: 0, isPlaying: true }],
    ['ask', { positionMs: 200_000, isPlaying: false }],
  ] as const)('with resumeMode=%s starts as %o', async (resumeMode, expectedState) => {
    const { player } = await reopenVideo(resumeMode);

    expect(player.state).toMatchObject(expectedState);
  });

  test('resumes when the offer is accepted', async () => {
    const { playback, player } = await reopenVideo('ask');

    playback.resume.acceptOffer();

    expect(player.state).toMatchObject({ positionMs: 200_000, isPlaying: true });
    expect(playback.resume.offer$.get()).toBeNull();
  });

  test('plays from 0 on start over', async () => {
    const { playback, player } = await reopenVideo('ask');

    playback.resume.startOver();

    expect(player.state).toMatchObject({ positionMs: 0, isPlaying: true });
  });

  test('starts at 0 when the file has become shorter than the position', async () => {
    const { playback, player, stores } = await createPlayback();
    stores.watchHistory.savePosition(FIRST_VIDEO.id, 700_000, 900_000);

    await playback.open(FIRST_VIDEO);

    expect(player.state.positionMs).toBe(0);
  });
});
