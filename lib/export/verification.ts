import { ExportError, MediaError } from '@/lib/errors';
import { hasTrailingCues } from '@/lib/media/matroska/segment';
import { probeMedia } from '@/lib/media/probe';
import { REMUXABLE_CONTAINERS } from '@/lib/media/remux/formats';
import { measureStillDurationMs, readFrameSpan, type FrameSpan } from '@/lib/media/remux/frameTimes';
import type { ByteSource, MediaInfo, TimeRange } from '@/lib/media/types';

import type { ExportPlan, TranscodePlan } from './types';

/** Covers encoder padding, and containers such as AVI whose stated duration is approximate. */
const BASE_TOLERANCE_MS = 400;
const DEFAULT_FRAME_RATE = 24;

interface PlanTiming extends Pick<TranscodePlan, 'speed' | 'reverse'> {
  segments: TimeRange[];
}

interface VerificationInput {
  output: ByteSource;
  plan: ExportPlan;
  source: ByteSource;
  sourceInfo: MediaInfo;
  /** Known after a copy. Reading it back expands the whole sample table, which takes a second for a film. */
  writtenFrameSpan?: FrameSpan;
}

/** Rejects with `verification_failure` unless the output has the plan's tracks and duration. */
export async function verifyOutput({
  output,
  plan,
  source,
  sourceInfo,
  writtenFrameSpan,
}: VerificationInput): Promise<void> {
  const { outputInfo, frameSpan } = await readOutput(output, writtenFrameSpan);
  const audioTrackCount = (plan.exportMode === 'copy' ? plan.audioTrack : plan.audio) ? 1 : 0;
  if (outputInfo.videoCodec !== 'h264' || !frameSpan) {
    throw createError(
      `videoCodec=${outputInfo.videoCodec} with hasFrames=${!!frameSpan}, expected h264 frames`,
    );
  }
  if (outputInfo.audioTracks.length !== audioTrackCount) {
    throw createError(`audioTrackCount=${outputInfo.audioTracks.length}, expected ${audioTrackCount}`);
  }

  const timing = getTiming(plan);
  const frameDurationMs = 1000 / (sourceInfo.frameRate || DEFAULT_FRAME_RATE) / timing.speed;
  const toleranceMs = BASE_TOLERANCE_MS + (timing.segments.length + 1) * frameDurationMs;
  if (outputInfo.durationMs > plan.outputDurationMs + toleranceMs) {
    throw createError(`durationMs=${outputInfo.durationMs}, expected ${plan.outputDurationMs}`);
  }

  // Executors pad the sound and may hold a frame, so only the time of the source's final frame shows a
  // truncated source. Reversed, that frame comes first.
  const missingMs = timing.reverse
    ? Math.max(frameSpan.firstFrameEndMs, plan.outputDurationMs - frameSpan.lastFrameEndMs)
    : plan.outputDurationMs - frameSpan.lastFrameStartMs;
  if (missingMs <= toleranceMs) return;
  if (missingMs > toleranceMs + (await measureFinalStillMs(source, sourceInfo, timing))) {
    throw createError(
      `no frames for missingMs=${Math.round(missingMs)} of durationMs=${plan.outputDurationMs}`,
    );
  }
}

async function readOutput(
  output: ByteSource,
  writtenFrameSpan: FrameSpan | undefined,
): Promise<{ outputInfo: MediaInfo; frameSpan: FrameSpan | null }> {
  try {
    const outputInfo = await probeMedia(output);
    return {
      outputInfo,
      frameSpan: outputInfo.videoCodec ? (writtenFrameSpan ?? (await readFrameSpan(output))) : null,
    };
  } catch (error) {
    throw error instanceof MediaError ? createError(`an unreadable container: ${error.message}`) : error;
  }
}

function getTiming(plan: ExportPlan): PlanTiming {
  return plan.exportMode === 'copy' ? { segments: [plan.range], speed: 1, reverse: false } : plan;
}

/** The output time at the end of the kept range for which the source itself has no new frame. */
async function measureFinalStillMs(
  source: ByteSource,
  { container, videoEndMs = Infinity }: MediaInfo,
  { segments, speed }: PlanTiming,
): Promise<number> {
  const { endMs } = segments[segments.length - 1];
  if (endMs > videoEndMs) return (endMs - videoEndMs) / speed;
  if (!REMUXABLE_CONTAINERS.includes(container)) return 0;
  // Matroska's duration includes a subtitle that ends after the picture and the sound.
  const isSourceComplete = (container === 'mkv' || container === 'webm') && (await hasTrailingCues(source));
  return (await measureStillDurationMs(source, endMs, isSourceComplete)) / speed;
}

function createError(finding: string): ExportError {
  return new ExportError('verification_failure', `The output has ${finding}`);
}
