import type { Page } from 'playwright-core';

import type { ScreenshotFlow } from '@/dev/browser/screenshotFlow';

const SKIP_COUNT = 2;

const pressButton = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('button', { name, exact: true }).last().click();
const selectTab = (page: Page, name: string): Promise<void> => page.getByRole('tab', { name }).click();

/** Leaves the video in the mini player, past the point from which its position is saved. */
async function watchVideo(page: Page, title: string): Promise<void> {
  await pressButton(page, new RegExp(`^${title},`));
  await pressButton(page, 'Pause');
  for (let skipIndex = 0; skipIndex < SKIP_COUNT; skipIndex += 1) await pressButton(page, /forward/i);
  await pressButton(page, 'Minimize player');
}

export const flows: ScreenshotFlow[] = [
  {
    name: 'gate',
    scenario: { permissionStatus: 'undetermined' },
    async run({ page, capture }) {
      await capture('gate', { screens: ['portrait', 'small', 'tablet'] });
      await pressButton(page, 'Not now');
      await capture('no-access');
    },
  },
  {
    name: 'tabs',
    async run({ page, capture }) {
      await selectTab(page, 'Favorites');
      await capture('favorites-empty');
      await selectTab(page, 'History');
      await capture('history-empty');
      await selectTab(page, 'All videos');
      await watchVideo(page, 'Last night at the pier');
      await watchVideo(page, 'Canyon road at sunrise');
      await pressButton(page, 'More for Canyon road at sunrise');
      await capture('actions');
      await pressButton(page, 'Favorite');
      await selectTab(page, 'All videos');
      await capture('all-videos', { screens: ['portrait', 'small', 'tablet'] });
      await selectTab(page, 'Folders');
      await capture('folders');
      await selectTab(page, 'Favorites');
      await capture('favorites');
      await selectTab(page, 'History');
      await pressButton(page, 'More for Last night at the pier');
      await pressButton(page, 'Remove from history');
      await capture('history-undo');
      await selectTab(page, 'Folders');
      await pressButton(page, /^Camera/);
      await capture('folder');
      await pressButton(page, /^Sort by/);
      await capture('sort');
    },
  },
  {
    name: 'search',
    async run({ page, capture }) {
      await pressButton(page, 'Search');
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
      await selectTab(page, 'All videos');
      await capture('long-names');
      await relaunch({ permissionStatus: 'granted', scan: 'failing' });
      await capture('scan-failed-with-rows');
      await relaunch({ permissionStatus: 'partial' });
      await selectTab(page, 'All videos');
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
      await pressButton(page, 'Settings');
      await capture('settings');
      await page.getByText('Open-source licences').scrollIntoViewIfNeeded();
      await capture('settings-end');
      await pressButton(page, 'Clear history');
      await capture('clear-history');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Open-source licences');
      await capture('licences');
      await pressButton(page, /^@exodus\/bytes/);
      await capture('licence');
    },
  },
];
