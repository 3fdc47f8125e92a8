import * as v from 'valibot';

import { speedSchema } from '@/lib/player/speed';

export const MIN_SUBTITLE_SIZE = 12;
export const MAX_SUBTITLE_SIZE = 36;

export const preferencesSchema = v.object({
  speed: speedSchema,
  scaleMode: v.picklist(['fit', 'fill', 'stretch', 'original']),
  backgroundAudio: v.boolean(),
  autoplayNext: v.boolean(),
  resumeMode: v.picklist(['ask', 'always', 'never']),
  gestures: v.object({
    brightness: v.boolean(),
    volume: v.boolean(),
    seek: v.boolean(),
    zoom: v.boolean(),
    boost: v.boolean(),
    doubleTap: v.boolean(),
  }),
  subtitleSize: v.pipe(v.number(), v.integer(), v.minValue(MIN_SUBTITLE_SIZE), v.maxValue(MAX_SUBTITLE_SIZE)),
  subtitleColor: v.pipe(v.string(), v.hexColor()),
  sortOrder: v.object({
    field: v.picklist(['name', 'date', 'size', 'duration']),
    direction: v.picklist(['ascending', 'descending']),
  }),
});

export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type ScaleMode = Preferences['scaleMode'];
export type ResumeMode = Preferences['resumeMode'];
export type SortOrder = Preferences['sortOrder'];

export const DEFAULT_PREFERENCES: Preferences = {
  speed: 1,
  scaleMode: 'fit',
  backgroundAudio: false,
  autoplayNext: false,
  resumeMode: 'always',
  gestures: { brightness: true, volume: true, seek: true, zoom: true, boost: true, doubleTap: true },
  subtitleSize: 18,
  subtitleColor: '#FFFFFF',
  sortOrder: { field: 'date', direction: 'descending' },
};
