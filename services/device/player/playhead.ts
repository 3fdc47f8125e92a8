import type { VideoPlayer as ExpoPlayer } from 'expo-video';

const SCRUB_TOLERANCE_SECONDS = 2;
/** Both players round positions to about a millisecond. */
const ROUNDING_ERROR_MS = 2;
const SEEK_TIMEOUT_MS = 2_000;

/** The player's position, which native code still reports from before a seek until that seek completes. */
export interface Playhead {
  seekTo(positionMs: number, isScrubbing: boolean): void;
  /** `rate` is the speed while playing and 0 while paused. */
  getPositionMs(rate: number): number;
  /** Replaces the position in a `timeUpdate` event that may have been queued before the last seek. */
  getEventPositionMs(eventSeconds: number, rate: number): number;
  /** Call when a new source has loaded. */
  reset(): void;
}

export function createPlayhead(expoPlayer: ExpoPlayer): Playhead {
  let targetMs: number | null = null;
  let seekTimeMs = -Infinity;

  function getPositionMs(rate: number): number {
    const reportedMs = Math.round(expoPlayer.currentTime * 1000);
    if (targetMs === null) return reportedMs;

    const elapsedMs = Date.now() - seekTimeMs;
    const advanceMs = reportedMs - targetMs;
    const hasArrived = advanceMs >= -ROUNDING_ERROR_MS && advanceMs <= elapsedMs * rate + ROUNDING_ERROR_MS;
    if (hasArrived ? advanceMs <= 0 : elapsedMs < SEEK_TIMEOUT_MS) return targetMs;
    targetMs = null;
    return reportedMs;
  }

  return {
    seekTo(positionMs, isScrubbing) {
      const toleranceSeconds = isScrubbing ? SCRUB_TOLERANCE_SECONDS : 0;
      expoPlayer.seekTolerance = { toleranceBefore: toleranceSeconds, toleranceAfter: toleranceSeconds };
      expoPlayer.currentTime = positionMs / 1000;
      targetMs = positionMs;
      seekTimeMs = Date.now();
    },
    getPositionMs,
    getEventPositionMs(eventSeconds, rate) {
      // Reading `currentTime` waits for Android's main thread, so the event's own value is preferred.
      if (Date.now() - seekTimeMs < SEEK_TIMEOUT_MS) return getPositionMs(rate);
      targetMs = null;
      return Math.round(eventSeconds * 1000);
    },
    reset() {
      targetMs = null;
      seekTimeMs = Date.now();
    },
  };
}
