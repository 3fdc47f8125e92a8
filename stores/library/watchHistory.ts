import { historyEntrySchema, type HistoryEntry, MAX_HISTORY_COUNT, sortHistory } from '@/lib/library/history';
import {
  isCompleted,
  type PlaybackState,
  playbackStateSchema,
  shouldSavePosition,
} from '@/lib/player/resume';
import { type Clock, getTimestamp } from '@/services/system';
import type { Persistence } from '@/stores/persistence/persistence';
import type { ReadonlyState } from '@/stores/state';

export interface WatchHistoryStore {
  entries$: ReadonlyState<ReadonlyMap<string, HistoryEntry>>;
  playbackStates$: ReadonlyState<ReadonlyMap<string, PlaybackState>>;
  getPlaybackState(videoId: string): PlaybackState | undefined;
  recordPlay(videoId: string): void;
  /** Applies the resume rules: nothing under 5 s, completed from 95%. */
  savePosition(videoId: string, positionMs: number, durationMs: number): void;
  /** Removes the history entry and the resume position, and returns a function that restores both. */
  removeVideo(videoId: string): () => void;
  removePlaybackStates(videoIds: string[]): void;
  clear(): void;
}

export function createWatchHistoryStore(persistence: Persistence, clock: Clock): WatchHistoryStore {
  const entries = persistence.createVideoCollection('history', historyEntrySchema);
  const playbackStates = persistence.createVideoCollection('playbackStates', playbackStateSchema);

  function addEntry(entry: HistoryEntry): void {
    entries.setRecord(entry.videoId, entry);
    const excessEntries = sortHistory(entries.records$.peek().values()).slice(MAX_HISTORY_COUNT);
    entries.removeRecords(excessEntries.map(({ videoId }) => videoId));
  }

  return {
    entries$: entries.records$,
    playbackStates$: playbackStates.records$,
    getPlaybackState: playbackStates.getRecord,
    removePlaybackStates: playbackStates.removeRecords,
    recordPlay: (videoId) => addEntry({ videoId, playedAt: getTimestamp(clock) }),

    savePosition(videoId, positionMs, durationMs) {
      if (!shouldSavePosition(positionMs, durationMs)) return;
      playbackStates.setRecord(videoId, {
        videoId,
        positionMs: Math.round(positionMs),
        durationMs: Math.round(durationMs),
        lastPlayedAt: getTimestamp(clock),
        completed: isCompleted(positionMs, durationMs),
      });
    },

    removeVideo(videoId) {
      const entry = entries.getRecord(videoId);
      const playbackState = playbackStates.getRecord(videoId);
      entries.removeRecords([videoId]);
      playbackStates.removeRecords([videoId]);
      return () => {
        if (entry) addEntry(entry);
        if (playbackState) playbackStates.setRecord(videoId, playbackState);
      };
    },

    clear() {
      entries.removeRecords([...entries.records$.peek().keys()]);
      playbackStates.removeRecords([...playbackStates.records$.peek().keys()]);
    },
  };
}
