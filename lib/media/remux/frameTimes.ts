import type { ByteSource } from '../types';
import { TIMESTAMP_TOLERANCE_MS, readMedia } from './input';

const METADATA_ONLY = { metadataOnly: true };
/** Longer than any frame of a video at 10 fps or more. */
const MIN_STILL_DURATION_MS = 101;

export interface FrameSpan {
  firstFrameEndMs: number;
  lastFrameStartMs: number;
  lastFrameEndMs: number;
}

/** Null for a video track with no frames. */
export function readFrameSpan(source: ByteSource): Promise<FrameSpan | null> {
  return readMedia(source, 'random', async ({ videoSink, toPositionMs }) => {
    const first = await videoSink.getFirstPacket(METADATA_ONLY);
    const last = await videoSink.getPacket(Infinity, METADATA_ONLY);
    if (!first || !last) return null;
    return {
      firstFrameEndMs: toPositionMs(first.timestamp + first.duration),
      lastFrameStartMs: toPositionMs(last.timestamp),
      lastFrameEndMs: toPositionMs(last.timestamp + last.duration),
    };
  });
}

/** For each position, the earlier time of a frame that is on display there and stays so, or null. */
export function findStillFrameTimesMs(source: ByteSource, positionsMs: number[]): Promise<(number | null)[]> {
  return readMedia(source, 'random', async ({ videoSink, toTimestamp, toPositionMs }) => {
    const timesMs: (number | null)[] = [];
    for (const positionMs of positionsMs) {
      const packet = await videoSink.getPacket(
        toTimestamp(positionMs + MIN_STILL_DURATION_MS),
        METADATA_ONLY,
      );
      const timeMs = packet ? toPositionMs(packet.timestamp) : Infinity;
      // The tolerance keeps the frame inside the range for a decoder that rounds its time down.
      timesMs.push(timeMs < positionMs ? Math.max(Math.floor(timeMs) - TIMESTAMP_TOLERANCE_MS, 0) : null);
    }
    return timesMs;
  });
}

/**
 * How long the frame before `positionMs` has been on screen by then. This is long in a screen recording, and
 * where the sound outlasts the picture. Time after the last sample counts only with `isSourceComplete`,
 * since the file may be truncated.
 */
export function measureStillDurationMs(
  source: ByteSource,
  positionMs: number,
  isSourceComplete: boolean,
): Promise<number> {
  return readMedia(source, 'random', async ({ input, videoSink, toTimestamp, toPositionMs }) => {
    const packet = await videoSink.getPacket(toTimestamp(positionMs - TIMESTAMP_TOLERANCE_MS), METADATA_ONLY);
    const endMs = isSourceComplete
      ? positionMs
      : Math.min(positionMs, toPositionMs(await input.computeDuration()));
    return packet ? endMs - toPositionMs(packet.timestamp) : 0;
  });
}
