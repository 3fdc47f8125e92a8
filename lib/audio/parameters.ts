import type { Recipe } from '@/lib/editor/recipe';
import { getOutputDurationMs, type Timing } from '@/lib/editor/timeMapping';

import type { FilterDesign } from './biquad';
import { designBiquads, designEqualizer, getHeadroomDb } from './equalizerDesign';
import { type EqualizerSettings, FLAT_GAINS } from './equalizerSettings';
import { SOFT_CLIP_CURVE, SOFT_CLIP_INPUT_RANGE } from './softClip';
import type { BiquadCoefficients } from './types';
import { convertDbToGain } from './units';

export interface AudioSettings {
  equalizer?: EqualizerSettings;
  /** From 0 to 2. */
  volume: number;
  /** From `measureNormalizeGain`. */
  normalizeGain?: number;
}

export interface AudioParameters {
  /** For the live graph. */
  filters: FilterDesign[];
  /** The same response as `filters`, for the export. */
  biquads: BiquadCoefficients[];
  /** Headroom, normalization and volume, scaled to the input range of `softClipCurve` when there is one. */
  gain: number;
  softClipCurve: number[];
}

export interface FadeDurations {
  fadeInMs: number;
  fadeOutMs: number;
}

/** The one conversion from settings to signal processing, shared by the live graph and the export plan. */
export function createAudioParameters({
  equalizer,
  volume,
  normalizeGain = 1,
}: AudioSettings): AudioParameters {
  const filters = designEqualizer(equalizer?.enabled ? equalizer : FLAT_GAINS);
  const biquads = designBiquads(filters);
  const gain = convertDbToGain(-getHeadroomDb(biquads)) * normalizeGain * volume;
  return volume > 1
    ? { filters, biquads, gain: gain / SOFT_CLIP_INPUT_RANGE, softClipCurve: SOFT_CLIP_CURVE }
    : { filters, biquads, gain, softClipCurve: [] };
}

/** In output time. Fades that would overlap are shortened in proportion until they meet. */
export function getFadeDurations(recipe: Timing & Pick<Recipe, 'fadeInMs' | 'fadeOutMs'>): FadeDurations {
  const { fadeInMs, fadeOutMs } = recipe;
  const durationMs = getOutputDurationMs(recipe);
  if (fadeInMs + fadeOutMs <= durationMs) return { fadeInMs, fadeOutMs };
  return {
    fadeInMs: Math.floor((fadeInMs * durationMs) / (fadeInMs + fadeOutMs)),
    fadeOutMs: Math.floor((fadeOutMs * durationMs) / (fadeInMs + fadeOutMs)),
  };
}

/** The linear fade gain at `timeMs` of an output that lasts `durationMs`. */
export function getFadeGain(
  { fadeInMs, fadeOutMs }: FadeDurations,
  durationMs: number,
  timeMs: number,
): number {
  const fadeInGain = fadeInMs > 0 ? timeMs / fadeInMs : 1;
  const fadeOutGain = fadeOutMs > 0 ? (durationMs - timeMs) / fadeOutMs : 1;
  return Math.max(0, Math.min(1, fadeInGain, fadeOutGain));
}
