import { formatFade } from '@/lib/audio/labels';
import { getFadeDurations } from '@/lib/audio/parameters';

import type { Recipe } from './recipe';

/** Explains why the preview or the export will not sound as the controls suggest. */
export function findAudioNotice(recipe: Recipe, isTrackDecodable: boolean): string | null {
  if (recipe.volume === 0) return null;
  if (!isTrackDecodable)
    return "This phone can't play this audio track. Choose another one or mute the video.";

  const { fadeInMs, fadeOutMs } = getFadeDurations(recipe);
  if (fadeInMs === recipe.fadeInMs && fadeOutMs === recipe.fadeOutMs) return null;
  const shortenedFades = [fadeInMs, fadeOutMs].filter((durationMs) => durationMs > 0).map(formatFade);
  return `Fading is shortened to ${shortenedFades.join(' and ')} to fit the clip.`;
}
