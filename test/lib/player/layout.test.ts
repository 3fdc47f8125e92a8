import {
  getMiniPictureRect,
  getPictureRect,
  getPictureSize,
  getVisiblePictureRect,
  isPannable,
} from '@/lib/player/layout';
import type { ScaleMode } from '@/lib/settings/preferences';

const PORTRAIT = { width: 400, height: 900 };
const LANDSCAPE = { width: 900, height: 400 };
const WIDE_VIDEO = { width: 1600, height: 800 };
const ROTATED_VIDEO = { width: 800, height: 1600 };
const NO_PAN = { x: 0, y: 0 };

const createOptions = (scaleMode: ScaleMode, videoSize = WIDE_VIDEO) => ({
  scaleMode,
  videoSize,
  pixelRatio: 2,
});

test.each([
  ['fit', WIDE_VIDEO, PORTRAIT, { width: 400, height: 200 }],
  ['fit', WIDE_VIDEO, LANDSCAPE, { width: 800, height: 400 }],
  ['fit', ROTATED_VIDEO, LANDSCAPE, { width: 200, height: 400 }],
  ['fill', WIDE_VIDEO, PORTRAIT, { width: 1800, height: 900 }],
  ['fill', WIDE_VIDEO, LANDSCAPE, { width: 900, height: 450 }],
  ['fill', ROTATED_VIDEO, PORTRAIT, { width: 450, height: 900 }],
  ['stretch', ROTATED_VIDEO, LANDSCAPE, { width: 900, height: 400 }],
  ['original', WIDE_VIDEO, PORTRAIT, { width: 800, height: 400 }],
  ['original', ROTATED_VIDEO, LANDSCAPE, { width: 400, height: 800 }],
] as const)('scaleMode=%s sizes %o in %o as %o', (scaleMode, videoSize, viewport, expectedSize) => {
  expect(getPictureSize(createOptions(scaleMode, videoSize), viewport)).toEqual(expectedSize);
});

test('gives a file with no picture the whole viewport', () => {
  expect(getPictureSize(createOptions('fit', { width: 0, height: 0 }), PORTRAIT)).toEqual(PORTRAIT);
});

test.each([
  ['original', PORTRAIT, 1, true],
  ['original', LANDSCAPE, 1, false],
  ['fill', PORTRAIT, 1, false],
  ['fit', PORTRAIT, 2, true],
] as const)('scaleMode=%s in %o at zoom=%d has isPannable=%s', (scaleMode, viewport, zoom, expected) => {
  expect(isPannable(createOptions(scaleMode), viewport, zoom)).toBe(expected);
});

test('stops a pan at the edge of the picture', () => {
  const rect = getPictureRect(createOptions('fit'), LANDSCAPE, 2, { x: 9_000, y: -9_000 });

  expect(rect).toEqual({ left: 0, top: -400, width: 1600, height: 800 });
});

test('lifts a short picture above the centre in portrait', () => {
  expect(getPictureRect(createOptions('fit'), PORTRAIT, 1, NO_PAN).top).toBe(262);
});

test('limits the subtitle area to the part of the picture in view', () => {
  expect(getVisiblePictureRect(createOptions('fill'), PORTRAIT)).toEqual({ left: 0, top: 0, ...PORTRAIT });
});

test("centres a rotated video in the mini player's frame", () => {
  const rect = getMiniPictureRect(ROTATED_VIDEO, { left: 16, top: 700, width: 80, height: 40 });

  expect(rect).toEqual({ left: 46, top: 700, width: 20, height: 40 });
});
