import type { MediaInfo, TimeRange } from '@/lib/media/types';
import { clamp } from '@/utils/math';

import { getAdjacentBoundaryMs, snapToFrame } from './frames';
import type { Recipe } from './recipe';
import { getKeptSegments } from './timeMapping';

export type RangeEdge = keyof TimeRange;
/** The trim, or the index of a cut. */
export type RangeId = 'trim' | number;
type SourceTiming = Pick<MediaInfo, 'durationMs' | 'frameRate'>;

export interface EdgeLimits {
  minMs: number;
  maxMs: number;
}

export function getRange(recipe: Recipe, rangeId: RangeId): TimeRange {
  return rangeId === 'trim'
    ? { startMs: recipe.trimStartMs, endMs: recipe.trimEndMs }
    : recipe.cutRanges[rangeId];
}

/**
 * The lowest and the highest time of an edge. A range stays at least one frame long and a cut never passes its
 * neighbours. The 500 ms minimum is left to validation, which explains it.
 */
export function getEdgeLimits(
  recipe: Recipe,
  rangeId: RangeId,
  edge: RangeEdge,
  { durationMs, frameRate }: SourceTiming,
): EdgeLimits {
  const { startMs, endMs } = getRange(recipe, rangeId);
  const previousCut = rangeId === 'trim' ? undefined : recipe.cutRanges[rangeId - 1];
  const nextCut = rangeId === 'trim' ? undefined : recipe.cutRanges[rangeId + 1];
  if (edge === 'startMs') {
    const minMs = previousCut?.endMs ?? 0;
    return { minMs, maxMs: Math.max(getAdjacentBoundaryMs(endMs, -1, frameRate), minMs) };
  }
  const maxMs = nextCut?.startMs ?? Math.round(durationMs);
  return { minMs: Math.min(getAdjacentBoundaryMs(startMs, 1, frameRate), maxMs), maxMs };
}

/** Moves an edge to `timeMs`, or as close to it as `getEdgeLimits` allows. */
export function moveEdge(
  recipe: Recipe,
  rangeId: RangeId,
  edge: RangeEdge,
  timeMs: number,
  sourceTiming: SourceTiming,
): Partial<Recipe> {
  const { minMs, maxMs } = getEdgeLimits(recipe, rangeId, edge, sourceTiming);
  const edgeMs = timeMs >= maxMs ? maxMs : clamp(snapToFrame(timeMs, sourceTiming.frameRate), minMs, maxMs);
  if (rangeId === 'trim') return edge === 'startMs' ? { trimStartMs: edgeMs } : { trimEndMs: edgeMs };
  const cutRanges = [...recipe.cutRanges];
  cutRanges[rangeId] = { ...cutRanges[rangeId], [edge]: edgeMs };
  return { cutRanges };
}

/**
 * A cut that starts at `positionMs`, or as near to it as fits. It takes at most half of the kept segment that it
 * lies in. Null when that segment is a single frame, or nothing is kept.
 */
export function createCut(
  recipe: Recipe,
  positionMs: number,
  preferredLengthMs: number,
  frameRate: number,
): TimeRange | null {
  const segments = getKeptSegments(recipe);
  const segment = segments.find(({ endMs }) => endMs > positionMs) ?? segments.at(-1);
  if (!segment || getAdjacentBoundaryMs(segment.startMs, 1, frameRate) >= segment.endMs) return null;

  const lengthMs = Math.min(preferredLengthMs, (segment.endMs - segment.startMs) / 2);
  const startMs = clamp(
    snapToFrame(Math.min(positionMs, segment.endMs - lengthMs), frameRate),
    segment.startMs,
    getAdjacentBoundaryMs(segment.endMs, -1, frameRate),
  );
  const endMs = Math.max(
    snapToFrame(startMs + lengthMs, frameRate),
    getAdjacentBoundaryMs(startMs, 1, frameRate),
  );
  return { startMs, endMs: Math.min(endMs, segment.endMs) };
}

export function insertCut(cutRanges: TimeRange[], cutRange: TimeRange): TimeRange[] {
  return [...cutRanges, cutRange].sort((first, second) => first.startMs - second.startMs);
}
