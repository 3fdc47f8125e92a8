import type { AffineTransform } from '@/lib/export/types';
import type { Rotation, Size } from '@/lib/media/types';

import type { CropRect, Recipe, Resolution } from './recipe';

export type Geometry = Pick<Recipe, 'crop' | 'rotation' | 'flipH' | 'flipV'>;

export interface OutputGeometry extends Size {
  /** From displayed source pixels to output pixels. */
  transform: AffineTransform;
}

/** The upper limit for the output's short side. */
export const RESOLUTION_SHORT_SIDES: Record<Resolution, number> = {
  original: Infinity,
  '1080p': 1080,
  '720p': 720,
  '480p': 480,
};

/** Clockwise rotations of the unit square onto itself. */
const UNIT_ROTATIONS: Record<Rotation, AffineTransform> = {
  0: { a: 1, b: 0, c: 0, d: 1, tx: 0, ty: 0 },
  90: { a: 0, b: 1, c: -1, d: 0, tx: 1, ty: 0 },
  180: { a: -1, b: 0, c: 0, d: -1, tx: 1, ty: 1 },
  270: { a: 0, b: -1, c: 1, d: 0, tx: 0, ty: 1 },
};

export function getShortSide({ width, height }: Size): number {
  return Math.min(width, height);
}

export function getCropRect({ crop }: Pick<Recipe, 'crop'>, sourceSize: Size): CropRect {
  return crop ?? { x: 0, y: 0, w: sourceSize.width, h: sourceSize.height };
}

/** The size after the crop and the rotation, before scaling. */
export function getEditedSize(geometry: Pick<Recipe, 'crop' | 'rotation'>, sourceSize: Size): Size {
  const { w, h } = getCropRect(geometry, sourceSize);
  return geometry.rotation % 180 === 0 ? { width: w, height: h } : { width: h, height: w };
}

/** Scales down to `maxShortSide`, never up. H.264 with 4:2:0 chroma needs even dimensions. */
export function getScaledSize(size: Size, maxShortSide: number): Size {
  const scale = getShortSide(size) > maxShortSide ? maxShortSide / getShortSide(size) : 1;
  const scaleSide = (side: number): number =>
    2 * Math.max(Math.min(Math.round((side * scale) / 2), Math.floor(side / 2)), 1);
  return { width: scaleSide(size.width), height: scaleSide(size.height) };
}

/** Crops, rotates, flips, and then scales the result to fill `outputSize`. */
export function getTransform(geometry: Geometry, sourceSize: Size, outputSize: Size): AffineTransform {
  const { x, y, w, h } = getCropRect(geometry, sourceSize);
  const { flipH, flipV } = geometry;
  const steps: AffineTransform[] = [
    { a: 1 / w, b: 0, c: 0, d: 1 / h, tx: -x / w, ty: -y / h },
    UNIT_ROTATIONS[geometry.rotation],
    { a: flipH ? -1 : 1, b: 0, c: 0, d: flipV ? -1 : 1, tx: flipH ? 1 : 0, ty: flipV ? 1 : 0 },
    { a: outputSize.width, b: 0, c: 0, d: outputSize.height, tx: 0, ty: 0 },
  ];
  return steps.reduce(concatenateTransforms);
}

export function getOutputGeometry(
  recipe: Geometry & Pick<Recipe, 'resolution'>,
  sourceSize: Size,
): OutputGeometry {
  const size = getScaledSize(getEditedSize(recipe, sourceSize), RESOLUTION_SHORT_SIDES[recipe.resolution]);
  return { ...size, transform: getTransform(recipe, sourceSize, size) };
}

function concatenateTransforms(first: AffineTransform, second: AffineTransform): AffineTransform {
  return {
    a: removeRoundingError(second.a * first.a + second.c * first.b),
    b: removeRoundingError(second.b * first.a + second.d * first.b),
    c: removeRoundingError(second.a * first.c + second.c * first.d),
    d: removeRoundingError(second.b * first.c + second.d * first.d),
    tx: removeRoundingError(second.a * first.tx + second.c * first.ty + second.tx),
    ty: removeRoundingError(second.b * first.tx + second.d * first.ty + second.ty),
  };
}

/** Turns 0.9999999999999999 into 1 and −0 into 0, so that an executor can recognize an identity. */
function removeRoundingError(value: number): number {
  const integer = Math.round(value);
  return Math.abs(value - integer) < 1e-9 ? integer + 0 : value;
}
