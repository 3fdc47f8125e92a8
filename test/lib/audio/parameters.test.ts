import fc from 'fast-check';

import { getResponseDb } from '@/lib/audio/biquad';
import { DOWNMIX_MATRICES } from '@/lib/audio/downmix';
import { BAND_FREQUENCIES_HZ } from '@/lib/audio/equalizerDesign';
import { createAudioParameters, getFadeDurations } from '@/lib/audio/parameters';
import { applyCurve } from '@/lib/audio/reference';
import { convertGainToDb } from '@/lib/audio/units';
import { createDefaultRecipe } from '@/lib/editor/recipe';
import { createMediaInfo } from '@/test/fakes/data';
import { createEqualizer, expectWithin } from '@/test/support/audio/signals';

const gainDbArbitrary = fc.integer({ min: -12, max: 12 });
const bandsDbArbitrary = fc.array(gainDbArbitrary, { minLength: 10, maxLength: 10 });

describe('the equalizer', () => {
  test('meets every slider within 0.1 dB, whatever its neighbours are', () => {
    fc.assert(
      fc.property(bandsDbArbitrary, (bandsDb) => {
        const { biquads } = createAudioParameters({ equalizer: createEqualizer({ bandsDb }), volume: 1 });

        BAND_FREQUENCIES_HZ.forEach((frequencyHz, index) =>
          expectWithin(getResponseDb(biquads, frequencyHz), bandsDb[index], 0.1),
        );
      }),
      { seed: 1 },
    );
  });

  test('raises no frequency by more than 0.1 dB once headroom is taken', () => {
    const frequenciesHz = Array.from({ length: 1_000 }, (_, index) => 20 * 2 ** (index / 100));
    fc.assert(
      fc.property(bandsDbArbitrary, gainDbArbitrary, gainDbArbitrary, (bandsDb, bassDb, trebleDb) => {
        const equalizer = createEqualizer({ bandsDb, bassDb, trebleDb });
        const { biquads, gain } = createAudioParameters({ equalizer, volume: 1 });

        const peakDb = Math.max(...frequenciesHz.map((frequencyHz) => getResponseDb(biquads, frequencyHz)));

        expect(peakDb + convertGainToDb(gain)).toBeLessThan(0.1);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  test('changes nothing while it is off', () => {
    const equalizer = createEqualizer({ enabled: false, bassDb: 12 });

    expect(createAudioParameters({ equalizer, volume: 1 })).toMatchObject({
      biquads: [],
      gain: 1,
      softClipCurve: [],
    });
  });
});

test('at volume 2 a louder sample always comes out louder, and below full scale', () => {
  const { gain, softClipCurve } = createAudioParameters({ volume: 2 });

  const outputs = Array.from({ length: 101 }, (_, index) => applyCurve(softClipCurve, (index / 100) * gain));

  expect(outputs.slice(1).every((output, index) => output > outputs[index])).toBe(true);
  expect(outputs[100]).toBeLessThan(0.92);
});

describe('fades', () => {
  const recipe = createDefaultRecipe(createMediaInfo({ durationMs: 10_000 }));

  test('that fit keep their durations', () => {
    expect(getFadeDurations({ ...recipe, fadeInMs: 4_000, fadeOutMs: 6_000 })).toEqual({
      fadeInMs: 4_000,
      fadeOutMs: 6_000,
    });
  });

  test('are shortened to the output duration, after cuts and speed', () => {
    const changes = {
      cutRanges: [{ startMs: 0, endMs: 2_000 }],
      speed: 2,
      fadeInMs: 6_000,
      fadeOutMs: 2_000,
    };

    expect(getFadeDurations({ ...recipe, ...changes })).toEqual({ fadeInMs: 3_000, fadeOutMs: 1_000 });
  });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'the downmix of %d full-scale channels is exactly full scale',
  (channelCount) => {
    const matrix = DOWNMIX_MATRICES[channelCount - 1];

    const rowSums = [matrix.slice(0, channelCount), matrix.slice(channelCount)].map((row) =>
      row.reduce((sum, weight) => sum + weight),
    );

    expect(rowSums).toEqual([expect.closeTo(1), expect.closeTo(1)]);
  },
);
