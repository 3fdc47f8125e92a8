import type { Page } from 'playwright-core';

import { pressControl } from '@/dev/browser/pressControl';
import type { ScreenshotFlow } from '@/dev/browser/screenshotFlow';

const SKIP_COUNT = 2;

/** Leaves the video in the mini player, past the point from which its position is saved. */
async function watchVideo(page: Page, title: string): Promise<void> {
  await pressControl(page, new RegExp(`^${title},`));
  await pressControl(page, 'Pause');
  for (let skipIndex = 0; skipIndex < SKIP_COUNT; skipIndex += 1)
    await pressControl(page, 'Forward 10 seconds');
  await pressControl(page, 'Minimize player');
}

export const flows: ScreenshotFlow[] = [
  {
    name: 'gate',
    scenario: { permissionStatus: 'undetermined' },
    async run({ page, capture, relaunch }) {
      await capture('gate', { screens: ['portrait', 'small', 'tablet'] });
      await pressControl(page, 'Not now');
      await capture('no-access');
      await relaunch({ permissionStatus: 'denied', os: 'ios' });
      await capture('access-denied');
    },
  },
  {
    name: 'tabs',
    async run({ page, capture }) {
      await pressControl(page, 'Favorites', 'tab');
      await capture('favorites-empty');
      await pressControl(page, 'History', 'tab');
      await capture('history-empty');
      await pressControl(page, 'All videos', 'tab');
      await watchVideo(page, 'Last night at the pier');
      await watchVideo(page, 'Canyon road at sunrise');
      await pressControl(page, 'More for Canyon road at sunrise');
      await capture('actions');
      await pressControl(page, 'Favorite');
      await pressControl(page, 'All videos', 'tab');
      await capture('all-videos', { screens: ['portrait', 'small', 'tablet'] });
      await pressControl(page, 'Folders', 'tab');
      await capture('folders');
      await pressControl(page, 'Favorites', 'tab');
      await capture('favorites');
      await pressControl(page, 'History', 'tab');
      await pressControl(page, 'More for Last night at the pier');
      await pressControl(page, 'Remove from history');
      await capture('history-undo');
      await pressControl(page, 'Folders', 'tab');
      await pressControl(page, /^Camera/);
      await capture('folder');
      await pressControl(page, /^Sort by/);
      await capture('sort');
    },
  },
  {
    name: 'search',
    async run({ page, capture }) {
      await pressControl(page, 'Search');
      await capture('search-empty');
      await page.getByLabel('Search videos').fill('ight');
      await capture('search-results');
      await page.getByLabel('Search videos').fill('zebra');
      await capture('search-no-matches');
    },
  },
  {
    name: 'states',
    scenario: { names: 'long', os: 'ios' },
    async run({ page, capture, relaunch }) {
      await capture('folders-long-names');
      await pressControl(page, 'All videos', 'tab');
      await capture('long-names');
      await pressControl(page, /^More for The Lighthouse Keeper/);
      await capture('actions-long-name');
      await relaunch({ permissionStatus: 'granted', scan: 'failing' });
      await capture('scan-failed-with-rows');
      await relaunch({ permissionStatus: 'granted', scan: 'slow' });
      await capture('scanning-with-rows', { screens: ['portrait'] });
      await relaunch({ permissionStatus: 'partial' });
      await pressControl(page, 'All videos', 'tab');
      await capture('partial-access');
      await relaunch({ permissionStatus: 'partial', scan: 'failing' });
      await capture('scan-failed');
      await relaunch({ permissionStatus: 'granted', videoCount: 0 });
      await capture('no-videos');
      await relaunch({ storage: 'unreadable' });
      await capture('storage-unreadable');
    },
  },
  {
    name: 'loading',
    scenario: { scan: 'slow' },
    run: ({ capture }) => capture('loading', { screens: ['portrait'] }),
  },
  {
    name: 'settings',
    async run({ page, capture }) {
      await pressControl(page, 'Settings');
      await capture('settings');
      await page.getByText('Open-source licences').scrollIntoViewIfNeeded();
      await capture('settings-end');
      await pressControl(page, 'Clear history');
      await capture('clear-history');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Open-source licences');
      await capture('licences');
      await pressControl(page, /^@exodus\/bytes/);
      await capture('licence');
    },
  },
];
