import { EncodedPacket, EncodedVideoPacketSource, type EncodedPacketSink, type Output } from 'mediabunny';

import { ExportError, MediaError } from '@/lib/errors';

import type { Rotation } from '../types';
import type { FrameSpan } from './frameTimes';
import { TIMESTAMP_TOLERANCE_MS, type MediaReader } from './input';
import type { CopyInterval, TrackCopy } from './trackCopy';

const MAX_TIMESCALE_HZ = 90_000;
/** No frame starts with this many zero bytes. An unfinished download that was allocated in full does. */
const ZERO_PREFIX_BYTES = 8;

interface VideoCopy extends TrackCopy {
  /** The output times of the frames written so far. */
  getFrameSpan(): FrameSpan;
}

export async function addVideoCopy(
  output: Output,
  { videoTrack, videoSink }: MediaReader,
  rotation: Rotation,
  firstPacket: EncodedPacket,
  { originTimestamp, endTimestamp }: CopyInterval,
): Promise<VideoCopy> {
  const codec = await videoTrack.getCodec();
  const decoderConfig = await videoTrack.getDecoderConfig();
  if (!codec || !decoderConfig || !output.format.getSupportedVideoCodecs().includes(codec)) {
    const codecId = await videoTrack.getInternalCodecId();
    throw new ExportError('unsupported_video_codec', `MP4 cannot hold a copy of codecId=${codecId}`);
  }

  const packetSource = new EncodedVideoPacketSource(codec);
  const flip = await videoTrack.getFlip();
  output.addVideoTrack(packetSource, {
    // The probe knows more ways to store a rotation than the demuxer does, but it does not report mirroring.
    rotation: flip ? await videoTrack.getRotation() : rotation,
    flip,
    // The muxer rounds timestamps to this rate. The source's own tick rate leaves them unchanged.
    frameRate: Math.min(await videoTrack.getTimeResolution(), MAX_TIMESCALE_HZ),
  });

  const metadata = { decoderConfig };
  const toOutputMs = (timestamp: number): number => (timestamp - originTimestamp) * 1000;
  const finalFrame = await findFinalFrame(videoSink, endTimestamp);
  let finalDuration: number | undefined;
  let lastFrame = { timestamp: firstPacket.timestamp, duration: firstPacket.duration };
  return {
    sink: videoSink,
    nextPacket: firstPacket,
    copiedTimestamp: -Infinity,
    isPastEnd: ({ type, timestamp }) => type === 'key' && timestamp >= endTimestamp,
    write({ data, type, timestamp, duration: sourceDuration }) {
      // In an open GOP, frames shown before the first keyframe refer to frames that are not copied.
      if (timestamp < firstPacket.timestamp) return undefined;
      if (data.length >= ZERO_PREFIX_BYTES && !data.subarray(0, ZERO_PREFIX_BYTES).some(Boolean)) {
        throw new MediaError(
          'corrupt_container',
          `The video packet at timestamp=${timestamp} is zero-filled`,
        );
      }
      // The muxer keeps only the duration of the last packet in decode order, which may be a later B-frame.
      if (timestamp === finalFrame?.timestamp) finalDuration = finalFrame.duration;
      const duration = finalDuration ?? sourceDuration;
      if (timestamp >= lastFrame.timestamp) lastFrame = { timestamp, duration };
      return packetSource.add(new EncodedPacket(data, type, timestamp - originTimestamp, duration), metadata);
    },
    close: () => packetSource.close(),
    getFrameSpan: () => ({
      firstFrameEndMs: toOutputMs(firstPacket.timestamp + firstPacket.duration),
      lastFrameStartMs: toOutputMs(lastFrame.timestamp),
      lastFrameEndMs: toOutputMs(lastFrame.timestamp + lastFrame.duration),
    }),
  };
}

/** The last frame before `endTimestamp`, lasting until then. Matroska may give a still the default duration. */
async function findFinalFrame(
  videoSink: EncodedPacketSink,
  endTimestamp: number,
): Promise<Pick<EncodedPacket, 'timestamp' | 'duration'> | null> {
  if (endTimestamp === Infinity) return null;
  const packet = await videoSink.getPacket(endTimestamp, { metadataOnly: true });
  if (!packet) return null;
  const toleranceSeconds = TIMESTAMP_TOLERANCE_MS / 1000;
  const duration = endTimestamp + toleranceSeconds - packet.timestamp;
  // The range is in whole milliseconds, so a matching source duration is the more exact one.
  return Math.abs(duration - packet.duration) > toleranceSeconds
    ? { timestamp: packet.timestamp, duration }
    : packet;
}
