import { getIntegratedLoudnessLufs, K_WEIGHTING_BIQUADS } from '@/lib/audio/loudness';
import { measureNormalizeGain } from '@/lib/audio/normalize';
import { UNEDITED_TIMING } from '@/lib/audio/program';
import { computeLevels } from '@/lib/audio/reference';
import { convertDbToGain } from '@/lib/audio/units';
import { createFakeAudioDecoder } from '@/test/fakes/audio';
import { createTones } from '@/test/support/audio/signals';

/** The windows of a 1 kHz stereo tone, for each pair of a level in dBFS and a duration in seconds. */
function createToneWindows(parts: [levelDb: number, seconds: number][]) {
  return parts.flatMap(([levelDb, seconds]) => {
    const tone = createTones([1_000], convertDbToGain(levelDb), 200);
    const { meanSquares } = computeLevels(tone, {
      windowMs: 100,
      biquads: [],
      weightingBiquads: K_WEIGHTING_BIQUADS,
    });
    return new Array<number>(Math.round(seconds * 10)).fill(meanSquares[1]);
  });
}

test.each<[string, [number, number][]]>([
  ['a steady tone', [[-23, 20]]],
  [
    'quiet parts below the relative gate',
    [
      [-36, 10],
      [-23, 60],
      [-36, 10],
    ],
  ],
  [
    'parts below the absolute gate',
    [
      [-72, 10],
      [-36, 10],
      [-23, 60],
      [-36, 10],
      [-72, 10],
    ],
  ],
  [
    'parts above both gates',
    [
      [-26, 20],
      [-20, 20.1],
      [-26, 20],
    ],
  ],
  ['a tone shorter than one gating block', [[-23, 0.2]]],
])('measures −23 LUFS for %s', (_name, parts) => {
  expect(getIntegratedLoudnessLufs(createToneWindows(parts))).toBeCloseTo(-23, 1);
});

test.each([[[]], [[0, 0, 0, 0, 0]]])('the windows %j have no loudness', (meanSquares) => {
  expect(getIntegratedLoudnessLufs(meanSquares)).toBeNull();
});

describe('measureNormalizeGain', () => {
  const recipe = {
    ...UNEDITED_TIMING,
    trimStartMs: 1_000,
    trimEndMs: 100_000,
    cutRanges: [{ startMs: 5_000, endMs: 9_000 }],
  };
  const options = { uri: 'file:///clip.mp4', track: { index: 0, trackId: 2 }, recipe };

  test('measures only the kept ranges, a minute at a time', async () => {
    const decoder = createFakeAudioDecoder();

    await measureNormalizeGain(decoder.measureLevels, options);

    expect(decoder.levelRequests).toMatchObject([
      { startMs: 1_000, endMs: 5_000 },
      { startMs: 9_000, endMs: 69_000 },
      { startMs: 69_000, endMs: 100_000 },
    ]);
  });

  test('stops at the next range once its signal aborts', async () => {
    const decoder = createFakeAudioDecoder();
    const controller = new AbortController();

    const gain = measureNormalizeGain(decoder.measureLevels, {
      ...options,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(gain).rejects.toMatchObject({ code: 'cancelled' });
    expect(decoder.levelRequests).toHaveLength(1);
  });
});
