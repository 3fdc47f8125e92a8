import { exists, getFSInfo, readDir, unlink } from '@dr.pogodin/react-native-fs';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { FileError } from '@/lib/errors';
import { OffcutMedia } from '@/modules/offcut-media';
import type { AppDirectory, FileEntry, FileSystemService, FileWriter } from '@/services/fileSystem';

import { callNative, toCodedError } from './errors';
import { encodeFileName, toNativeUri, toPath } from './uris';

/** Both systems refuse writes while they still report some free space. */
const FULL_DISK_THRESHOLD_BYTES = 50_000_000;

const DIRECTORY_URIS: Record<AppDirectory, string> = {
  exports: `${Paths.cache.uri}exports/`,
  playback: `${Paths.cache.uri}playback/`,
  library: `${Paths.cache.uri}library/`,
  thumbnails: `${Paths.cache.uri}thumbnails/`,
  waveforms: `${Paths.cache.uri}waveforms/`,
  // The leading dot hides it from the iOS Files app, which shows the documents directory.
  subtitles: `${Paths.document.uri}.subtitles/`,
};

/** Runs on every use, because the system may delete a cache directory while the app is running. */
function createDirectory(directory: AppDirectory): string {
  new Directory(DIRECTORY_URIS[directory]).create({ idempotent: true, intermediates: true });
  return DIRECTORY_URIS[directory];
}

function assertAppFile(uri: string): void {
  const directoryUri = Object.values(DIRECTORY_URIS).find((prefix) => uri.startsWith(prefix));
  const fileName = directoryUri ? decodeURIComponent(uri.slice(directoryUri.length)) : '';
  if (['', '.', '..'].includes(fileName) || fileName.includes('/')) {
    throw new FileError('permission_denied', `uri=${uri} is not a file in an app directory`);
  }
}

async function getFreeBytes(): Promise<number> {
  const { freeSpace } = await callNative('io_failure', getFSInfo);
  return freeSpace;
}

/** The libraries report a full disk only in a localized message, so a failed write is explained by this check. */
export async function isDiskFull(requiredBytes = 0): Promise<boolean> {
  return (await getFreeBytes()) < requiredBytes + FULL_DISK_THRESHOLD_BYTES;
}

async function runWrite<Result>(write: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    throw toCodedError(error, (await isDiskFull()) ? 'insufficient_storage' : 'io_failure');
  }
}

function getWritableFile(uri: string): File {
  assertAppFile(uri);
  return new File(uri);
}

function requireExisting(file: File): File {
  if (!file.exists) throw new FileError('file_not_found', `uri=${file.uri} does not exist`);
  return file;
}

function createWriter(uri: string): FileWriter {
  const file = getWritableFile(uri);
  file.create({ overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: (bytes, offsetBytes) =>
      runWrite(() => {
        handle.offset = offsetBytes;
        handle.writeBytes(bytes);
      }),
    close: () => runWrite(() => handle.close()),
  };
}

/** One asynchronous call, where expo-file-system would block JavaScript for three calls a file. */
export async function readDirectory(
  directoryUri: string,
): Promise<{ files: FileEntry[]; subdirectories: FileEntry[] }> {
  const items = await callNative('io_failure', () => readDir(toPath(toNativeUri(directoryUri))));
  const toEntry = ({ name, size, mtime }: (typeof items)[number]): FileEntry => ({
    uri: directoryUri + encodeFileName(name),
    name,
    sizeBytes: size,
    modifiedAtMs: mtime?.getTime() ?? 0,
  });
  return {
    files: items.filter((item) => item.isFile()).map(toEntry),
    subdirectories: items.filter((item) => item.isDirectory()).map(toEntry),
  };
}

/** Offers every type, because neither system knows the MIME types of all subtitle and video formats. */
export async function pickFiles({ multiple }: { multiple: boolean }): Promise<FileEntry[]> {
  const { assets } = await callNative('io_failure', () =>
    getDocumentAsync({ multiple, copyToCacheDirectory: false }),
  );
  return (assets ?? []).map(({ uri, name, size, lastModified }) => ({
    uri,
    name,
    sizeBytes: size ?? 0,
    modifiedAtMs: lastModified,
  }));
}

export const fileSystem: FileSystemService = {
  getSizeBytes: (uri) => callNative('io_failure', () => OffcutMedia.getSizeBytes(toNativeUri(uri))),
  readRange: (uri, offsetBytes, lengthBytes) =>
    callNative('io_failure', () => OffcutMedia.readRange(toNativeUri(uri), offsetBytes, lengthBytes)),

  getFileUri: (directory, fileName) => createDirectory(directory) + encodeFileName(fileName),
  listFiles: (directory) =>
    callNative('io_failure', async () => (await readDirectory(createDirectory(directory))).files),
  readText: (uri) => callNative('io_failure', () => requireExisting(new File(toNativeUri(uri))).text()),
  writeText: (uri, text) => runWrite(() => getWritableFile(uri).write(text)),
  createWriter: (uri) => runWrite(() => createWriter(uri)),
  moveFile: (sourceUri, destinationUri) =>
    runWrite(() =>
      requireExisting(getWritableFile(sourceUri)).move(getWritableFile(destinationUri), { overwrite: true }),
    ),
  async deleteFile(uri) {
    assertAppFile(uri);
    try {
      await unlink(toPath(uri));
    } catch (error) {
      if (await exists(toPath(uri))) throw toCodedError(error, 'io_failure');
    }
  },
  getFreeBytes,

  pickFile: async () => (await pickFiles({ multiple: false }))[0] ?? null,
  listSiblingFiles: (videoUri) =>
    callNative('io_failure', () => OffcutMedia.listSiblingFiles(toNativeUri(videoUri))),
};
