import type { FolderLocation, VideoItem } from '@/lib/library/types';
import type { VideoDetails } from '@/modules/offcut-media/types';
import { removeExtension } from '@/utils/fileName';

const PHOTOS_SCHEME = 'ph://';
const PHOTOS_FOLDER: FolderLocation = { id: 'photos', name: 'Photos', path: 'Photos' };
const EXTERNAL_FOLDER: FolderLocation = { id: 'external', name: 'Other apps', path: '' };
/** Android gives no name to the top level of a storage volume. */
const VOLUME_ROOT_NAME = 'Storage';

export function isPhotosUri(uri: string): boolean {
  return uri.startsWith(PHOTOS_SCHEME);
}

/** Never empty: an iOS video may be in no album, and a file from another app is in no folder. */
export function getFolders({ uri, folders }: VideoDetails): FolderLocation[] {
  if (folders.length > 0)
    return folders.map((folder) => ({ ...folder, name: folder.name || VOLUME_ROOT_NAME }));
  return [isPhotosUri(uri) ? PHOTOS_FOLDER : EXTERNAL_FOLDER];
}

/** The URI is the id, so a stored id opens its file with no scan. */
export function toVideoItem(details: VideoDetails): VideoItem {
  const { uri, fileName, sizeBytes, durationMs, width, height, modifiedAtMs, mimeType, isCloudOnly } =
    details;
  const [folderId, ...otherFolderIds] = getFolders(details).map((folder) => folder.id);
  return {
    id: uri,
    uri,
    title: removeExtension(fileName),
    fileName,
    folderId,
    sizeBytes,
    durationMs,
    width,
    height,
    dateModified: new Date(modifiedAtMs).toISOString(),
    mimeType,
    isCloudOnly,
    ...(otherFolderIds.length > 0 && { otherFolderIds }),
  };
}
