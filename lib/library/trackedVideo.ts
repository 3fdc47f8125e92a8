import { differenceInDays } from 'date-fns/differenceInDays';
import * as v from 'valibot';

import type { LibrarySnapshot } from './snapshot';
import type { VideoItem } from './types';

const MISSING_RETENTION_DAYS = 30;

/** What identifies a video that has user data, so that the data can follow the file when its identifier changes. */
export const trackedVideoSchema = v.object({
  videoId: v.string(),
  uri: v.string(),
  sizeBytes: v.number(),
  durationMs: v.number(),
  dateModified: v.string(),
  /** When a scan with full access first did not find the file. */
  missingSince: v.optional(v.pipe(v.string(), v.isoTimestamp())),
});

export type TrackedVideo = v.InferOutput<typeof trackedVideoSchema>;

export function createTrackedVideo({
  id,
  uri,
  sizeBytes,
  durationMs,
  dateModified,
}: VideoItem): TrackedVideo {
  return { videoId: id, uri, sizeBytes, durationMs, dateModified };
}

/**
 * Finds the file that a missing video became, among the videos of its size. Size and duration alone are not proof,
 * because dash cameras write many files that agree in both: the date must agree too, or the only such file be new.
 */
export function findMovedVideo(
  missingVideo: TrackedVideo,
  sameSizeVideos: VideoItem[],
  previous: LibrarySnapshot,
): VideoItem | undefined {
  if (missingVideo.sizeBytes === 0) return undefined;
  const candidates = sameSizeVideos.filter((video) => video.durationMs === missingVideo.durationMs);
  const isOnlyCandidateNew = candidates.length === 1 && !previous.videosById.has(candidates[0].id);
  return isOnlyCandidateNew
    ? candidates[0]
    : candidates.find((video) => video.dateModified === missingVideo.dateModified);
}

export function isRetentionOver({ missingSince }: TrackedVideo, nowMs: number): boolean {
  return missingSince !== undefined && differenceInDays(nowMs, missingSince) >= MISSING_RETENTION_DAYS;
}
