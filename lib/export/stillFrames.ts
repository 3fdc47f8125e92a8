import { FileError } from '@/lib/errors';
import { REMUXABLE_CONTAINERS } from '@/lib/media/remux/formats';
import { findStillFrameTimesMs } from '@/lib/media/remux/frameTimes';
import type { ByteSource, MediaInfo } from '@/lib/media/types';

import type { PlanSegment } from './types';

/**
 * A screen recording has no new frame while its picture is unchanged. A segment that starts during such a still
 * must open on it, as the editor does, and not on the next frame.
 */
export async function includeStillFrames(
  source: ByteSource,
  { container }: MediaInfo,
  segments: PlanSegment[],
): Promise<PlanSegment[]> {
  const positionsMs = segments.map(({ startMs }) => startMs);
  if (!REMUXABLE_CONTAINERS.includes(container) || !positionsMs.some((ms) => ms > 0)) return segments;
  const timesMs = await findStillFrameTimesMs(source, positionsMs).catch((error: unknown) => {
    if (error instanceof FileError) throw error;
    // The phone decodes some files that the demuxer rejects, such as MPEG-2 in a transport stream.
    return undefined;
  });
  return segments.map((segment, index) => ({
    ...segment,
    frameStartMs: timesMs?.[index] ?? segment.startMs,
  }));
}
