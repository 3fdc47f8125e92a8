import { DOWNMIX_MATRICES } from '@/lib/audio/downmix';
import { applyGains, DEFAULT_EQUALIZER } from '@/lib/audio/equalizerSettings';
import { K_WEIGHTING_BIQUADS, LOUDNESS_WINDOW_MS } from '@/lib/audio/loudness';
import { createAudioParameters } from '@/lib/audio/parameters';
import { computeLevels, downmixToStereo, processAudio, type ProcessingPlan } from '@/lib/audio/reference';
import { type BiquadCoefficients, type PcmChunk, SAMPLE_RATE_HZ } from '@/lib/audio/types';

import type { ProcessingCase } from './processingCase';

const PCM_16_FULL_SCALE = 32_768;
const FLOAT_TOLERANCE = 1e-6;
const RESAMPLING_TOLERANCE = 1e-3;
const RESAMPLING_MARGIN_COUNT = 400;

const EQUALIZER = applyGains(DEFAULT_EQUALIZER, {
  bandsDb: [12, -6, 3, 0, -12, 9, 0, 4, -3, 12],
  bassDb: 5,
  trebleDb: -7,
});
const NEUTRAL_PLAN: ProcessingPlan = {
  delayMs: 0,
  biquads: [],
  gain: 1,
  fadeInMs: 0,
  fadeOutMs: 0,
  softClipCurve: [],
};

/** Broadband 16-bit samples, the same on every run. */
function createNoise(sampleCount: number): number[] {
  return Array.from({ length: sampleCount }, (_, index) => Math.round(30_000 * Math.sin(index * index)));
}

function createTone(frequencyHz: number, sampleRateHz: number, frameCount: number): number[] {
  return Array.from(
    { length: frameCount },
    (_, index) => 30_000 * Math.sin((2 * Math.PI * frequencyHz * index) / sampleRateHz),
  );
}

const convertToFloats = (samples: number[]): number[] => samples.map((sample) => sample / PCM_16_FULL_SCALE);
const convertMonoToStereo = (samples: number[]): number[] =>
  convertToFloats(samples).flatMap((sample) => [sample, sample]);
const interleave = ({ left, right }: PcmChunk): number[] =>
  [...left].flatMap((sample, index) => [sample, right[index]]);
const flattenBiquads = (biquads: BiquadCoefficients[]): number[] =>
  biquads.flatMap(({ b0, b1, b2, a1, a2 }) => [b0, b1, b2, a1, a2]);

/** 450 ms, which is longer than one chunk of the Kotlin stream and ends in a partial loudness window. */
const SAMPLES = convertToFloats(createNoise(2 * 21_600));
const CHUNK = downmixToStereo(Float32Array.from(SAMPLES), 2, DOWNMIX_MATRICES);

function createEffectsCase(
  title: string,
  overrides: Partial<ProcessingPlan>,
  durationMs = 450,
): ProcessingCase {
  const plan = { ...NEUTRAL_PLAN, ...overrides };
  const parameters = [plan.delayMs, plan.gain, plan.fadeInMs, plan.fadeOutMs, durationMs];
  return {
    title,
    operation: 'effects',
    inputs: [SAMPLES, parameters, flattenBiquads(plan.biquads), plan.softClipCurve],
    expected: interleave(processAudio(CHUNK, plan, durationMs)),
    tolerance: FLOAT_TOLERANCE,
  };
}

function createEffectsCases(): ProcessingCase[] {
  const boosted = createAudioParameters({ equalizer: EQUALIZER, volume: 2, normalizeGain: 6 });
  return [
    createEffectsCase('a neutral plan changes nothing', {}),
    createEffectsCase('a short input is padded', {}, 700),
    createEffectsCase('a long input is cut', {}, 123.45),
    createEffectsCase('a positive delay inserts silence', { delayMs: 200 }),
    createEffectsCase('a negative delay drops the start', { delayMs: -50 }),
    createEffectsCase('a delay beyond the duration gives silence', { delayMs: 5_000 }),
    createEffectsCase('fades ramp linearly', { fadeInMs: 100, fadeOutMs: 350 }),
    createEffectsCase(
      'biquads keep their state across chunks',
      createAudioParameters({ equalizer: EQUALIZER, volume: 1 }),
    ),
    createEffectsCase('the soft clip comes last', { ...boosted, delayMs: 30, fadeInMs: 80, fadeOutMs: 90 }),
  ];
}

function createLevelsCase(): ProcessingCase {
  const { biquads } = createAudioParameters({ equalizer: EQUALIZER, volume: 1 });
  const request = { windowMs: LOUDNESS_WINDOW_MS, biquads, weightingBiquads: K_WEIGHTING_BIQUADS };
  const { meanSquares, peaks } = computeLevels(CHUNK, request);
  return {
    title: 'levels include a partial last window',
    operation: 'levels',
    inputs: [SAMPLES, [LOUDNESS_WINDOW_MS], flattenBiquads(biquads), flattenBiquads(K_WEIGHTING_BIQUADS)],
    expected: [...meanSquares, ...peaks],
    tolerance: FLOAT_TOLERANCE,
  };
}

/** Each buffer is `[timeUs, sampleRateHz, channelCount, ...samples]`. */
function createTimelineCase(
  title: string,
  startUs: number,
  buffers: number[][],
  expected: number[],
): ProcessingCase {
  const inputs = [[startUs], ...DOWNMIX_MATRICES, ...buffers];
  return { title, operation: 'timeline', inputs, expected, tolerance: FLOAT_TOLERANCE };
}

function createDownmixCase(channelCount: number): ProcessingCase {
  const samples = createNoise(100 * channelCount);
  const expected = downmixToStereo(
    Float32Array.from(convertToFloats(samples)),
    channelCount,
    DOWNMIX_MATRICES,
  );
  const buffer = [0, SAMPLE_RATE_HZ, channelCount, ...samples];
  return createTimelineCase(`${channelCount} channels become stereo`, 0, [buffer], interleave(expected));
}

function createAlignmentCases(): ProcessingCase[] {
  const samples100Ms = createNoise(4_800);
  const stereo100Ms = convertMonoToStereo(samples100Ms);
  const silence50Ms = new Array<number>(4_800).fill(0);
  const silence150Ms = new Array<number>(14_400).fill(0);
  const createCase = (
    title: string,
    startMs: number,
    timesMs: number[],
    expected: number[][],
  ): ProcessingCase => {
    const buffers = timesMs.map((timeMs) => [timeMs * 1_000, SAMPLE_RATE_HZ, 1, ...samples100Ms]);
    return createTimelineCase(title, startMs * 1_000, buffers, expected.flat());
  };
  return [
    createCase('the stream starts on the frame at startUs', 101, [0, 100], [stereo100Ms.slice(96)]),
    createCase('a track that starts late begins with silence', 0, [50], [silence50Ms, stereo100Ms]),
    createCase('a gap becomes silence', 0, [0, 250], [stereo100Ms, silence150Ms, stereo100Ms]),
    createCase('an overlap is dropped', 0, [0, 100, 50], [stereo100Ms, stereo100Ms]),
    createCase('an estimated timestamp is no gap', 0, [0, 152], [stereo100Ms, stereo100Ms]),
    createCase('laced buffers follow one another', 0, [0, 0, 0], [stereo100Ms, stereo100Ms, stereo100Ms]),
    createCase('the stream can start inside a lace', 201, [0, 0, 0], [stereo100Ms.slice(96)]),
    createCase('a start after the end gives no frames', 500, [0], []),
  ];
}

/** 200 ms of a tone, in buffers of 1,024 frames. A tone above the output's Nyquist frequency must vanish. */
function createResamplingCase(sampleRateHz: number, frequencyHz: number): ProcessingCase {
  const samples = createTone(frequencyHz, sampleRateHz, sampleRateHz / 5).map(Math.round);
  const buffers = Array.from({ length: Math.ceil(samples.length / 1_024) }, (_, index) => [
    Math.round((index * 1_024 * 1e6) / sampleRateHz),
    sampleRateHz,
    1,
    ...samples.slice(index * 1_024, (index + 1) * 1_024),
  ]);
  const outputFrequencyHz = frequencyHz < SAMPLE_RATE_HZ / 2 ? frequencyHz : 0;
  const expected = convertMonoToStereo(createTone(outputFrequencyHz, SAMPLE_RATE_HZ, SAMPLE_RATE_HZ / 5));
  return {
    ...createTimelineCase(`${frequencyHz} Hz is resampled from ${sampleRateHz} Hz`, 0, buffers, expected),
    tolerance: RESAMPLING_TOLERANCE,
    marginCount: RESAMPLING_MARGIN_COUNT,
  };
}

export function createAudioCases(): ProcessingCase[] {
  const { left, right } = CHUNK;
  return [
    ...createEffectsCases(),
    createLevelsCase(),
    ...DOWNMIX_MATRICES.map((_, index) => createDownmixCase(index + 1)),
    ...createAlignmentCases(),
    createResamplingCase(8_000, 1_000),
    createResamplingCase(44_100, 16_000),
    createResamplingCase(96_000, 16_000),
    createResamplingCase(96_000, 30_000),
    {
      title: 'reversal keeps each channel on its side',
      operation: 'reverse',
      inputs: [SAMPLES],
      expected: interleave({ left: left.slice().reverse(), right: right.slice().reverse() }),
      tolerance: FLOAT_TOLERANCE,
    },
    {
      title: 'reads are planar, short at the end and then empty',
      operation: 'planar',
      inputs: [SAMPLES, [20_000, 20_000, 20_000]],
      expected: [
        left.slice(0, 20_000),
        right.slice(0, 20_000),
        left.slice(20_000),
        right.slice(20_000),
      ].flatMap((samples) => [...samples]),
      tolerance: FLOAT_TOLERANCE,
    },
  ];
}
