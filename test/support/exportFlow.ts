import type { FakeServicesOptions } from '@/test/fakes/services';

import { pressControl, renderApp, runVideoAction } from './renderApp';

export async function renderExportSheet(options?: FakeServicesOptions) {
  const context = await renderApp(options);
  await runVideoAction('Edit');
  await pressControl('Export');
  return context;
}
