import { opaqueObject } from '@legendapp/state';

import { findVisibleCues } from '@/lib/subtitles/display';
import type { Cue, CueReader } from '@/lib/subtitles/types';
import { createState, type ReadonlyState } from '@/stores/state';

export const WINDOW_MS = 20_000;

export interface CueFeed {
  /** Changes only when a cue appears or disappears. */
  visibleCues$: ReadonlyState<readonly Cue[]>;
  setReader(reader: CueReader | null): void;
  setTimeMs(timeMs: number): void;
}

interface Track {
  reader: CueReader;
  cuesByWindow: Map<number, Cue[]>;
  isLoading: boolean;
}

/** Keeps the cues around the playhead in memory, so that a film is never read whole. */
export function createCueFeed(onError: (error: unknown) => void): CueFeed {
  const visibleCues$ = createState<readonly Cue[]>([]);
  let track: Track | null = null;
  let timeMs = 0;

  const getWindowIndex = (): number => Math.max(Math.floor(timeMs / WINDOW_MS), 0);

  function publishCues(): void {
    const cues = findVisibleCues(track?.cuesByWindow.get(getWindowIndex()) ?? [], timeMs);
    const previousCues = visibleCues$.peek();
    const isUnchanged =
      cues.length === previousCues.length && cues.every((cue, index) => cue === previousCues[index]);
    if (!isUnchanged) visibleCues$.set(opaqueObject(cues));
  }

  function findMissingWindow({ cuesByWindow }: Track): number | undefined {
    return [getWindowIndex(), getWindowIndex() + 1].find((index) => !cuesByWindow.has(index));
  }

  /** Reads one window at a time, so that a drag along the seek bar queues no reads. */
  async function loadWindow(loadingTrack: Track, windowIndex: number): Promise<void> {
    const { reader, cuesByWindow } = loadingTrack;
    loadingTrack.isLoading = true;
    const startMs = windowIndex * WINDOW_MS;
    cuesByWindow.set(windowIndex, await reader.readCues({ startMs, endMs: startMs + WINDOW_MS }));
    loadingTrack.isLoading = false;
    for (const index of [...cuesByWindow.keys()]) {
      if (Math.abs(index - getWindowIndex()) > 1) cuesByWindow.delete(index);
    }
    update();
  }

  function update(): void {
    publishCues();
    const currentTrack = track;
    const windowIndex = currentTrack && !currentTrack.isLoading ? findMissingWindow(currentTrack) : undefined;
    if (!currentTrack || windowIndex === undefined) return;
    loadWindow(currentTrack, windowIndex).catch((error: unknown) => {
      if (track === currentTrack) onError(error);
    });
  }

  return {
    visibleCues$,
    setReader(reader) {
      track = reader && { reader, cuesByWindow: new Map(), isLoading: false };
      update();
    },
    setTimeMs(nextTimeMs) {
      timeMs = nextTimeMs;
      update();
    },
  };
}
