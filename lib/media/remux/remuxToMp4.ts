import {
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type EncodedPacket,
  type StreamTargetChunk,
} from 'mediabunny';

import { throwIfCancelled } from '@/lib/export/cancellation';
import { MediaError } from '@/lib/errors';
import { clamp } from '@/utils/math';

import type { ByteSource, MediaInfo, TimeRange } from '../types';
import { addAudioCopy } from './audioCopy';
import type { FrameSpan } from './frameTimes';
import { TIMESTAMP_TOLERANCE_MS, readMedia, yieldThread, type MediaReader } from './input';
import { findFirstKeyPacket, findKeyPacket, isAfterLastFrame } from './keyframes';
import type { CopyInterval, TrackCopy } from './trackCopy';
import { addVideoCopy } from './videoCopy';

const WRITE_SIZE_BYTES = 1024 * 1024;
const MIN_FRAGMENT_SECONDS = 2;
const YIELD_INTERVAL_MS = 12;

export interface RemuxOptions {
  mediaInfo: MediaInfo;
  /** Starts on a keyframe or at 0, and ends on a keyframe or after the start of the last frame. */
  range: TimeRange;
  /** They follow the video track in the output, in this order. */
  audioTrackIndices: number[];
  /**
   * A fragmented file is written in constant memory, but galleries show no duration for it and Media3 cannot
   * seek in it. An ordinary file's index stays in memory until the end, and grows with the packet count.
   */
  isFragmented: boolean;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(progress: number): void;
}

type WriteBytes = (bytes: Uint8Array, offsetBytes: number) => Promise<void>;

/** Copies packets into an MP4 without decoding them. The capture date is the only tag that is kept. */
export function remuxToMp4(
  source: ByteSource,
  writeBytes: WriteBytes,
  options: RemuxOptions,
): Promise<FrameSpan> {
  return readMedia(source, 'sequential', async (reader) => {
    const output = createOutput(writeBytes, options);
    const firstPacket = await findStartPacket(reader, options.range);
    const interval = await getCopyInterval(reader, firstPacket, options);
    const videoCopy = await addVideoCopy(output, reader, options.mediaInfo.rotation, firstPacket, interval);
    const copies: TrackCopy[] = [videoCopy];
    for (const trackIndex of options.audioTrackIndices) {
      copies.push(await addAudioCopy(output, reader, options.mediaInfo.audioTracks, trackIndex, interval));
    }

    try {
      await output.start();
      await copyPackets(copies, async (timestamp) => {
        const { startMs, endMs } = options.range;
        options.onProgress(clamp((reader.toPositionMs(timestamp) - startMs) / (endMs - startMs), 0, 1));
        await yieldThread(source);
        throwIfCancelled(options.signal);
      });
    } catch (error) {
      // Waits for writes in flight, so that the caller can delete the file. The first error is the cause.
      await Promise.allSettled([output.cancel()]);
      throw error;
    }
    await output.finalize();
    return videoCopy.getFrameSpan();
  });
}

function createOutput(writeBytes: WriteBytes, { mediaInfo, isFragmented }: RemuxOptions): Output {
  const { captureTimeMs } = mediaInfo;
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) => writeBytes(data, position),
  });
  const output = new Output({
    format: new Mp4OutputFormat({
      fastStart: isFragmented && 'fragmented',
      minimumFragmentDuration: MIN_FRAGMENT_SECONDS,
    }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: WRITE_SIZE_BYTES }),
  });
  output.setMetadataTags({ creationTime: captureTimeMs === null ? null : new Date(captureTimeMs) });
  return output;
}

async function findStartPacket(reader: MediaReader, { startMs }: TimeRange): Promise<EncodedPacket> {
  const packet = await (startMs > 0 ? findKeyPacket(reader, startMs) : findFirstKeyPacket(reader));
  if (!packet) throw new MediaError('corrupt_container', `No keyframe found for startMs=${startMs}`);
  return packet;
}

async function getCopyInterval(
  reader: MediaReader,
  firstPacket: EncodedPacket,
  { range: { startMs, endMs }, mediaInfo }: RemuxOptions,
): Promise<CopyInterval> {
  const isSourceEnd = endMs >= mediaInfo.durationMs && (await isAfterLastFrame(reader, endMs));
  const endTimestamp = isSourceEnd ? Infinity : reader.toTimestamp(endMs - TIMESTAMP_TOLERANCE_MS);
  return startMs > 0
    ? { originTimestamp: firstPacket.timestamp, startTimestamp: firstPacket.timestamp, endTimestamp }
    : { originTimestamp: reader.toTimestamp(0), startTimestamp: -Infinity, endTimestamp };
}

/** Always feeds the track that is furthest behind, because the muxer buffers the others until it catches up. */
async function copyPackets(
  copies: TrackCopy[],
  onYieldDue: (timestamp: number) => Promise<void>,
): Promise<void> {
  let openCopies = copies;
  let nextYieldMs = 0;
  while (openCopies.length > 0) {
    const copy = openCopies.reduce(selectEarlierCopy);
    const packet = copy.nextPacket;
    if (!packet || copy.isPastEnd(packet)) {
      copy.close();
      openCopies = openCopies.filter((openCopy) => openCopy !== copy);
      continue;
    }
    await copy.write(packet);
    copy.copiedTimestamp = packet.timestamp;
    copy.nextPacket = await copy.sink.getNextPacket(packet);
    if (performance.now() >= nextYieldMs) {
      await onYieldDue(packet.timestamp);
      nextYieldMs = performance.now() + YIELD_INTERVAL_MS;
    }
  }
}

function selectEarlierCopy(first: TrackCopy, second: TrackCopy): TrackCopy {
  return second.copiedTimestamp < first.copiedTimestamp ? second : first;
}
