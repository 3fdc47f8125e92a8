import { RESOLUTION_SHORT_SIDES, getEditedSize, getScaledSize, getShortSide } from '@/lib/editor/geometry';
import type { Quality, Recipe } from '@/lib/editor/recipe';
import { getOutputDurationMs } from '@/lib/editor/timeMapping';
import type { MediaInfo, Size } from '@/lib/media/types';

import type { TranscodePlan } from './types';

interface Bitrates {
  videoBitrateBps: number;
  /** 0 for an output with no audio track. */
  audioBitrateBps: number;
}

export interface Encoding extends Size, Bitrates {
  estimatedBytes: number;
}

const VIDEO_BITRATES_1080P_BPS: Record<Quality, number> = {
  high: 8_000_000,
  medium: 5_000_000,
  low: 3_000_000,
};
const BITRATE_FACTORS = [
  { maxShortSide: 480, factor: 0.25 },
  { maxShortSide: 720, factor: 0.5 },
  { maxShortSide: 1080, factor: 1 },
  { maxShortSide: 1440, factor: 2 },
];
const MAX_BITRATE_FACTOR = 4;
const CONTAINER_OVERHEAD_FACTOR = 1.02;

const AUDIO_BITRATE_BPS = 128_000;
const MIN_AUDIO_BITRATE_BPS = 32_000;
/** Under a size limit, the audio takes the first of these that is at most `MAX_AUDIO_SHARE` of the total. */
const LIMITED_AUDIO_BITRATES_BPS = [AUDIO_BITRATE_BPS, 96_000, 64_000, 48_000];
const MAX_AUDIO_SHARE = 1 / 3;
const MIN_VIDEO_BITRATE_BPS = 16_000;

/** Encoders overshoot their bitrate by a few percent, so a fit aims below its target. */
const TARGET_SIZE_RATIO = 0.94;
const MIN_FIT_BITRATE_BPS = 128_000;
/** The MP4 header and the first keyframe, which do not shrink with the duration. */
const MIN_FIT_SIZE_BYTES = 50_000;
/** A fit takes the largest short side whose pixels each get this bitrate: 2.1 Mbps at 1080p. */
const MIN_FIT_BITRATE_PER_PIXEL_BPS = 1;
const FIT_SHORT_SIDES = [Infinity, 1440, 1080, 720, 480, 360];
const MIN_FIT_SHORT_SIDE = 240;

/** A muted export has no audio track, so it needs no audio decoder. */
export function hasOutputAudio(recipe: Recipe, mediaInfo: MediaInfo): boolean {
  return recipe.volume > 0 && mediaInfo.audioTracks.length > 0;
}

/** The output size and bitrates of a transcode. `targetSizeBytes` overrides `resolution` and `quality`. */
export function selectEncoding(recipe: Recipe, mediaInfo: MediaInfo): Encoding {
  return recipe.targetSizeBytes === undefined
    ? selectPresetEncoding(recipe, mediaInfo)
    : selectFitEncoding(recipe, mediaInfo, recipe.targetSizeBytes);
}

export function getMinTargetSizeBytes(recipe: Recipe, mediaInfo: MediaInfo): number {
  const bitrateBps = MIN_FIT_BITRATE_BPS - (hasOutputAudio(recipe, mediaInfo) ? 0 : MIN_AUDIO_BITRATE_BPS);
  const sizeBytes = getSizeBytes(bitrateBps, getOutputDurationMs(recipe)) / TARGET_SIZE_RATIO;
  return Math.max(Math.ceil(sizeBytes), MIN_FIT_SIZE_BYTES);
}

/** The video bitrate for another attempt, after the encoder overshot `targetSizeBytes` with `sizeBytes`. */
export function getRetryBitrateBps(plan: TranscodePlan, sizeBytes: number, targetSizeBytes: number): number {
  const audioBytes = getSizeBytes(plan.audio?.bitrateBps ?? 0, plan.outputDurationMs);
  const ratio = (targetSizeBytes * TARGET_SIZE_RATIO - audioBytes) / (sizeBytes - audioBytes);
  return Math.max(Math.floor(plan.videoBitrateBps * ratio), MIN_VIDEO_BITRATE_BPS);
}

function selectPresetEncoding(recipe: Recipe, mediaInfo: MediaInfo): Encoding {
  const size = getScaledSize(getEditedSize(recipe, mediaInfo), RESOLUTION_SHORT_SIDES[recipe.resolution]);
  const videoBitrateBps = getPresetBitrateBps(size, recipe.quality);
  const audioBitrateBps = hasOutputAudio(recipe, mediaInfo) ? AUDIO_BITRATE_BPS : 0;
  const estimatedBytes = getSizeBytes(videoBitrateBps + audioBitrateBps, getOutputDurationMs(recipe));

  // A preset that a later crop made unavailable acts as Original.
  const isOriginal =
    RESOLUTION_SHORT_SIDES[recipe.resolution] > getShortSide(getEditedSize(recipe, mediaInfo));
  const isLimitedToSource = isOriginal && recipe.quality === 'high';
  if (isLimitedToSource && estimatedBytes > mediaInfo.sizeBytes) {
    const bitrates = allocateBitrates(recipe, mediaInfo, mediaInfo.sizeBytes);
    return { ...size, ...bitrates, estimatedBytes: mediaInfo.sizeBytes };
  }
  return { ...size, videoBitrateBps, audioBitrateBps, estimatedBytes };
}

function selectFitEncoding(recipe: Recipe, mediaInfo: MediaInfo, targetSizeBytes: number): Encoding {
  const estimatedBytes = Math.floor(targetSizeBytes * TARGET_SIZE_RATIO);
  const bestEncoding = selectPresetEncoding(
    { ...recipe, resolution: 'original', quality: 'high' },
    mediaInfo,
  );
  if (bestEncoding.estimatedBytes <= estimatedBytes) return bestEncoding;

  const bitrates = allocateBitrates(recipe, mediaInfo, estimatedBytes);
  const editedSize = getEditedSize(recipe, mediaInfo);
  const size =
    FIT_SHORT_SIDES.map((shortSide) => getScaledSize(editedSize, shortSide)).find(
      ({ width, height }) => width * height * MIN_FIT_BITRATE_PER_PIXEL_BPS <= bitrates.videoBitrateBps,
    ) ?? getScaledSize(editedSize, MIN_FIT_SHORT_SIDE);
  return { ...size, ...bitrates, estimatedBytes };
}

function getPresetBitrateBps(size: Size, quality: Quality): number {
  const entry = BITRATE_FACTORS.find(({ maxShortSide }) => getShortSide(size) <= maxShortSide);
  return VIDEO_BITRATES_1080P_BPS[quality] * (entry?.factor ?? MAX_BITRATE_FACTOR);
}

function getSizeBytes(bitrateBps: number, durationMs: number): number {
  return Math.round(((bitrateBps * durationMs) / 8_000) * CONTAINER_OVERHEAD_FACTOR);
}

/** The inverse of `getSizeBytes`, divided between the tracks. */
function allocateBitrates(recipe: Recipe, mediaInfo: MediaInfo, sizeBytes: number): Bitrates {
  const totalBps = (sizeBytes * 8_000) / CONTAINER_OVERHEAD_FACTOR / getOutputDurationMs(recipe);
  const audioBitrateBps = hasOutputAudio(recipe, mediaInfo)
    ? (LIMITED_AUDIO_BITRATES_BPS.find((bps) => bps <= totalBps * MAX_AUDIO_SHARE) ?? MIN_AUDIO_BITRATE_BPS)
    : 0;
  const videoBitrateBps = Math.max(Math.floor(totalBps - audioBitrateBps), MIN_VIDEO_BITRATE_BPS);
  return { videoBitrateBps, audioBitrateBps };
}
