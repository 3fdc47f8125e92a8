export interface VideoItem {
  id: string;
  uri: string;
  /** File name without its extension. */
  title: string;
  fileName: string;
  folderId: string;
  /** `sizeBytes`, `durationMs`, `width` and `height` are 0 until the system has indexed the file. */
  sizeBytes: number;
  durationMs: number;
  width: number;
  height: number;
  /** ISO 8601, in UTC. */
  dateModified: string;
  mimeType: string;
  isCloudOnly: boolean;
  /** Further folders that list the video. An iOS video can be in several albums. */
  otherFolderIds?: string[];
}

export interface FolderLocation {
  id: string;
  name: string;
  path: string;
}

export interface Folder extends FolderLocation {
  videoCount: number;
  totalBytes: number;
}

export type PermissionStatus = 'undetermined' | 'granted' | 'partial' | 'denied';
