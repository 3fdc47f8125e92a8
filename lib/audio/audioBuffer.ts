import { type PcmChunk, SAMPLE_RATE_HZ } from './types';
import type { GraphBuffer } from './webAudioTypes';

interface BufferFactory<Buffer> {
  createBuffer(channelCount: number, frameCount: number, sampleRateHz: number): Buffer;
}

export function createAudioBuffer<Buffer extends GraphBuffer>(
  context: BufferFactory<Buffer>,
  { left, right }: PcmChunk,
): Buffer {
  const buffer = context.createBuffer(2, left.length, SAMPLE_RATE_HZ);
  // react-native-audio-api's `copyToChannel` ignores a view's offset and length, and overruns the channel.
  buffer.getChannelData(0).set(left);
  buffer.getChannelData(1).set(right);
  return buffer;
}
