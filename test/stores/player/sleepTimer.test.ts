import { flushPromises } from '@/test/support/stores';

import { SECOND_VIDEO, startLoop, startPlayback } from './support';

// The timers never advance in this file, as on a locked Android phone.
jest.useFakeTimers();

const MINUTE_MS = 60_000;

/** A 15-minute timer that has `remainingMs` left, with the first video playing from 0. */
async function startTimer(remainingMs: number, preferences?: Parameters<typeof startPlayback>[0]) {
  const context = await startPlayback(preferences);
  context.playback.sleepTimer.start(15);
  context.services.clock.advance(15 * MINUTE_MS - remainingMs);
  return context;
}

describe('a number of minutes', () => {
  test.each([
    [15, 899_000],
    [30, 1_799_000],
    [45, 2_699_000],
    [60, 3_599_000],
  ] as const)('counts down from %d minutes', async (minutes, expectedMs) => {
    const { playback, player } = await startPlayback();

    playback.sleepTimer.start(minutes);
    player.advance(1_000);

    expect(playback.sleepTimer.remainingMs$.get()).toBe(expectedMs);
  });

  test('pauses at the deadline', async () => {
    const { player } = await startTimer(23_000);

    player.advance(30_000);

    expect(player.state).toMatchObject({ isPlaying: false, positionMs: 23_000 });
  });

  test('saves the position at the deadline', async () => {
    const { player, getSavedPositionMs } = await startTimer(23_000);

    player.advance(30_000);

    expect(getSavedPositionMs()).toBe(23_000);
  });

  test('clears itself at the deadline', async () => {
    const { playback, player } = await startTimer(1_000);

    player.advance(1_000);

    expect(playback.sleepTimer.choice$.get()).toBeNull();
  });

  test('fades over the last 10 s, then restores the gain', async () => {
    const { playback, player } = await startTimer(20_000);

    const gains = [10_000, 5_000, 4_000, 1_000].map((elapsedMs) => {
      player.advance(elapsedMs);
      return playback.fadeGain$.get();
    });

    expect(gains).toEqual([1, 0.5, 0.1, 1]);
  });

  test('counts real time at 4×', async () => {
    const { playback, player } = await startTimer(10_000);
    playback.speed.setValue(4);

    player.advance(20_000);

    expect(player.state).toMatchObject({ isPlaying: false, positionMs: 40_000 });
  });

  test('extends by 15 minutes and ends a fade', async () => {
    const { playback, player } = await startTimer(10_000);
    player.advance(5_000);

    playback.sleepTimer.extend();

    expect(playback.sleepTimer.remainingMs$.get()).toBe(905_000);
    expect(playback.fadeGain$.get()).toBe(1);
  });

  test('keeps playing at full gain once cancelled', async () => {
    const { playback, player } = await startTimer(10_000);
    player.advance(5_000);

    playback.sleepTimer.cancel();
    player.advance(10_000);

    expect([player.state.isPlaying, playback.fadeGain$.get()]).toEqual([true, 1]);
  });

  test('survives a change of video', async () => {
    const { playback, player } = await startTimer(10_000);

    await playback.open(SECOND_VIDEO);
    player.advance(20_000);

    expect(player.state).toMatchObject({ isPlaying: false, positionMs: 10_000, source: { title: 'Second' } });
  });

  test('fires with the phone locked', async () => {
    const { player, services } = await startTimer(10_000, { backgroundAudio: true });

    services.lifecycle.setForeground(false);
    player.advance(20_000);

    expect(player.state).toMatchObject({ isPlaying: false, positionMs: 10_000 });
  });

  test('does not stop the next play after running out during a pause', async () => {
    const { playback, player } = await startTimer(8_000);
    player.advance(4_000);
    player.pause();
    player.advance(MINUTE_MS);

    player.play();
    player.advance(1_000);

    expect([player.state.isPlaying, playback.fadeGain$.get()]).toEqual([true, 1]);
    expect(playback.sleepTimer.choice$.get()).toBeNull();
  });

  test('stops autoplay when it runs out while the next video loads', async () => {
    const { player, services } = await startTimer(1_500, { autoplayNext: true });
    player.seekTo(599_000);
    player.advance(1_000);

    services.clock.advance(1_000);
    await flushPromises();

    expect(player.state).toMatchObject({ isPlaying: false, source: { title: 'Second' } });
  });

  test('stops a loop that restarts at the very end of the video', async () => {
    const { playback, player, services } = await startLoop(599_000, 600_000);
    playback.sleepTimer.start(15);
    services.clock.advance(15 * MINUTE_MS - 1_000);

    player.advance(2_000);

    expect(player.state.isPlaying).toBe(false);
  });
});

describe('end of video', () => {
  test('reports the time left at the current speed', async () => {
    const { playback } = await startPlayback();
    playback.speed.setValue(2);

    playback.sleepTimer.start('endOfVideo');

    expect(playback.sleepTimer.remainingMs$.get()).toBe(300_000);
  });

  test('fades over the last 10 s, then restores the gain', async () => {
    const { playback, player } = await startPlayback();
    playback.sleepTimer.start('endOfVideo');
    player.seekTo(590_000);

    const gains = [5_000, 5_000].map((elapsedMs) => {
      player.advance(elapsedMs);
      return playback.fadeGain$.get();
    });

    expect(gains).toEqual([0.5, 1]);
  });

  test('wins over A-B repeat', async () => {
    const { playback, player } = await startLoop(580_000, 590_000);

    playback.sleepTimer.start('endOfVideo');
    player.advance(30_000);

    expect(player.state).toMatchObject({ isPlaying: false, positionMs: 600_000 });
  });

  test('wins over autoplay, and clears itself', async () => {
    const { playback, player } = await startPlayback({ autoplayNext: true });
    playback.sleepTimer.start('endOfVideo');

    player.seekTo(599_000);
    player.advance(2_000);
    await flushPromises();

    expect(player.state).toMatchObject({ isPlaying: false, source: { title: 'First' } });
    expect(playback.sleepTimer.choice$.get()).toBeNull();
  });
});
