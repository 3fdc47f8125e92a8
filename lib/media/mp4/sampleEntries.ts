import { ByteReader, parseOptional } from '../byteReader';
import { parseAacConfig, readAc3Channels } from '../codecs/audioFormat';
import { BitReader } from '../codecs/bitReader';
import { findByTag, type TagTable, VIDEO_FOURCCS } from '../codecs/codecTags';
import { parseDecoderConfig } from '../codecs/pictureFormat';
import type { AudioFormat, VideoDescription } from '../containerInfo';
import type { AudioCodec, SubtitleFormat, VideoCodec } from '../types';
import { parseBoxes } from './boxes';
import type { Mp4Track } from './movie';

const VIDEO_ENTRY_BYTES = 78;
const AUDIO_ENTRY_BYTES_BY_VERSION = [28, 44, 64];

const AUDIO_FOURCCS: TagTable<AudioCodec> = [
  [/^mp4a/, 'aac'],
  [/^(\.mp3|ms\0U)/, 'mp3'],
  [/^\.mp2/, 'mp2'],
  [/^ac-3/, 'ac3'],
  [/^ec-3/, 'eac3'],
  [/^dts/, 'dts'],
  [/^mlpa/, 'truehd'],
  [/^Opus/, 'opus'],
  [/^fLaC/, 'flac'],
  [/^alac/, 'alac'],
  [/^sa(mr|wb)/, 'amr'],
  [/^([lif]pcm|sowt|twos|in24|in32|fl32|fl64|raw |[au]law)/, 'pcm'],
];

const SUBTITLE_FOURCCS: TagTable<SubtitleFormat> = [
  [/^(tx3g|text)/, 'tx3g'],
  [/^wvtt/, 'webvtt'],
  [/^mp4s/, 'vobsub'],
];

const AUDIO_CODECS_BY_OBJECT_TYPE: Partial<Record<number, AudioCodec>> = {
  0x69: 'mp3',
  0x6b: 'mp3',
  0xa5: 'ac3',
  0xa6: 'eac3',
  0xa9: 'dts',
  0xad: 'opus',
  0xdd: 'vorbis',
};

function getVideoCodecByObjectType(objectType: number): VideoCodec {
  if (objectType === 0x6c) return 'mjpeg';
  return objectType >= 0x60 && objectType <= 0x6a ? 'mpeg2' : 'mpeg4';
}

function skipDescriptorHeader(reader: ByteReader): ByteReader {
  reader.skip(1);
  while (reader.readUint(1) & 0x80);
  return reader;
}

/** Parses `esds`, which names the codec behind the generic `mp4a` and `mp4v` entries. */
function parseStreamDescriptor(payload: Uint8Array): { objectType: number; config: Uint8Array } {
  const reader = skipDescriptorHeader(new ByteReader(payload).skip(4));
  const flags = reader.skip(2).readUint(1);
  if (flags & 0x80) reader.skip(2);
  if (flags & 0x40) reader.skip(reader.readUint(1));
  if (flags & 0x20) reader.skip(2);
  const objectType = skipDescriptorHeader(reader).readUint(1);
  if (reader.skip(12).remainingBytes > 0) skipDescriptorHeader(reader);
  return { objectType, config: payload.subarray(reader.offset) };
}

function parseChild<Result>(
  payload: Uint8Array | undefined,
  parse: (payload: Uint8Array) => Result,
): Result | undefined {
  return payload && parseOptional(() => parse(payload));
}

function parseTransfer(colorBox: Uint8Array): number | undefined {
  const reader = new ByteReader(colorBox);
  return reader.readFourCc().startsWith('ncl') ? reader.skip(2).readUint(2) : undefined;
}

function parsePixelAspect(aspectBox: Uint8Array): number {
  const reader = new ByteReader(aspectBox);
  return reader.readUint(4) / reader.readUint(4);
}

export function parseVideoEntry({ sampleEntry, rotation, displayAspect }: Mp4Track): VideoDescription {
  const reader = new ByteReader(sampleEntry.payload).skip(24);
  const entrySize = { width: reader.readUint(2), height: reader.readUint(2) };
  const children = parseBoxes(sampleEntry.payload.subarray(VIDEO_ENTRY_BYTES));
  const descriptor = parseChild(children.get('esds'), parseStreamDescriptor);
  const codec = descriptor
    ? getVideoCodecByObjectType(descriptor.objectType)
    : findByTag(VIDEO_FOURCCS, sampleEntry.type);
  const picture = parseDecoderConfig(codec, children.get('avcC') ?? children.get('hvcC'));
  const { width, height } = picture ?? entrySize;
  return {
    codec,
    width,
    height,
    rotation,
    pixelAspect:
      parseChild(children.get('pasp'), parsePixelAspect) ??
      picture?.pixelAspect ??
      (displayAspect * entrySize.height) / entrySize.width,
    transferCharacteristics:
      parseChild(children.get('colr'), parseTransfer) ??
      children.get('vpcC')?.[8] ??
      picture?.transferCharacteristics,
    isDolbyVision: children.has('dvcC') || children.has('dvvC'),
  };
}

function parseEac3Channels(config: Uint8Array): number {
  const reader = new BitReader(config).skip(28);
  const channels = readAc3Channels(reader);
  // A dependent substream adds the rear pair of 7.1.
  return reader.skip(3).readBits(4) > 0 ? channels + 2 : channels;
}

export function parseAudioEntry({ sampleEntry, timescale }: Mp4Track): AudioFormat {
  const reader = new ByteReader(sampleEntry.payload).skip(8);
  const version = reader.readUint(2);
  const entryChannels = version === 2 ? reader.skip(30).readUint(4) : reader.skip(6).readUint(2);
  // The entry's own field has 16 bits, too few for 96 kHz.
  const entryRateHz = (version === 2 ? 0 : reader.skip(6).readUint(2)) || timescale;

  const entryChildren = parseBoxes(sampleEntry.payload.subarray(AUDIO_ENTRY_BYTES_BY_VERSION[version]));
  const children = new Map([...entryChildren, ...(parseChild(entryChildren.get('wave'), parseBoxes) ?? [])]);
  const descriptor = parseChild(children.get('esds'), parseStreamDescriptor);
  const codec =
    AUDIO_CODECS_BY_OBJECT_TYPE[descriptor?.objectType ?? 0] ?? findByTag(AUDIO_FOURCCS, sampleEntry.type);
  const aacFormat = codec === 'aac' ? parseChild(descriptor?.config, parseAacConfig) : undefined;

  // Muxers write 2 in the entry's channel count for every layout of these codecs.
  const configChannels =
    aacFormat?.channels ??
    parseChild(children.get('dac3'), (config) => readAc3Channels(new BitReader(config).skip(10))) ??
    parseChild(children.get('dec3'), parseEac3Channels) ??
    children.get('dOps')?.[1] ??
    (codec === 'amr' ? 1 : 0);
  return {
    codec,
    channels: configChannels || entryChannels,
    sampleRateHz: Math.max(entryRateHz, aacFormat?.sampleRateHz ?? 0),
  };
}

export function parseSubtitleEntry(track: Mp4Track): { format: SubtitleFormat; isForced: boolean } {
  const { type, payload } = track.sampleEntry;
  const hasForcedDisplayFlag = type === 'tx3g' && (payload[8] & 0x80) !== 0;
  return { format: findByTag(SUBTITLE_FOURCCS, type), isForced: hasForcedDisplayFlag || track.hasForcedRole };
}
