import type { Page } from 'playwright-core';

import { dragTimeline, runVideoAction } from '@/dev/browser/editorActions';
import { pressControl } from '@/dev/browser/pressControl';
import type { ScreenshotFlow } from '@/dev/browser/screenshotFlow';

const DARK = { isAlwaysDark: true };
const EXPORT_TIMEOUT_MS = 180_000;

async function openExportSheet(page: Page, title: string): Promise<void> {
  await runVideoAction(page, title, 'Edit');
  await pressControl(page, 'Export');
  await page.getByText('Fit to size').waitFor();
}

export const flows: ScreenshotFlow[] = [
  {
    name: 'sheet',
    scenario: { encoder: 'slow' },
    async run({ page, capture }) {
      await openExportSheet(page, 'Canyon road at sunrise');
      await pressControl(page, '480p', 'radio');
      await pressControl(page, 'Low', 'radio');
      await capture('options', DARK);
      await pressControl(page, 'Fit to size', 'switch');
      await pressControl(page, 'Other', 'radio');
      await page.getByLabel('Size in megabytes').fill('0.1');
      await capture('fit-to-size', DARK);
      await pressControl(page, 'Fit to size', 'switch');
      await pressControl(page, 'Export');
      await page.getByText(/^About .* left$/).waitFor({ timeout: EXPORT_TIMEOUT_MS });
      await capture('progress', DARK);
      await pressControl(page, 'Cancel');
    },
  },
  {
    name: 'lossless',
    async run({ page, capture }) {
      await runVideoAction(page, 'Canyon road at sunrise', 'Edit');
      await dragTimeline(page, 0, 0.22);
      await dragTimeline(page, 1, 0.71);
      await pressControl(page, 'Export');
      await pressControl(page, 'Lossless', 'switch');
      await page.getByText(/^The trim snaps to keyframes/).waitFor();
      await capture('lossless-trim', { ...DARK, screens: ['portrait', 'small', 'landscape'] });
    },
  },
  {
    name: 'queue',
    scenario: { encoder: 'slow' },
    async run({ page, capture }) {
      await openExportSheet(page, 'Canyon road at sunrise');
      await pressControl(page, 'Export');
      await pressControl(page, 'Hide');
      await dragTimeline(page, 0, 0.3);
      await capture('editing-during-export', DARK);
      await pressControl(page, 'Export');
      await capture('outdated', DARK);
      await pressControl(page, 'Hide');
      await pressControl(page, 'Back');
      await runVideoAction(page, 'The Lighthouse Keeper', 'Convert to MP4');
      await pressControl(page, 'Export');
      await capture('queued', DARK);
      await pressControl(page, 'Hide');
      await pressControl(page, 'Projects');
      await capture('projects-exporting');
      await page.getByText(/^Saved “The Lighthouse Keeper/).waitFor({ timeout: EXPORT_TIMEOUT_MS });
      await capture('saved-notification');
    },
  },
  {
    name: 'failures',
    scenario: { encoder: 'failing' },
    async run({ page, capture, relaunch }) {
      await openExportSheet(page, 'Meadow in May');
      await pressControl(page, 'Export');
      await page.getByText("The video couldn't be encoded").waitFor();
      await capture('encoder-failure', DARK);

      await relaunch({ album: 'refused' });
      await runVideoAction(page, 'The Lighthouse Keeper', 'Convert to MP4');
      await pressControl(page, 'Export');
      await page.getByText("Couldn't save to the Offcut album").waitFor({ timeout: EXPORT_TIMEOUT_MS });
      await capture('album-refused', DARK);
    },
  },
  {
    name: 'projects',
    async run({ page, capture, relaunch }) {
      await pressControl(page, 'Projects');
      await capture('projects-empty');
      await pressControl(page, 'Back');
      await runVideoAction(page, 'The Lighthouse Keeper', 'Convert to MP4');
      await page.getByText('Lossless').waitFor();
      await capture('convert', DARK);
      await pressControl(page, 'Export');
      await page.getByText('Saved to your Offcut album.').waitFor({ timeout: EXPORT_TIMEOUT_MS });
      await capture('success', DARK);

      await relaunch({ freeBytes: 1_000 });
      await openExportSheet(page, 'Night train to the coast');
      await pressControl(page, 'Export');
      await page.getByText('Not enough storage').waitFor();
      await capture('not-enough-storage', DARK);

      await relaunch();
      await pressControl(page, 'Projects');
      await pressControl(page, 'More for The Lighthouse Keeper');
      await capture('project-menu');
      await pressControl(page, 'Duplicate');
      await capture('projects');
      await pressControl(page, 'More for Night train to the coast');
      await pressControl(page, 'Delete project');
      await capture('delete-project');

      await relaunch({ permissionStatus: 'partial' });
      await pressControl(page, 'Projects');
      await page.getByText('No access').waitFor();
      await capture('projects-no-access');

      await relaunch({ permissionStatus: 'granted', deleted: 'Movies/The Lighthouse Keeper.mkv' });
      await pressControl(page, 'Projects');
      await capture('projects-missing');
    },
  },
];
