import { getMedian } from '@/utils/math';

const SAMPLE_COUNT = 5;
/** Readings closer together than this share their jitter, and would dominate the median. */
const MIN_SAMPLE_INTERVAL_MS = 40;
/** A larger step is no jitter but a jump, such as a lock-screen seek or a change of output route. */
const DISCONTINUITY_MS = 120;
/** Players round a seek's target, which is no sign of progress. */
const MIN_PROGRESS_MS = 1;
const STALL_TIMEOUT_MS = 80;

export interface ClockReading {
  graphTimeMs: number;
  latencyMs: number;
  /** The picture's position in program time. */
  programTimeMs: number;
  speed: number;
}

/** Relates the player's clock to the audio clock, from noisy readings of both. */
export interface ClockEstimator {
  /**
   * Returns the origin: the graph time at which program time 0 has to be rendered for the sound to meet the
   * picture. It is constant while the clocks agree, and null while the picture stands still.
   */
  update(reading: ClockReading): number | null;
  /** Discards the estimate until the picture has moved away from `programTimeMs`. */
  reset(programTimeMs: number): void;
}

export function createClockEstimator(): ClockEstimator {
  let originsMs: number[] = [];
  let lastSample = { graphTimeMs: 0, speed: 1 };
  let lastProgress = { graphTimeMs: 0, programTimeMs: 0 };

  function getMedianMs(): number | null {
    return originsMs.length > 0 ? getMedian(originsMs) : null;
  }

  return {
    update({ graphTimeMs, latencyMs, programTimeMs, speed }) {
      const hasProgressed = Math.abs(programTimeMs - lastProgress.programTimeMs) >= MIN_PROGRESS_MS;
      if (hasProgressed) lastProgress = { graphTimeMs, programTimeMs };
      else if (graphTimeMs - lastProgress.graphTimeMs > STALL_TIMEOUT_MS) originsMs = [];

      const hasSpeedChanged = speed !== lastSample.speed && originsMs.length > 0;
      if (!hasProgressed && !hasSpeedChanged) return getMedianMs();

      const originMs = graphTimeMs - latencyMs - programTimeMs / speed;
      if (hasSpeedChanged || Math.abs(originMs - (getMedianMs() ?? originMs)) > DISCONTINUITY_MS)
        originsMs = [];
      if (originsMs.length === 0 || graphTimeMs - lastSample.graphTimeMs >= MIN_SAMPLE_INTERVAL_MS) {
        originsMs = [...originsMs, originMs].slice(-SAMPLE_COUNT);
        lastSample = { graphTimeMs, speed };
      }
      return getMedianMs();
    },

    reset(programTimeMs) {
      originsMs = [];
      lastProgress = { ...lastProgress, programTimeMs };
    },
  };
}
