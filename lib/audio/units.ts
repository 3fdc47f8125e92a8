import { SAMPLE_RATE_HZ } from './types';

export const FRAMES_PER_MS = SAMPLE_RATE_HZ / 1000;

export function convertMsToFrames(timeMs: number): number {
  return Math.round(timeMs * FRAMES_PER_MS);
}

export function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function convertGainToDb(gain: number): number {
  return 20 * Math.log10(gain);
}
