import { snapToFrame } from '@/lib/editor/frames';
import type { RangeEdge } from '@/lib/editor/ranges';
import {
  getMinSpanMs,
  getSpanMs,
  mapTimeToX,
  mapXToTime,
  scrollViewport,
  type Viewport,
  zoomViewport,
} from '@/lib/editor/viewport';
import type { MediaInfo } from '@/lib/media/types';
import type { Haptics } from '@/services/system';
import { createState, type ReadonlyState } from '@/stores/state';
import { clamp } from '@/utils/math';

import type { Preview } from './preview';
import type { RangeEditing } from './rangeEditing';
import type { RecipeHistory } from './recipeHistory';

/** A handle is drawn outside its range, so its 44-point touch area lies mostly outside too. */
const HANDLE_OUTER_REACH = 30;
const HANDLE_INNER_REACH = 14;
const PLAYHEAD_REACH = 22;
const PLAYHEAD_SNAP_DISTANCE = 5;
const AUTO_SCROLL_INTERVAL_MS = 33;
/** The share of the overshoot past an end of the track that each interval scrolls. */
const AUTO_SCROLL_RATIO = 0.5;
const FLING_INTERVAL_MS = 16;
const FLING_FRICTION = 0.95;
const FLOAT_TOLERANCE_MS = 0.001;

interface Drag {
  target: RangeEdge | 'playhead' | 'viewport';
  /** From the pointer to the dragged item, so that the item does not jump under the finger. */
  offsetX: number;
  x: number;
  /** Where the playhead was when the drag began. A handle snaps to it. */
  snapMs: number;
  isSnapped: boolean;
}

/** The timeline's zoom, scroll and gestures. Every `x` is relative to the left end of the track. */
export interface Timeline {
  viewport$: ReadonlyState<Viewport>;
  /** Tracked inside `useSelector`, as `canZoomOut` is. */
  canZoomIn(): boolean;
  canZoomOut(): boolean;
  setWidth(width: number): void;
  /** Zooms around `anchorX`, or around the playhead. */
  zoomBy(factor: number, anchorX?: number): void;
  /** Moves the playhead, and selects the cut under `x` or else the trim when `canSelect`. */
  tapAt(x: number, canSelect: boolean): void;
  /** A drag on the ruler always moves the playhead. */
  beginDrag(x: number, isOnRuler: boolean): void;
  updateDrag(x: number): void;
  /** A scroll that ends with a `velocityX`, in points per second, carries on and slows down. */
  endDrag(velocityX?: number): void;
  dispose(): void;
}

interface TimelineDependencies {
  history: RecipeHistory;
  preview: Preview;
  ranges: RangeEditing;
  haptics: Haptics;
  mediaInfo: MediaInfo;
}

export function createTimeline({
  history,
  preview,
  ranges,
  haptics,
  mediaInfo,
}: TimelineDependencies): Timeline {
  const { durationMs, frameRate } = mediaInfo;
  const viewport$ = createState<Viewport>({ startMs: 0, endMs: durationMs, width: 0 });
  const getX = (timeMs: number): number => mapTimeToX(viewport$.peek(), timeMs);
  const getTimeMs = (x: number): number => mapXToTime(viewport$.peek(), x);
  const canZoomOut = (): boolean => getSpanMs(viewport$.get()) < durationMs - FLOAT_TOLERANCE_MS;
  let drag: Drag | null = null;
  let scrollInterval: ReturnType<typeof setInterval> | undefined;

  function isVisible(timeMs: number): boolean {
    const { startMs, endMs } = viewport$.peek();
    return timeMs >= startMs - 1 && timeMs <= endMs + 1;
  }

  function scrollBy(deltaX: number): void {
    viewport$.set(scrollViewport(viewport$.peek(), getTimeMs(deltaX) - getTimeMs(0), durationMs));
  }

  function revealTime(timeMs: number): void {
    if (!isVisible(timeMs)) scrollBy(getX(timeMs) - viewport$.peek().width / 2);
  }

  function findHandle(x: number): RangeEdge | null {
    const range = ranges.getSelectedRange();
    const edge = x < getX((range.startMs + range.endMs) / 2) ? 'startMs' : 'endMs';
    const outwardDistance = (x - getX(range[edge])) * (edge === 'startMs' ? -1 : 1);
    const isInReach = outwardDistance <= HANDLE_OUTER_REACH && outwardDistance >= -HANDLE_INNER_REACH;
    return isInReach && isVisible(range[edge]) ? edge : null;
  }

  /** A handle that starts at the playhead must be free to move by less than the snap distance. */
  function canSnap(edge: RangeEdge, positionMs: number): boolean {
    const { minMs, maxMs } = ranges.getLimits(edge);
    const distance = Math.abs(getX(ranges.getSelectedRange()[edge]) - getX(positionMs));
    return positionMs > minMs && positionMs < maxMs && distance > PLAYHEAD_SNAP_DISTANCE;
  }

  function moveTarget(activeDrag: Drag): void {
    if (activeDrag.target === 'viewport') return;
    const targetX = clamp(activeDrag.x + activeDrag.offsetX, 0, viewport$.peek().width);
    if (activeDrag.target === 'playhead') return preview.scrubTo(snapToFrame(getTimeMs(targetX), frameRate));

    const isSnapped = Math.abs(targetX - getX(activeDrag.snapMs)) <= PLAYHEAD_SNAP_DISTANCE;
    if (isSnapped && !activeDrag.isSnapped) haptics.trigger('selection');
    activeDrag.isSnapped = isSnapped;
    ranges.dragEdge(activeDrag.target, isSnapped ? activeDrag.snapMs : getTimeMs(targetX));
  }

  function scrollPastEnd(activeDrag: Drag): void {
    const targetX = activeDrag.x + activeDrag.offsetX;
    const overshootX = targetX - clamp(targetX, 0, viewport$.peek().width);
    if (overshootX === 0 || !canZoomOut()) return;
    scrollBy(overshootX * AUTO_SCROLL_RATIO);
    moveTarget(activeDrag);
  }

  function stopScrolling(): void {
    clearInterval(scrollInterval);
    scrollInterval = undefined;
  }

  function startFling(velocityX: number): void {
    let stepX = (-velocityX * FLING_INTERVAL_MS) / 1000;
    scrollInterval = setInterval(() => {
      if (Math.abs(stepX) < 1) return stopScrolling();
      scrollBy(stepX);
      stepX *= FLING_FRICTION;
    }, FLING_INTERVAL_MS);
  }

  function endDrag(velocityX = 0): void {
    stopScrolling();
    if (drag?.target === 'viewport' && velocityX !== 0) startFling(velocityX);
    drag = null;
    history.commitChange();
  }

  const unsubscribe = preview.positionMs$.onChange(({ value }) => {
    if (!drag) revealTime(value);
  });

  return {
    viewport$,
    canZoomOut,
    canZoomIn: () => getSpanMs(viewport$.get()) > getMinSpanMs(durationMs) + FLOAT_TOLERANCE_MS,
    setWidth: (width) => void viewport$.set({ ...viewport$.peek(), width }),
    endDrag,

    zoomBy(factor, anchorX) {
      if (anchorX === undefined) revealTime(preview.positionMs$.peek());
      const anchorMs = anchorX === undefined ? preview.positionMs$.peek() : getTimeMs(anchorX);
      viewport$.set(zoomViewport(viewport$.peek(), factor, anchorMs, durationMs));
    },

    tapAt(x, canSelect) {
      const timeMs = getTimeMs(clamp(x, 0, viewport$.peek().width));
      const { cutRanges } = history.recipe$.peek();
      const cutIndex = cutRanges.findIndex(({ startMs, endMs }) => timeMs >= startMs && timeMs < endMs);
      if (canSelect) ranges.selectRange(cutIndex === -1 ? 'trim' : cutIndex);
      preview.showFrame(snapToFrame(timeMs, frameRate));
    },

    beginDrag(x, isOnRuler) {
      stopScrolling();
      const positionMs = preview.positionMs$.peek();
      const edge = isOnRuler ? null : findHandle(x);
      const isScroll = canZoomOut() && !isOnRuler && Math.abs(x - getX(positionMs)) > PLAYHEAD_REACH;
      const edgeX = edge ? getX(ranges.getSelectedRange()[edge]) : x;
      drag = {
        target: edge ?? (isScroll ? 'viewport' : 'playhead'),
        offsetX: edgeX - x,
        x,
        snapMs: edge && canSnap(edge, positionMs) ? positionMs : Infinity,
        isSnapped: false,
      };
    },

    updateDrag(x) {
      const activeDrag = drag;
      if (!activeDrag) return;
      if (activeDrag.target === 'viewport') scrollBy(activeDrag.x - x);
      else scrollInterval ??= setInterval(() => scrollPastEnd(activeDrag), AUTO_SCROLL_INTERVAL_MS);
      activeDrag.x = x;
      moveTarget(activeDrag);
    },

    dispose() {
      endDrag();
      unsubscribe();
    },
  };
}
