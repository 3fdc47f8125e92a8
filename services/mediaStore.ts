import type { Folder, PermissionStatus, VideoItem } from '@/lib/library/types';
import type { MediaInfo } from '@/lib/media/types';
import type { Unsubscribe } from '@/utils/emitter';

export const ALBUM_NAME = 'Offcut';

export interface SavedVideo {
  video: VideoItem;
  /** False when partial access on iOS allowed only the gallery, not the album. */
  isInAlbum: boolean;
}

export interface MediaStore {
  /** False on Android 13 and older. */
  supportsPartialAccess: boolean;
  /** True on iOS, where Photos cannot hold every container. */
  supportsImport: boolean;

  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system dialog, which itself offers all videos or a selection. */
  requestPermission(): Promise<PermissionStatus>;
  /** Shows the system picker that changes a partial selection. */
  changeSelection(): Promise<void>;
  openSystemSettings(): Promise<void>;

  /** Every readable video. Without permission that is only the files that the app itself owns. */
  listVideos(): Promise<VideoItem[]>;
  /** The folders of the most recent `listVideos` result. */
  listFolders(): Promise<Folder[]>;
  /** Probes the file. Rejects with `FileError` or `MediaError`. */
  getInfo(videoId: string): Promise<MediaInfo & { videoId: string }>;
  /** Describes a video by URI, such as a file handed over by another app. Rejects with `FileError`. */
  getVideo(uri: string): Promise<VideoItem>;
  /** Copies a temporary file into the album under its file name, and never overwrites. Rejects with `ExportError`. */
  saveToAlbum(uri: string): Promise<SavedVideo>;
  /** Shows the file picker and copies the picked videos into the app's documents. Resolves with their count. */
  importVideos(): Promise<number>;
  addChangeListener(listener: () => void): Unsubscribe;
}
