import {
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedPacketSink,
  Mp4OutputFormat,
  type AudioCodec,
  type InputAudioTrack,
  type Output,
} from 'mediabunny';

import { ExportError } from '@/lib/errors';

import type { ByteSource, TrackReference } from '../types';
import { readMedia, type MediaReader } from './input';
import type { CopyInterval, TrackCopy } from './trackCopy';

/** Every packet of these codecs lasts a multiple of this many samples. */
const BLOCK_SAMPLE_COUNTS: Partial<Record<AudioCodec, number>> = {
  aac: 1024,
  ac3: 1536,
  eac3: 256,
  mp3: 576,
};
const MAX_ROUNDING_ERROR_SECONDS = 0.002;
const ISO_639_2_PATTERN = /^[a-z]{3}$/;

interface CopyableAudio {
  track: InputAudioTrack;
  codec: AudioCodec;
  decoderConfig: AudioDecoderConfig;
  sink: EncodedPacketSink;
  firstPacket: EncodedPacket;
}

/** The tracks that have packets in a codec that the demuxer reads and MP4 can hold. */
export function filterCopyableAudioTracks<Track extends TrackReference>(
  source: ByteSource,
  tracks: Track[],
): Promise<Track[]> {
  return readMedia(source, 'random', async (reader) => {
    const audios = await Promise.all(tracks.map((track) => findCopyableAudio(reader, track)));
    return tracks.filter((_, index) => audios[index] !== null);
  });
}

export async function addAudioCopy(
  output: Output,
  reader: MediaReader,
  reference: TrackReference,
  { originTimestamp, startTimestamp, endTimestamp }: CopyInterval,
): Promise<TrackCopy> {
  const audio = await findCopyableAudio(reader, reference);
  if (!audio) {
    throw new ExportError(
      'unsupported_audio_codec',
      `MP4 cannot hold a copy of trackId=${reference.trackId}`,
    );
  }
  const { track, codec, decoderConfig, sink } = audio;
  const languageCode = await track.getLanguageCode();
  const packetSource = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(packetSource, {
    languageCode: ISO_639_2_PATTERN.test(languageCode) ? languageCode : undefined,
    name: (await track.getName()) ?? undefined,
    disposition: { default: !output.tracks.some((outputTrack) => outputTrack.isAudioTrack()) },
  });

  const startPacket = Number.isFinite(startTimestamp) ? await sink.getPacket(startTimestamp) : null;
  const blockDuration = (BLOCK_SAMPLE_COUNTS[codec] ?? 1) / decoderConfig.sampleRate;
  const metadata = { decoderConfig };
  let previousTimestamp: number | null = null;
  return {
    sink,
    nextPacket: startPacket ?? audio.firstPacket,
    copiedTimestamp: -Infinity,
    isPastEnd: ({ timestamp, duration }) => timestamp + duration / 2 > endTimestamp,
    write({ data, type, timestamp, duration }) {
      if (timestamp < startTimestamp) return undefined;
      previousTimestamp ??= timestamp;
      previousTimestamp += roundToBlocks(Math.max(timestamp - previousTimestamp, 0), blockDuration);
      const outputTimestamp = previousTimestamp - originTimestamp;
      const outputDuration = roundToBlocks(duration, blockDuration);
      return packetSource.add(new EncodedPacket(data, type, outputTimestamp, outputDuration), metadata);
    },
    close: () => packetSource.close(),
  };
}

async function findCopyableAudio(
  reader: MediaReader,
  reference: TrackReference,
): Promise<CopyableAudio | null> {
  const track = (await reader.input.getAudioTracks()).find(({ id }) => id === reference.trackId);
  const codec = await track?.getCodec();
  if (!track || !codec || !new Mp4OutputFormat().getSupportedAudioCodecs().includes(codec)) return null;
  const sink = new EncodedPacketSink(track);
  const decoderConfig = await track.getDecoderConfig();
  const firstPacket = await sink.getFirstPacket();
  return decoderConfig && firstPacket ? { track, codec, decoderConfig, sink, firstPacket } : null;
}

/**
 * Matroska rounds timestamps to milliseconds. Copied as they are, they would describe a gap or an overlap
 * after every packet, and need one table entry each. A real gap is longer and stays.
 */
function roundToBlocks(duration: number, blockDuration: number): number {
  const roundedDuration = Math.round(duration / blockDuration) * blockDuration;
  return Math.abs(roundedDuration - duration) <= MAX_ROUNDING_ERROR_SECONDS ? roundedDuration : duration;
}
