import { screen } from '@testing-library/react-native';

import { holdGesture } from '@/test/support/player';
import { playVideo, pressControl, renderApp } from '@/test/support/renderApp';

test('acceptance 6: a long press at 0.5× plays at 2× while held and at 0.5× after release', async () => {
  const { player } = await renderApp();
  await playVideo();
  await pressControl('Playback menu');
  await pressControl('0.5×', 'radio');
  await pressControl('Close');

  const release = await holdGesture('player long press');
  expect(player.state.speed).toBe(2);
  expect(screen.getByText('While you hold')).toBeOnTheScreen();

  await release();
  expect(player.state.speed).toBe(0.5);
});
