import fc from 'fast-check';

import { FILTERS, QUALITIES, RESOLUTIONS, createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import { findRecipeProblem } from '@/lib/editor/validation';
import { ExportError } from '@/lib/errors';
import { createExportPlan } from '@/lib/export/createExportPlan';
import { estimateOutput } from '@/lib/export/estimate';
import type { TranscodePlan } from '@/lib/export/types';
import type { MediaInfo } from '@/lib/media/types';
import { createAudioTrack, createMediaInfo } from '@/test/fakes/data';

function createPlan(
  changes: Partial<Recipe>,
  sourceChanges: Partial<MediaInfo> = {},
  normalizeGain?: number,
) {
  const mediaInfo = createMediaInfo({ durationMs: 60_000, ...sourceChanges });
  return createExportPlan({ ...createDefaultRecipe(mediaInfo), ...changes }, mediaInfo, normalizeGain);
}

test('a transcode takes its bitrates from the preset', () => {
  expect(createPlan({ resolution: '720p', quality: 'medium' })).toMatchObject({
    exportMode: 'transcode',
    outputWidth: 1280,
    outputHeight: 720,
    videoBitrateBps: 2_500_000,
    audio: { bitrateBps: 128_000 },
    temporaryBytes: 0,
  });
});

test("the video bitrate is lowered where the source's size limits the estimate", () => {
  expect(createPlan({}, { sizeBytes: 7_650_000 })).toMatchObject({ videoBitrateBps: 872_000 });
});

test('the audio bitrate is lowered where it would starve the video', () => {
  expect(createPlan({}, { sizeBytes: 1_530_000 })).toMatchObject({
    videoBitrateBps: 136_000,
    audio: { bitrateBps: 64_000 },
  });
});

test('the selected audio track is named by its index and its identifier', () => {
  const audioTracks = [createAudioTrack(), createAudioTrack({ index: 1, trackId: 258 })];

  expect(createPlan({ audioTrackIndex: 1 }, { audioTracks })).toMatchObject({
    audio: { track: { index: 1, trackId: 258 } },
  });
});

test('the gain combines the volume and the normalization', () => {
  expect(createPlan({ volume: 0.5, normalize: true }, {}, 3)).toMatchObject({ audio: { gain: 1.5 } });
});

test('volume 0 gives no audio', () => {
  expect(createPlan({ volume: 0 })).toMatchObject({ audio: null });
});

test('isLossless gives a copy of the trim', () => {
  expect(createPlan({ isLossless: true, trimStartMs: 2_000 })).toMatchObject({
    exportMode: 'copy',
    range: { startMs: 2_000, endMs: 60_000 },
  });
});

test('another edit overrides isLossless', () => {
  expect(createPlan({ isLossless: true, rotation: 90 }).exportMode).toBe('transcode');
});

describe('for any source and recipe', () => {
  const OPTIONS = { seed: 20_270_110, numRuns: 500 };
  const createInteger = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
  const createFraction = (min: number, max: number) =>
    createInteger(min * 100, max * 100).map((value) => value / 100);

  const sourceArbitrary = fc
    .record({
      durationMs: fc.oneof(createInteger(300, 20_000), createInteger(20_000, 7_200_000)),
      sizeBytes: fc.integer({ min: 1_000, max: 2_000_000_000 }),
      width: createInteger(48, 4_096),
      height: createInteger(48, 4_096),
      audioTracks: fc.subarray([createAudioTrack()]),
    })
    .map(createMediaInfo);

  const createChangesArbitrary = ({ durationMs, width, height }: MediaInfo) =>
    fc.record(
      {
        trimStartMs: createInteger(0, Math.floor(durationMs * 0.6)),
        trimEndMs: createInteger(Math.floor(durationMs * 0.4), durationMs + 10),
        cutRanges: fc.array(
          fc
            .tuple(createInteger(0, durationMs), createInteger(0, Math.floor(durationMs / 10)))
            .map(([startMs, lengthMs]) => ({ startMs, endMs: startMs + lengthMs })),
          { maxLength: 3 },
        ),
        crop: fc.record({
          x: createInteger(0, width >> 2),
          y: createInteger(0, height >> 2),
          w: createInteger(0, width),
          h: createInteger(0, height),
        }),
        rotation: fc.constantFrom(0, 90, 180, 270),
        flipH: fc.boolean(),
        flipV: fc.boolean(),
        filter: fc.constantFrom(...FILTERS),
        brightness: createFraction(-1, 1),
        contrast: createFraction(-1, 1),
        saturation: createFraction(-1, 1),
        speed: createInteger(1, 16).map((stepCount) => stepCount / 4),
        reverse: fc.boolean(),
        volume: createFraction(0, 2),
        fadeInMs: createInteger(0, 10_000),
        fadeOutMs: createInteger(0, 10_000),
        resolution: fc.constantFrom(...RESOLUTIONS),
        quality: fc.constantFrom(...QUALITIES),
        targetSizeBytes: fc.option(createInteger(0, 100_000_000), { nil: undefined, freq: 2 }),
      },
      { requiredKeys: [] },
    );

  const caseArbitrary = sourceArbitrary.chain((mediaInfo) =>
    createChangesArbitrary(mediaInfo).map((changes) => ({
      mediaInfo,
      recipe: { ...createDefaultRecipe(mediaInfo), ...changes } as Recipe,
    })),
  );

  function checkValidPlans(check: (plan: TranscodePlan, recipe: Recipe, mediaInfo: MediaInfo) => void) {
    const validCases = caseArbitrary.filter(({ recipe, mediaInfo }) => !findRecipeProblem(recipe, mediaInfo));
    fc.assert(
      fc.property(validCases, ({ recipe, mediaInfo }) =>
        check(createExportPlan(recipe, mediaInfo) as TranscodePlan, recipe, mediaInfo),
      ),
      OPTIONS,
    );
  }

  test('a recipe with a problem is refused with its reason, and still has an estimate', () => {
    const invalidCases = caseArbitrary.filter(
      ({ recipe, mediaInfo }) => !!findRecipeProblem(recipe, mediaInfo),
    );
    const property = fc.property(invalidCases, ({ recipe, mediaInfo }) => {
      expect(() => createExportPlan(recipe, mediaInfo)).toThrow(ExportError);
      expect(() => createExportPlan(recipe, mediaInfo)).toThrow(findRecipeProblem(recipe, mediaInfo)?.text);
      expect(estimateOutput(recipe, mediaInfo).estimatedBytes).toBeGreaterThanOrEqual(0);
    });

    fc.assert(property, OPTIONS);
  });

  test('every number of a plan is finite, and its bitrate is a positive integer', () => {
    checkValidPlans((plan) => {
      JSON.stringify(plan, (key, value) => {
        if (typeof value === 'number' && !Number.isFinite(value)) throw new Error(`${key}=${value}`);
        return value;
      });
      expect(Number.isInteger(plan.videoBitrateBps) && plan.videoBitrateBps > 0).toBe(true);
    });
  });

  test('the segments ascend inside the source and add up to the output duration', () => {
    checkValidPlans(({ segments, speed, outputDurationMs }, _, { durationMs }) => {
      const bounds = [0, ...segments.flatMap(({ startMs, endMs }) => [startMs, endMs]), durationMs];

      expect(bounds).toEqual([...bounds].sort((first, second) => first - second));
      expect(segments.reduce((totalMs, { startMs, endMs }) => totalMs + endMs - startMs, 0) / speed).toBe(
        outputDurationMs,
      );
    });
  });

  test('the transform maps the crop onto an output with even sides', () => {
    checkValidPlans(
      ({ transform: { a, b, c, d, tx, ty }, outputWidth, outputHeight }, { crop }, { width, height }) => {
        const { x, y, w, h } = crop ?? { x: 0, y: 0, w: width, h: height };
        const columns = [a * x + c * y + tx, a * (x + w) + c * (y + h) + tx];
        const rows = [b * x + d * y + ty, b * (x + w) + d * (y + h) + ty];
        const bounds = [Math.min(...columns), Math.min(...rows), Math.max(...columns), Math.max(...rows)];

        expect(bounds).toEqual([0, 0, outputWidth, outputHeight].map((value) => expect.closeTo(value, 4)));
        expect([outputWidth % 2, outputHeight % 2]).toEqual([0, 0]);
      },
    );
  });

  test('the fades never overlap', () => {
    checkValidPlans(({ audio, outputDurationMs }) => {
      expect(audio ? audio.fadeInMs + audio.fadeOutMs : 0).toBeLessThanOrEqual(outputDurationMs);
    });
  });

  test("the plan's estimate is the sheet's, and the bitrates stay under a target size", () => {
    checkValidPlans((plan, recipe, mediaInfo) => {
      const encodedBytes =
        ((plan.videoBitrateBps + (plan.audio?.bitrateBps ?? 0)) * plan.outputDurationMs) / 8_000;

      expect(plan.estimatedBytes).toBe(estimateOutput(recipe, mediaInfo).estimatedBytes);
      expect(Math.max(plan.estimatedBytes, encodedBytes)).toBeLessThanOrEqual(
        recipe.targetSizeBytes ?? Infinity,
      );
    });
  });
});
