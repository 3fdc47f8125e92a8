import { screen } from '@testing-library/react-native';

import { advancePlayback, pressSystemBack } from '@/test/support/player';
import { playVideo, pressControl, renderApp, runAndSettle } from '@/test/support/renderApp';

test('acceptance 8: sound continues on a locked phone, lock-screen pause works, and back shows the mini player', async () => {
  const { player, services } = await renderApp();
  await pressControl('Settings');
  await pressControl('Background audio', 'switch');
  await pressControl('Back');
  await playVideo();

  await runAndSettle(() => services.lifecycle.setForeground(false));
  advancePlayback(player, 30_000);
  expect(player.state).toMatchObject({ isPlaying: true, isBackgroundPlaybackEnabled: true });

  await runAndSettle(player.pause);
  await runAndSettle(() => services.lifecycle.setForeground(true));
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();

  await pressSystemBack();
  expect(screen.getByRole('button', { name: 'Expand player: Canyon road' })).toHaveTextContent(
    /0:30 \/ 10:00/,
  );
  expect(screen.getByRole('tab', { name: 'All videos' })).toBeOnTheScreen();
});
