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
