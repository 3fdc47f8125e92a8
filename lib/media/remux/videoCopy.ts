import { EncodedPacket, EncodedVideoPacketSource, type Output } from 'mediabunny';

import { ExportError } from '@/lib/errors';

import type { Rotation } from '../types';
import type { MediaReader } from './input';
import type { CopyInterval, TrackCopy } from './trackCopy';

const MAX_TIMESCALE_HZ = 90_000;

export async function addVideoCopy(
  output: Output,
  { videoTrack, videoSink }: MediaReader,
  rotation: Rotation,
  firstPacket: EncodedPacket,
  { originTimestamp, endTimestamp }: CopyInterval,
): Promise<TrackCopy> {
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
  return {
    sink: videoSink,
    nextPacket: firstPacket,
    copiedTimestamp: -Infinity,
    isPastEnd: ({ type, timestamp }) => type === 'key' && timestamp >= endTimestamp,
    write({ data, type, timestamp, duration }) {
      // In an open GOP, frames shown before the first keyframe refer to frames that are not copied.
      if (timestamp < firstPacket.timestamp) return undefined;
      return packetSource.add(new EncodedPacket(data, type, timestamp - originTimestamp, duration), metadata);
    },
    close: () => packetSource.close(),
  };
}
