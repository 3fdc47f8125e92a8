import type { MediaInfo } from '@/lib/media/types';

import { createDefaultRecipe, type Recipe } from './recipe';

/**
 * The changes that bring a stored recipe within a source that has since become shorter or smaller, or has lost an
 * audio track. The editor has no handle for a part that lies outside its video. Empty when the recipe fits.
 */
export function getFitChanges(recipe: Recipe, mediaInfo: MediaInfo): Partial<Recipe> {
  const { trimEndMs: durationMs, audioTrackIndex } = createDefaultRecipe(mediaInfo);
  const { trimStartMs, trimEndMs, cutRanges, crop } = recipe;
  const changes: Partial<Recipe> = {};

  if (trimStartMs >= durationMs) changes.trimStartMs = 0;
  if (trimEndMs > durationMs) changes.trimEndMs = durationMs;
  if (cutRanges.some(({ endMs }) => endMs > durationMs)) {
    changes.cutRanges = cutRanges
      .filter(({ startMs }) => startMs < durationMs)
      .map(({ startMs, endMs }) => ({ startMs, endMs: Math.min(endMs, durationMs) }));
  }
  if (crop && (crop.x + crop.w > mediaInfo.width || crop.y + crop.h > mediaInfo.height)) {
    changes.crop = undefined;
    changes.aspect = undefined;
  }
  if (recipe.audioTrackIndex >= Math.max(mediaInfo.audioTracks.length, 1))
    changes.audioTrackIndex = audioTrackIndex;
  return changes;
}
