import fc from 'fast-check';

import {
  getAdjacentBoundaryMs,
  getFrameBoundaryMs,
  getFrameIndex,
  getFrameSeekMs,
  snapToFrame,
} from '@/lib/editor/frames';

const FILM_RATE = 24_000 / 1001;
const rateArbitrary = fc.constantFrom(
  [24_000, 1001],
  [24, 1],
  [25, 1],
  [30_000, 1001],
  [30, 1],
  [60_000, 1001],
  [240, 1],
);
const frameIndexArbitrary = fc.integer({ min: 1, max: 500_000 });

test('rounds a boundary down at 23.976 fps, so that its frame is kept', () => {
  expect([1, 2, 3, 24].map((frameIndex) => getFrameBoundaryMs(frameIndex, FILM_RATE))).toEqual([
    41, 83, 125, 1001,
  ]);
});

test('does not drift over two hours when the container rounds the rate to 23.976', () => {
  expect(getFrameBoundaryMs(172_800, 23.976)).toBe(7_207_200);
});

test('assumes 30 fps when the rate is unknown', () => {
  expect(getFrameBoundaryMs(3, 0)).toBe(100);
});

test('snaps to the nearest boundary', () => {
  expect([115, 118].map((timeMs) => snapToFrame(timeMs, 30))).toEqual([100, 133]);
});

test('steps from between two boundaries to the nearer one in that direction', () => {
  expect([getAdjacentBoundaryMs(110, -1, 30), getAdjacentBoundaryMs(110, 1, 30)]).toEqual([100, 133]);
});

test('puts every boundary after the previous frame and not after its own', () => {
  fc.assert(
    fc.property(rateArbitrary, frameIndexArbitrary, ([numerator, denominator], frameIndex) => {
      const boundaryMs = getFrameBoundaryMs(frameIndex, numerator / denominator);

      expect(boundaryMs * numerator).toBeLessThanOrEqual(frameIndex * denominator * 1000);
      expect(boundaryMs * numerator).toBeGreaterThan((frameIndex - 1) * denominator * 1000);
    }),
    { seed: 1 },
  );
});

test('steps exactly one frame from every boundary', () => {
  fc.assert(
    fc.property(
      rateArbitrary,
      frameIndexArbitrary,
      fc.constantFrom(1, -1),
      ([numerator, denominator], frameIndex, direction) => {
        const frameRate = numerator / denominator;
        const adjacentMs = getAdjacentBoundaryMs(
          getFrameBoundaryMs(frameIndex, frameRate),
          direction,
          frameRate,
        );

        expect(getFrameIndex(adjacentMs, frameRate)).toBe(frameIndex + direction);
      },
    ),
    { seed: 1 },
  );
});

test('seeks to a time at or after the frame, which truncates to its boundary', () => {
  expect(getFrameSeekMs(getFrameBoundaryMs(1, FILM_RATE))).toBe(41.99);
});
