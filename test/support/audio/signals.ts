import { DEFAULT_EQUALIZER, type EqualizerSettings } from '@/lib/audio/equalizerSettings';
import { type PcmChunk, SAMPLE_RATE_HZ } from '@/lib/audio/types';
import { convertGainToDb, convertMsToFrames, FRAMES_PER_MS } from '@/lib/audio/units';

export function createEqualizer(changes: Partial<EqualizerSettings>): EqualizerSettings {
  return { ...DEFAULT_EQUALIZER, enabled: true, preset: 'custom', ...changes };
}

export function createSingleBand(bandIndex: number, gainDb: number) {
  return createEqualizer({
    bandsDb: DEFAULT_EQUALIZER.bandsDb.map((_, index) => (index === bandIndex ? gainDb : 0)),
  });
}

/** The sum of one sine of `amplitude` for each frequency, on both channels. */
export function createTones(frequenciesHz: number[], amplitude: number, durationMs: number): PcmChunk {
  const samples = new Float32Array(convertMsToFrames(durationMs));
  for (const frequencyHz of frequenciesHz) {
    const step = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    const { sin } = Math;
    for (let index = 0; index < samples.length; index += 1) samples[index] += amplitude * sin(step * index);
  }
  return { left: samples, right: samples };
}

export function sliceMs(samples: Float32Array, startMs: number, endMs: number) {
  return samples.subarray(convertMsToFrames(startMs), convertMsToFrames(endMs));
}

/** The amplitude of one frequency, by a Hann-windowed Fourier sum. */
export function measureAmplitude(samples: Float32Array, frequencyHz: number) {
  const { cos, sin, PI } = Math;
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < samples.length; index += 1) {
    const windowed = samples[index] * (1 - cos((2 * PI * index) / samples.length));
    const phase = (2 * PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    real += windowed * cos(phase);
    imaginary += windowed * sin(phase);
  }
  return (2 * Math.hypot(real, imaginary)) / samples.length;
}

export function measureGainDb(samples: Float32Array, frequencyHz: number, inputAmplitude: number) {
  return convertGainToDb(measureAmplitude(samples, frequencyHz) / inputAmplitude);
}

export function measurePeak(samples: Float32Array) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

/** The times of the first and the last sample that reach `amplitude`. */
export function findRangeAboveMs(samples: Float32Array, amplitude: number) {
  const isAbove = (sample: number) => Math.abs(sample) >= amplitude;
  return {
    startMs: samples.findIndex(isAbove) / FRAMES_PER_MS,
    endMs: samples.findLastIndex(isAbove) / FRAMES_PER_MS,
  };
}

export function expectWithin(actual: number, expected: number, tolerance: number) {
  expect(actual).toBeGreaterThanOrEqual(expected - tolerance);
  expect(actual).toBeLessThanOrEqual(expected + tolerance);
}
