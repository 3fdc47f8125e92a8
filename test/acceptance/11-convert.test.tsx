import { screen } from '@testing-library/react-native';

import { createVideo } from '@/test/fakes/data';
import { FAKE_EXPORT_DURATION_MS } from '@/test/fakes/exporter';
import { pressControl, renderApp, runAndSettle, runVideoAction } from '@/test/support/renderApp';

test('acceptance 11: converting an MKV adds an MP4 to the album, keeps the original and marks the project exported', async () => {
  const source = createVideo({ fileName: 'Canyon road.mkv', uri: 'file:///videos/Canyon road.mkv' });
  const { services } = await renderApp({
    videos: [source],
    mediaInfos: { [source.id]: { container: 'mkv' } },
  });
  services.fileSystem.setFile(source.uri, 'original bytes');
  await runVideoAction('Convert to MP4');

  await pressControl('Export');
  await runAndSettle(() => {}, FAKE_EXPORT_DURATION_MS);
  await pressControl('Close');
  await pressControl('Projects');

  expect(services.mediaStore.state.videos[1]).toMatchObject({
    folderId: 'Offcut',
    fileName: expect.stringMatching(/^Canyon road.*\.mp4$/),
  });
  expect(await services.fileSystem.readText(source.uri)).toBe('original bytes');
  expect(screen.getByText('Exported')).toBeOnTheScreen();
});
