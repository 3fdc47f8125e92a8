import { screen } from '@testing-library/react-native';

import { createVideo } from '@/test/fakes/data';
import { renderExportSheet } from '@/test/support/exportFlow';
import { pressControl } from '@/test/support/renderApp';

test('acceptance 10: a 60 s clip at 720p Medium is estimated at 20.1 MB', async () => {
  await renderExportSheet({ videos: [createVideo({ durationMs: 60_000, sizeBytes: 90_000_000 })] });

  await pressControl('720p', 'radio');
  await pressControl('Medium', 'radio');

  expect(screen.getByText('20.1 MB')).toBeOnTheScreen();
});
