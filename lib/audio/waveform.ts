import type { TimeRange, TrackReference } from '@/lib/media/types';
import { clamp } from '@/utils/math';

import { DOWNMIX_MATRICES } from './downmix';
import type { AudioDecoder } from './types';

const MIN_BUCKET_MS = 10;
/** A longer bucket is represented by an excerpt, so a film costs no more to draw than a short clip. */
const MAX_DECODED_BUCKET_MS = 5_120;
const EXCERPT_MS = 1_280;
const TILE_DURATION_MS = 40_960;
const MIN_TILE_BUCKET_COUNT = 4;
const MAX_TILE_BUCKET_COUNT = 32;
/** How many coarser zoom levels may stand in for a tile that has not loaded. */
const FALLBACK_LEVEL_COUNT = 3;

/** The RMS level of consecutive buckets, by `getTileKey`. */
export type WaveformTiles = Readonly<Record<string, number[]>>;

export interface TileAddress {
  bucketMs: number;
  index: number;
}

export interface WaveformBucket extends TimeRange {
  /** Null until it has been measured. */
  level: number | null;
}

/** Large enough to be worth opening a decoder, and small enough to appear in quick succession. */
function getTileBucketCount(bucketMs: number): number {
  return clamp(TILE_DURATION_MS / bucketMs, MIN_TILE_BUCKET_COUNT, MAX_TILE_BUCKET_COUNT);
}

export function getTileKey({ bucketMs, index }: TileAddress): string {
  return `${bucketMs}:${index}`;
}

/** Bucket lengths double from one zoom level to the next, so panning and small zooms reuse their tiles. */
export function getBucketMs({ startMs, endMs }: TimeRange, maxBucketCount: number): number {
  const minBucketMs = (endMs - startMs) / Math.max(maxBucketCount, 1);
  return MIN_BUCKET_MS * 2 ** Math.max(Math.ceil(Math.log2(minBucketMs / MIN_BUCKET_MS)), 0);
}

function listIndices({ startMs, endMs }: TimeRange, intervalMs: number): number[] {
  const firstIndex = Math.floor(Math.max(startMs, 0) / intervalMs);
  return Array.from(
    { length: Math.ceil(endMs / intervalMs) - firstIndex },
    (_, offset) => firstIndex + offset,
  );
}

export function listTiles(range: TimeRange, bucketMs: number): TileAddress[] {
  return listIndices(range, bucketMs * getTileBucketCount(bucketMs)).map((index) => ({ bucketMs, index }));
}

function findLevel(tiles: WaveformTiles, timeMs: number, finestBucketMs: number): number | null {
  for (let zoomLevel = 0; zoomLevel <= FALLBACK_LEVEL_COUNT; zoomLevel += 1) {
    const bucketMs = finestBucketMs * 2 ** zoomLevel;
    const bucketIndex = Math.floor(timeMs / bucketMs);
    const tile =
      tiles[getTileKey({ bucketMs, index: Math.floor(bucketIndex / getTileBucketCount(bucketMs)) })];
    if (tile) return tile[bucketIndex % getTileBucketCount(bucketMs)] ?? 0;
  }
  return null;
}

export function listBuckets(tiles: WaveformTiles, range: TimeRange, bucketMs: number): WaveformBucket[] {
  return listIndices(range, bucketMs).map((index) => ({
    startMs: index * bucketMs,
    endMs: (index + 1) * bucketMs,
    level: findLevel(tiles, index * bucketMs, bucketMs),
  }));
}

export async function measureTile(
  decoder: AudioDecoder,
  { uri, track, durationMs }: { uri: string; track: TrackReference; durationMs: number },
  { bucketMs, index }: TileAddress,
): Promise<number[]> {
  async function measureRms(startMs: number, endMs: number, windowMs: number): Promise<number[]> {
    const { meanSquares } = await decoder.measureLevels({
      uri,
      track,
      startMs,
      endMs,
      windowMs,
      downmixMatrices: DOWNMIX_MATRICES,
      biquads: [],
      weightingBiquads: [],
    });
    return meanSquares.map((stereoPower) => Number(Math.sqrt(stereoPower / 2).toPrecision(2)));
  }

  const tileMs = bucketMs * getTileBucketCount(bucketMs);
  const endMs = Math.min((index + 1) * tileMs, durationMs);
  if (bucketMs <= MAX_DECODED_BUCKET_MS) return measureRms(index * tileMs, endMs, bucketMs);

  const levels: number[] = [];
  for (let startMs = index * tileMs; startMs < endMs; startMs += bucketMs) {
    const [level = 0] = await measureRms(startMs, startMs + EXCERPT_MS, EXCERPT_MS);
    levels.push(level);
  }
  return levels;
}
