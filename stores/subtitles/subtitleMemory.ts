import * as v from 'valibot';

import { subtitleChoiceSchema } from '@/lib/subtitles/choice';
import { MAX_DELAY_MS } from '@/lib/subtitles/display';
import { ENCODINGS } from '@/lib/subtitles/encodings';
import type { Persistence } from '@/stores/persistence/persistence';

const recordSchema = v.object({
  videoId: v.string(),
  /** Absent until the user chooses. */
  choice: v.optional(subtitleChoiceSchema),
  /** The user's encoding for the chosen file. */
  encoding: v.optional(v.picklist(ENCODINGS)),
  delayMs: v.pipe(v.number(), v.minValue(-MAX_DELAY_MS), v.maxValue(MAX_DELAY_MS)),
  /** `storedName` is the copy's name in the `subtitles` directory, whose path changes with each iOS update. */
  pickedFile: v.optional(
    v.object({ name: v.string(), storedName: v.pipe(v.string(), v.regex(/^\w+\.txt$/)) }),
  ),
});
const settingsSchema = v.object({ lastLanguage: v.nullable(v.string()) });

export type SubtitleRecord = v.InferOutput<typeof recordSchema>;

/** What is remembered about subtitles: a record for each video, and the language last chosen in any. */
export interface SubtitleMemory {
  getRecord(videoId: string): SubtitleRecord;
  updateRecord(videoId: string, changes: Partial<SubtitleRecord>): void;
  getLastLanguage(): string | null;
  setLastLanguage(lastLanguage: string | null): void;
}

export function createSubtitleMemory(persistence: Persistence): SubtitleMemory {
  const records = persistence.createVideoCollection('subtitleChoices', recordSchema);
  const settings = persistence.createSettings<v.InferOutput<typeof settingsSchema>>(
    'subtitleSettings',
    settingsSchema,
    {
      lastLanguage: null,
    },
  );
  const getRecord = (videoId: string): SubtitleRecord =>
    records.getRecord(videoId) ?? { videoId, delayMs: 0 };
  return {
    getRecord,
    updateRecord: (videoId, changes) => records.setRecord(videoId, { ...getRecord(videoId), ...changes }),
    getLastLanguage: () => settings.values$.peek().lastLanguage,
    setLastLanguage: (lastLanguage) => settings.update({ lastLanguage }),
  };
}
