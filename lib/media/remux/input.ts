import {
  CustomSource,
  EncodedPacketSink,
  Input,
  LogLevel,
  Logging,
  MATROSKA,
  MP4,
  MPEG_TS,
  QTFF,
  WEBM,
  type InputVideoTrack,
} from 'mediabunny';

import { CodedError, ExportError, MediaError } from '@/lib/errors';

import { probeMp4 } from '../mp4/probeMp4';
import type { ByteSource } from '../types';

/** Frame times are fractional and recipes hold whole milliseconds. */
export const TIMESTAMP_TOLERANCE_MS = 1;

// The demuxer warns about each subtitle track that it skips, and the remux never copies those.
Logging.level = LogLevel.Errors;

export interface MediaReader {
  input: Input;
  videoTrack: InputVideoTrack;
  videoSink: EncodedPacketSink;
  /** Converts between a position on the player's timeline and a container timestamp in seconds. */
  toTimestamp(positionMs: number): number;
  toPositionMs(timestamp: number): number;
}

/** Runs `read` on the demuxed file, and turns the demuxer's own errors into `corrupt_container`. */
export async function readMedia<Result>(
  source: ByteSource,
  accessPattern: 'random' | 'sequential',
  read: (reader: MediaReader) => Promise<Result>,
): Promise<Result> {
  const input = new Input({
    formats: [MP4, QTFF, MATROSKA, WEBM, MPEG_TS],
    source: new CustomSource({
      getSize: () => source.sizeBytes,
      read: (start, end) => source.readRange(start, end - start),
      prefetchProfile: accessPattern === 'sequential' ? 'network' : 'fileSystem',
      // A failed prefetch is repeated, and reported, by the read that needs its bytes.
      handleUnhandledError: () => {},
    }),
    yieldThread: () => yieldThread(source),
  });
  try {
    return await read(await createReader(input, source));
  } catch (error) {
    if (error instanceof CodedError) throw error;
    throw new MediaError('corrupt_container', `Reading packets failed: ${String(error)}`, { cause: error });
  } finally {
    input.dispose();
  }
}

/**
 * Returns the thread to the event loop. Buffered packets resolve as microtasks, and timers stop on a locked
 * Android phone, so it takes a file read.
 */
export async function yieldThread(source: ByteSource): Promise<void> {
  await source.readRange(0, 1);
}

/** The clock of a transport stream or of a stream segment starts anywhere. Positions count from its first sample. */
async function getOriginTimestamp(input: Input, source: ByteSource): Promise<number> {
  const format = await input.getFormat();
  const hasTimestampOffset =
    format === MPEG_TS || (format === MP4 && (await probeMp4(source)).hasTimestampOffset);
  return hasTimestampOffset ? input.getFirstTimestamp() : 0;
}

async function createReader(input: Input, source: ByteSource): Promise<MediaReader> {
  const videoTrack = await input.getPrimaryVideoTrack();
  if (!videoTrack) throw new ExportError('no_video_track', 'The container has no video track');
  const originTimestamp = await getOriginTimestamp(input, source);
  return {
    input,
    videoTrack,
    videoSink: new EncodedPacketSink(videoTrack),
    toTimestamp: (positionMs) => originTimestamp + positionMs / 1000,
    toPositionMs: (timestamp) => (timestamp - originTimestamp) * 1000,
  };
}
