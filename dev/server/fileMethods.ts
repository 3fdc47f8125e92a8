import { copyFile, mkdir, open, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createNodeFileSystem } from '@/dev/node/fileSystem';
import type { AppDirectory, FileEntry } from '@/services/fileSystem';

import type { Conversions, FrameOptions, TrackSelection } from './conversions';
import { type Inspection, inspectFile } from './inspect';
import { copyIntoDirectory, describeVideo, type LibraryEntry, scanDirectory } from './library';
import type { PathResolver } from './paths';

export interface FileMethods {
  getSizeBytes(uri: string): Promise<number>;
  readRange(uri: string, offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  /** Creates or truncates the file. */
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  writeRange(uri: string, offsetBytes: number, bytes: Uint8Array): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  deleteFile(uri: string): Promise<void>;
  listFiles(deviceUri: string, directory: AppDirectory): Promise<FileEntry[]>;
  listSiblingFiles(uri: string): Promise<FileEntry[]>;
  getFreeBytes(): Promise<number>;

  listVideos(directoryUri: string): Promise<LibraryEntry[]>;
  getVideo(uri: string): Promise<LibraryEntry>;
  copyVideo(uri: string, directoryUri: string): Promise<LibraryEntry>;
  inspectFile(uri: string): Promise<Inspection>;
  /** Both resolve with a URI. */
  getBrowserVideo(uri: string, selection: TrackSelection): Promise<string>;
  getWebVtt(uri: string, subtitleIndex: number): Promise<string>;
  createThumbnail(sourceUri: string, outputUri: string, options: FrameOptions): Promise<void>;
}

export function getFileUrl(filePath: string): string {
  return pathToFileURL(filePath).href;
}

/** Also creates the file's directory, since the browser's synchronous `getFileUri` cannot. */
export async function prepareOutputPath(uri: string, paths: PathResolver): Promise<string> {
  const filePath = paths.getWritablePath(uri);
  await mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}

export function createFileMethods(paths: PathResolver, conversions: Conversions): FileMethods {
  const { getReadablePath, getWritablePath, getUri } = paths;
  const fileSystem = createNodeFileSystem(getWritablePath('/cache'));
  const getSourceUrl = (uri: string): string => getFileUrl(getReadablePath(uri));
  const mapUris = (entries: FileEntry[]): FileEntry[] =>
    entries.map((entry) => ({ ...entry, uri: getUri(fileURLToPath(entry.uri)) }));

  return {
    getSizeBytes: (uri) => fileSystem.getSizeBytes(getSourceUrl(uri)),
    readRange: (uri, offsetBytes, lengthBytes) =>
      fileSystem.readRange(getSourceUrl(uri), offsetBytes, lengthBytes),
    readText: (uri) => fileSystem.readText(getSourceUrl(uri)),
    writeBytes: async (uri, bytes) => writeFile(await prepareOutputPath(uri, paths), bytes),
    async writeRange(uri, offsetBytes, bytes) {
      const handle = await open(getWritablePath(uri), 'r+');
      await handle.write(bytes, 0, bytes.length, offsetBytes).finally(() => handle.close());
    },
    moveFile: async (sourceUri, destinationUri) =>
      fileSystem.moveFile(
        getFileUrl(getWritablePath(sourceUri)),
        getFileUrl(await prepareOutputPath(destinationUri, paths)),
      ),
    deleteFile: (uri) => fileSystem.deleteFile(getFileUrl(getWritablePath(uri))),
    async listFiles(deviceUri, directory) {
      const { dir, base } = path.parse(getWritablePath(`${deviceUri}/${directory}`));
      return mapUris(await createNodeFileSystem(dir).listFiles(base as AppDirectory));
    },
    listSiblingFiles: async (uri) => mapUris(await fileSystem.listSiblingFiles(getSourceUrl(uri))),
    getFreeBytes: () => fileSystem.getFreeBytes(),

    listVideos: (directoryUri) => scanDirectory(getReadablePath(directoryUri), paths),
    getVideo: (uri) => describeVideo(getReadablePath(uri), paths),
    copyVideo: async (uri, directoryUri) =>
      describeVideo(await copyIntoDirectory(getReadablePath(uri), getWritablePath(directoryUri)), paths),
    inspectFile: (uri) => inspectFile(getReadablePath(uri)),
    getBrowserVideo: async (uri, selection) =>
      getUri(await conversions.getBrowserVideo(getReadablePath(uri), selection)),
    getWebVtt: async (uri, subtitleIndex) =>
      getUri(await conversions.getWebVtt(getReadablePath(uri), subtitleIndex)),
    createThumbnail: async (sourceUri, outputUri, options) =>
      copyFile(
        await conversions.getFrame(getReadablePath(sourceUri), options),
        await prepareOutputPath(outputUri, paths),
      ),
  };
}
