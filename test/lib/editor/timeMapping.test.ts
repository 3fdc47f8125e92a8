import {
  getKeptDurationMs,
  getKeptSegments,
  getOutputDurationMs,
  mapOutputToSourceMs,
  mapSourceToOutputMs,
  type Timing,
} from '@/lib/editor/timeMapping';

/** Keeps 1–3 s and 5–9 s. */
const TIMING: Timing = {
  trimStartMs: 1_000,
  trimEndMs: 9_000,
  cutRanges: [{ startMs: 3_000, endMs: 5_000 }],
  speed: 1,
  reverse: false,
};

describe('getKeptSegments', () => {
  test.each([
    ['is the trim when there are no cuts', [], [[1_000, 9_000]]],
    [
      'sorts the cuts',
      [
        [6_000, 7_000],
        [2_000, 3_000],
      ],
      [
        [1_000, 2_000],
        [3_000, 6_000],
        [7_000, 9_000],
      ],
    ],
    [
      'leaves nothing between adjacent cuts',
      [
        [2_000, 3_000],
        [3_000, 4_000],
      ],
      [
        [1_000, 2_000],
        [4_000, 9_000],
      ],
    ],
    [
      'ignores cuts outside the trim',
      [
        [0, 500],
        [9_500, 9_900],
      ],
      [[1_000, 9_000]],
    ],
    [
      "shortens the ends for cuts across the trim's ends",
      [
        [0, 2_000],
        [8_000, 9_900],
      ],
      [[2_000, 8_000]],
    ],
    [
      'ignores a cut inside another',
      [
        [2_000, 6_000],
        [3_000, 4_000],
      ],
      [
        [1_000, 2_000],
        [6_000, 9_000],
      ],
    ],
    ['is empty when a cut covers the trim', [[0, 9_000]], []],
  ])('%s', (_, cuts, expectedSegments) => {
    const cutRanges = cuts.map(([startMs, endMs]) => ({ startMs, endMs }));

    expect(getKeptSegments({ ...TIMING, cutRanges }).map(({ startMs, endMs }) => [startMs, endMs])).toEqual(
      expectedSegments,
    );
  });
});

test('the kept duration excludes the cuts and ignores the speed', () => {
  expect(getKeptDurationMs({ ...TIMING, speed: 2 })).toBe(6_000);
});

test('the output duration is the kept duration divided by the speed', () => {
  expect(getOutputDurationMs({ ...TIMING, speed: 0.25 })).toBe(24_000);
});

describe.each([
  { changes: {}, sourceMs: 2_000, outputMs: 1_000 },
  { changes: {}, sourceMs: 6_000, outputMs: 3_000 },
  { changes: { speed: 2 }, sourceMs: 6_000, outputMs: 1_500 },
  { changes: { reverse: true }, sourceMs: 8_000, outputMs: 1_000 },
  { changes: { reverse: true, speed: 0.5 }, sourceMs: 2_000, outputMs: 10_000 },
])('with $changes', ({ changes, sourceMs, outputMs }) => {
  test(`sourceMs=${sourceMs} maps to outputMs=${outputMs}`, () => {
    expect(mapSourceToOutputMs({ ...TIMING, ...changes }, sourceMs)).toBe(outputMs);
  });

  test(`outputMs=${outputMs} maps to sourceMs=${sourceMs}`, () => {
    expect(mapOutputToSourceMs({ ...TIMING, ...changes }, outputMs)).toBe(sourceMs);
  });
});

test('a source time inside a cut maps to the join', () => {
  expect(mapSourceToOutputMs(TIMING, 4_000)).toBe(2_000);
});

test('the join maps to the end of the cut', () => {
  expect(mapOutputToSourceMs(TIMING, 2_000)).toBe(5_000);
});

test("output times outside the output map to the trim's ends", () => {
  expect([mapOutputToSourceMs(TIMING, -1), mapOutputToSourceMs(TIMING, 7_000)]).toEqual([1_000, 9_000]);
});
