import * as v from 'valibot';

import { equalizerSettingsSchema } from '@/lib/audio/equalizerSettings';
import type { MediaInfo } from '@/lib/media/types';
import { speedSchema } from '@/lib/player/speed';

export const ASPECTS = ['free', 'original', '1:1', '4:5', '9:16', '16:9', '4:3'] as const;
export const FILTERS = [
  'vivid',
  'golden',
  'arctic',
  'cinema',
  'fade',
  'rose',
  'sepia',
  'mono',
  'noir',
] as const;
export const RESOLUTIONS = ['original', '1080p', '720p', '480p'] as const;
export const QUALITIES = ['high', 'medium', 'low'] as const;
export const MAX_VOLUME = 2;
export const MAX_AUDIO_DELAY_MS = 5_000;

const nonNegativeIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
const adjustmentSchema = v.pipe(v.number(), v.minValue(-1), v.maxValue(1));

export const recipeSchema = v.object({
  trimStartMs: nonNegativeIntegerSchema,
  trimEndMs: nonNegativeIntegerSchema,
  cutRanges: v.array(v.object({ startMs: nonNegativeIntegerSchema, endMs: nonNegativeIntegerSchema })),

  /** In the source's displayed pixels, before `rotation` and the flips. */
  crop: v.optional(
    v.object({
      x: nonNegativeIntegerSchema,
      y: nonNegativeIntegerSchema,
      w: nonNegativeIntegerSchema,
      h: nonNegativeIntegerSchema,
    }),
  ),
  rotation: v.picklist([0, 90, 180, 270]),
  flipH: v.boolean(),
  flipV: v.boolean(),
  aspect: v.optional(v.picklist(ASPECTS)),

  filter: v.optional(v.picklist(FILTERS)),
  brightness: adjustmentSchema,
  contrast: adjustmentSchema,
  saturation: adjustmentSchema,

  speed: speedSchema,
  reverse: v.boolean(),

  audioTrackIndex: nonNegativeIntegerSchema,
  volume: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_VOLUME)),
  fadeInMs: nonNegativeIntegerSchema,
  fadeOutMs: nonNegativeIntegerSchema,
  normalize: v.boolean(),
  eq: v.optional(equalizerSettingsSchema),
  audioDelayMs: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(-MAX_AUDIO_DELAY_MS),
    v.maxValue(MAX_AUDIO_DELAY_MS),
  ),

  resolution: v.picklist(RESOLUTIONS),
  quality: v.picklist(QUALITIES),
  format: v.literal('mp4'),
  isLossless: v.boolean(),
  targetSizeBytes: v.optional(nonNegativeIntegerSchema),
});

export type Recipe = v.InferOutput<typeof recipeSchema>;
export type CropRect = NonNullable<Recipe['crop']>;
export type Aspect = (typeof ASPECTS)[number];
export type Filter = (typeof FILTERS)[number];
export type Resolution = Recipe['resolution'];
export type Quality = Recipe['quality'];

export function createDefaultRecipe({ durationMs, audioTracks }: MediaInfo): Recipe {
  return {
    trimStartMs: 0,
    trimEndMs: Math.round(durationMs),
    cutRanges: [],
    rotation: 0,
    flipH: false,
    flipV: false,
    brightness: 0,
    contrast: 0,
    saturation: 0,
    speed: 1,
    reverse: false,
    audioTrackIndex: audioTracks.find((track) => track.isDefault)?.index ?? 0,
    volume: 1,
    fadeInMs: 0,
    fadeOutMs: 0,
    normalize: false,
    audioDelayMs: 0,
    resolution: 'original',
    quality: 'high',
    format: 'mp4',
    isLossless: false,
  };
}
