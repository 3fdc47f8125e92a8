const FALLBACK_FRAME_RATE = 30;
const NTSC_FACTOR = 1000 / 1001;
const NTSC_TOLERANCE = 0.004;
const FLOAT_TOLERANCE = 1e-6;
const SEEK_OFFSET_MS = 0.99;

/** Containers round 24000/1001 to 23.976, which is 7 ms wrong after two hours, so the exact rate is restored. */
export function getFrameDurationMs(frameRate: number): number {
  if (!(frameRate > 0)) return 1000 / FALLBACK_FRAME_RATE;
  const ntscRate = Math.round(frameRate) * NTSC_FACTOR;
  return 1000 / (Math.abs(frameRate - ntscRate) < NTSC_TOLERANCE ? ntscRate : frameRate);
}

/**
 * The integer time that separates `frameIndex` from the frame before it. It is rounded down, because a range
 * keeps the frames whose presentation time is inside [startMs, endMs).
 */
export function getFrameBoundaryMs(frameIndex: number, frameRate: number): number {
  return Math.floor(frameIndex * getFrameDurationMs(frameRate) + FLOAT_TOLERANCE);
}

/** The last frame whose boundary is at or before `timeMs`. */
export function getFrameIndex(timeMs: number, frameRate: number): number {
  return Math.ceil((Math.floor(timeMs) + 1 - 2 * FLOAT_TOLERANCE) / getFrameDurationMs(frameRate)) - 1;
}

export function snapToFrame(timeMs: number, frameRate: number): number {
  return getFrameBoundaryMs(Math.round(timeMs / getFrameDurationMs(frameRate)), frameRate);
}

/** The closest frame boundary after `timeMs`, or before it. */
export function getAdjacentBoundaryMs(timeMs: number, direction: 1 | -1, frameRate: number): number {
  const frameIndex =
    direction === 1 ? getFrameIndex(timeMs, frameRate) + 1 : getFrameIndex(timeMs - 1, frameRate);
  return getFrameBoundaryMs(frameIndex, frameRate);
}

/**
 * The seek target that shows the frame whose boundary is `boundaryMs`. AVPlayer shows the frame at or before the
 * target, and ExoPlayer shows the first frame at or after the target truncated to an integer. This suits both.
 */
export function getFrameSeekMs(boundaryMs: number): number {
  return Math.floor(boundaryMs) + SEEK_OFFSET_MS;
}
