import type { EncodedPacket } from 'mediabunny';

import { MIN_KEPT_DURATION_MS } from '@/lib/editor/validation';

import type { ByteSource, TimeRange } from '../types';
import { TIMESTAMP_TOLERANCE_MS, readMedia, type MediaReader } from './input';

/** Containers mislabel frames as keyframes, so each candidate's bitstream is checked. */
const VERIFIED = { verifyKeyPackets: true };

interface Boundaries {
  beforeMs: number;
  afterMs: number;
}

/**
 * Moves both ends inward to keyframes, so that nothing the user removed is copied. When that leaves too
 * little, both move outward instead. The start and the end of the source stay where they are.
 */
export function snapToKeyframes(source: ByteSource, range: TimeRange): Promise<TimeRange> {
  return readMedia(source, 'random', async (reader) => {
    const start =
      range.startMs > 0 ? await findBoundaries(reader, range.startMs) : { beforeMs: 0, afterMs: 0 };
    const end = (await isAfterLastFrame(reader, range.endMs))
      ? { beforeMs: range.endMs, afterMs: range.endMs }
      : await findBoundaries(reader, range.endMs);
    return end.beforeMs - start.afterMs >= MIN_KEPT_DURATION_MS
      ? { startMs: start.afterMs, endMs: end.beforeMs }
      : { startMs: start.beforeMs, endMs: end.afterMs };
  });
}

/** The last keyframe at or before `positionMs`. */
export function findKeyPacket(reader: MediaReader, positionMs: number): Promise<EncodedPacket | null> {
  return reader.videoSink.getKeyPacket(reader.toTimestamp(positionMs + TIMESTAMP_TOLERANCE_MS), VERIFIED);
}

export function findFirstKeyPacket({ videoSink }: MediaReader): Promise<EncodedPacket | null> {
  return videoSink.getFirstKeyPacket(VERIFIED);
}

export async function isAfterLastFrame(reader: MediaReader, positionMs: number): Promise<boolean> {
  const lastPacket = await reader.videoSink.getPacket(Infinity, { metadataOnly: true });
  return !lastPacket || positionMs > reader.toPositionMs(lastPacket.timestamp);
}

/** The nearest positions on either side of `positionMs` at which a stream copy can start or end. */
async function findBoundaries(reader: MediaReader, positionMs: number): Promise<Boundaries> {
  const previous = await findKeyPacket(reader, positionMs);
  const beforeMs = previous ? toWholePositionMs(reader, previous.timestamp) : 0;
  if (positionMs - beforeMs <= TIMESTAMP_TOLERANCE_MS) return { beforeMs, afterMs: beforeMs };

  const next = await (previous
    ? reader.videoSink.getNextKeyPacket(previous, VERIFIED)
    : findFirstKeyPacket(reader));
  const nextTimestamp = next?.timestamp ?? (await reader.videoTrack.computeDuration());
  return { beforeMs, afterMs: toWholePositionMs(reader, nextTimestamp) };
}

/** Rounds down, so that a half-open range includes the frame at its start and excludes the one at its end. */
function toWholePositionMs(reader: MediaReader, timestamp: number): number {
  return Math.max(Math.floor(Number(reader.toPositionMs(timestamp).toFixed(3))), 0);
}
