import type { Recipe } from '@/lib/editor/recipe';
import { getKeptDurationMs, getKeptSegments, type Timing } from '@/lib/editor/timeMapping';
import { ExportError } from '@/lib/errors';
import type { TrackReference } from '@/lib/media/types';

import { DOWNMIX_MATRICES } from './downmix';
import { getIntegratedLoudnessLufs, K_WEIGHTING_BIQUADS, LOUDNESS_WINDOW_MS } from './loudness';
import { createAudioParameters } from './parameters';
import type { AudioLevels, LevelRequest } from './types';
import { convertDbToGain } from './units';

const TARGET_LOUDNESS_LUFS = -16;
const MAX_PEAK_DBFS = -1;
/** A native measurement cannot be interrupted, so long ranges are measured in parts. */
const MAX_REQUEST_DURATION_MS = 60_000;

export interface NormalizeOptions {
  uri: string;
  track: TrackReference;
  recipe: Timing & Pick<Recipe, 'eq'>;
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (progress: number) => void;
}

/** The factor that brings `levels`, once scaled by `inputGain`, to the target. It is 1 for silence. */
export function getNormalizeGain({ meanSquares, peaks }: AudioLevels, inputGain: number): number {
  const loudnessLufs = getIntegratedLoudnessLufs(meanSquares.map((power) => power * inputGain ** 2));
  if (loudnessLufs === null) return 1;
  const peak = inputGain * peaks.reduce((maxPeak, windowPeak) => Math.max(maxPeak, windowPeak), 0);
  return Math.min(
    convertDbToGain(TARGET_LOUDNESS_LUFS - loudnessLufs),
    convertDbToGain(MAX_PEAK_DBFS) / peak,
  );
}

/** Measures the kept audio after the equalizer and its headroom. Rejects with `cancelled` once `signal` aborts. */
export async function measureNormalizeGain(
  measureLevels: (request: LevelRequest) => Promise<AudioLevels>,
  { uri, track, recipe, signal, onProgress }: NormalizeOptions,
): Promise<number> {
  const { biquads, gain: headroomGain } = createAudioParameters({ equalizer: recipe.eq, volume: 1 });
  const keptDurationMs = getKeptDurationMs(recipe);
  const levels: AudioLevels = { meanSquares: [], peaks: [] };
  let measuredMs = 0;

  for (const segment of getKeptSegments(recipe)) {
    for (let startMs = segment.startMs; startMs < segment.endMs; startMs += MAX_REQUEST_DURATION_MS) {
      if (signal?.aborted) throw new ExportError('cancelled', `Measurement aborted at startMs=${startMs}`);
      const endMs = Math.min(startMs + MAX_REQUEST_DURATION_MS, segment.endMs);
      const { meanSquares, peaks } = await measureLevels({
        uri,
        track,
        startMs,
        endMs,
        windowMs: LOUDNESS_WINDOW_MS,
        downmixMatrices: DOWNMIX_MATRICES,
        biquads,
        weightingBiquads: K_WEIGHTING_BIQUADS,
      });
      levels.meanSquares.push(...meanSquares);
      levels.peaks.push(...peaks);
      measuredMs += endMs - startMs;
      onProgress?.(measuredMs / keptDurationMs);
    }
  }
  return getNormalizeGain(levels, headroomGain);
}
