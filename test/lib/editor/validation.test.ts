import { createDefaultRecipe, type Recipe } from '@/lib/editor/recipe';
import { findRecipeProblem } from '@/lib/editor/validation';
import { createMediaInfo } from '@/test/fakes/data';

const mediaInfo = createMediaInfo({ durationMs: 900_000 });
const findProblem = (changes: Partial<Recipe>) =>
  findRecipeProblem({ ...createDefaultRecipe(mediaInfo), ...changes }, mediaInfo);
const createCuts = (...cuts: number[][]) => ({
  cutRanges: cuts.map(([startMs, endMs]) => ({ startMs, endMs })),
});

test.each<[string, Partial<Recipe>]>([
  ['the default recipe', {}],
  ['a trim of 500 ms', { trimStartMs: 1_000, trimEndMs: 1_500 }],
  ['adjacent cuts', createCuts([0, 1_000], [1_000, 2_000])],
  ['a cut that leaves 500 ms', createCuts([500, 900_000])],
  ['a crop of 64 px in the corner', { crop: { x: 1_856, y: 1_016, w: 64, h: 64 } }],
  ['reversing 10 kept minutes at any speed', { reverse: true, speed: 0.25, ...createCuts([0, 300_000]) }],
])('accepts %s', (_, changes) => {
  expect(findProblem(changes)).toBeNull();
});

test.each<[string, Partial<Recipe>, string]>([
  ['a trim of 499 ms', { trimStartMs: 1_000, trimEndMs: 1_499 }, 'trim_too_short'],
  ['a start after the end', { trimStartMs: 5_000, trimEndMs: 1_000 }, 'trim_too_short'],
  ['an end after the duration', { trimEndMs: 900_001 }, 'trim_out_of_range'],
  ['an empty cut', createCuts([1_000, 1_000]), 'cut_out_of_range'],
  ['a cut past the duration', createCuts([1_000, 900_001]), 'cut_out_of_range'],
  ['overlapping cuts in any order', createCuts([2_000, 3_000], [1_000, 2_001]), 'cuts_overlap'],
  ['a cut that leaves 499 ms', createCuts([499, 900_000]), 'cuts_too_long'],
  ['a crop of 63 px', { crop: { x: 0, y: 0, w: 64, h: 63 } }, 'crop_too_small'],
  ['a crop past the edge', { crop: { x: 1_857, y: 0, w: 64, h: 64 } }, 'crop_out_of_range'],
  ['reversing over 10 minutes', { reverse: true, trimEndMs: 600_001 }, 'reverse_too_long'],
  ['a missing audio track', { audioTrackIndex: 1 }, 'audio_track_missing'],
  ['a target of 10 MB for 15 minutes', { targetSizeBytes: 10_000_000 }, 'target_size_too_small'],
])('refuses %s', (_, changes, code) => {
  expect(findProblem(changes)?.code).toBe(code);
});

test('refuses a file with no picture', () => {
  const audioInfo = createMediaInfo({ videoCodec: null, width: 0, height: 0 });

  expect(findRecipeProblem(createDefaultRecipe(audioInfo), audioInfo)?.code).toBe('no_video_track');
});

test('names the smallest size that fits', () => {
  expect(findProblem({ targetSizeBytes: 10_000_000 })?.text).toBe(
    'This video needs more than 15.6 MB. Choose a larger size or trim it.',
  );
});
