import { screen } from '@testing-library/react-native';

import { advancePlayback, exitPlayer } from '@/test/support/player';
import { playVideo, pressControl, renderApp } from '@/test/support/renderApp';

test('acceptance 3: a video left at 3:20 appears in Continue watching and reopens at 3:20', async () => {
  const { player } = await renderApp();
  await playVideo();
  advancePlayback(player, 200_000);
  await exitPlayer();

  await pressControl('Continue Canyon road, 7 min left');

  expect(player.state).toMatchObject({ positionMs: 200_000, isPlaying: true });
  expect(screen.getByText('Resumed from 3:20')).toBeOnTheScreen();
});
