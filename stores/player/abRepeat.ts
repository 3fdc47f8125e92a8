import type { TimeRange } from '@/lib/media/types';
import {
  clampMarkerPosition,
  EMPTY_MARKERS,
  findMarkerProblem,
  getLoopRange,
  getMarkerPositionMs,
  isOutsideLoop,
  type MarkerName,
  type MarkerProblem,
  type Markers,
  replaceMarker,
} from '@/lib/player/abRepeat';
import { createState, type ReadonlyState } from '@/stores/state';
import { clamp } from '@/utils/math';

import type { LoaderStore } from './loader';
import type { TransportStore } from './transport';

export interface AbRepeatStore {
  markers$: ReadonlyState<Markers>;
  /** Why the most recent change was refused. */
  problem$: ReadonlyState<MarkerProblem | null>;
  /** Tracked inside `useSelector`. Null until both markers are set. */
  getRange(): TimeRange | null;
  setMarkerAtPlayhead(name: MarkerName): void;
  nudgeMarker(name: MarkerName, offsetMs: number): void;
  /** Stops at the nearest allowed position instead of refusing, and returns that position. */
  dragMarker(name: MarkerName, targetMs: number): number;
  dismissProblem(): void;
  clear(): void;
  /** Returns to A when playback is outside the loop. */
  enforceLoop(): void;
  /** Plays from A. Returns false when there is no loop. */
  restartLoop(): boolean;
}

export function createAbRepeatStore(loader: LoaderStore, transport: TransportStore): AbRepeatStore {
  const markers$ = createState(EMPTY_MARKERS);
  const problem$ = createState<MarkerProblem | null>(null);
  const getRange = (): TimeRange | null => getLoopRange(markers$.get());

  function setMarker(name: MarkerName, targetMs: number): void {
    const durationMs = loader.durationMs$.peek();
    const positionMs = Math.round(clamp(targetMs, 0, durationMs));
    const problem = findMarkerProblem(markers$.peek(), name, positionMs, durationMs);
    problem$.set(problem);
    if (!problem) markers$.set(replaceMarker(markers$.peek(), name, positionMs));
  }

  function clear(): void {
    markers$.set(EMPTY_MARKERS);
    problem$.set(null);
  }

  loader.loadedVideo$.onChange(clear);

  return {
    markers$,
    problem$,
    getRange,
    clear,
    dismissProblem: () => void problem$.set(null),

    setMarkerAtPlayhead(name) {
      transport.syncPosition();
      setMarker(name, transport.positionMs$.peek());
    },

    nudgeMarker(name, offsetMs) {
      const positionMs = getMarkerPositionMs(markers$.peek(), name);
      if (positionMs === null) return;
      setMarker(name, positionMs + offsetMs);
      const shouldShowFrame = !problem$.peek() && !transport.isPlaying$.peek();
      if (shouldShowFrame) transport.seekTo(positionMs + offsetMs);
    },

    dragMarker(name, targetMs) {
      const positionMs = clampMarkerPosition(markers$.peek(), name, targetMs, loader.durationMs$.peek());
      setMarker(name, positionMs);
      return positionMs;
    },

    enforceLoop() {
      const range = getRange();
      if (range && isOutsideLoop(range, transport.positionMs$.peek())) transport.seekTo(range.startMs);
    },

    restartLoop() {
      const range = getRange();
      if (!range) return false;
      transport.seekTo(range.startMs);
      transport.play();
      return true;
    },
  };
}
