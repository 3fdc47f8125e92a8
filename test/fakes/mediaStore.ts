import { ExportError, FileError } from '@/lib/errors';
import { getFolderIds, summarizeFolders } from '@/lib/library/folders';
import type { PermissionStatus, VideoItem } from '@/lib/library/types';
import type { MediaInfo } from '@/lib/media/types';
import { ALBUM_NAME, type MediaStore } from '@/services/mediaStore';
import { createEmitter } from '@/utils/emitter';
import { removeExtension } from '@/utils/fileName';

import { createMediaInfo, createVideo } from './data';
import type { FakeFileSystem } from './fileSystem';

export interface FakeMediaStoreOptions {
  videos?: VideoItem[];
  /** By video identifier. A video with no entry is H.264 with AAC. An `Error` makes `getInfo` reject. */
  mediaInfos?: Record<string, Partial<MediaInfo> | Error>;
  permissionStatus?: PermissionStatus;
  /** What the user answers in the system dialog. */
  permissionAnswer?: PermissionStatus;
  /** The videos that partial access shows. */
  selectedIds?: string[];
  supportsPartialAccess?: boolean;
  supportsImport?: boolean;
}

/** A video's `folderId` is its directory path, whose last segment is the folder's name. */
export function createFakeMediaStore(options: FakeMediaStoreOptions, fileSystem: FakeFileSystem) {
  const emitter = createEmitter<{ change: undefined }>();
  const state = {
    videos: options.videos ?? [createVideo()],
    permissionStatus: options.permissionStatus ?? 'granted',
    selectedIds: options.selectedIds ?? [],
    /** Videos outside the library, for `getVideo`. */
    externalVideos: [] as VideoItem[],
    isAlbumRefused: false,
    isAlbumAvailable: true,
  };

  function getReadableVideos() {
    if (state.permissionStatus === 'granted') return state.videos;
    return state.permissionStatus === 'partial'
      ? state.videos.filter(({ id }) => state.selectedIds.includes(id))
      : [];
  }

  function findVideo(idOrUri: string) {
    const isMatch = ({ id, uri }: VideoItem) => id === idOrUri || uri === idOrUri;
    const video = [...getReadableVideos(), ...state.externalVideos].find(isMatch);
    if (video) return video;
    throw new FileError(
      state.videos.some(isMatch) ? 'permission_denied' : 'file_not_found',
      `video=${idOrUri}`,
    );
  }

  function getMediaInfo(idOrUri: string) {
    const { id, sizeBytes, durationMs, width, height } = findVideo(idOrUri);
    const overrides = options.mediaInfos?.[id];
    if (overrides instanceof Error) throw overrides;
    return { ...createMediaInfo({ sizeBytes, durationMs, width, height, ...overrides }), videoId: id };
  }

  const service = {
    supportsPartialAccess: options.supportsPartialAccess ?? true,
    supportsImport: options.supportsImport ?? false,
    getPermissionStatus: async () => state.permissionStatus,
    requestPermission: async () => (state.permissionStatus = options.permissionAnswer ?? 'granted'),
    changeSelection: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    importVideos: jest.fn(async () => 0),
    listVideos: jest.fn(async () => getReadableVideos().map((video) => ({ ...video }))),
    async listFolders() {
      const folderIds = new Set(getReadableVideos().flatMap(getFolderIds));
      const locations = [...folderIds].map((id) => ({
        id,
        name: id.slice(id.lastIndexOf('/') + 1),
        path: id,
      }));
      return summarizeFolders(locations, getReadableVideos());
    },
    getInfo: async (videoId) => getMediaInfo(videoId),
    getVideo: async (uri) => findVideo(uri),
    async saveToAlbum(uri) {
      if (state.isAlbumRefused) throw new ExportError('album_refused', `uri=${uri}`);
      const title = removeExtension(uri.slice(uri.lastIndexOf('/') + 1));
      const video = createVideo({
        title,
        folderId: ALBUM_NAME,
        sizeBytes: await fileSystem.getSizeBytes(uri),
      });
      state.videos = [...state.videos, video];
      return { video, isInAlbum: state.isAlbumAvailable };
    },
    addChangeListener: (listener) => emitter.addListener('change', listener),
  } satisfies MediaStore;

  return { ...service, state, findVideo, getMediaInfo, emitChange: () => emitter.emit('change', undefined) };
}
