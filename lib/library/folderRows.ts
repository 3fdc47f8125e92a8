import { getFolderIds } from './folders';
import type { LibrarySnapshot } from './snapshot';
import type { Sortable } from './sort';
import type { Folder, VideoItem } from './types';

/** A folder with the totals and the newest video of its contents. */
export interface FolderRow extends Sortable {
  folder: Folder;
  newestVideo: VideoItem;
  /** True when another folder has the same name, so that the row must show its path. */
  isNameShared: boolean;
}

/** In the order of `folders`. */
export function createFolderRows({ videos, folders }: LibrarySnapshot): FolderRow[] {
  const contentsById = new Map<string, { newestVideo: VideoItem; durationMs: number }>();
  for (const video of videos) {
    for (const folderId of getFolderIds(video)) {
      const contents = contentsById.get(folderId) ?? { newestVideo: video, durationMs: 0 };
      if (video.dateModified > contents.newestVideo.dateModified) contents.newestVideo = video;
      contents.durationMs += video.durationMs;
      contentsById.set(folderId, contents);
    }
  }

  const countsByName = new Map<string, number>();
  for (const { name } of folders) countsByName.set(name, (countsByName.get(name) ?? 0) + 1);

  return folders.flatMap((folder) => {
    const contents = contentsById.get(folder.id);
    if (!contents) return [];
    const { dateModified } = contents.newestVideo;
    const isNameShared = countsByName.get(folder.name) !== 1;
    return { ...contents, folder, dateModified, sizeBytes: folder.totalBytes, isNameShared };
  });
}
