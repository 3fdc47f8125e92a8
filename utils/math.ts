export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Rounds to a multiple of `step`, without the binary fraction error of `0.1 * 3`. */
export function roundToStep(value: number, step: number): number {
  'worklet';
  return Number((Math.round(value / step) * step).toFixed(6));
}

/** The upper median of a non-empty array. */
export function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)];
}
