import type { TimeRange } from '@/lib/media/types';
import { clamp } from '@/utils/math';

const MIN_SPAN_MS = 1_000;
const MIN_TILE_WIDTH = 36;
const MIN_TICK_SPACING = 56;
/** For labels with both hours and fractions of a second, such as 1:29:59.75. */
const MIN_LONG_TICK_SPACING = 76;
const TICK_INTERVALS_MS = [0.25, 0.5, 1, 2, 5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600].map(
  (seconds) => seconds * 1000,
);
export const HOUR_MS = 3_600_000;

/** The source range that the timeline shows, and its width on the screen. */
export interface Viewport extends TimeRange {
  width: number;
}

export function getSpanMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

export function getMinSpanMs(durationMs: number): number {
  return Math.min(MIN_SPAN_MS, durationMs);
}

export function mapTimeToX(viewport: Viewport, timeMs: number): number {
  return ((timeMs - viewport.startMs) / getSpanMs(viewport)) * viewport.width;
}

export function mapXToTime(viewport: Viewport, x: number): number {
  return viewport.startMs + (x / viewport.width) * getSpanMs(viewport);
}

export function scrollViewport(viewport: Viewport, deltaMs: number, durationMs: number): Viewport {
  const spanMs = getSpanMs(viewport);
  const startMs = clamp(viewport.startMs + deltaMs, 0, Math.max(durationMs - spanMs, 0));
  return { ...viewport, startMs, endMs: startMs + spanMs };
}

/** A `factor` above 1 zooms in. `anchorMs` stays where it is on the screen, unless an end is reached. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  anchorMs: number,
  durationMs: number,
): Viewport {
  const spanMs = clamp(getSpanMs(viewport) / factor, getMinSpanMs(durationMs), durationMs);
  const anchorRatio = (anchorMs - viewport.startMs) / getSpanMs(viewport);
  return scrollViewport(
    { ...viewport, startMs: 0, endMs: spanMs },
    anchorMs - anchorRatio * spanMs,
    durationMs,
  );
}

/**
 * The thumbnail tiles that intersect `viewport`. Tile lengths are the duration halved repeatedly, so that
 * scrolling and zooming ask for frames that are already cached.
 */
export function getVisibleTiles(viewport: Viewport, durationMs: number): TimeRange[] {
  const totalWidth = (durationMs / getSpanMs(viewport)) * viewport.width;
  const tileCount = 2 ** Math.max(Math.floor(Math.log2(totalWidth / MIN_TILE_WIDTH)), 0);
  const tileMs = durationMs / tileCount;
  const firstIndex = Math.floor(viewport.startMs / tileMs);
  const endIndex = Math.min(Math.ceil(viewport.endMs / tileMs), tileCount);
  return Array.from({ length: endIndex - firstIndex }, (_, offset) => ({
    startMs: (firstIndex + offset) * tileMs,
    endMs: (firstIndex + offset + 1) * tileMs,
  }));
}

/** The tiles of each wider zoom level that contain `tile`, shortest first. */
export function getEnclosingTiles(tile: TimeRange, durationMs: number): TimeRange[] {
  const level = Math.round(Math.log2(durationMs / getSpanMs(tile)));
  const middleMs = (tile.startMs + tile.endMs) / 2;
  return Array.from({ length: level }, (_, index) => {
    const tileMs = durationMs / 2 ** (level - 1 - index);
    const tileIndex = Math.floor(middleMs / tileMs);
    return { startMs: tileIndex * tileMs, endMs: (tileIndex + 1) * tileMs };
  });
}

/** Round times inside `viewport`, far enough apart for their labels. */
export function getRulerTicks(viewport: Viewport): { timesMs: number[]; intervalMs: number } {
  const msPerPoint = getSpanMs(viewport) / viewport.width;
  const getMinSpacing = (candidateMs: number): number =>
    candidateMs < 1000 && viewport.endMs >= HOUR_MS ? MIN_LONG_TICK_SPACING : MIN_TICK_SPACING;
  const intervalMs =
    TICK_INTERVALS_MS.find((candidateMs) => candidateMs >= getMinSpacing(candidateMs) * msPerPoint) ??
    Math.ceil((MIN_TICK_SPACING * msPerPoint) / HOUR_MS) * HOUR_MS;
  const firstIndex = Math.ceil(viewport.startMs / intervalMs);
  const tickCount = Math.floor(viewport.endMs / intervalMs) - firstIndex + 1;
  return {
    timesMs: Array.from({ length: tickCount }, (_, offset) => (firstIndex + offset) * intervalMs),
    intervalMs,
  };
}
