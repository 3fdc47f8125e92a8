import { DOWNMIX_MATRICES } from '@/lib/audio/downmix';
import { createAudioParameters, getFadeDurations } from '@/lib/audio/parameters';
import { SAMPLE_RATE_HZ } from '@/lib/audio/types';
import { getColorMatrix } from '@/lib/editor/colorMatrix';
import { getTransform } from '@/lib/editor/geometry';
import type { Recipe } from '@/lib/editor/recipe';
import { getKeptSegments, getOutputDurationMs } from '@/lib/editor/timeMapping';
import { findRecipeProblem } from '@/lib/editor/validation';
import { ExportError } from '@/lib/errors';
import type { MediaInfo, TrackReference } from '@/lib/media/types';

import { hasOutputAudio, selectEncoding } from './encoding';
import { estimateOutput } from './estimate';
import { isLosslessExport } from './lossless';
import type { AudioPlan, CopyPlan, ExportPlan, TranscodePlan } from './types';

/** The limit of phone encoders. It is not the source's average rate, which a variable rate exceeds in places. */
const MAX_FRAME_RATE = 60;
/** Reversing writes two all-keyframe files at about four times the bitrate, and the sound as PCM. */
const REVERSE_VIDEO_SIZE_FACTOR = 9;
const PCM_BYTES_PER_MS = (SAMPLE_RATE_HZ / 1000) * 2 * Float32Array.BYTES_PER_ELEMENT;

/**
 * Throws an `ExportError` for a recipe with a problem. A copy needs a trim that `snapToKeyframes` has moved.
 * `normalizeGain` is measured from the source, so a plan made without it serves only for checks.
 */
export function createExportPlan(recipe: Recipe, mediaInfo: MediaInfo, normalizeGain = 1): ExportPlan {
  const problem = findRecipeProblem(recipe, mediaInfo);
  if (problem) {
    const { code, text } = problem;
    const isErrorCode =
      code === 'no_video_track' || code === 'unknown_duration' || code === 'target_size_too_small';
    throw new ExportError(isErrorCode ? code : 'invalid_recipe', `Recipe has problem=${code}: ${text}`);
  }
  return isLosslessExport(recipe, mediaInfo)
    ? createCopyPlan(recipe, mediaInfo)
    : createTranscodePlan(recipe, mediaInfo, normalizeGain);
}

export function createCopyPlan(recipe: Recipe, mediaInfo: MediaInfo): CopyPlan {
  const { estimatedBytes, width, height, durationMs } = estimateOutput(recipe, mediaInfo);
  return {
    exportMode: 'copy',
    outputDurationMs: durationMs,
    outputWidth: width,
    outputHeight: height,
    captureTimeMs: mediaInfo.captureTimeMs,
    estimatedBytes,
    temporaryBytes: 0,
    range: { startMs: recipe.trimStartMs, endMs: recipe.trimEndMs },
    audioTrack: getAudioTrack(recipe, mediaInfo),
  };
}

export function createTranscodePlan(
  recipe: Recipe,
  mediaInfo: MediaInfo,
  normalizeGain: number,
): TranscodePlan {
  const encoding = selectEncoding(recipe, mediaInfo);
  const outputDurationMs = getOutputDurationMs(recipe);
  const track = getAudioTrack(recipe, mediaInfo);
  const reverseBytes =
    REVERSE_VIDEO_SIZE_FACTOR * encoding.estimatedBytes + (track ? outputDurationMs * PCM_BYTES_PER_MS : 0);
  return {
    exportMode: 'transcode',
    outputDurationMs,
    outputWidth: encoding.width,
    outputHeight: encoding.height,
    captureTimeMs: mediaInfo.captureTimeMs,
    estimatedBytes: encoding.estimatedBytes,
    temporaryBytes: recipe.reverse ? Math.ceil(reverseBytes) : 0,
    segments: getKeptSegments(recipe).map((segment) => ({ ...segment, frameStartMs: segment.startMs })),
    speed: recipe.speed,
    reverse: recipe.reverse,
    frameRate: MAX_FRAME_RATE,
    sourceWidth: mediaInfo.width,
    sourceHeight: mediaInfo.height,
    transform: getTransform(recipe, mediaInfo, encoding),
    isHdr: mediaInfo.hdrFormat !== null,
    colorMatrix: getColorMatrix(recipe),
    videoBitrateBps: encoding.videoBitrateBps,
    audio: track && createAudioPlan(recipe, track, encoding.audioBitrateBps, normalizeGain),
  };
}

function getAudioTrack(recipe: Recipe, mediaInfo: MediaInfo): TrackReference | null {
  if (!hasOutputAudio(recipe, mediaInfo)) return null;
  const { index, trackId } = mediaInfo.audioTracks[recipe.audioTrackIndex];
  return { index, trackId };
}

function createAudioPlan(
  recipe: Recipe,
  track: TrackReference,
  bitrateBps: number,
  normalizeGain: number,
): AudioPlan {
  const { biquads, gain, softClipCurve } = createAudioParameters({
    equalizer: recipe.eq,
    volume: recipe.volume,
    normalizeGain,
  });
  return {
    track,
    bitrateBps,
    downmixMatrices: DOWNMIX_MATRICES,
    delayMs: recipe.audioDelayMs,
    biquads,
    gain,
    ...getFadeDurations(recipe),
    softClipCurve,
  };
}
