import * as v from 'valibot';

const BAND_COUNT = 10;
export const MAX_GAIN_DB = 12;

const gainDbSchema = v.pipe(v.number(), v.minValue(-MAX_GAIN_DB), v.maxValue(MAX_GAIN_DB));

export const equalizerSettingsSchema = v.object({
  enabled: v.boolean(),
  preset: v.picklist(['flat', 'voice', 'bassBoost', 'custom']),
  bandsDb: v.pipe(v.array(gainDbSchema), v.length(BAND_COUNT)),
  bassDb: gainDbSchema,
  trebleDb: gainDbSchema,
});

export type EqualizerSettings = v.InferOutput<typeof equalizerSettingsSchema>;
export type EqualizerPreset = EqualizerSettings['preset'];

export const equalizerGainsSchema = v.pick(equalizerSettingsSchema, ['bandsDb', 'bassDb', 'trebleDb']);

export type EqualizerGains = v.InferOutput<typeof equalizerGainsSchema>;

export const FLAT_GAINS: EqualizerGains = { bandsDb: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0], bassDb: 0, trebleDb: 0 };

export const DEFAULT_EQUALIZER: EqualizerSettings = { enabled: false, preset: 'flat', ...FLAT_GAINS };

export const PRESET_LABELS: Record<EqualizerPreset, string> = {
  flat: 'Flat',
  voice: 'Voice',
  bassBoost: 'Bass boost',
  custom: 'Custom',
};

const PRESET_GAINS = {
  flat: FLAT_GAINS,
  voice: { ...FLAT_GAINS, bandsDb: [-8, -6, -3, -1, 1, 3, 4, 3, 0, -2] },
  bassBoost: { ...FLAT_GAINS, bandsDb: [6, 6, 5, 2, 0, 0, 0, 0, 0, 0] },
};

export function getGains({ bandsDb, bassDb, trebleDb }: EqualizerGains): EqualizerGains {
  return { bandsDb, bassDb, trebleDb };
}

/** Turns the equalizer on, so that the choice is heard. */
export function applyPreset(preset: EqualizerPreset, customGains: EqualizerGains): EqualizerSettings {
  return { enabled: true, preset, ...(preset === 'custom' ? customGains : PRESET_GAINS[preset]) };
}

/** Any manual change selects Custom, starting from the gains that were showing. */
export function applyGains(settings: EqualizerSettings, changes: Partial<EqualizerGains>): EqualizerSettings {
  return applyPreset('custom', { ...getGains(settings), ...changes });
}

export function isEqualizerAudible(settings: EqualizerSettings | undefined): boolean {
  if (!settings?.enabled) return false;
  return [...settings.bandsDb, settings.bassDb, settings.trebleDb].some((gainDb) => gainDb !== 0);
}
