import { findBytes, parseOptional } from '../byteReader';
import type { AudioFormat } from '../containerInfo';
import type { AudioCodec } from '../types';
import { BitReader } from './bitReader';

const AAC_RATES_HZ = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
const AAC_CHANNELS = [0, 1, 2, 3, 4, 5, 6, 8, 0, 0, 0, 7, 8, 24, 8, 0];
const AAC_LOW_COMPLEXITY_TYPE = 2;
const AAC_SBR_TYPE = 5;
const AAC_PARAMETRIC_STEREO_TYPE = 29;
const AC3_RATES_HZ = [48000, 44100, 32000, 24000];
const AC3_CHANNELS = [2, 1, 2, 3, 3, 4, 4, 5];
const MAX_AC3_BITSTREAM_ID = 10;
const DTS_RATES_HZ = [0, 8000, 16000, 32000, 0, 0, 11025, 22050, 44100, 0, 0, 12000, 24000, 48000, 0, 0];
const DTS_CHANNELS = [1, 2, 2, 2, 2, 3, 3, 4, 4, 5, 6, 6, 6, 7, 8, 8];
const MPEG_RATES_HZ = [44100, 48000, 32000];
const MPEG_RATE_DIVISORS_BY_VERSION = [4, 0, 2, 1];
const MAX_FRAME_SEARCH_BYTES = 8192;

function readAacSampleRate(reader: BitReader): number {
  const rateIndex = reader.readBits(4);
  return rateIndex === 15 ? reader.readBits(24) : (AAC_RATES_HZ[rateIndex] ?? 0);
}

/** Counts the channels of a `program_config_element`, which describes a layout that has no standard index. */
function readAacProgramChannels(reader: BitReader): number {
  const elementCount = reader.skip(10).readBits(4) + reader.readBits(4) + reader.readBits(4);
  let channels = reader.readBits(2);
  reader.skip(7);
  for (const mixdownBitCount of [4, 4, 3]) if (reader.readFlag()) reader.skip(mixdownBitCount);
  for (let index = 0; index < elementCount; index += 1) {
    channels += reader.readFlag() ? 2 : 1;
    reader.skip(4);
  }
  return channels;
}

function readAacConfig(reader: BitReader): AudioFormat {
  const objectType = reader.readBits(5);
  if (objectType === 31) reader.skip(6);
  const coreRateHz = readAacSampleRate(reader);
  const layoutIndex = reader.readBits(4);
  const hasProgramConfig = layoutIndex === 0 && objectType === AAC_LOW_COMPLEXITY_TYPE;
  const channels = hasProgramConfig ? readAacProgramChannels(reader.skip(3)) : AAC_CHANNELS[layoutIndex];
  const hasParametricStereo = objectType === AAC_PARAMETRIC_STEREO_TYPE;
  return {
    codec: 'aac',
    channels: hasParametricStereo ? 2 : channels,
    sampleRateHz: hasParametricStereo || objectType === AAC_SBR_TYPE ? readAacSampleRate(reader) : coreRateHz,
  };
}

/** Parses an `AudioSpecificConfig`. `channels` is 0 for a custom layout of HE-AAC. */
export function parseAacConfig(config: Uint8Array): AudioFormat {
  return readAacConfig(new BitReader(config));
}

/** Reads `acmod` and the `lfeon` that directly follows it in E-AC-3 and in MP4 boxes. */
export function readAc3Channels(reader: BitReader): number {
  return AC3_CHANNELS[reader.readBits(3)] + reader.readBits(1);
}

function parseAc3Frame(frame: Uint8Array): AudioFormat {
  const reader = new BitReader(frame).skip(32);
  const sampleRateHz = AC3_RATES_HZ[reader.readBits(2)];
  if (frame[5] >> 3 > MAX_AC3_BITSTREAM_ID) {
    return { codec: 'eac3', channels: readAc3Channels(reader.skip(2)), sampleRateHz };
  }
  const mode = reader.skip(14).readBits(3);
  const optionalFields = [mode % 2 === 1 && mode > 1, mode >= 4, mode === 2];
  reader.skip(2 * optionalFields.filter(Boolean).length);
  return { codec: 'ac3', channels: AC3_CHANNELS[mode] + reader.readBits(1), sampleRateHz };
}

function parseDtsFrame(frame: Uint8Array): AudioFormat {
  const reader = new BitReader(frame).skip(60);
  const channels = DTS_CHANNELS[reader.readBits(6)] ?? 0;
  const sampleRateHz = DTS_RATES_HZ[reader.readBits(4)];
  return { codec: 'dts', channels: channels + (reader.skip(15).readBits(2) > 0 ? 1 : 0), sampleRateHz };
}

/** ADTS has the sync word of MPEG audio, with the layer 0. */
function parseMpegFrame(frame: Uint8Array): AudioFormat | undefined {
  const reader = new BitReader(frame).skip(8);
  if (reader.readBits(3) !== 7) return undefined;
  const rateDivisor = MPEG_RATE_DIVISORS_BY_VERSION[reader.readBits(2)];
  const layer = reader.readBits(2);
  if (layer === 0) {
    const sampleRateHz = readAacSampleRate(reader.skip(3));
    return { codec: 'aac', channels: AAC_CHANNELS[reader.skip(1).readBits(3)], sampleRateHz };
  }
  const sampleRateHz = MPEG_RATES_HZ[reader.skip(5).readBits(2)] / rateDivisor;
  if (!Number.isFinite(sampleRateHz)) return undefined;
  return {
    codec: layer === 1 ? 'mp3' : 'mp2',
    channels: reader.skip(2).readBits(2) === 3 ? 1 : 2,
    sampleRateHz,
  };
}

/** LATM, which broadcasts use, repeats the configuration in some of its frames. */
function parseLatmFrame(frame: Uint8Array): AudioFormat | undefined {
  const reader = new BitReader(frame).skip(8);
  const hasConfig = reader.readBits(3) === 7 && reader.skip(13).readBits(2) === 0;
  return hasConfig ? readAacConfig(reader.skip(14)) : undefined;
}

interface FrameParser {
  syncBytes: number[];
  parse(frame: Uint8Array): AudioFormat | undefined;
}

const MPEG_PARSER: FrameParser = { syncBytes: [0xff], parse: parseMpegFrame };
const AC3_PARSER: FrameParser = { syncBytes: [0x0b, 0x77], parse: parseAc3Frame };
const FRAME_PARSERS: Partial<Record<AudioCodec | 'latm', FrameParser>> = {
  aac: MPEG_PARSER,
  mp2: MPEG_PARSER,
  mp3: MPEG_PARSER,
  ac3: AC3_PARSER,
  eac3: AC3_PARSER,
  dts: { syncBytes: [0x7f, 0xfe, 0x80, 0x01], parse: parseDtsFrame },
  latm: { syncBytes: [0x56], parse: parseLatmFrame },
};

/** Reads the first frame header of a stream whose container does not describe it. */
export function findAudioFormat(framing: AudioCodec | 'latm', stream: Uint8Array): AudioFormat {
  const parser = FRAME_PARSERS[framing];
  const bytes = stream.subarray(0, MAX_FRAME_SEARCH_BYTES);
  let index = parser ? findBytes(bytes, parser.syncBytes) : -1;
  for (; parser && index >= 0; index = findBytes(bytes, parser.syncBytes, index + 1)) {
    const frame = bytes.subarray(index);
    const format = parseOptional(() => parser.parse(frame));
    if (format) return format;
  }
  return { codec: framing === 'latm' ? 'aac' : framing, channels: 0, sampleRateHz: 0 };
}
