import { getFitChanges } from '@/lib/editor/fitRecipe';
import { createDefaultRecipe } from '@/lib/editor/recipe';
import { createMediaInfo } from '@/test/fakes/data';

const SOURCE = createMediaInfo({ durationMs: 30_000, width: 1280, height: 720 });
const RECIPE = createDefaultRecipe(SOURCE);

test('changes nothing in a recipe that fits', () => {
  const recipe = {
    ...RECIPE,
    cutRanges: [{ startMs: 20_000, endMs: 30_000 }],
    crop: { x: 640, y: 0, w: 640, h: 720 },
  };

  expect(getFitChanges(recipe, SOURCE)).toStrictEqual({});
});

test('moves a trim end to the end of a shorter source', () => {
  expect(getFitChanges({ ...RECIPE, trimStartMs: 5_000, trimEndMs: 50_000 }, SOURCE)).toEqual({
    trimEndMs: 30_000,
  });
});

test('keeps the whole source when the trim lies past its end', () => {
  expect(getFitChanges({ ...RECIPE, trimStartMs: 40_000, trimEndMs: 50_000 }, SOURCE)).toEqual({
    trimStartMs: 0,
    trimEndMs: 30_000,
  });
});

test('limits the cuts to the source', () => {
  const cutRanges = [
    { startMs: 25_000, endMs: 35_000 },
    { startMs: 40_000, endMs: 45_000 },
  ];

  expect(getFitChanges({ ...RECIPE, cutRanges }, SOURCE)).toEqual({
    cutRanges: [{ startMs: 25_000, endMs: 30_000 }],
  });
});

test('removes a crop that reaches outside the picture, with its aspect', () => {
  const crop = { x: 420, y: 0, w: 1080, h: 1080 };

  expect(getFitChanges({ ...RECIPE, crop, aspect: '1:1' }, SOURCE)).toStrictEqual({
    crop: undefined,
    aspect: undefined,
  });
});

test('replaces a missing audio track with the default one', () => {
  expect(getFitChanges({ ...RECIPE, audioTrackIndex: 1 }, SOURCE)).toEqual({ audioTrackIndex: 0 });
});
