import type { ByteSource } from '@/lib/media/types';

/** `subtitles` holds user data. The others are caches that the system may clear. */
export type AppDirectory = 'exports' | 'playback' | 'library' | 'thumbnails' | 'waveforms' | 'subtitles';

export interface FileEntry {
  uri: string;
  name: string;
  sizeBytes: number;
  modifiedAtMs: number;
}

export interface FileWriter {
  write(bytes: Uint8Array, offsetBytes: number): Promise<void>;
  close(): Promise<void>;
}

/** Every method rejects with `FileError`. Only URIs from `getFileUri` are ever written, moved or deleted. */
export interface FileSystemService {
  getSizeBytes(uri: string): Promise<number>;
  /** Opens the file read-only. Returns fewer than `lengthBytes` only at the end of the file. */
  readRange(uri: string, offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;

  /** The URI of `fileName` in an app directory. The directory exists afterwards; the file need not. */
  getFileUri(directory: AppDirectory, fileName: string): string;
  listFiles(directory: AppDirectory): Promise<FileEntry[]>;
  readText(uri: string): Promise<string>;
  writeText(uri: string, text: string): Promise<void>;
  /** Creates or truncates the file. */
  createWriter(uri: string): Promise<FileWriter>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Resolves for a file that does not exist. */
  deleteFile(uri: string): Promise<void>;
  getFreeBytes(): Promise<number>;

  /** Shows the file picker. The result is readable only until the app exits. Null when the user cancels. */
  pickFile(): Promise<FileEntry | null>;
  /** The readable files beside a video. Empty where the system hides them. */
  listSiblingFiles(videoUri: string): Promise<FileEntry[]>;
}

export async function openByteSource(
  fileSystem: Pick<FileSystemService, 'getSizeBytes' | 'readRange'>,
  uri: string,
): Promise<ByteSource> {
  return {
    sizeBytes: await fileSystem.getSizeBytes(uri),
    readRange: (offsetBytes, lengthBytes) => fileSystem.readRange(uri, offsetBytes, lengthBytes),
  };
}

export async function clearDirectory(fileSystem: FileSystemService, directory: AppDirectory): Promise<void> {
  for (const { uri } of await fileSystem.listFiles(directory)) await fileSystem.deleteFile(uri);
}
