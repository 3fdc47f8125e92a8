import { screen } from '@testing-library/react-native';

import { createVideo } from '@/test/fakes/data';
import { renderApp } from '@/test/support/renderApp';

test('acceptance 2: Folders shows the count and total size of Camera and Downloads', async () => {
  await renderApp({
    videos: [
      createVideo({ title: 'Canyon', folderId: 'Camera', sizeBytes: 400_000_000 }),
      createVideo({ title: 'Pier', folderId: 'Camera', sizeBytes: 800_000_000 }),
      createVideo({ title: 'Lecture', folderId: 'Downloads', sizeBytes: 64_500_000 }),
    ],
  });

  expect(screen.getByRole('button', { name: 'Camera' })).toHaveTextContent(/2 videos · 1\.2 GB/);
  expect(screen.getByRole('button', { name: 'Downloads' })).toHaveTextContent(/1 video · 64\.5 MB/);
});
