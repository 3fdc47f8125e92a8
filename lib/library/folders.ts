import type { Folder, FolderLocation, VideoItem } from './types';

export function getFolderIds({ folderId, otherFolderIds }: VideoItem): string[] {
  return otherFolderIds ? [folderId, ...otherFolderIds] : [folderId];
}

/** Adds the video count and total size to each location, and omits locations that hold no video. */
export function summarizeFolders(locations: Iterable<FolderLocation>, videos: VideoItem[]): Folder[] {
  const foldersById = new Map<string, Folder>();
  for (const location of locations)
    foldersById.set(location.id, { ...location, videoCount: 0, totalBytes: 0 });

  for (const video of videos) {
    for (const folderId of getFolderIds(video)) {
      const folder = foldersById.get(folderId);
      if (!folder) continue;
      folder.videoCount += 1;
      folder.totalBytes += video.sizeBytes;
    }
  }
  return [...foldersById.values()].filter((folder) => folder.videoCount > 0);
}
