import * as v from 'valibot';

import { MAX_AUDIO_DELAY_MS, MAX_VOLUME } from '@/lib/editor/recipe';

import {
  DEFAULT_EQUALIZER,
  equalizerGainsSchema,
  equalizerSettingsSchema,
  FLAT_GAINS,
} from './equalizerSettings';

export const PLAYER_DELAY_STEP_MS = 50;
export const VOLUME_STEP = 0.05;

export const playerAudioSettingsSchema = v.object({
  equalizer: equalizerSettingsSchema,
  /** The Custom preset, kept while another preset is selected. */
  customGains: equalizerGainsSchema,
  boost: v.pipe(v.number(), v.minValue(1), v.maxValue(MAX_VOLUME)),
});

export type PlayerAudioSettings = v.InferOutput<typeof playerAudioSettingsSchema>;

export const DEFAULT_PLAYER_AUDIO_SETTINGS: PlayerAudioSettings = {
  equalizer: DEFAULT_EQUALIZER,
  customGains: FLAT_GAINS,
  boost: 1,
};

export const audioDelaySchema = v.object({
  videoId: v.string(),
  delayMs: v.pipe(v.number(), v.minValue(-MAX_AUDIO_DELAY_MS), v.maxValue(MAX_AUDIO_DELAY_MS)),
});
