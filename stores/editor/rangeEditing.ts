import { getAdjacentBoundaryMs } from '@/lib/editor/frames';
import {
  createCut,
  type EdgeLimits,
  getEdgeLimits,
  getRange,
  insertCut,
  moveEdge,
  type RangeEdge,
  type RangeId,
} from '@/lib/editor/ranges';
import type { MediaInfo, TimeRange } from '@/lib/media/types';
import { createState } from '@/stores/state';

import type { Preview } from './preview';
import type { RecipeHistory } from './recipeHistory';

/** Edits the trim and the cuts. The handles and the nudge buttons act on the selected range. */
export interface RangeEditing {
  /** Tracked inside `useSelector`, as `getSelectedRange` and `getLimits` are. */
  getSelectedId(): RangeId;
  getSelectedRange(): TimeRange;
  getLimits(edge: RangeEdge): EdgeLimits;
  selectRange(rangeId: RangeId): void;
  /** Previews the change and shows the edge's frame. The caller commits. */
  dragEdge(edge: RangeEdge, timeMs: number): void;
  /** `dragEdge` by one frame. */
  nudgeEdge(edge: RangeEdge, direction: 1 | -1): void;
  /** Adds a cut at the playhead and selects it. Returns false when there is no room for one. */
  addCut(preferredLengthMs: number): boolean;
  removeCut(cutIndex: number): void;
}

export function createRangeEditing(
  history: RecipeHistory,
  preview: Preview,
  mediaInfo: MediaInfo,
): RangeEditing {
  const { recipe$ } = history;
  const { frameRate } = mediaInfo;
  const selectedId$ = createState<RangeId>('trim');

  function getSelectedId(): RangeId {
    const selectedId = selectedId$.get();
    return selectedId !== 'trim' && selectedId < recipe$.get().cutRanges.length ? selectedId : 'trim';
  }

  function getSelectedRange(): TimeRange {
    return getRange(recipe$.get(), getSelectedId());
  }

  /** Returns the time of the frame just inside the moved edge. */
  function previewEdge(edge: RangeEdge, timeMs: number): number {
    history.previewChange(moveEdge(recipe$.peek(), getSelectedId(), edge, timeMs, mediaInfo));
    const { startMs, endMs } = getSelectedRange();
    return edge === 'startMs' ? startMs : getAdjacentBoundaryMs(endMs, -1, frameRate);
  }

  return {
    getSelectedId,
    getSelectedRange,
    getLimits: (edge) => getEdgeLimits(recipe$.get(), getSelectedId(), edge, mediaInfo),
    selectRange: (rangeId) => void selectedId$.set(rangeId),
    dragEdge: (edge, timeMs) => preview.scrubTo(previewEdge(edge, timeMs)),

    nudgeEdge(edge, direction) {
      preview.showFrame(
        previewEdge(edge, getAdjacentBoundaryMs(getSelectedRange()[edge], direction, frameRate)),
      );
    },

    addCut(preferredLengthMs) {
      const cutRange = createCut(recipe$.peek(), preview.positionMs$.peek(), preferredLengthMs, frameRate);
      if (!cutRange) return false;
      const cutRanges = insertCut(recipe$.peek().cutRanges, cutRange);
      history.applyChange({ cutRanges });
      selectedId$.set(cutRanges.indexOf(cutRange));
      preview.showFrame(cutRange.startMs);
      return true;
    },

    removeCut(cutIndex) {
      selectedId$.set('trim');
      history.applyChange({ cutRanges: recipe$.peek().cutRanges.filter((_, index) => index !== cutIndex) });
    },
  };
}
