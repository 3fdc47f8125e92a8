import * as v from 'valibot';

import { createSnapshot, type LibrarySnapshot } from '@/lib/library/snapshot';
import type { Folder, VideoItem } from '@/lib/library/types';
import type { FileSystemService } from '@/services/fileSystem';

const CACHE_VERSION = 1;
const CACHE_FILE_NAME = 'library.json';

// The rows are not validated one by one: only this version's code writes them, and start-up waits for this read.
const cacheSchema = v.object({
  version: v.literal(CACHE_VERSION),
  videos: v.custom<VideoItem[]>(Array.isArray),
  folders: v.custom<Folder[]>(Array.isArray),
});

/** The last full scan. The next scan rebuilds it, so a failure to read or write it only costs time. */
export interface LibraryCache {
  read(): Promise<LibrarySnapshot | null>;
  write(snapshot: LibrarySnapshot): Promise<void>;
}

export function createLibraryCache(fileSystem: FileSystemService): LibraryCache {
  const getUri = (): string => fileSystem.getFileUri('library', CACHE_FILE_NAME);
  return {
    async read() {
      try {
        const { videos, folders } = v.parse(cacheSchema, JSON.parse(await fileSystem.readText(getUri())));
        return createSnapshot(videos, folders);
      } catch {
        return null;
      }
    },
    async write({ videos, folders }) {
      try {
        await fileSystem.writeText(getUri(), JSON.stringify({ version: CACHE_VERSION, videos, folders }));
      } catch {
        // The next launch scans with no cached rows.
      }
    },
  };
}
