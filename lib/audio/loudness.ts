import type { BiquadCoefficients } from './types';

/** The K-weighting of ITU-R BS.1770 at 48 kHz: the head-related shelf, then the high-pass filter. */
export const K_WEIGHTING_BIQUADS: BiquadCoefficients[] = [
  {
    b0: 1.53512485958697,
    b1: -2.69169618940638,
    b2: 1.19839281085285,
    a1: -1.69065929318241,
    a2: 0.73248077421585,
  },
  { b0: 1, b1: -2, b2: 1, a1: -1.99004745483398, a2: 0.99007225036621 },
];

/** Four windows make one 400 ms gating block, and consecutive blocks overlap by three. */
export const LOUDNESS_WINDOW_MS = 100;

const WINDOWS_PER_BLOCK = 4;
const ABSOLUTE_GATE_LUFS = -70;
const RELATIVE_GATE_LU = -10;

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function convertPowerToLufs(meanSquare: number): number {
  return -0.691 + 10 * Math.log10(meanSquare);
}

/** Gated loudness from the K-weighted mean square of each window. Null when everything is below the gate. */
export function getIntegratedLoudnessLufs(meanSquares: number[]): number | null {
  const blockCount = Math.max(meanSquares.length - WINDOWS_PER_BLOCK + 1, Math.min(meanSquares.length, 1));
  const audibleBlocks = Array.from({ length: blockCount }, (_, index) =>
    getMean(meanSquares.slice(index, index + WINDOWS_PER_BLOCK)),
  ).filter((power) => convertPowerToLufs(power) > ABSOLUTE_GATE_LUFS);
  if (audibleBlocks.length === 0) return null;

  const gateLufs = convertPowerToLufs(getMean(audibleBlocks)) + RELATIVE_GATE_LU;
  return convertPowerToLufs(getMean(audibleBlocks.filter((power) => convertPowerToLufs(power) > gateLufs)));
}
