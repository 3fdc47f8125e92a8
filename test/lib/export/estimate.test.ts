import { createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import { estimateOutput, isResolutionAvailable } from '@/lib/export/estimate';
import type { MediaInfo } from '@/lib/media/types';
import { createMediaInfo } from '@/test/fakes/data';

/** A 60 s clip at 1080p, of 900 MB. */
function estimate(changes: Partial<Recipe>, sourceChanges: Partial<MediaInfo> = {}) {
  const mediaInfo = createMediaInfo({ durationMs: 60_000, ...sourceChanges });
  return estimateOutput({ ...createDefaultRecipe(mediaInfo), ...changes }, mediaInfo);
}

test.each([
  ['1080p', 'high', 62_179_200],
  ['1080p', 'medium', 39_229_200],
  ['1080p', 'low', 23_929_200],
  ['720p', 'medium', 20_104_200],
  ['480p', 'high', 16_279_200],
] as const)('%s at %s quality is %d bytes', (resolution, quality, expectedBytes) => {
  expect(estimate({ resolution, quality }).estimatedBytes).toBe(expectedBytes);
});

test.each([
  [640, 360, 16_279_200],
  [1920, 800, 62_179_200],
  [1440, 2560, 123_379_200],
  [3840, 2160, 245_779_200],
])('at Original, the short side of %d × %d gives %d bytes', (width, height, expectedBytes) => {
  expect(estimate({}, { width, height }).estimatedBytes).toBe(expectedBytes);
});

test('the duration is the kept duration divided by the speed', () => {
  expect(estimate({ trimEndMs: 30_000, speed: 2 })).toMatchObject({
    durationMs: 15_000,
    estimatedBytes: 15_544_800,
  });
});

test('a muted export counts no audio', () => {
  expect(estimate({ volume: 0 }).estimatedBytes).toBe(61_200_000);
});

test('Original at High never exceeds the source', () => {
  expect(estimate({}, { sizeBytes: 5_000_000 }).estimatedBytes).toBe(5_000_000);
});

test('a preset above the cropped picture has the limit of Original', () => {
  const changes = { resolution: '720p', crop: { x: 0, y: 0, w: 600, h: 600 } } as const;

  expect(estimate(changes, { sizeBytes: 5_000_000 }).estimatedBytes).toBe(5_000_000);
});

test('other presets can exceed the source', () => {
  expect(estimate({ quality: 'medium' }, { sizeBytes: 5_000_000 }).estimatedBytes).toBe(39_229_200);
});

test("a lossless export is the kept share of the source's bytes", () => {
  expect(estimate({ isLossless: true, trimStartMs: 45_000 }).estimatedBytes).toBe(225_000_000);
});

test('an empty trim is 0 bytes', () => {
  expect(estimate({ trimEndMs: 0, targetSizeBytes: 10_000_000 }).estimatedBytes).toBe(0);
});

describe('fit to size', () => {
  test.each([
    [25_000_000, 1080, 23_500_000],
    [10_000_000, 720, 9_400_000],
    [5_000_000, 480, 4_700_000],
    [1_500_000, 240, 1_410_000],
  ])('a target of %d bytes gives %dp', (targetSizeBytes, height, estimatedBytes) => {
    expect(estimate({ targetSizeBytes })).toMatchObject({ height, estimatedBytes });
  });

  test('a generous target gives Original at High and no more', () => {
    expect(estimate({ targetSizeBytes: 100_000_000, resolution: '480p' })).toMatchObject({
      height: 1080,
      estimatedBytes: 62_179_200,
    });
  });
});

test('presets above the cropped picture are unavailable', () => {
  const mediaInfo = createMediaInfo();
  const recipe = { ...createDefaultRecipe(mediaInfo), crop: { x: 0, y: 0, w: 720, h: 1080 } };
  const resolutions = ['original', '1080p', '720p'] as const;

  expect(resolutions.filter((resolution) => isResolutionAvailable(resolution, recipe, mediaInfo))).toEqual([
    'original',
    '720p',
  ]);
});
