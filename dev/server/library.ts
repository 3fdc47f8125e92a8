import { existsSync } from 'node:fs';
import { constants, copyFile, mkdir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import type { FolderLocation, VideoItem } from '@/lib/library/types';
import { getExtension, removeExtension } from '@/utils/fileName';
import { hashText } from '@/utils/hash';

import { inspectFile } from './inspect';
import type { PathResolver } from './paths';

export interface LibraryEntry {
  video: VideoItem;
  folder: FolderLocation;
}

const MIME_TYPES_BY_EXTENSION = new Map([
  ['mp4', 'video/mp4'],
  ['m4v', 'video/mp4'],
  ['mov', 'video/quicktime'],
  ['3gp', 'video/3gpp'],
  ['mkv', 'video/x-matroska'],
  ['webm', 'video/webm'],
  ['ts', 'video/mp2ts'],
  ['mts', 'video/mp2ts'],
  ['m2ts', 'video/mp2ts'],
  ['mpg', 'video/mpeg'],
  ['mpeg', 'video/mpeg'],
  ['avi', 'video/avi'],
  ['flv', 'video/x-flv'],
  ['wmv', 'video/x-ms-wmv'],
]);
const SCAN_BATCH_SIZE = 8;

/** Skips hidden entries, as Android's media scanner does. */
async function findVideoPaths(directory: string): Promise<string[]> {
  if (!existsSync(directory)) return [];
  const videoPaths: string[] = [];
  for (const entry of await readdir(directory, { withFileTypes: true })) {
    if (entry.name.startsWith('.')) continue;
    const entryPath = path.join(directory, entry.name);
    if (entry.isDirectory()) videoPaths.push(...(await findVideoPaths(entryPath)));
    else if (entry.isFile() && MIME_TYPES_BY_EXTENSION.has(getExtension(entry.name)))
      videoPaths.push(entryPath);
  }
  return videoPaths;
}

export async function describeVideo(filePath: string, paths: PathResolver): Promise<LibraryEntry> {
  const [{ size, mtime }, { durationMs, video }] = await Promise.all([stat(filePath), inspectFile(filePath)]);
  const { base: fileName, dir: directory } = path.parse(filePath);
  const uri = paths.getUri(filePath);
  const folderName = path.basename(directory);
  const folder = { id: hashText(directory), name: folderName, path: `/storage/emulated/0/${folderName}` };
  return {
    folder,
    video: {
      id: uri,
      uri,
      title: removeExtension(fileName),
      fileName,
      folderId: folder.id,
      sizeBytes: size,
      durationMs,
      width: video?.width ?? 0,
      height: video?.height ?? 0,
      dateModified: mtime.toISOString(),
      mimeType: MIME_TYPES_BY_EXTENSION.get(getExtension(fileName)) ?? '',
      isCloudOnly: false,
    },
  };
}

export async function scanDirectory(directory: string, paths: PathResolver): Promise<LibraryEntry[]> {
  const videoPaths = await findVideoPaths(directory);
  const entries: LibraryEntry[] = [];
  for (let index = 0; index < videoPaths.length; index += SCAN_BATCH_SIZE) {
    const batch = videoPaths.slice(index, index + SCAN_BATCH_SIZE);
    entries.push(...(await Promise.all(batch.map((filePath) => describeVideo(filePath, paths)))));
  }
  return entries;
}

/** Numbers the copy when its name is taken, as the media store does, and resolves with its path. */
export async function copyIntoDirectory(sourcePath: string, directory: string): Promise<string> {
  await mkdir(directory, { recursive: true });
  const { name, ext } = path.parse(sourcePath);
  let copyPath = path.join(directory, name + ext);
  for (let copyNumber = 1; existsSync(copyPath); copyNumber += 1) {
    copyPath = path.join(directory, `${name} (${copyNumber})${ext}`);
  }
  await copyFile(sourcePath, copyPath, constants.COPYFILE_EXCL);
  return copyPath;
}
