import { advancePlayback, openPanel } from '@/test/support/player';
import { playVideo, pressControl, renderApp } from '@/test/support/renderApp';

test('acceptance 7: playback loops between A at 0:10 and B at 0:20', async () => {
  const { player } = await renderApp();
  await playVideo();
  await openPanel('A-B repeat: Off');
  advancePlayback(player, 10_000);
  await pressControl('Set A');
  advancePlayback(player, 10_000);
  await pressControl('Set B');

  const positionsMs = [40, 6_000, 6_000, 6_000, 6_000].map((elapsedMs) => {
    advancePlayback(player, elapsedMs);
    return player.state.positionMs;
  });

  expect(positionsMs).toEqual([10_000, 16_000, 12_000, 18_000, 14_000]);
});
