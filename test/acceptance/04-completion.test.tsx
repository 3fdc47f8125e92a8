import { screen } from '@testing-library/react-native';

import { advancePlayback, exitPlayer } from '@/test/support/player';
import { playVideo, pressControl, renderApp } from '@/test/support/renderApp';

test('acceptance 4: a video left at 9:40 leaves Continue watching and restarts at 0', async () => {
  const { player } = await renderApp();
  await playVideo();
  advancePlayback(player, 200_000);
  await exitPlayer();
  await pressControl(/^Continue Canyon road/);

  advancePlayback(player, 380_000);
  await exitPlayer();
  expect(screen.queryByRole('button', { name: /^Continue Canyon road/ })).toBeNull();

  await playVideo();
  expect(player.state).toMatchObject({ positionMs: 0, isPlaying: true });
});
