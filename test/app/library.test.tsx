import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';

import { createVideo } from '@/test/fakes/data';
import { createFakeServices, type FakeServicesOptions } from '@/test/fakes/services';
import {
  pressControl,
  renderApp,
  renderAppWith,
  runAndSettle,
  runVideoAction,
} from '@/test/support/renderApp';
import { createTestStores } from '@/test/support/stores';

const CANYON = createVideo({ title: 'Canyon road' });
const CAFE = createVideo({
  title: 'Café',
  folderId: 'Downloads',
  sizeBytes: 5_000_000,
  dateModified: '2027-02-01T12:00:00.000Z',
});
const videos = [CANYON, CAFE];

const getRowTitles = () =>
  screen
    .queryAllByRole('button', { name: /^More for / })
    .map((button) => button.props.accessibilityLabel.slice('More for '.length));
const pullToRefresh = () =>
  runAndSettle(() => screen.UNSAFE_getAllByType(RefreshControl)[0].props.onRefresh());

async function renderWithHistory() {
  const { services, stores } = await createTestStores({ videos });
  stores.watchHistory.recordPlay(CANYON.id);
  stores.watchHistory.savePosition(CANYON.id, 200_000, 600_000);
  services.clock.advance(86_400_000);
  stores.watchHistory.recordPlay(CAFE.id);
  await stores.persistence.flush();
  return renderAppWith(services);
}

describe('permissions', () => {
  test('allowing access on the gate shows the folders', async () => {
    await renderApp({ permissionStatus: 'undetermined' });

    await pressControl('Allow all videos');

    expect(screen.getByText('1 folder')).toBeOnTheScreen();
  });

  test('the gate has no "Select videos" where the system has no partial access', async () => {
    await renderApp({ permissionStatus: 'undetermined', supportsPartialAccess: false });

    expect(screen.queryByText('Select videos')).toBeNull();
  });

  test('Manage selection shows the newly selected videos', async () => {
    const { services } = await renderApp({ videos, permissionStatus: 'partial', selectedIds: [CANYON.id] });
    services.mediaStore.changeSelection.mockImplementation(
      async () => void (services.mediaStore.state.selectedIds = [CAFE.id]),
    );
    await pressControl('All videos', 'tab');

    await pressControl('Manage selection');

    expect(getRowTitles()).toEqual(['Café']);
  });

  test('access that was revoked while the app was away replaces the rows with the gate', async () => {
    const { services } = await renderApp();

    services.mediaStore.state.permissionStatus = 'denied';
    await runAndSettle(() => services.lifecycle.setForeground(true));

    expect(screen.getByText('Allow all videos')).toBeOnTheScreen();
    expect(screen.queryByText('Camera')).toBeNull();
  });
});

test('an editor that was opened over the gate returns to the library once access is granted', async () => {
  const { services } = await renderApp({ permissionStatus: 'undetermined' });
  services.mediaStore.state.externalVideos = [CANYON];
  await runAndSettle(() => services.lifecycle.openFile(CANYON.uri));
  await pressControl('Edit video');
  services.mediaStore.state.permissionStatus = 'granted';
  await runAndSettle(() => services.lifecycle.setForeground(true));

  await pressControl('Back');

  expect(screen.getByRole('tab', { name: 'Folders' })).toBeOnTheScreen();
});

describe('scanning', () => {
  test('a first scan shows placeholders', async () => {
    const services = createFakeServices();
    services.mediaStore.listVideos.mockReturnValue(new Promise(() => {}));

    await renderAppWith(services);

    expect(screen.getByLabelText('Loading videos')).toBeOnTheScreen();
  });

  test('a slow scan shows cached rows and a spinner', async () => {
    const { services } = await createTestStores();
    services.mediaStore.listVideos.mockReturnValue(new Promise(() => {}));

    await renderAppWith(services);

    expect(screen.getByText('Camera')).toBeOnTheScreen();
    expect(screen.getByLabelText('Checking for new videos')).toBeOnTheScreen();
  });

  test('a failed scan keeps the rows and offers a retry', async () => {
    const { services } = await renderApp();
    services.mediaStore.listVideos.mockRejectedValueOnce(new Error('Cursor failure'));

    await pullToRefresh();

    expect(screen.getByText('Camera')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('Rescan in the empty state finds new videos', async () => {
    const { services } = await renderApp({ videos: [] });
    expect(screen.getByText('No videos found')).toBeOnTheScreen();
    services.mediaStore.state.videos = videos;

    await pressControl('Rescan');

    expect(screen.getByText('2 folders')).toBeOnTheScreen();
  });

  test('a rescan that finds no change re-renders no row', async () => {
    const { services } = await renderApp({ videos });
    await pressControl('All videos', 'tab');
    const propsBefore = screen.getByText('Canyon road').props;

    await runAndSettle(services.mediaStore.emitChange);

    expect(screen.getByText('Canyon road').props).toBe(propsBefore);
  });

  test('thumbnails load only for rows near the screen', async () => {
    const { services } = await renderApp({
      videos: Array.from({ length: 1_000 }, (_, index) => createVideo({ title: `Clip ${index}` })),
    });

    await pressControl('All videos', 'tab');

    expect(services.thumbnails.createThumbnail.mock.calls.length).toBeLessThan(30);
  });
});

describe('rows', () => {
  test('a folder opens with only its videos', async () => {
    await renderApp({ videos });

    await pressControl('Downloads');

    expect(getRowTitles()).toEqual(['Café']);
  });

  test('two folders with one name show their paths', async () => {
    await renderApp({
      videos: [
        { ...CANYON, folderId: 'Phone/Movies' },
        { ...CAFE, folderId: 'Card/Movies' },
      ],
    });

    expect(screen.getAllByText(/\/Movies$/).map((text) => text.props.children)).toEqual([
      'Card/Movies',
      'Phone/Movies',
    ]);
  });

  test('a video with no duration or size yet still shows', async () => {
    await renderApp({ videos: [{ ...CANYON, durationMs: 0, sizeBytes: 0, width: 0, height: 0 }] });

    await pressControl('All videos', 'tab');

    expect(screen.getByRole('button', { name: 'Canyon road, 4 Jan' })).toBeOnTheScreen();
  });

  test('a video that is only in iCloud is marked', async () => {
    await renderApp({ videos: [{ ...CANYON, isCloudOnly: true }] });

    await pressControl('All videos', 'tab');

    expect(screen.getByText('In iCloud')).toBeOnTheScreen();
  });

  test('a thumbnail whose file cannot be read is decoded again, once', async () => {
    const { services } = await renderApp();
    const failImage = () => runAndSettle(() => screen.UNSAFE_getByType(Image).props.onError());

    await failImage();
    await failImage();

    expect(services.thumbnails.createThumbnail).toHaveBeenCalledTimes(2);
  });

  test('the sort sheet sets the order', async () => {
    await renderApp({ videos });
    await pressControl(/^Sort by Date/);

    await pressControl('Size', 'radio');
    await pressControl('Close');
    await pressControl('All videos', 'tab');

    expect(getRowTitles()).toEqual(['Canyon road', 'Café']);
  });

  test('Import from Files reports what it imported', async () => {
    const { services } = await renderApp({ supportsImport: true });
    services.mediaStore.importVideos.mockResolvedValue(2);

    await pressControl('Import from Files');

    expect(screen.getByText('Imported 2 videos')).toBeOnTheScreen();
  });
});

describe('sheets', () => {
  async function openInfo(options?: FakeServicesOptions) {
    const { services } = await renderApp(options);
    await runVideoAction('Info');
    return services;
  }

  test('an open sheet hides the screen behind it from screen readers', async () => {
    await openInfo();

    expect(screen.queryByRole('tab', { name: 'Folders' })).toBeNull();
  });

  test('a press on the backdrop returns to the screen', async () => {
    await openInfo();

    await pressControl('Close');

    expect(screen.queryByText('Video info')).toBeNull();
    expect(screen.getByRole('tab', { name: 'Folders' })).toBeOnTheScreen();
  });

  test('a sheet closes when another app opens a file', async () => {
    const services = await openInfo();

    await runAndSettle(() => services.lifecycle.openFile(CANYON.uri));

    expect(screen.queryByText('Video info')).toBeNull();
  });

  test('a sheet stays open while a partial selection is checked again', async () => {
    const services = await openInfo({ permissionStatus: 'partial', selectedIds: [CANYON.id] });
    services.mediaStore.listVideos.mockReturnValue(new Promise(() => {}));

    await runAndSettle(() => services.lifecycle.setForeground(true));

    expect(screen.getByText('Video info')).toBeOnTheScreen();
  });

  test('the sheet of a deleted video does not reopen when the video is restored', async () => {
    const services = await openInfo();
    services.mediaStore.state.videos = [];
    await runAndSettle(services.mediaStore.emitChange);

    services.mediaStore.state.videos = [CANYON];
    await runAndSettle(services.mediaStore.emitChange);

    expect(screen.queryByText('Video info')).toBeNull();
  });
});

describe('favorites and history', () => {
  test.each([
    ['Favorites', 'No favorites yet'],
    ['History', 'Nothing watched yet'],
  ])('the empty %s tab says "%s"', async (tabName, expected) => {
    await renderApp();

    await pressControl(tabName, 'tab');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a long press leads to Favorite, which lists the video in Favorites', async () => {
    await renderApp({ videos });
    await pressControl('All videos', 'tab');
    await runAndSettle(() => fireEvent(screen.getByText('Café'), 'longPress'));

    await pressControl('Favorite');
    await pressControl('Favorites', 'tab');

    expect(getRowTitles()).toEqual(['Café']);
  });

  test('Share hands the video to the system', async () => {
    const { services } = await renderApp();

    await runVideoAction('Share');

    expect(services.sharing.shareVideo).toHaveBeenCalledWith(CANYON);
  });

  test('History is grouped by day', async () => {
    await renderWithHistory();

    await pressControl('History', 'tab');

    expect(screen.getAllByText(/^(Today|Yesterday|Café|Canyon road)$/)).toHaveLength(4);
    expect(getRowTitles()).toEqual(['Café', 'Canyon road']);
  });

  test('Undo returns a removed video to Continue watching', async () => {
    await renderWithHistory();
    await runVideoAction('Remove from history');
    expect(screen.queryByText('7 min left')).toBeNull();

    await pressControl('Undo');

    expect(screen.getByText('7 min left')).toBeOnTheScreen();
  });
});

describe('search', () => {
  async function searchFor(query: string) {
    await renderApp({ videos });
    await pressControl('Search');
    await runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Search videos'), query));
  }

  test('filters as the user types and highlights the match', async () => {
    await searchFor('AFE');

    expect(getRowTitles()).toEqual(['Café']);
    expect(screen.getByText('afé')).toHaveStyle({ backgroundColor: '#00C7FF' });
  });

  test('says "No matches"', async () => {
    await searchFor('zebra');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('a changed setting is stored', async () => {
    const { services } = await renderApp();
    await pressControl('Settings');

    await pressControl('Never', 'radio');

    expect(services.storage.entries.get('offcut/preferences/resumeMode')).toBe(
      '{"version":1,"data":"never"}',
    );
  });

  test.each([
    ['Clear', false],
    ['Cancel', true],
  ])('answering "%s" to Clear history leaves history stored: %s', async (answer, expected) => {
    const { services } = await renderWithHistory();
    await pressControl('Settings');
    await pressControl('Clear history');

    await pressControl(answer);

    expect(services.storage.entries.has('offcut/history/id:Café')).toBe(expected);
  });

  test('a failed save is shown', async () => {
    const { services } = await renderApp();
    services.storage.multiSet.mockRejectedValue(new Error('SQLITE_FULL'));
    await pressControl('Settings');

    await pressControl('Background audio', 'switch');

    expect(screen.getByText(/couldn't be saved/)).toBeOnTheScreen();
  });

  test('a licence opens with its text', async () => {
    await renderApp();
    await pressControl('Settings');
    await pressControl('Open-source licences');

    await pressControl('@exodus/bytes');

    expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('unreadable storage shows a screen whose retry opens the library', async () => {
    const services = createFakeServices();
    services.storage.getAllKeys.mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await renderAppWith(services);
    expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

    await pressControl('Try again');

    expect(screen.getByText('1 folder')).toBeOnTheScreen();
  });

  test('a render error shows the error screen', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await renderApp({ videos: [{ ...CANYON, dateModified: 'invalid' }] });

    await pressControl('All videos', 'tab');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
