import * as v from 'valibot';

export const BAND_COUNT = 10;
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
