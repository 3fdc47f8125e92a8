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

import type { AudioTrackInfo, ByteSource } from '../types';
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

/** The tracks, out of all of the source's, that have packets which the demuxer reads and MP4 can hold. */
export function filterCopyableAudioTracks(
  source: ByteSource,
  sourceTracks: AudioTrackInfo[],
): Promise<AudioTrackInfo[]> {
  return readMedia(source, 'random', async (reader) => {
    const audios = await Promise.all(
      sourceTracks.map(({ index }) => findCopyableAudio(reader, sourceTracks, index)),
    );
    return sourceTracks.filter(({ index }) => audios[index] !== null);
  });
}

export async function addAudioCopy(
  output: Output,
  reader: MediaReader,
  sourceTracks: AudioTrackInfo[],
  trackIndex: number,
  { originTimestamp, startTimestamp, endTimestamp }: CopyInterval,
): Promise<TrackCopy> {
  const audio = await findCopyableAudio(reader, sourceTracks, trackIndex);
  if (!audio) {
    throw new ExportError(
      'unsupported_audio_codec',
      `MP4 cannot hold a copy of audio trackIndex=${trackIndex}`,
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
      const step = previousTimestamp === null ? Infinity : timestamp - previousTimestamp;
      // Joined files repeat a timestamp at each join. MP4 would play both packets, and the sound would drift.
      if (step < blockDuration / 2) return undefined;
      previousTimestamp =
        previousTimestamp === null ? timestamp : previousTimestamp + roundToBlocks(step, blockDuration);
      const outputTimestamp = previousTimestamp - originTimestamp;
      const outputDuration = roundToBlocks(duration, blockDuration);
      return packetSource.add(new EncodedPacket(data, type, outputTimestamp, outputDuration), metadata);
    },
    close: () => packetSource.close(),
  };
}

/**
 * The demuxer exposes no container identifiers and omits some tracks, so indices can differ. Tracks are matched
 * by their order within one codec, and only when none of that codec is missing.
 */
async function findInputTrack(
  { input }: MediaReader,
  sourceTracks: AudioTrackInfo[],
  trackIndex: number,
): Promise<InputAudioTrack | undefined> {
  const { codec } = sourceTracks[trackIndex];
  const sameCodecTracks = sourceTracks.filter((track) => track.codec === codec);
  // The demuxer names PCM by its sample format, as in `pcm-s16`.
  const inputTracks = await input.getAudioTracks({
    filter: async (track) => (await track.getCodec())?.split('-')[0] === codec,
  });
  if (inputTracks.length !== sameCodecTracks.length) return undefined;
  return inputTracks[sameCodecTracks.indexOf(sourceTracks[trackIndex])];
}

async function findCopyableAudio(
  reader: MediaReader,
  sourceTracks: AudioTrackInfo[],
  trackIndex: number,
): Promise<CopyableAudio | null> {
  const track = await findInputTrack(reader, sourceTracks, trackIndex);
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
