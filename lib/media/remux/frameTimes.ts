import type { ByteSource } from '../types';
import { TIMESTAMP_TOLERANCE_MS, readMedia } from './input';

const METADATA_ONLY = { metadataOnly: true };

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

/**
 * How long the frame before `positionMs` has been on screen by then. This is long in a screen recording, and
 * where the sound outlasts the picture. Time after the last sample of a truncated file does not count.
 */
export function measureStillDurationMs(source: ByteSource, positionMs: number): Promise<number> {
  return readMedia(source, 'random', async ({ input, videoSink, toTimestamp, toPositionMs }) => {
    const packet = await videoSink.getPacket(toTimestamp(positionMs - TIMESTAMP_TOLERANCE_MS), METADATA_ONLY);
    const endMs = Math.min(positionMs, toPositionMs(await input.computeDuration()));
    return packet ? endMs - toPositionMs(packet.timestamp) : 0;
  });
}
