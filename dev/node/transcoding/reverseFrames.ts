import {
  EncodedPacketSink,
  EncodedVideoPacketSource,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

import { throwIfCancelled } from '@/lib/export/cancellation';

import { TIMESCALE_HZ } from './videoFilters';

/**
 * Copies the packets of an all-keyframe H.264 file in reverse order. ffmpeg's `reverse` filter would hold
 * every decoded frame in memory.
 */
export async function reverseFrames(
  inputPath: string,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  const input = new Input({ formats: [MP4], source: new FilePathSource(inputPath) });
  const output = new Output({ format: new Mp4OutputFormat(), target: new FilePathTarget(outputPath) });
  try {
    const track = await input.getPrimaryVideoTrack();
    const decoderConfig = await track?.getDecoderConfig();
    if (!track || !decoderConfig) throw new Error(`No frames to reverse in inputPath=${inputPath}`);
    const sink = new EncodedPacketSink(track);
    const packetSource = new EncodedVideoPacketSource('avc');
    output.addVideoTrack(packetSource, { frameRate: TIMESCALE_HZ });
    await output.start();

    let timestamp = 0;
    let packet = await sink.getPacket(Infinity);
    while (packet) {
      throwIfCancelled(signal);
      await packetSource.add(packet.clone({ timestamp }), { decoderConfig });
      timestamp += packet.duration;
      packet = await sink.getPacket(packet.timestamp - 1 / TIMESCALE_HZ);
    }
    await output.finalize();
  } finally {
    if (output.state === 'started') await output.cancel();
    input.dispose();
  }
}
