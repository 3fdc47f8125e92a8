import type { TimeRange } from '@/lib/media/types';
import { clamp } from '@/utils/math';

import type { Recipe } from './recipe';

export type Timing = Pick<Recipe, 'trimStartMs' | 'trimEndMs' | 'cutRanges' | 'speed' | 'reverse'>;

/** The source ranges that remain after the trim and the cuts, in ascending order. */
export function getKeptSegments({ trimStartMs, trimEndMs, cutRanges }: Timing): TimeRange[] {
  const segments: TimeRange[] = [];
  let startMs = trimStartMs;
  for (const cutRange of [...cutRanges].sort((first, second) => first.startMs - second.startMs)) {
    segments.push({ startMs, endMs: Math.min(cutRange.startMs, trimEndMs) });
    startMs = Math.max(startMs, cutRange.endMs);
  }
  segments.push({ startMs, endMs: trimEndMs });
  return segments.filter((segment) => segment.endMs > segment.startMs);
}

export function getKeptDurationMs(timing: Timing): number {
  return getKeptSegments(timing).reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0);
}

export function getOutputDurationMs(timing: Timing): number {
  return getKeptDurationMs(timing) / timing.speed;
}

/** A `sourceMs` inside a removed range maps to the output time at which that range was removed. */
export function mapSourceToOutputMs(timing: Timing, sourceMs: number): number {
  const keptBeforeMs = getKeptSegments(timing).reduce(
    (totalMs, { startMs, endMs }) => totalMs + clamp(sourceMs, startMs, endMs) - startMs,
    0,
  );
  return (timing.reverse ? getKeptDurationMs(timing) - keptBeforeMs : keptBeforeMs) / timing.speed;
}

export function mapOutputToSourceMs(timing: Timing, outputMs: number): number {
  const keptDurationMs = getKeptDurationMs(timing);
  const playedMs = clamp(outputMs * timing.speed, 0, keptDurationMs);
  let remainingMs = timing.reverse ? keptDurationMs - playedMs : playedMs;
  const segments = getKeptSegments(timing);
  for (const { startMs, endMs } of segments) {
    if (remainingMs < endMs - startMs) return startMs + remainingMs;
    remainingMs -= endMs - startMs;
  }
  return segments.at(-1)?.endMs ?? timing.trimStartMs;
}
