const INTEGER_RATES = [10, 12, 15, 20, 24, 25, 30, 48, 50, 60, 90, 100, 120, 240];
const NTSC_RATES = [15, 24, 30, 48, 60, 120].map((rate) => (rate * 1000) / 1001);
const SNAP_TOLERANCE = 0.002;
/** Most containers round timestamps to whole milliseconds. */
const TIMESTAMP_ERROR_MS = 1;
/** Frames are stored out of order, so an excerpt of a constant-rate video has gaps at both ends. */
const MIN_REGULAR_INTERVAL_RATIO = 0.8;

/** Removes the error that rounded timestamps add to a standard rate. */
export function snapFrameRate(frameRate: number): number {
  const getError = (rate: number): number => Math.abs(rate - frameRate) / rate;
  const [nearestRate] = [...INTEGER_RATES, ...NTSC_RATES].sort(
    (first, second) => getError(first) - getError(second),
  );
  return getError(nearestRate) <= SNAP_TOLERANCE ? nearestRate : Number(frameRate.toFixed(3));
}

function findLongestRun(sortedMs: number[], isRegular: (intervalMs: number) => boolean): number[] {
  let longestRun: number[] = [];
  let run: number[] = [];
  for (const timeMs of sortedMs) {
    if (!isRegular(timeMs - run[run.length - 1])) run = [];
    if (run.push(timeMs) > longestRun.length) longestRun = run;
  }
  return longestRun;
}

/** A least-squares fit, which tells 29.97 from 30 in one second of rounded timestamps. */
function fitIntervalMs(timesMs: number[]): number {
  const count = timesMs.length;
  const covariance = timesMs.reduce((sum, timeMs, index) => sum + (index - (count - 1) / 2) * timeMs, 0);
  return (12 * covariance) / (count ** 3 - count);
}

/**
 * The frame rate that the timestamps of consecutive stored frames show. `declaredRate` is more precise, and is
 * the result when it agrees with them; muxers also write their clock rate there, such as 1000.
 */
export function measureFrameRate(timestampsMs: readonly number[], declaredRate = 0): number {
  const sortedMs = [...new Set(timestampsMs)].sort((first, second) => first - second);
  if (sortedMs.length < 2) return snapFrameRate(declaredRate);

  const intervalsMs = sortedMs.slice(1).map((timeMs, index) => timeMs - sortedMs[index]);
  const medianMs = [...intervalsMs].sort((first, second) => first - second)[(intervalsMs.length - 1) >> 1];
  const isRegular = (intervalMs: number): boolean => Math.abs(intervalMs - medianMs) <= TIMESTAMP_ERROR_MS;
  if (isRegular(1000 / declaredRate)) return snapFrameRate(declaredRate);

  const isConstant = intervalsMs.filter(isRegular).length >= intervalsMs.length * MIN_REGULAR_INTERVAL_RATIO;
  return snapFrameRate(1000 / fitIntervalMs(isConstant ? findLongestRun(sortedMs, isRegular) : sortedMs));
}
