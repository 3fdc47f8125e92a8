import type { Size } from '@/lib/media/types';
import { clamp } from '@/utils/math';

import { getCropRect } from './geometry';
import { getOrientedSize, mapRectToOriented, mapRectToSource } from './orientation';
import type { Aspect, CropRect, Recipe } from './recipe';
import { MIN_CROP_SIDE_PX } from './validation';

/** −1 is the left or top side, 1 the right or bottom side. Two zeros are the inside, which moves the frame. */
export interface CropHandle {
  sideX: -1 | 0 | 1;
  sideY: -1 | 0 | 1;
}

/** The crop as the user sees it: in pixels of the rotated and flipped picture, whose size is `bounds`. */
export interface CropFrame {
  rect: CropRect;
  bounds: Size;
  /** Width divided by height, or null when the shape is free. */
  ratio: number | null;
}

const PRESET_RATIOS = { '1:1': 1, '4:5': 4 / 5, '9:16': 9 / 16, '16:9': 16 / 9, '4:3': 4 / 3 };

export function getAspectRatio(aspect: Aspect | undefined, bounds: Size): number | null {
  if (aspect === undefined || aspect === 'free') return null;
  return aspect === 'original' ? bounds.width / bounds.height : PRESET_RATIOS[aspect];
}

export function getCropFrame(recipe: Recipe, sourceSize: Size): CropFrame {
  const bounds = getOrientedSize(sourceSize, recipe.rotation);
  return {
    rect: mapRectToOriented(getCropRect(recipe, sourceSize), sourceSize, recipe),
    bounds,
    ratio: getAspectRatio(recipe.aspect, bounds),
  };
}

/** The recipe's `crop` for a `rect` of `getCropFrame`. The whole picture is no crop. */
export function createCrop(rect: CropRect, recipe: Recipe, sourceSize: Size): CropRect | undefined {
  const crop = mapRectToSource(rect, sourceSize, recipe);
  return crop.w === sourceSize.width && crop.h === sourceSize.height ? undefined : crop;
}

/** Even, so that the export does not have to scale the crop by a pixel. */
function fitLength(length: number, maxLength: number): number {
  return clamp(2 * Math.round(length / 2), MIN_CROP_SIDE_PX, maxLength);
}

function fitSize({ width, height }: Size, maxSize: Size, ratio: number | null): Size {
  if (ratio === null)
    return { width: fitLength(width, maxSize.width), height: fitLength(height, maxSize.height) };
  const minWidth = MIN_CROP_SIDE_PX * Math.max(ratio, 1);
  const fittedWidth = clamp(width, minWidth, Math.min(maxSize.width, maxSize.height * ratio));
  return {
    width: fitLength(fittedWidth, maxSize.width),
    height: fitLength(fittedWidth / ratio, maxSize.height),
  };
}

/** The room along one axis when `side` moves and the opposite side stays. */
function getMaxLength(start: number, length: number, side: number, boundsLength: number): number {
  if (side === 0) return boundsLength;
  return side === 1 ? boundsLength - start : start + length;
}

function resizeRect({ rect, bounds, ratio }: CropFrame, size: Size, { sideX, sideY }: CropHandle): CropRect {
  const maxSize = {
    width: getMaxLength(rect.x, rect.w, sideX, bounds.width),
    height: getMaxLength(rect.y, rect.h, sideY, bounds.height),
  };
  const { width, height } = fitSize(size, maxSize, ratio);
  const resizedRect = { ...rect, w: width, h: height };
  return moveRect(
    resizedRect,
    bounds,
    ((rect.w - width) * (1 - sideX)) / 2,
    ((rect.h - height) * (1 - sideY)) / 2,
  );
}

function moveRect(rect: CropRect, bounds: Size, deltaX: number, deltaY: number): CropRect {
  return {
    ...rect,
    x: clamp(Math.round(rect.x + deltaX), 0, bounds.width - rect.w),
    y: clamp(Math.round(rect.y + deltaY), 0, bounds.height - rect.h),
  };
}

/** The frame after `handle` has moved by (`deltaX`, `deltaY`) picture pixels. */
export function dragCropHandle(
  frame: CropFrame,
  handle: CropHandle,
  deltaX: number,
  deltaY: number,
): CropRect {
  const { rect, bounds, ratio } = frame;
  const { sideX, sideY } = handle;
  if (sideX === 0 && sideY === 0) return moveRect(rect, bounds, deltaX, deltaY);
  const width = rect.w + sideX * deltaX;
  const height = rect.h + sideY * deltaY;
  if (ratio === null || sideY === 0) return resizeRect(frame, { width, height }, handle);
  return resizeRect(
    frame,
    { width: sideX === 0 ? height * ratio : (width + height * ratio) / 2, height },
    handle,
  );
}

/** Resizes the frame about its centre. With a ratio, the other dimension follows. */
export function setCropLength(frame: CropFrame, dimension: keyof Size, length: number): CropRect {
  const size = { width: frame.rect.w, height: frame.rect.h, [dimension]: length };
  if (frame.ratio !== null && dimension === 'height') size.width = length * frame.ratio;
  return resizeRect(frame, size, { sideX: 0, sideY: 0 });
}

/** Reshapes the crop about its centre. A frame that spans the picture still does; a smaller one keeps its area. */
export function selectAspect(recipe: Recipe, aspect: Aspect, sourceSize: Size): Partial<Recipe> {
  const frame = getCropFrame({ ...recipe, aspect }, sourceSize);
  const { rect, bounds, ratio } = frame;
  if (ratio === null) return { aspect: undefined };
  if (aspect === recipe.aspect) return {};
  const spansPicture = rect.w === bounds.width || rect.h === bounds.height;
  const width = spansPicture ? bounds.width : Math.sqrt(rect.w * rect.h * ratio);
  return { aspect, crop: createCrop(setCropLength(frame, 'width', width), recipe, sourceSize) };
}

function findSide(position: number, start: number, length: number, reach: number): -1 | 0 | 1 | null {
  if (position < start - reach || position > start + length + reach) return null;
  // The middle third of a small frame stays free for moving it.
  const innerReach = Math.min(reach, length / 3);
  if (position <= start + innerReach) return -1;
  return position >= start + length - innerReach ? 1 : 0;
}

/** The handle within `reach` of (`x`, `y`), or null for a point away from the frame. */
export function findCropHandle(rect: CropRect, x: number, y: number, reach: number): CropHandle | null {
  const sideX = findSide(x, rect.x, rect.w, reach);
  const sideY = findSide(y, rect.y, rect.h, reach);
  return sideX === null || sideY === null ? null : { sideX, sideY };
}
