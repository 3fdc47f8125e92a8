import type { Page } from 'playwright-core';

import type { ScreenshotFlow } from '@/dev/browser/screenshotFlow';

const DARK = { isAlwaysDark: true };
const EXPORT_TIMEOUT_MS = 180_000;

const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).last().click();

async function runVideoAction(page: Page, title: string, action: string): Promise<void> {
  await page.getByRole('tab', { name: 'All videos' }).click();
  await pressButton(page, `More for ${title}`);
  await pressButton(page, action);
}

async function openExportSheet(page: Page, title: string): Promise<void> {
  await runVideoAction(page, title, 'Edit');
  await pressButton(page, 'Export');
  await page.getByText('Fit to size').waitFor();
}

export const flows: ScreenshotFlow[] = [
  {
    name: 'sheet',
    scenario: { encoder: 'slow' },
    async run({ page, capture }) {
      await openExportSheet(page, 'Canyon road at sunrise');
      await page.getByRole('radio', { name: '480p' }).click();
      await page.getByRole('radio', { name: 'Low' }).click();
      await capture('options', DARK);
      await page.getByRole('switch', { name: 'Fit to size' }).click();
      await page.getByRole('radio', { name: 'Other' }).click();
      await page.getByLabel('Size in megabytes').fill('0.1');
      await capture('fit-to-size', DARK);
      await page.getByRole('switch', { name: 'Fit to size' }).click();
      await pressButton(page, 'Export');
      await page.getByText(/^About .* left$/).waitFor({ timeout: EXPORT_TIMEOUT_MS });
      await capture('progress', DARK);
      await pressButton(page, 'Cancel');
    },
  },
  {
    name: 'projects',
    async run({ page, capture, relaunch }) {
      await pressButton(page, 'Projects');
      await capture('projects-empty');
      await pressButton(page, 'Back');
      await runVideoAction(page, 'The Lighthouse Keeper', 'Convert to MP4');
      await page.getByText('Lossless').waitFor();
      await capture('convert', DARK);
      await pressButton(page, 'Export');
      await page.getByText('Saved to your Offcut album.').waitFor({ timeout: EXPORT_TIMEOUT_MS });
      await capture('success', DARK);

      await relaunch({ freeBytes: 1_000 });
      await openExportSheet(page, 'Canyon road at sunrise');
      await pressButton(page, 'Export');
      await page.getByText('Not enough storage').waitFor();
      await capture('not-enough-storage', DARK);

      await relaunch();
      await pressButton(page, 'Projects');
      await pressButton(page, 'More for The Lighthouse Keeper');
      await capture('project-menu');
      await pressButton(page, 'Duplicate');
      await capture('projects');
      await pressButton(page, 'More for Canyon road at sunrise');
      await pressButton(page, 'Delete project');
      await capture('delete-project');

      await relaunch({ permissionStatus: 'partial' });
      await pressButton(page, 'Projects');
      await capture('projects-no-access');
    },
  },
];
