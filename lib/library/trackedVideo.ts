import { differenceInDays } from 'date-fns/differenceInDays';
import * as v from 'valibot';

import type { LibrarySnapshot } from './snapshot';
import type { VideoItem } from './types';

const MISSING_RETENTION_DAYS = 30;

/** What identifies a video that has user data, so that the data can follow the file when its identifier changes. */
export const trackedVideoSchema = v.object({
  videoId: v.string(),
  uri: v.string(),
  fileName: v.string(),
  sizeBytes: v.number(),
  durationMs: v.number(),
  dateModified: v.string(),
  /** When a scan with full access first did not find the file. */
  missingSince: v.optional(v.pipe(v.string(), v.isoTimestamp())),
});

export type TrackedVideo = v.InferOutput<typeof trackedVideoSchema>;

/** A size or duration of 0 means that it is not known yet, and leaves the one of `previous`. */
export function createTrackedVideo(video: VideoItem, previous?: TrackedVideo): TrackedVideo {
  return {
    videoId: video.id,
    uri: video.uri,
    fileName: video.fileName,
    sizeBytes: video.sizeBytes || (previous?.sizeBytes ?? 0),
    durationMs: video.durationMs || (previous?.durationMs ?? 0),
    dateModified: video.dateModified,
  };
}

/** True when `previous` did not list the video, or listed it before the system had indexed it. */
function isNewlyIndexed(video: VideoItem, previous: LibrarySnapshot): boolean {
  const previousVideo = previous.videosById.get(video.id);
  return (
    !previousVideo || (previousVideo !== video && !(previousVideo.sizeBytes && previousVideo.durationMs))
  );
}

/**
 * Finds the file that a missing video became, among the videos of its size. Size and duration alone are not proof,
 * because dash cameras write many files that agree in both: the date or the file name must agree too, or the only
 * such file be new.
 */
export function findMovedVideo(
  missingVideo: TrackedVideo,
  sameSizeVideos: VideoItem[],
  previous: LibrarySnapshot,
): VideoItem | undefined {
  if (missingVideo.sizeBytes === 0) return undefined;
  const candidates = sameSizeVideos.filter((video) => video.durationMs === missingVideo.durationMs);
  if (candidates.length === 1 && isNewlyIndexed(candidates[0], previous)) return candidates[0];
  return (
    candidates.find((video) => video.dateModified === missingVideo.dateModified) ??
    candidates.find((video) => video.fileName === missingVideo.fileName)
  );
}

/** `since` is an ISO 8601 timestamp. */
export function isRetentionOver(since: string, nowMs: number): boolean {
  return differenceInDays(nowMs, since) >= MISSING_RETENTION_DAYS;
}
