import * as v from 'valibot';

import { formatDay } from '@/utils/format';

import type { VideoItem } from './types';

export const MAX_HISTORY_COUNT = 200;

export const historyEntrySchema = v.object({
  videoId: v.string(),
  playedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export type HistoryEntry = v.InferOutput<typeof historyEntrySchema>;

export function sortHistory(entries: Iterable<HistoryEntry>): HistoryEntry[] {
  return [...entries].sort((first, second) => Date.parse(second.playedAt) - Date.parse(first.playedAt));
}

export type HistoryRow =
  { kind: 'day'; key: string; label: string } | { kind: 'video'; key: string; video: VideoItem };

/** Most recent first, with a heading before each day. Entries of unavailable videos are left out. */
export function createHistoryRows(
  entries: Iterable<HistoryEntry>,
  videosById: ReadonlyMap<string, VideoItem>,
  nowMs: number,
): HistoryRow[] {
  const rows: HistoryRow[] = [];
  let lastLabel = '';
  for (const { videoId, playedAt } of sortHistory(entries)) {
    const video = videosById.get(videoId);
    if (!video) continue;
    const label = formatDay(playedAt, nowMs);
    if (label !== lastLabel) rows.push({ kind: 'day', key: `day:${label}`, label });
    rows.push({ kind: 'video', key: videoId, video });
    lastLabel = label;
  }
  return rows;
}
