import { getKeptDurationMs, mapSourceToOutputMs, type Timing } from '@/lib/editor/timeMapping';
import type { TrackReference } from '@/lib/media/types';

import type { EnvelopePoint } from './graphTypes';
import { type FadeDurations, getFadeGain } from './parameters';

export interface ProgramSource {
  uri: string;
  track: TrackReference;
  /** Selects the source ranges and their direction. Its speed is 1. */
  timing: Timing;
}

/** What processed output plays. Program time runs over the kept source ranges, joined end to end, at 1×. */
export interface AudioProgram extends FadeDurations {
  source: ProgramSource;
  /** In program time, as the fades are. A positive value makes the sound later. */
  delayMs: number;
}

export const UNEDITED_TIMING: Timing = {
  trimStartMs: 0,
  trimEndMs: Number.MAX_SAFE_INTEGER,
  cutRanges: [],
  speed: 1,
  reverse: false,
};

export function getProgramTimeMs({ source }: AudioProgram, playerPositionMs: number): number {
  return mapSourceToOutputMs(source.timing, playerPositionMs);
}

/**
 * The corners of the fade envelope from `startMs` on. Fades belong to the picture, so these are the picture's
 * program times, which `delayMs` does not shift.
 */
export function getFadeEnvelope(program: AudioProgram, startMs: number): EnvelopePoint[] {
  const durationMs = getKeptDurationMs(program.source.timing);
  const fadeOutCornersMs = program.fadeOutMs > 0 ? [durationMs - program.fadeOutMs, durationMs] : [];
  const laterCornersMs = [program.fadeInMs, ...fadeOutCornersMs].filter((timeMs) => timeMs > startMs);
  return [startMs, ...new Set(laterCornersMs)].map((timeMs) => ({
    timeMs,
    gain: getFadeGain(program, durationMs, timeMs),
  }));
}
