import type { TimeRange } from '@/lib/media/types';
import { clamp } from '@/utils/math';

const MIN_LOOP_DURATION_MS = 1_000;
/** A decoder can report a position slightly before a seek target, which must not count as leaving the loop. */
const SEEK_TOLERANCE_MS = 250;

export type MarkerName = 'A' | 'B';

export interface Markers {
  startMs: number | null;
  endMs: number | null;
}

export type MarkerProblem = 'start_missing' | 'start_near_video_end' | 'start_too_late' | 'end_too_early';

export const EMPTY_MARKERS: Markers = { startMs: null, endMs: null };

export function getLoopRange({ startMs, endMs }: Markers): TimeRange | null {
  return startMs === null || endMs === null ? null : { startMs, endMs };
}

export function getMarkerPositionMs(markers: Markers, name: MarkerName): number | null {
  return name === 'A' ? markers.startMs : markers.endMs;
}

export function replaceMarker(markers: Markers, name: MarkerName, positionMs: number): Markers {
  return name === 'A' ? { ...markers, startMs: positionMs } : { ...markers, endMs: positionMs };
}

/** The nearest position to `positionMs` that the marker may have. */
export function clampMarkerPosition(
  { startMs, endMs }: Markers,
  name: MarkerName,
  positionMs: number,
  durationMs: number,
): number {
  return name === 'A'
    ? clamp(positionMs, 0, (endMs ?? durationMs) - MIN_LOOP_DURATION_MS)
    : clamp(positionMs, (startMs ?? 0) + MIN_LOOP_DURATION_MS, durationMs);
}

/** `positionMs` is within the video. */
export function findMarkerProblem(
  markers: Markers,
  name: MarkerName,
  positionMs: number,
  durationMs: number,
): MarkerProblem | null {
  if (name === 'B' && markers.startMs === null) return 'start_missing';
  if (clampMarkerPosition(markers, name, positionMs, durationMs) === positionMs) return null;
  if (name === 'B') return 'end_too_early';
  return markers.endMs === null ? 'start_near_video_end' : 'start_too_late';
}

export function isOutsideLoop({ startMs, endMs }: TimeRange, positionMs: number): boolean {
  return positionMs >= endMs || positionMs < startMs - SEEK_TOLERANCE_MS;
}
