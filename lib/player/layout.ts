import type { Size } from '@/lib/media/types';
import type { ScaleMode } from '@/lib/settings/preferences';
import { clamp } from '@/utils/math';

import type { Point } from './gestures';

/** In portrait a short picture sits this far above the centre, since most controls are below it. */
const MAX_LIFT = 88;
const MIN_SPACE_ABOVE_LIFTED_PICTURE = 104;

export interface Rect extends Size {
  left: number;
  top: number;
}

export interface PictureOptions {
  scaleMode: ScaleMode;
  /** Displayed size in video pixels, with the rotation and the pixel aspect ratio applied. */
  videoSize: Size;
  /** Physical pixels per layout unit. */
  pixelRatio: number;
}

export function getPictureSize({ scaleMode, videoSize, pixelRatio }: PictureOptions, viewport: Size): Size {
  'worklet';
  if (scaleMode === 'stretch' || videoSize.width === 0 || videoSize.height === 0) {
    return { width: viewport.width, height: viewport.height };
  }
  const widthScale = viewport.width / videoSize.width;
  const heightScale = viewport.height / videoSize.height;
  const scale = {
    fit: Math.min(widthScale, heightScale),
    fill: Math.max(widthScale, heightScale),
    original: 1 / pixelRatio,
  }[scaleMode];
  return { width: videoSize.width * scale, height: videoSize.height * scale };
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  'worklet';
  return { width: width * scale, height: height * scale };
}

/** Limits a pan offset so that no edge of a picture that is larger than the viewport moves into view. */
export function clampPan(pan: Point, picture: Size, viewport: Size): Point {
  'worklet';
  const maxX = Math.max(picture.width - viewport.width, 0) / 2;
  const maxY = Math.max(picture.height - viewport.height, 0) / 2;
  return { x: clamp(pan.x, -maxX, maxX), y: clamp(pan.y, -maxY, maxY) };
}

/** The picture's rectangle in a viewport whose origin is the window's. */
export function getPictureRect(options: PictureOptions, viewport: Size, zoom: number, pan: Point): Rect {
  'worklet';
  const size = scaleSize(getPictureSize(options, viewport), zoom);
  const offset = clampPan(pan, size, viewport);
  const centeredTop = (viewport.height - size.height) / 2;
  const lift = clamp(centeredTop - MIN_SPACE_ABOVE_LIFTED_PICTURE, 0, MAX_LIFT);
  return {
    left: (viewport.width - size.width) / 2 + offset.x,
    top: centeredTop - lift + offset.y,
    width: size.width,
    height: size.height,
  };
}

/** The part of the picture that is in view at a zoom of 1, which is where subtitles go. */
export function getVisiblePictureRect(options: PictureOptions, viewport: Size): Rect {
  'worklet';
  const { left, top, width, height } = getPictureRect(options, viewport, 1, { x: 0, y: 0 });
  return {
    left: Math.max(left, 0),
    top: Math.max(top, 0),
    width: Math.min(width, viewport.width),
    height: Math.min(height, viewport.height),
  };
}

/** The whole picture, centred in the mini player's frame. */
export function getMiniPictureRect(videoSize: Size, frame: Rect): Rect {
  const { width, height } = getPictureSize({ scaleMode: 'fit', videoSize, pixelRatio: 1 }, frame);
  return {
    left: frame.left + (frame.width - width) / 2,
    top: frame.top + (frame.height - height) / 2,
    width,
    height,
  };
}

export function interpolateRect(from: Rect, to: Rect, ratio: number): Rect {
  'worklet';
  return {
    left: from.left + (to.left - from.left) * ratio,
    top: from.top + (to.top - from.top) * ratio,
    width: from.width + (to.width - from.width) * ratio,
    height: from.height + (to.height - from.height) * ratio,
  };
}

/** `fill` crops by design, so there a drag still scrubs. */
export function isPannable(options: PictureOptions, viewport: Size, zoom: number): boolean {
  'worklet';
  if (zoom === 1 && options.scaleMode !== 'original') return false;
  const { width, height } = scaleSize(getPictureSize(options, viewport), zoom);
  return width > viewport.width || height > viewport.height;
}
