import * as v from 'valibot';

import { getErrorCode } from '@/lib/errors';
import type { VideoItem } from '@/lib/library/types';

import { ignoreFailure } from '../errors';
import { fileSystem } from '../fileSystem';
import { isPhotosUri } from './videoItem';

const CACHE_FILE_NAME = 'photo-sizes.json';
/** A scan waits for this many of the newest unknown sizes. The others follow in the background. */
const MAX_AWAITED_COUNT = 100;
const BACKGROUND_BATCH_SIZE = 1_000;
const MAX_CONCURRENT_COUNT = 4;

/** Null for a video that is only in iCloud. */
const cacheSchema = v.record(v.string(), v.nullable(v.number()));

/** Photos tells a video's size and whether it is on the device only by opening it, so the answers are cached. */
export interface PhotoSizes {
  /** Takes every video of a scan, and sets `sizeBytes` and `isCloudOnly` of those in Photos, where known. */
  applySizes(videos: VideoItem[]): Promise<VideoItem[]>;
  /** Measures one video again, since a download or a filter in Photos leaves its cache key unchanged. */
  refreshSize(video: VideoItem): Promise<VideoItem>;
}

const getKey = ({ uri, durationMs, width, height }: VideoItem): string =>
  `${uri}|${durationMs}|${width}x${height}`;

const compareNewestFirst = (first: VideoItem, second: VideoItem): number =>
  Number(first.dateModified < second.dateModified) - Number(first.dateModified > second.dateModified);

const getCacheUri = (): string => fileSystem.getFileUri('library', CACHE_FILE_NAME);

function splitIntoBatches(videos: VideoItem[], batchSize: number): VideoItem[][] {
  return Array.from({ length: Math.ceil(videos.length / batchSize) }, (_, index) =>
    videos.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** `onChange` fires when a size has changed after the scan that listed its video. */
export function createPhotoSizes(onChange: () => void): PhotoSizes {
  const sizesByKey = new Map<string, number | null>();
  const requestedKeys = new Set<string>();
  let cacheRead: Promise<void> | undefined;

  async function readCache(): Promise<void> {
    try {
      const sizes = v.parse(cacheSchema, JSON.parse(await fileSystem.readText(getCacheUri())));
      for (const [key, sizeBytes] of Object.entries(sizes)) sizesByKey.set(key, sizeBytes);
    } catch {
      // Every video is measured again.
    }
  }

  async function writeCache(): Promise<void> {
    await fileSystem.writeText(getCacheUri(), JSON.stringify(Object.fromEntries(sizesByKey)));
  }

  /** Resolves with true when the cached size changed. A failure to open the video changes nothing. */
  async function measureVideo(video: VideoItem): Promise<boolean> {
    const sizeBytes = await fileSystem
      .getSizeBytes(video.uri)
      .catch((error: unknown) => (getErrorCode(error, 'io_failure') === 'cloud_only' ? null : undefined));
    if (sizeBytes === undefined || sizeBytes === sizesByKey.get(getKey(video))) return false;
    sizesByKey.set(getKey(video), sizeBytes);
    return true;
  }

  async function measureVideos(videos: VideoItem[]): Promise<boolean> {
    let hasChanged = false;
    for (const batch of splitIntoBatches(videos, MAX_CONCURRENT_COUNT)) {
      if ((await Promise.all(batch.map(measureVideo))).includes(true)) hasChanged = true;
    }
    if (hasChanged) ignoreFailure(writeCache());
    return hasChanged;
  }

  async function measureInBackground(videos: VideoItem[]): Promise<void> {
    for (const batch of splitIntoBatches(videos, BACKGROUND_BATCH_SIZE)) {
      if (await measureVideos(batch)) onChange();
    }
  }

  function applySize(video: VideoItem): VideoItem {
    const sizeBytes = sizesByKey.get(getKey(video));
    if (sizeBytes === undefined) return video;
    return { ...video, sizeBytes: sizeBytes ?? 0, isCloudOnly: sizeBytes === null };
  }

  return {
    async applySizes(videos) {
      await (cacheRead ??= readCache());
      const photosVideos = videos.filter(({ uri }) => isPhotosUri(uri));
      const listedKeys = new Set(photosVideos.map(getKey));
      for (const key of [...sizesByKey.keys(), ...requestedKeys]) {
        if (listedKeys.has(key)) continue;
        sizesByKey.delete(key);
        requestedKeys.delete(key);
      }

      const newVideos = photosVideos
        .filter((video) => !requestedKeys.has(getKey(video)))
        .sort(compareNewestFirst);
      for (const video of newVideos) requestedKeys.add(getKey(video));
      const unknownVideos = newVideos.filter((video) => !sizesByKey.has(getKey(video)));
      // These may have been downloaded since the previous launch.
      const cloudVideos = newVideos.filter((video) => sizesByKey.get(getKey(video)) === null);

      await measureVideos(unknownVideos.slice(0, MAX_AWAITED_COUNT));
      void measureInBackground([...unknownVideos.slice(MAX_AWAITED_COUNT), ...cloudVideos]);
      return videos.map(applySize);
    },

    async refreshSize(video) {
      await (cacheRead ??= readCache());
      if (await measureVideos([video])) onChange();
      return applySize(video);
    },
  };
}
