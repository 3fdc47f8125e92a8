import type { Size } from '@/lib/media/types';
import type { Preferences } from '@/lib/settings/preferences';
import { clamp, roundToStep } from '@/utils/math';

export const SKIP_MS = 10_000;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 4;

/** Android's back gesture starts within this distance of the sides, and the system bars within twice that. */
const SYSTEM_EDGE_SIZE = 24;
const SIDE_ZONE_RATIO = 0.3;
/** A drag over this share of the shorter side of the window covers the whole range of a level. */
const LEVEL_TRAVEL_RATIO = 0.75;
const ZOOM_DISPLAY_STEP = 0.1;
const MAX_SCRUB_SPAN_MS = 120_000;
const MINIMIZE_DISTANCE = 96;
const MINIMIZE_VELOCITY = 900;

export type LevelKind = 'brightness' | 'volume';
export type DragKind = LevelKind | 'scrub' | 'pan' | 'minimize';
export type Zone = 'left' | 'center' | 'right';

export interface Point {
  x: number;
  y: number;
}

interface Drag {
  origin: Point;
  position: Point;
  windowSize: Size;
  isPannable: boolean;
  enabledGestures: Preferences['gestures'];
}

export function getZone(x: number, windowWidth: number): Zone {
  'worklet';
  if (x < windowWidth * SIDE_ZONE_RATIO) return 'left';
  return x > windowWidth * (1 - SIDE_ZONE_RATIO) ? 'right' : 'center';
}

function isOnSystemEdge({ x, y }: Point, { width, height }: Size): boolean {
  'worklet';
  return Math.min(x, width - x) < SYSTEM_EDGE_SIZE || Math.min(y, height - y) < 2 * SYSTEM_EDGE_SIZE;
}

/** Decides once, when a one-finger drag starts, what it controls until the finger lifts. */
export function classifyDrag({
  origin,
  position,
  windowSize,
  isPannable,
  enabledGestures,
}: Drag): DragKind | null {
  'worklet';
  if (isOnSystemEdge(origin, windowSize)) return null;
  const deltaY = position.y - origin.y;
  const isVertical = Math.abs(deltaY) > Math.abs(position.x - origin.x);
  const zone = getZone(origin.x, windowSize.width);

  if (isVertical && zone === 'left' && enabledGestures.brightness) return 'brightness';
  if (isVertical && zone === 'right' && enabledGestures.volume) return 'volume';
  if (isPannable) return 'pan';
  if (isVertical) return zone === 'center' && deltaY > 0 ? 'minimize' : null;
  return enabledGestures.seek ? 'scrub' : null;
}

export function getLevelOffset(deltaY: number, { width, height }: Size): number {
  'worklet';
  return -deltaY / (Math.min(width, height) * LEVEL_TRAVEL_RATIO);
}

/** A drag across the whole window covers two minutes, or all of a shorter video. */
export function getScrubOffsetMs(widthRatio: number, durationMs: number): number {
  return Math.round(widthRatio * Math.min(durationMs, MAX_SCRUB_SPAN_MS));
}

export function clampZoom(zoom: number): number {
  'worklet';
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

export function roundZoom(zoom: number): number {
  'worklet';
  return roundToStep(zoom, ZOOM_DISPLAY_STEP);
}

export function shouldMinimize(deltaY: number, velocityY: number): boolean {
  'worklet';
  return deltaY > MINIMIZE_DISTANCE || velocityY > MINIMIZE_VELOCITY;
}
