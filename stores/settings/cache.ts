import { clearDirectory, type FileSystemService } from '@/services/fileSystem';
import type { CoreStores } from '@/stores/coreStores';
import type { ExportsStore } from '@/stores/export/exports';
import type { PlaybackCore } from '@/stores/player/types';

const CACHE_DIRECTORIES = ['thumbnails', 'waveforms', 'playback'] as const;

/** The files that the app can make again. Neither method rejects. */
export interface CacheStore {
  getSizeBytes(): Promise<number>;
  clear(): Promise<void>;
}

export function createCacheStore(
  fileSystem: FileSystemService,
  {
    exports,
    notifications,
    playback,
    thumbnails,
  }: CoreStores & { exports: ExportsStore; playback: PlaybackCore },
): CacheStore {
  return {
    async getSizeBytes() {
      const fileLists = await Promise.all(
        CACHE_DIRECTORIES.map((directory) => fileSystem.listFiles(directory).catch(() => [])),
      );
      return fileLists.flat().reduce((totalBytes, file) => totalBytes + file.sizeBytes, 0);
    },

    async clear() {
      try {
        await thumbnails.clear();
        await clearDirectory(fileSystem, 'waveforms');
        // The player or an export may be reading a prepared copy.
        const isCopyInUse = playback.presentation$.peek() !== 'closed' || exports.hasActiveJob();
        if (!isCopyInUse) await clearDirectory(fileSystem, 'playback');
        notifications.show('Cache cleared');
      } catch (error) {
        notifications.showError(error, 'io_failure');
      }
    },
  };
}
