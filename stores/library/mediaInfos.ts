import { getCacheKey } from '@/lib/library/cacheKey';
import type { VideoItem } from '@/lib/library/types';
import type { MediaInfo } from '@/lib/media/types';
import type { MediaStore } from '@/services/mediaStore';

const MAX_ENTRY_COUNT = 32;

export interface MediaInfosStore {
  /** Probes a version of a file once. Rejects as `MediaStore.getInfo` does; a failure is not cached. */
  loadInfo(video: VideoItem): Promise<MediaInfo>;
}

export function createMediaInfosStore(mediaStore: MediaStore): MediaInfosStore {
  const infosByKey = new Map<string, MediaInfo>();
  return {
    async loadInfo(video) {
      const key = getCacheKey(video);
      const mediaInfo = infosByKey.get(key) ?? (await mediaStore.getInfo(video.id));
      infosByKey.set(key, mediaInfo);
      const [oldestKey] = infosByKey.keys();
      if (infosByKey.size > MAX_ENTRY_COUNT) infosByKey.delete(oldestKey);
      return mediaInfo;
    },
  };
}
