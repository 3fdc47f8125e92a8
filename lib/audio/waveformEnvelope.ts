import type { Recipe } from '@/lib/editor/recipe';
import { getKeptSegments, getOutputDurationMs, mapOutputToSourceMs } from '@/lib/editor/timeMapping';
import { clamp } from '@/utils/math';

import type { EnvelopePoint } from './graphTypes';
import { getFadeDurations, getFadeGain } from './parameters';

interface SourcePoint extends EnvelopePoint {
  /** False inside a removed range, where `gain` is that of the output time at which the range was removed. */
  isKept: boolean;
}

/** The fade gain at each of the ascending `sourceTimesMs`, in one pass, because a film can have hundreds of cuts. */
export function getSourcePoints(recipe: Recipe, sourceTimesMs: number[]): SourcePoint[] {
  const segments = getKeptSegments(recipe);
  const fades = getFadeDurations(recipe);
  const durationMs = getOutputDurationMs(recipe);
  let segmentIndex = 0;
  let precedingMs = 0;

  return sourceTimesMs.map((timeMs) => {
    while (segmentIndex < segments.length - 1 && timeMs >= segments[segmentIndex].endMs) {
      precedingMs += segments[segmentIndex].endMs - segments[segmentIndex].startMs;
      segmentIndex += 1;
    }
    const { startMs, endMs } = segments[segmentIndex] ?? { startMs: 0, endMs: 0 };
    const forwardMs = (precedingMs + clamp(timeMs, startMs, endMs) - startMs) / recipe.speed;
    const gain = getFadeGain(fades, durationMs, recipe.reverse ? durationMs - forwardMs : forwardMs);
    return { timeMs, gain, isKept: timeMs >= startMs && timeMs < endMs };
  });
}

/** The corners of the fades in ascending source time. The envelope is level across a cut. */
export function getSourceEnvelope(recipe: Recipe): EnvelopePoint[] {
  const { fadeInMs, fadeOutMs } = getFadeDurations(recipe);
  const cornersMs = new Set([
    ...getKeptSegments(recipe).flatMap(({ startMs, endMs }) => [startMs, endMs]),
    mapOutputToSourceMs(recipe, fadeInMs),
    mapOutputToSourceMs(recipe, getOutputDurationMs(recipe) - fadeOutMs),
  ]);
  const sortedCornersMs = [...cornersMs].sort((first, second) => first - second);
  return getSourcePoints(recipe, sortedCornersMs).map(({ timeMs, gain }) => ({ timeMs, gain }));
}
