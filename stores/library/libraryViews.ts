import { createFolderRows, type FolderRow } from '@/lib/library/folderRows';
import { getFolderIds } from '@/lib/library/folders';
import { createSearch, type Search } from '@/lib/library/search';
import type { LibrarySnapshot } from '@/lib/library/snapshot';
import { applySortOrder } from '@/lib/library/sort';
import type { VideoItem } from '@/lib/library/types';
import type { Preferences } from '@/lib/settings/preferences';
import type { Settings } from '@/stores/persistence/persistence';
import { memoizeLast } from '@/utils/memoize';

import type { LibraryStore } from './library';

/** The library in the preferred sort order. Each getter is tracked, and computes only when its input changed. */
export interface LibraryViews {
  getSortedVideos(): VideoItem[];
  getSortedFolders(): FolderRow[];
  getSearch(): Search<VideoItem>;
}

function createVideoSearch(videos: VideoItem[], { foldersById }: LibrarySnapshot): Search<VideoItem> {
  const getFolderName = (folderId: string): string => foldersById.get(folderId)?.name ?? '';
  return createSearch(
    videos,
    (video) => `${video.title} ${getFolderIds(video).map(getFolderName).join(' ')}`,
  );
}

export function createLibraryViews(
  { snapshot$ }: LibraryStore,
  { values$ }: Settings<Preferences>,
): LibraryViews {
  const sortVideos = memoizeLast(applySortOrder<VideoItem>);
  const sortFolders = memoizeLast(applySortOrder<FolderRow>);
  const getFolderRows = memoizeLast(createFolderRows);
  const getVideoSearch = memoizeLast(createVideoSearch);
  const getSortedVideos = (): VideoItem[] => sortVideos(snapshot$.get().videos, values$.get().sortOrder);

  return {
    getSortedVideos,
    getSortedFolders: () => sortFolders(getFolderRows(snapshot$.get()), values$.get().sortOrder),
    getSearch: () => getVideoSearch(getSortedVideos(), snapshot$.get()),
  };
}
