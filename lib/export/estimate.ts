import { RESOLUTION_SHORT_SIDES, getEditedSize, getShortSide } from '@/lib/editor/geometry';
import type { Recipe, Resolution } from '@/lib/editor/recipe';
import { getOutputDurationMs } from '@/lib/editor/timeMapping';
import type { MediaInfo, Size } from '@/lib/media/types';

import { selectEncoding } from './encoding';
import { isLosslessExport } from './lossless';

export { getMinTargetSizeBytes } from './encoding';

export interface OutputEstimate extends Size {
  estimatedBytes: number;
  durationMs: number;
}

/** Accepts an invalid recipe too, because the estimate stays on screen while the user corrects it. */
export function estimateOutput(recipe: Recipe, mediaInfo: MediaInfo): OutputEstimate {
  const durationMs = getOutputDurationMs(recipe);
  if (isLosslessExport(recipe, mediaInfo)) {
    const keptRatio = durationMs < Math.round(mediaInfo.durationMs) ? durationMs / mediaInfo.durationMs : 1;
    const { width, height, sizeBytes } = mediaInfo;
    return { estimatedBytes: Math.round(sizeBytes * keptRatio), width, height, durationMs };
  }
  const { estimatedBytes, width, height } = selectEncoding(recipe, mediaInfo);
  return { estimatedBytes, width, height, durationMs };
}

/** A preset above the edited picture's short side would upscale it. */
export function isResolutionAvailable(resolution: Resolution, recipe: Recipe, mediaInfo: MediaInfo): boolean {
  const shortSide = getShortSide(getEditedSize(recipe, mediaInfo));
  return resolution === 'original' || RESOLUTION_SHORT_SIDES[resolution] <= shortSide;
}
