import type { Rotation, Size } from '@/lib/media/types';

import type { Aspect, CropRect, Recipe } from './recipe';

export type Orientation = Pick<Recipe, 'rotation' | 'flipH' | 'flipV'>;

const CLOCKWISE_ROTATIONS: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 };
const COUNTERCLOCKWISE_ROTATIONS: Record<Rotation, Rotation> = { 0: 270, 90: 0, 180: 90, 270: 180 };

/** 5:4 and 3:4 are not presets, so a crop that is rotated into them keeps its shape and becomes free. */
const ROTATED_ASPECTS: Record<Aspect, Aspect | undefined> = {
  free: undefined,
  original: 'original',
  '1:1': '1:1',
  '9:16': '16:9',
  '16:9': '9:16',
  '4:5': undefined,
  '4:3': undefined,
};

/** Rotates the picture as it is shown. The recipe flips after it rotates, so a quarter turn swaps the flips. */
export function rotatePicture(
  { rotation, flipH, flipV, aspect }: Recipe,
  direction: 1 | -1,
): Partial<Recipe> {
  return {
    rotation: (direction === 1 ? CLOCKWISE_ROTATIONS : COUNTERCLOCKWISE_ROTATIONS)[rotation],
    flipH: flipV,
    flipV: flipH,
    aspect: aspect && ROTATED_ASPECTS[aspect],
  };
}

export function getOrientedSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

function rotateRect({ x, y, w, h }: CropRect, { width, height }: Size, rotation: number): CropRect {
  if (rotation === 90) return { x: height - y - h, y: x, w: h, h: w };
  if (rotation === 180) return { x: width - x - w, y: height - y - h, w, h };
  if (rotation === 270) return { x: y, y: width - x - w, w: h, h: w };
  return { x, y, w, h };
}

function flipRect(
  { x, y, w, h }: CropRect,
  { width, height }: Size,
  { flipH, flipV }: Orientation,
): CropRect {
  return { x: flipH ? width - x - w : x, y: flipV ? height - y - h : y, w, h };
}

/** From source pixels to the rotated and flipped picture that the crop frame is drawn on. */
export function mapRectToOriented(rect: CropRect, sourceSize: Size, orientation: Orientation): CropRect {
  const orientedSize = getOrientedSize(sourceSize, orientation.rotation);
  return flipRect(rotateRect(rect, sourceSize, orientation.rotation), orientedSize, orientation);
}

export function mapRectToSource(rect: CropRect, sourceSize: Size, orientation: Orientation): CropRect {
  const orientedSize = getOrientedSize(sourceSize, orientation.rotation);
  return rotateRect(flipRect(rect, orientedSize, orientation), orientedSize, 360 - orientation.rotation);
}
