import { SECOND_VIDEO, startLoop, startPlayback } from './support';

// The timers never advance in this file, as on a locked Android phone.
jest.useFakeTimers();

describe('markers', () => {
  test('sets A and B at the playhead', async () => {
    const { playback, player } = await startPlayback();

    player.advance(10_000);
    playback.abRepeat.setMarkerAtPlayhead('A');
    player.advance(10_000);
    playback.abRepeat.setMarkerAtPlayhead('B');

    expect(playback.abRepeat.getRange()).toEqual({ startMs: 10_000, endMs: 20_000 });
  });

  test.each([
    [10_999, 'end_too_early', null],
    [5_000, 'end_too_early', null],
    [11_000, null, 11_000],
  ])('with A at 10000 ms, B at %d ms has problem=%s', async (positionMs, problem, endMs) => {
    const { playback, player } = await startPlayback();
    player.seekTo(10_000);
    playback.abRepeat.setMarkerAtPlayhead('A');

    player.seekTo(positionMs);
    playback.abRepeat.setMarkerAtPlayhead('B');

    expect(playback.abRepeat.problem$.get()).toBe(problem);
    expect(playback.abRepeat.markers$.get()).toEqual({ startMs: 10_000, endMs });
  });

  test('refuses B before A is set', async () => {
    const { playback, player } = await startPlayback();
    player.seekTo(10_000);

    playback.abRepeat.setMarkerAtPlayhead('B');

    expect(playback.abRepeat.problem$.get()).toBe('start_missing');
  });

  test('refuses A in the last second of the video', async () => {
    const { playback, player } = await startPlayback();
    player.seekTo(599_500);

    playback.abRepeat.setMarkerAtPlayhead('A');

    expect(playback.abRepeat.problem$.get()).toBe('start_near_video_end');
  });

  test('nudges a marker', async () => {
    const { playback } = await startLoop(10_000, 20_000);

    playback.abRepeat.nudgeMarker('B', -100);

    expect(playback.abRepeat.getRange()).toEqual({ startMs: 10_000, endMs: 19_900 });
  });

  test('shows the frame of a nudged marker while paused', async () => {
    const { playback, player } = await startLoop(10_000, 20_000);
    player.pause();

    playback.abRepeat.nudgeMarker('B', 100);

    expect(player.state).toMatchObject({ positionMs: 20_100, isPlaying: false });
  });

  test('refuses a nudge that leaves less than 1 s', async () => {
    const { playback } = await startLoop(10_000, 11_000);

    playback.abRepeat.nudgeMarker('A', 100);

    expect(playback.abRepeat.problem$.get()).toBe('start_too_late');
    expect(playback.abRepeat.getRange()).toEqual({ startMs: 10_000, endMs: 11_000 });
  });

  test.each([
    ['A', 50_000, 19_000],
    ['A', -5_000, 0],
    ['B', 0, 11_000],
    ['B', 700_000, 600_000],
  ] as const)('stops a drag of %s to %d ms at %d ms', async (name, targetMs, expectedMs) => {
    const { playback } = await startLoop(10_000, 20_000);

    expect(playback.abRepeat.dragMarker(name, targetMs)).toBe(expectedMs);
  });

  test('clears the markers when another file opens', async () => {
    const { playback } = await startLoop(10_000, 20_000);

    await playback.open(SECOND_VIDEO);

    expect(playback.abRepeat.markers$.get()).toEqual({ startMs: null, endMs: null });
  });
});

describe('loop', () => {
  test.each([0.25, 1, 2, 4])('returns to A at speed=%d', async (speed) => {
    const { playback, player } = await startLoop(10_000, 20_000);
    playback.speed.setValue(speed);

    player.advance(24_000 / speed);

    expect(player.state.positionMs).toBeGreaterThan(13_000);
    expect(player.state.positionMs).toBeLessThanOrEqual(14_000);
  });

  test('overshoots B by less than 50 ms at 1×', async () => {
    const { playback, player } = await startLoop(10_000, 20_001);
    const positionsMs: number[] = [];
    playback.positionMs$.onChange(({ value }) => positionsMs.push(value));

    player.advance(30_000);

    expect(Math.max(...positionsMs)).toBe(20_040);
  });

  test('holds with B at the very end, ahead of autoplay', async () => {
    const { player } = await startLoop(590_000, 600_000, { autoplayNext: true });

    player.advance(12_000);

    expect(player.state).toMatchObject({ positionMs: 592_000, isPlaying: true, source: { title: 'First' } });
  });

  test.each([2_000, 300_000])('returns to A after a seek to %d ms', async (positionMs) => {
    const { playback, player } = await startLoop(10_000, 20_000);

    playback.transport.seekTo(positionMs);
    player.advance(40);

    expect(player.state.positionMs).toBe(10_000);
  });

  test('lets a paused playhead leave the loop, to move a marker there', async () => {
    const { playback, player } = await startLoop(10_000, 20_000);
    player.pause();

    playback.transport.seekTo(300_000);
    player.emit('timeUpdate', { positionMs: 300_000 });

    expect(player.state.positionMs).toBe(300_000);
  });

  test('ignores a time event that predates the return to A', async () => {
    const { player } = await startLoop(10_000, 20_000);
    player.advance(10_400);

    player.emit('timeUpdate', { positionMs: 20_020 });

    expect(player.state.positionMs).toBe(10_400);
  });

  test('holds in the mini player', async () => {
    const { playback, player } = await startLoop(10_000, 20_000);

    playback.minimize();
    player.advance(12_000);

    expect(player.state.positionMs).toBe(12_000);
  });

  test('holds with the phone locked', async () => {
    const { player, services } = await startLoop(10_000, 20_000, { backgroundAudio: true });

    services.lifecycle.setForeground(false);
    player.advance(62_000);

    expect(player.state).toMatchObject({ positionMs: 12_000, isPlaying: true });
  });

  test('plays past B once cleared', async () => {
    const { playback, player } = await startLoop(10_000, 20_000);

    playback.abRepeat.clear();
    player.advance(15_000);

    expect(player.state).toMatchObject({ positionMs: 25_000, timeUpdateIntervalMs: 100 });
  });
});
