import type { Recipe } from '@/lib/editor/recipe';
import {
  getKeptSegments,
  getOutputDurationMs,
  mapOutputToSourceMs,
  mapSourceToOutputMs,
} from '@/lib/editor/timeMapping';

import type { EnvelopePoint } from './graphTypes';
import { getFadeDurations, getFadeGain } from './parameters';

/** The fade gain of the output at a source position. */
export function getSourceFadeGain(recipe: Recipe, sourceMs: number): number {
  return getFadeGain(
    getFadeDurations(recipe),
    getOutputDurationMs(recipe),
    mapSourceToOutputMs(recipe, sourceMs),
  );
}

/** The corners of the fades in ascending source time. The envelope is level across a cut. */
export function getSourceEnvelope(recipe: Recipe): EnvelopePoint[] {
  const { fadeInMs, fadeOutMs } = getFadeDurations(recipe);
  const cornersMs = new Set([
    ...getKeptSegments(recipe).flatMap(({ startMs, endMs }) => [startMs, endMs]),
    mapOutputToSourceMs(recipe, fadeInMs),
    mapOutputToSourceMs(recipe, getOutputDurationMs(recipe) - fadeOutMs),
  ]);
  return [...cornersMs]
    .sort((first, second) => first - second)
    .map((timeMs) => ({ timeMs, gain: getSourceFadeGain(recipe, timeMs) }));
}
