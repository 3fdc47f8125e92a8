import { sortByName } from './sort';
import type { Folder, VideoItem } from './types';

/** The result of one scan. Both lists are in `sortByName` order. */
export interface LibrarySnapshot {
  videos: VideoItem[];
  folders: Folder[];
  videosById: ReadonlyMap<string, VideoItem>;
  foldersById: ReadonlyMap<string, Folder>;
}

function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  const itemsById = new Map<string, Item>();
  for (const item of items) itemsById.set(item.id, item);
  return itemsById;
}

/** `videos` and `folders` must already be in `sortByName` order. */
export function createSnapshot(videos: VideoItem[], folders: Folder[]): LibrarySnapshot {
  return { videos, folders, videosById: indexById(videos), foldersById: indexById(folders) };
}

function isSameVideo(first: VideoItem, second: VideoItem): boolean {
  return (
    first.uri === second.uri &&
    first.fileName === second.fileName &&
    first.folderId === second.folderId &&
    first.sizeBytes === second.sizeBytes &&
    first.durationMs === second.durationMs &&
    first.width === second.width &&
    first.height === second.height &&
    first.dateModified === second.dateModified &&
    first.isCloudOnly === second.isCloudOnly &&
    first.otherFolderIds?.join() === second.otherFolderIds?.join()
  );
}

/** Keeps the object of each unchanged video, and returns `previous` itself when nothing changed. */
export function applyScan(
  previous: LibrarySnapshot,
  scannedVideos: VideoItem[],
  scannedFolders: Folder[],
): LibrarySnapshot {
  let hasChanged = scannedVideos.length !== previous.videos.length;
  const videos = scannedVideos.map((video) => {
    const previousVideo = previous.videosById.get(video.id);
    if (previousVideo && isSameVideo(previousVideo, video)) return previousVideo;
    hasChanged = true;
    return video;
  });
  const folders = sortByName(scannedFolders, (folder) => `${folder.name} ${folder.path}`);
  if (!hasChanged && JSON.stringify(folders) === JSON.stringify(previous.folders)) return previous;
  return createSnapshot(
    sortByName(videos, (video) => video.title),
    folders,
  );
}
