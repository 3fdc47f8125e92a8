import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@/test/support/renderApp';

test('acceptance 1: "Not now" on the gate of a denied install leads to an empty library with a settings button', async () => {
  const { services } = await renderApp({ permissionStatus: 'denied' });
  expect(screen.getByRole('button', { name: 'Allow all videos' })).toBeOnTheScreen();

  await pressControl('Not now');
  await pressControl('Open settings');

  expect(screen.getByText('No access to videos')).toBeOnTheScreen();
  expect(services.mediaStore.openSystemSettings).toHaveBeenCalledTimes(1);
});
