import { screen } from '@testing-library/react-native';

import { dragTimeline, renderEditor } from '@/test/support/editorScreen';

const MESSAGE = 'Keep at least 0.5 s. Move the trim handles further apart.';

test('acceptance 9: disables Export with a message when the trim is dragged to 300 ms', async () => {
  await renderEditor();

  await dragTimeline(60_000, 300);

  expect(screen.getByText('0:00.30')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  expect(screen.getByRole('alert')).toHaveTextContent(MESSAGE);
});

test('enables Export again when the trim is dragged to 500 ms', async () => {
  await renderEditor();
  await dragTimeline(60_000, 300);

  await dragTimeline(300, 500);

  expect(screen.getByRole('button', { name: 'Export' })).toBeEnabled();
  expect(screen.queryByText(MESSAGE)).toBeNull();
});
