import type { ColorMatrix } from '@/lib/export/types';
import { getCacheKey } from '@/lib/library/cacheKey';
import type { VideoItem } from '@/lib/library/types';
import type { Services } from '@/services';
import type { ThumbnailRequest } from '@/services/thumbnails';
import { hashText } from '@/utils/hash';

const MAX_FILE_COUNT = 1_500;
const MAX_CONCURRENT_COUNT = 3;
const POSTER_SIZE_PX = 480;
const POSTER_POSITION_RATIOS = [0.15, 0.4, 0.65];
/** A frame of one colour compresses to less than this at `POSTER_SIZE_PX`. */
const MAX_BLANK_POSTER_BYTES = 4_000;

export interface ThumbnailOptions {
  /** Defaults to the poster frame. */
  positionMs?: number;
  maxSizePx?: number;
  isExact?: boolean;
  colorMatrix?: ColorMatrix;
  /** A prepared copy to decode in place of `video.uri`. */
  sourceUri?: string;
}

/** JPEG files in a cache of bounded size, from which the least recently used file is evicted. */
export interface ThumbnailsStore {
  getCachedUri(video: VideoItem, options?: ThumbnailOptions): string | null;
  /** Resolves with null when the frame cannot be decoded, or when `signal` aborts before the decoding starts. */
  loadUri(video: VideoItem, options?: ThumbnailOptions, signal?: AbortSignal): Promise<string | null>;
  /** Makes the next `loadUri` decode again. The system may delete cached files at any time. */
  invalidate(video: VideoItem, options?: ThumbnailOptions): void;
  clear(): Promise<void>;
}

function getFileName(
  video: VideoItem,
  { positionMs, maxSizePx, isExact, colorMatrix }: ThumbnailOptions,
): string {
  return `${getCacheKey(video)}-${hashText(JSON.stringify([positionMs, maxSizePx, isExact, colorMatrix]))}.jpg`;
}

export function createThumbnailsStore({
  fileSystem,
  thumbnails,
}: Pick<Services, 'fileSystem' | 'thumbnails'>): ThumbnailsStore {
  /** In order of use, oldest first. */
  const urisByFileName = new Map<string, string>();
  const jobsByFileName = new Map<string, Promise<string | null>>();
  const waitingJobs: (() => void)[] = [];
  let runningCount = 0;
  let indexing: Promise<void> | undefined;

  async function indexFiles(): Promise<void> {
    const files = await fileSystem.listFiles('thumbnails').catch(() => []);
    files.sort((first, second) => first.modifiedAtMs - second.modifiedAtMs);
    for (const { name, uri } of files) urisByFileName.set(name, uri);
  }

  function markUsed(fileName: string, uri: string): string {
    urisByFileName.delete(fileName);
    urisByFileName.set(fileName, uri);
    return uri;
  }

  async function evictFiles(keptCount: number): Promise<void> {
    for (const [fileName, uri] of urisByFileName) {
      if (urisByFileName.size <= keptCount) return;
      urisByFileName.delete(fileName);
      await fileSystem.deleteFile(uri);
    }
  }

  /** Encoders put keyframes on fades from black, so a poster is an exact frame, and a later one if it is blank. */
  async function createPoster(
    request: Omit<ThumbnailRequest, 'positionMs' | 'isExact'>,
    durationMs: number,
  ): Promise<void> {
    for (const ratio of POSTER_POSITION_RATIOS) {
      await thumbnails.createThumbnail({
        ...request,
        positionMs: Math.round(durationMs * ratio),
        isExact: true,
      });
      if ((await fileSystem.getSizeBytes(request.outputUri)) > MAX_BLANK_POSTER_BYTES) return;
    }
  }

  async function createFile(
    fileName: string,
    video: VideoItem,
    options: ThumbnailOptions,
  ): Promise<string | null> {
    try {
      const outputUri = fileSystem.getFileUri('thumbnails', fileName);
      const request = {
        sourceUri: options.sourceUri ?? video.uri,
        maxSizePx: options.maxSizePx ?? POSTER_SIZE_PX,
        colorMatrix: options.colorMatrix ?? null,
        outputUri,
      };
      const { positionMs, isExact = false } = options;
      if (positionMs === undefined) await createPoster(request, video.durationMs);
      else await thumbnails.createThumbnail({ ...request, positionMs, isExact });
      markUsed(fileName, outputUri);
      await evictFiles(MAX_FILE_COUNT);
      return outputUri;
    } catch {
      return null;
    } finally {
      jobsByFileName.delete(fileName);
    }
  }

  async function acquireSlot(): Promise<void> {
    if (runningCount < MAX_CONCURRENT_COUNT) runningCount += 1;
    else await new Promise<void>((resolve) => waitingJobs.push(resolve));
  }

  function releaseSlot(): void {
    const startNextJob = waitingJobs.shift();
    if (startNextJob) startNextJob();
    else runningCount -= 1;
  }

  return {
    getCachedUri: (video, options = {}) => urisByFileName.get(getFileName(video, options)) ?? null,
    invalidate: (video, options = {}) => void urisByFileName.delete(getFileName(video, options)),

    async loadUri(video, options = {}, signal) {
      await (indexing ??= indexFiles());
      const fileName = getFileName(video, options);
      const cachedUri = urisByFileName.get(fileName);
      if (cachedUri) return markUsed(fileName, cachedUri);

      await acquireSlot();
      try {
        if (signal?.aborted) return null;
        const existingResult = urisByFileName.get(fileName) ?? jobsByFileName.get(fileName);
        if (existingResult) return await existingResult;
        const job = createFile(fileName, video, options);
        jobsByFileName.set(fileName, job);
        return await job;
      } finally {
        releaseSlot();
      }
    },

    async clear() {
      await (indexing ??= indexFiles());
      await evictFiles(0);
    },
  };
}
