import { FileError } from '@/lib/errors';
import { removeExtension } from '@/utils/fileName';

import type { FileEntry, FileSystemService } from './fileSystem';
import type { PrepareOptions } from './playableSources';
import type { ProgressListener } from './progressStages';
import { createSharedTasks } from './sharedTasks';

/** A single copy may be larger; it then stays alone. */
const MAX_CACHE_BYTES = 4_000_000_000;
/** Space that a copy leaves free, so that it never fills the phone. */
const RESERVED_FREE_BYTES = 100_000_000;
const COMPLETE_EXTENSION = '.mp4';
const PARTIAL_EXTENSION = '.part';

export interface CacheEntry {
  /** Identifies the content, and is safe in a file name. */
  key: string;
  expectedBytes: number;
  writeFile(uri: string, signal: AbortSignal, onProgress: ProgressListener): Promise<unknown>;
}

export interface PlaybackCache {
  /** Resolves with the URI of the entry's complete file, and writes it first when there is none. */
  ensureFile(entry: CacheEntry, options: PrepareOptions): Promise<string>;
}

function sumSizes(files: FileEntry[]): number {
  return files.reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
}

export function createPlaybackCache(fileSystem: FileSystemService): PlaybackCache {
  const tasks = createSharedTasks();
  /** Keys used since launch, the most recent last. */
  let usedKeys: string[] = [];

  function compareByLastUse(first: FileEntry, second: FileEntry): number {
    const getUseIndex = ({ name }: FileEntry): number => usedKeys.indexOf(removeExtension(name));
    return getUseIndex(first) - getUseIndex(second) || first.modifiedAtMs - second.modifiedAtMs;
  }

  /** Deletes what killed processes left, then the least recently used copies until `expectedBytes` fit. */
  async function freeSpace(files: FileEntry[], { key, expectedBytes }: CacheEntry): Promise<void> {
    const isInUse = ({ name }: FileEntry): boolean =>
      removeExtension(name) !== key && tasks.isRunning(removeExtension(name));
    let cacheBytes = sumSizes(files) + expectedBytes;
    let missingBytes = expectedBytes + RESERVED_FREE_BYTES - (await fileSystem.getFreeBytes());

    const idleFiles = files.filter((file) => !isInUse(file));
    const partialFiles = idleFiles.filter(({ name }) => name.endsWith(PARTIAL_EXTENSION));
    const completeFiles = idleFiles.filter(({ name }) => name.endsWith(COMPLETE_EXTENSION));
    const canFit = missingBytes <= sumSizes(idleFiles);
    for (const file of [...partialFiles, ...(canFit ? completeFiles.sort(compareByLastUse) : [])]) {
      if (!partialFiles.includes(file) && cacheBytes <= MAX_CACHE_BYTES && missingBytes <= 0) break;
      await fileSystem.deleteFile(file.uri);
      cacheBytes -= file.sizeBytes;
      missingBytes -= file.sizeBytes;
    }
    if (!canFit) {
      throw new FileError('insufficient_storage', `A copy of expectedBytes=${expectedBytes} does not fit`);
    }
  }

  async function ensureFile(entry: CacheEntry, options: PrepareOptions): Promise<string> {
    const fileName = entry.key + COMPLETE_EXTENSION;
    const uri = fileSystem.getFileUri('playback', fileName);
    usedKeys = [...usedKeys.filter((key) => key !== entry.key), entry.key];

    async function writeIfMissing(signal: AbortSignal, onProgress: ProgressListener): Promise<void> {
      const files = await fileSystem.listFiles('playback');
      if (files.some(({ name }) => name === fileName)) return;
      onProgress(0);
      await freeSpace(files, entry);
      // Only a finished copy gets the final name, so an interrupted one is never reused.
      const partialUri = fileSystem.getFileUri('playback', entry.key + PARTIAL_EXTENSION);
      try {
        await entry.writeFile(partialUri, signal, onProgress);
        await fileSystem.moveFile(partialUri, uri);
      } catch (error) {
        await fileSystem.deleteFile(partialUri);
        throw error;
      }
      onProgress(1);
    }

    await tasks.runTask(entry.key, writeIfMissing, options);
    return uri;
  }

  return { ensureFile };
}
