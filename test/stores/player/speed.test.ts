import { SECOND_VIDEO, startPlayback } from './support';

test.each([
  [0.1, 0.25],
  [1.3, 1.25],
  [4, 4],
  [9, 4],
])('applies speed=%d as %d', async (speed, expectedSpeed) => {
  const { playback, player } = await startPlayback();

  playback.speed.setValue(speed);

  expect(player.state.speed).toBe(expectedSpeed);
});

test('leaves a paused video paused', async () => {
  const { playback, player } = await startPlayback();
  playback.transport.pause();

  playback.speed.setValue(2);

  expect(player.state.isPlaying).toBe(false);
});

test('starts a new video at the default speed', async () => {
  const { playback, player } = await startPlayback({ speed: 1.5 });
  playback.speed.setValue(3);

  await playback.open(SECOND_VIDEO);

  expect(player.state.speed).toBe(1.5);
});

test('ends a boost when the video changes under the finger', async () => {
  const { playback, player } = await startPlayback();
  playback.gestures.startBoost();

  await playback.open(SECOND_VIDEO);

  expect([player.state.speed, playback.gestures.indicator$.get()]).toEqual([1, null]);
});
