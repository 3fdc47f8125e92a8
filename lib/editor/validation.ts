import { getMinTargetSizeBytes } from '@/lib/export/encoding';
import type { MediaInfo } from '@/lib/media/types';
import { formatSize } from '@/utils/format';

import type { Recipe } from './recipe';
import { getKeptDurationMs } from './timeMapping';

export const MIN_KEPT_DURATION_MS = 500;
export const MIN_CROP_SIDE_PX = 64;
export const MAX_REVERSE_DURATION_MS = 600_000;

export type RecipeProblemCode =
  | 'no_video_track'
  | 'unknown_duration'
  | 'trim_out_of_range'
  | 'trim_too_short'
  | 'cut_out_of_range'
  | 'cuts_overlap'
  | 'cuts_too_long'
  | 'crop_too_small'
  | 'crop_out_of_range'
  | 'reverse_too_long'
  | 'audio_track_missing'
  | 'target_size_too_small';

export interface RecipeProblem {
  code: RecipeProblemCode;
  /** Tells the user what to change. */
  text: string;
}

type RecipeCheck = (recipe: Recipe, mediaInfo: MediaInfo) => RecipeProblem | null;

/** The first reason why the recipe cannot be exported. Single fields are checked by `recipeSchema`. */
export function findRecipeProblem(recipe: Recipe, mediaInfo: MediaInfo): RecipeProblem | null {
  const checks: RecipeCheck[] = [checkTracks, checkTrim, checkCuts, checkCrop, checkReverse, checkTargetSize];
  for (const check of checks) {
    const problem = check(recipe, mediaInfo);
    if (problem) return problem;
  }
  return null;
}

function checkTracks({ audioTrackIndex }: Recipe, mediaInfo: MediaInfo): RecipeProblem | null {
  if (mediaInfo.videoCodec === null || mediaInfo.width <= 0 || mediaInfo.height <= 0) {
    return { code: 'no_video_track', text: 'This file has no picture. Only videos can be exported.' };
  }
  if (audioTrackIndex >= Math.max(mediaInfo.audioTracks.length, 1)) {
    return { code: 'audio_track_missing', text: "That audio track isn't in this video. Choose another." };
  }
  return null;
}

function checkTrim({ trimStartMs, trimEndMs }: Recipe, { durationMs }: MediaInfo): RecipeProblem | null {
  if (durationMs === 0) {
    const text = "This file doesn't say how long it is. Convert it in another app first.";
    return { code: 'unknown_duration', text };
  }
  if (trimStartMs < 0 || trimEndMs > Math.ceil(durationMs)) {
    return { code: 'trim_out_of_range', text: 'The trim reaches outside the video. Move its handles in.' };
  }
  if (trimEndMs - trimStartMs < MIN_KEPT_DURATION_MS) {
    const text =
      durationMs < MIN_KEPT_DURATION_MS
        ? 'This video is shorter than 0.5 s, which is too short to export.'
        : 'Keep at least 0.5 s. Move the trim handles further apart.';
    return { code: 'trim_too_short', text };
  }
  return null;
}

function checkCuts(recipe: Recipe, { durationMs }: MediaInfo): RecipeProblem | null {
  const cuts = [...recipe.cutRanges].sort((first, second) => first.startMs - second.startMs);
  if (cuts.some(({ startMs, endMs }) => startMs < 0 || endMs <= startMs || endMs > Math.ceil(durationMs))) {
    return { code: 'cut_out_of_range', text: 'A cut is empty or outside the video. Adjust or remove it.' };
  }
  if (cuts.some((cut, index) => index > 0 && cut.startMs < cuts[index - 1].endMs)) {
    return { code: 'cuts_overlap', text: 'Two cuts overlap. Shorten or remove one of them.' };
  }
  if (getKeptDurationMs(recipe) < MIN_KEPT_DURATION_MS) {
    return { code: 'cuts_too_long', text: 'Keep at least 0.5 s. Shorten or remove a cut.' };
  }
  return null;
}

function checkCrop({ crop }: Recipe, { width, height }: MediaInfo): RecipeProblem | null {
  if (!crop) return null;
  if (Math.min(crop.w, crop.h) < MIN_CROP_SIDE_PX) {
    return { code: 'crop_too_small', text: `Make the crop at least ${MIN_CROP_SIDE_PX} px on each side.` };
  }
  if (crop.x < 0 || crop.y < 0 || crop.x + crop.w > width || crop.y + crop.h > height) {
    return { code: 'crop_out_of_range', text: 'The crop reaches outside the picture. Move or reset it.' };
  }
  return null;
}

function checkReverse(recipe: Recipe): RecipeProblem | null {
  if (!recipe.reverse || getKeptDurationMs(recipe) <= MAX_REVERSE_DURATION_MS) return null;
  return { code: 'reverse_too_long', text: 'Reverse works on up to 10 minutes. Trim the video first.' };
}

function checkTargetSize(recipe: Recipe, mediaInfo: MediaInfo): RecipeProblem | null {
  const minSizeBytes = getMinTargetSizeBytes(recipe, mediaInfo);
  if (recipe.targetSizeBytes === undefined || recipe.targetSizeBytes >= minSizeBytes) return null;
  return {
    code: 'target_size_too_small',
    text: `This video needs more than ${formatSize(minSizeBytes)}. Choose a larger size or trim it.`,
  };
}
