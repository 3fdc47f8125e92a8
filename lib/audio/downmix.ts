import type { DownmixMatrices } from './types';

type StereoWeights = readonly [left: number, right: number];

const LEFT: StereoWeights = [1, 0];
const RIGHT: StereoWeights = [0, 1];
/** 3 dB above the ITU-R BS.775 weight, because the centre channel carries the dialogue. */
const CENTER: StereoWeights = [1, 1];
const LFE: StereoWeights = [0, 0];
const SURROUND_LEFT: StereoWeights = [0.5, 0];
const SURROUND_RIGHT: StereoWeights = [0, 0.5];
const SURROUND_CENTER: StereoWeights = [0.35, 0.35];

/** Mono, stereo, 3.0, quad, 5.0, 5.1, 6.1 and 7.1. */
const CHANNEL_LAYOUTS = [
  [CENTER],
  [LEFT, RIGHT],
  [LEFT, RIGHT, CENTER],
  [LEFT, RIGHT, SURROUND_LEFT, SURROUND_RIGHT],
  [LEFT, RIGHT, CENTER, SURROUND_LEFT, SURROUND_RIGHT],
  [LEFT, RIGHT, CENTER, LFE, SURROUND_LEFT, SURROUND_RIGHT],
  [LEFT, RIGHT, CENTER, LFE, SURROUND_CENTER, SURROUND_LEFT, SURROUND_RIGHT],
  [LEFT, RIGHT, CENTER, LFE, SURROUND_LEFT, SURROUND_RIGHT, SURROUND_LEFT, SURROUND_RIGHT],
];

/** A row that sums to 1 cannot clip, even with every channel at full scale. */
function normalizeRow(weights: number[]): number[] {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => weight / weightSum);
}

export const DOWNMIX_MATRICES: DownmixMatrices = CHANNEL_LAYOUTS.map((layout) => [
  ...normalizeRow(layout.map(([left]) => left)),
  ...normalizeRow(layout.map(([, right]) => right)),
]);
