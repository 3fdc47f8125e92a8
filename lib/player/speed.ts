import * as v from 'valibot';

export const MIN_SPEED = 0.25;
export const MAX_SPEED = 4;
export const SPEED_STEP = 0.25;

export const speedSchema = v.pipe(
  v.number(),
  v.minValue(MIN_SPEED),
  v.maxValue(MAX_SPEED),
  v.multipleOf(SPEED_STEP),
);

export const BOOST_SPEED = 2;

/** The wall-clock time until the end of the video. */
export function getRemainingMs(positionMs: number, durationMs: number, speed: number): number {
  return Math.max(durationMs - positionMs, 0) / speed;
}
