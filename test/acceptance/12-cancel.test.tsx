import { screen } from '@testing-library/react-native';

import { renderExportSheet } from '@/test/support/exportFlow';
import { pressControl, runAndSettle } from '@/test/support/renderApp';

test('acceptance 12: cancelling an export leaves no file and returns the project to draft', async () => {
  const { services } = await renderExportSheet();
  await pressControl('Export');
  await runAndSettle(() => {}, 3_000);
  expect(screen.getByText('30%')).toBeOnTheScreen();

  await pressControl('Cancel');
  await pressControl('Close');
  await pressControl('Back');
  await pressControl('Projects');

  expect(await services.fileSystem.listFiles('exports')).toEqual([]);
  expect(services.mediaStore.state.videos).toHaveLength(1);
  expect(screen.getByText('Draft')).toBeOnTheScreen();
});
