/** The reference for the sample processing that the Kotlin and Swift executors implement. */
import type { AudioPlan } from '@/lib/export/types';
import { clamp } from '@/utils/math';

import { getFadeGain } from './parameters';
import type { AudioLevels, BiquadCoefficients, DownmixMatrices, LevelRequest, PcmChunk } from './types';
import { convertMsToFrames, FRAMES_PER_MS } from './units';

export type ProcessingPlan = Pick<
  AudioPlan,
  'delayMs' | 'biquads' | 'gain' | 'fadeInMs' | 'fadeOutMs' | 'softClipCurve'
>;

export function downmixToStereo(
  interleavedSamples: Float32Array,
  channelCount: number,
  matrices: DownmixMatrices,
): PcmChunk {
  const matrix = matrices[channelCount - 1];
  const mixRow = (rowIndex: number): Float32Array =>
    new Float32Array(interleavedSamples.length / channelCount).map((_, frameIndex) => {
      let sum = 0;
      for (let channel = 0; channel < channelCount; channel += 1) {
        sum +=
          matrix[rowIndex * channelCount + channel] * interleavedSamples[frameIndex * channelCount + channel];
      }
      return sum;
    });
  return { left: mixRow(0), right: mixRow(1) };
}

/** Filters one channel, a sample at a time: biquads in series, transposed direct form II, in double precision. */
export function createBiquadCascade(biquads: BiquadCoefficients[]): (sample: number) => number {
  const stages = biquads.map(({ b0, b1, b2, a1, a2 }) => ({ b0, b1, b2, a1, a2, state1: 0, state2: 0 }));
  return (sample) => {
    let input = sample;
    for (const stage of stages) {
      const output = stage.b0 * input + stage.state1;
      stage.state1 = stage.b1 * input - stage.a1 * output + stage.state2;
      stage.state2 = stage.b2 * input - stage.a2 * output;
      input = output;
    }
    return input;
  };
}

export function applyCurve(curve: number[], sample: number): number {
  if (curve.length === 0) return sample;
  const position = ((clamp(sample, -1, 1) + 1) / 2) * (curve.length - 1);
  const index = Math.min(Math.floor(position), curve.length - 2);
  return curve[index] + (curve[index + 1] - curve[index]) * (position - index);
}

/** Delay, biquads, gain, fades and soft clip. The input is padded with silence or cut to `outputDurationMs`. */
export function processAudio(input: PcmChunk, plan: ProcessingPlan, outputDurationMs: number): PcmChunk {
  const delayFrames = convertMsToFrames(plan.delayMs);

  function processChannel(samples: Float32Array): Float32Array {
    const filterSample = createBiquadCascade(plan.biquads);
    return new Float32Array(convertMsToFrames(outputDurationMs)).map((_, frameIndex) => {
      const filteredSample = filterSample(samples[frameIndex - delayFrames] ?? 0);
      const fadeGain = getFadeGain(plan, outputDurationMs, frameIndex / FRAMES_PER_MS);
      return applyCurve(plan.softClipCurve, filteredSample * plan.gain * fadeGain);
    });
  }

  return { left: processChannel(input.left), right: processChannel(input.right) };
}

/** Filter state starts at zero and spans the windows. A final partial window is averaged over its own length. */
export function computeLevels(
  { left, right }: PcmChunk,
  { windowMs, biquads, weightingBiquads }: Pick<LevelRequest, 'windowMs' | 'biquads' | 'weightingBiquads'>,
): AudioLevels {
  const windowFrames = convertMsToFrames(windowMs);
  const windowCount = Math.ceil(left.length / windowFrames);
  const meanSquares = new Array<number>(windowCount).fill(0);
  const peaks = new Array<number>(windowCount).fill(0);

  for (const samples of [left, right]) {
    const filterSample = createBiquadCascade(biquads);
    const weightSample = createBiquadCascade(weightingBiquads);
    for (let windowIndex = 0; windowIndex < windowCount; windowIndex += 1) {
      const windowSamples = samples.subarray(windowIndex * windowFrames, (windowIndex + 1) * windowFrames);
      let squareSum = 0;
      let peak = peaks[windowIndex];
      for (const sample of windowSamples) {
        const filteredSample = filterSample(sample);
        peak = Math.max(peak, Math.abs(filteredSample));
        squareSum += weightSample(filteredSample) ** 2;
      }
      peaks[windowIndex] = peak;
      meanSquares[windowIndex] += squareSum / windowSamples.length;
    }
  }
  return { meanSquares, peaks };
}
