import { getResponseDb } from '@/lib/audio/biquad';
import { BAND_FREQUENCIES_HZ } from '@/lib/audio/equalizerDesign';
import { applyPreset, type EqualizerSettings, FLAT_GAINS } from '@/lib/audio/equalizerSettings';
import { createAudioParameters } from '@/lib/audio/parameters';
import { createSilence } from '@/lib/audio/pcm';
import { convertGainToDb, convertMsToFrames } from '@/lib/audio/units';
import type { Recipe } from '@/lib/editor/recipe';
import {
  type AudioFixture,
  createAudioFixture,
  decodeChannel,
  measureLoudnessLufs,
} from '@/test/media/support/audioFixtures';
import { exportFile } from '@/test/media/support/exportFile';
import { renderLiveAudio } from '@/test/media/support/renderLiveAudio';
import {
  createEqualizer,
  createSingleBand,
  createTones,
  expectWithin,
  findRangeAboveMs,
  measureGainDb,
  measurePeak,
  sliceMs,
} from '@/test/support/audio/signals';

const BAND_AMPLITUDE = 0.08;
const TONE_AMPLITUDE = 0.25;

let fixtures: Record<
  'bands' | 'tone' | 'loud' | 'burst' | 'quietThenLoud' | 'spike' | 'silence',
  AudioFixture
>;

beforeAll(async () => {
  const burst = createSilence(convertMsToFrames(2_000));
  burst.left.set(createTones([1_000], 0.5, 200).left, convertMsToFrames(1_000));
  const quietThenLoud = createTones([200, 1_000, 3_000], 0.01, 4_000);
  quietThenLoud.left.set(createTones([200, 1_000, 3_000], 0.3, 2_000).left, convertMsToFrames(2_000));
  const spike = createTones([1_000], 0.01, 3_000);
  spike.left.set(createTones([1_000], 0.4, 5).left, convertMsToFrames(1_000));

  fixtures = {
    bands: await createAudioFixture('bands', createTones(BAND_FREQUENCIES_HZ, BAND_AMPLITUDE, 1_200)),
    tone: await createAudioFixture('tone', createTones([1_000], TONE_AMPLITUDE, 4_000)),
    loud: await createAudioFixture('loud', createTones([100], 0.95, 1_000)),
    burst: await createAudioFixture('burst', burst),
    quietThenLoud: await createAudioFixture('quietThenLoud', quietThenLoud),
    spike: await createAudioFixture('spike', spike),
    silence: await createAudioFixture('silence', createSilence(convertMsToFrames(1_000))),
  };
});

type Render = (fixture: AudioFixture, changes: Partial<Recipe>) => Promise<Float32Array>;

// A flat equalizer changes nothing, and keeps a plain volume change on processed output.
const renderLive: Render = ({ samples }, changes) =>
  renderLiveAudio(samples, { eq: createEqualizer({}), ...changes });
const renderExport: Render = async ({ filePath }, changes) =>
  decodeChannel((await exportFile(filePath, changes)).outputPath);

/** Where a linear fade between `startMs` and `endMs` passes half of the tone's amplitude, from its level at the middle. */
function measureFadeMidpointMs(samples: Float32Array, startMs: number, endMs: number) {
  const middleMs = (startMs + endMs) / 2;
  const gain =
    10 ** (measureGainDb(sliceMs(samples, middleMs - 50, middleMs + 50), 1_000, TONE_AMPLITUDE) / 20);
  return middleMs + (0.5 - gain) * (endMs - startMs);
}

describe.each([
  ['the live graph', renderLive],
  ['the exported file', renderExport],
])('in %s', (_name, render) => {
  /** The measured gain at each band frequency, after checking it against the design, headroom included. */
  async function expectDesignedResponse(eq: EqualizerSettings) {
    const samples = sliceMs(await render(fixtures.bands, { eq }), 500, 1_100);
    const { biquads, gain } = createAudioParameters({ equalizer: eq, volume: 1 });
    return BAND_FREQUENCIES_HZ.map((frequencyHz) => {
      const measuredDb = measureGainDb(samples, frequencyHz, BAND_AMPLITUDE);
      expectWithin(measuredDb, getResponseDb(biquads, frequencyHz) + convertGainToDb(gain), 0.5);
      return measuredDb;
    });
  }

  test.each(BAND_FREQUENCIES_HZ.map((frequencyHz, index) => [frequencyHz, index]))(
    'the %d Hz band at +12 dB keeps its level and lowers the other bands by 12 dB',
    async (_frequencyHz, bandIndex) => {
      const gainsDb = await expectDesignedResponse(createSingleBand(bandIndex, 12));

      gainsDb.forEach((gainDb, index) => expectWithin(gainDb, index === bandIndex ? 0 : -12, 0.5));
    },
  );

  test('cuts take no headroom', async () => {
    const bandsDb = [-2, -4, -6, -8, -10, -12, -9, -6, -3, -1];

    const gainsDb = await expectDesignedResponse(createEqualizer({ bandsDb }));

    gainsDb.forEach((gainDb, index) => expectWithin(gainDb, bandsDb[index], 0.5));
  });

  test('bass at +9 dB keeps 31 Hz and lowers 4 kHz by 9 dB', async () => {
    const gainsDb = await expectDesignedResponse(createEqualizer({ bassDb: 9 }));

    expectWithin(gainsDb[0], 0, 0.5);
    expectWithin(gainsDb[7], -9, 0.5);
  });

  test('treble at −9 dB lowers 16 kHz by 9 dB and keeps 250 Hz', async () => {
    const gainsDb = await expectDesignedResponse(createEqualizer({ trebleDb: -9 }));

    expectWithin(gainsDb[9], -9, 0.5);
    expectWithin(gainsDb[3], 0, 0.5);
  });

  test.each([
    [0.5, -6.02],
    [2, 6.02],
  ])('volume %d changes the level by %d dB', async (volume, expectedDb) => {
    const samples = await render(fixtures.tone, { volume, trimEndMs: 1_000 });

    expectWithin(measureGainDb(sliceMs(samples, 400, 800), 1_000, TONE_AMPLITUDE), expectedDb, 0.2);
  });

  test('volume 2 keeps a loud tone below full scale', async () => {
    const samples = await render(fixtures.loud, { volume: 2 });

    expectWithin(measurePeak(sliceMs(samples, 300, 900)), 0.92, 0.06);
  });

  test('volume 1 leaves a loud tone undistorted', async () => {
    const samples = await render(fixtures.loud, {});

    expect(measureGainDb(sliceMs(samples, 300, 900), 300, 0.95)).toBeLessThan(-60);
  });

  test('fades keep their output times across a cut and a speed change', async () => {
    const cutRanges = [{ startMs: 500, endMs: 1_500 }];

    const samples = await render(fixtures.tone, { cutRanges, speed: 1.5, fadeInMs: 1_000, fadeOutMs: 600 });

    expectWithin(measureFadeMidpointMs(samples, 0, 1_000), 500, 10);
    expectWithin(measureFadeMidpointMs(samples, 2_000, 1_400), 1_700, 10);
  });

  test('fades longer than the clip are shortened in proportion', async () => {
    const samples = await render(fixtures.tone, { trimEndMs: 2_000, fadeInMs: 9_000, fadeOutMs: 3_000 });

    expectWithin(measureFadeMidpointMs(samples, 0, 1_500), 750, 10);
    expectWithin(measureFadeMidpointMs(samples, 2_000, 1_500), 1_750, 10);
  });

  test.each([
    [350, 1_350],
    [-350, 650],
  ])('a delay of %d ms moves a burst from 1000 ms to %d ms', async (audioDelayMs, expectedMs) => {
    const samples = await render(fixtures.burst, { audioDelayMs });

    expectWithin(findRangeAboveMs(samples, 0.25).startMs, expectedMs, 10);
  });

  test('a delay applies after reversing', async () => {
    const samples = await render(fixtures.burst, { reverse: true, audioDelayMs: 300 });

    expectWithin(findRangeAboveMs(samples, 0.25).startMs, 1_100, 10);
  });

  test('normalize brings the kept audio to −16 LUFS after the equalizer', async () => {
    const samples = await render(fixtures.quietThenLoud, {
      normalize: true,
      trimEndMs: 2_000,
      eq: applyPreset('bassBoost', FLAT_GAINS),
    });

    expectWithin(await measureLoudnessLufs(samples), -16, 1);
  });

  test('volume applies after normalize', async () => {
    const samples = await render(fixtures.quietThenLoud, { normalize: true, volume: 0.5 });

    expectWithin(await measureLoudnessLufs(samples), -22, 1);
  });

  test('normalize lifts a peak no higher than −1 dBFS', async () => {
    const samples = await render(fixtures.spike, { normalize: true });

    expectWithin(convertGainToDb(measurePeak(samples)), -1, 0.5);
  });

  test('normalize leaves silence alone', async () => {
    expect(measurePeak(await render(fixtures.silence, { normalize: true }))).toBeLessThan(0.0001);
  });
});

describe('during live playback', () => {
  /** A click is a kink, which shows as a large second difference. The 100 Hz tone's own is 0.00016. */
  function measureLargestKink(samples: Float32Array) {
    return measurePeak(
      samples.subarray(2).map((sample, index) => sample - 2 * samples[index + 1] + samples[index]),
    );
  }

  test.each<[string, Partial<Recipe>]>([
    ['a band', { eq: createSingleBand(2, -12) }],
    ['the preset', { eq: applyPreset('voice', FLAT_GAINS) }],
    ['the volume', { volume: 2 }],
    ['the delay', { audioDelayMs: 15 }],
  ])('changing %s makes no click', async (_name, changes) => {
    const samples = await renderLiveAudio(
      fixtures.loud.samples,
      { eq: createEqualizer({}) },
      { timeMs: 500, changes },
    );

    expect(measureLargestKink(sliceMs(samples, 300, 900))).toBeLessThan(0.02);
  });

  test('an equalizer change is heard within 100 ms', async () => {
    const laterChange = { timeMs: 512, changes: { eq: createSingleBand(5, -12) } };

    const samples = await renderLiveAudio(
      fixtures.tone.samples,
      { eq: createEqualizer({}), trimEndMs: 1_000 },
      laterChange,
    );

    expectWithin(measureGainDb(sliceMs(samples, 592, 612), 1_000, TONE_AMPLITUDE), -12, 0.5);
  });

  test.each([0.25, 4])('speed %d keeps the pitch', async (speed) => {
    const samples = await renderLive(fixtures.tone, { speed, trimEndMs: 1_000 * speed });

    expectWithin(measureGainDb(sliceMs(samples, 400, 600), 1_000, TONE_AMPLITUDE), 0, 0.5);
  });
});
