import * as v from 'valibot';

export const MAX_HISTORY_COUNT = 200;

export const historyEntrySchema = v.object({
  videoId: v.string(),
  playedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

export function sortHistory(entries: Iterable<HistoryEntry>): HistoryEntry[] {
  return [...entries].sort((first, second) => Date.parse(second.playedAt) - Date.parse(first.playedAt));
}
