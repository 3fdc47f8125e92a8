import { getKeptDurationMs, mapSourceToOutputMs, type Timing } from '@/lib/editor/timeMapping';
import type { TrackReference } from '@/lib/media/types';

import { type FadeDurations, getFadeGain } from './parameters';
import type { PcmChunk } from './types';
import { FRAMES_PER_MS } from './units';

export interface ProgramSource {
  uri: string;
  track: TrackReference;
  /** Selects the source ranges. Its speed is 1 and it is not reversed. */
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

/** Fades belong to the picture's time, so a delayed frame takes the gain of the moment at which it is heard. */
export function applyFades(program: AudioProgram, chunk: PcmChunk, startFrame: number): PcmChunk {
  const durationMs = getKeptDurationMs(program.source.timing);
  const getGain = (frameIndex: number): number =>
    getFadeGain(program, durationMs, (startFrame + frameIndex) / FRAMES_PER_MS + program.delayMs);
  if (getGain(0) === 1 && getGain(chunk.left.length) === 1) return chunk;

  const left = new Float32Array(chunk.left);
  const right = new Float32Array(chunk.right);
  for (let frameIndex = 0; frameIndex < left.length; frameIndex += 1) {
    const gain = getGain(frameIndex);
    left[frameIndex] *= gain;
    right[frameIndex] *= gain;
  }
  return { left, right };
}
