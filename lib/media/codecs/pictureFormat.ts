import { findBytes, parseOptional } from '../byteReader';
import type { PictureFormat } from '../containerInfo';
import type { VideoCodec } from '../types';
import { BitReader } from './bitReader';
import { parseH264Config, parseH264Sps } from './h264';
import { HEVC_SPS_TYPE, parseHevcConfig, parseHevcSps } from './hevc';

export const START_CODE = [0, 0, 1];
const MPEG2_FRAME_RATES = [undefined, 24000 / 1001, 24, 25, 30000 / 1001, 30, 50, 60000 / 1001, 60];
const MPEG2_DISPLAY_ASPECTS: Partial<Record<number, number>> = { 2: 4 / 3, 3: 16 / 9, 4: 2.21 };

function parseMpeg2SequenceHeader(header: Uint8Array): PictureFormat {
  const reader = new BitReader(header).skip(8);
  const width = reader.readBits(12);
  const height = reader.readBits(12);
  const displayAspect = MPEG2_DISPLAY_ASPECTS[reader.readBits(4)];
  return {
    width,
    height,
    pixelAspect: displayAspect && (displayAspect * height) / width,
    frameRate: MPEG2_FRAME_RATES[reader.readBits(4)],
  };
}

interface HeaderParser {
  isHeader(firstByte: number): boolean;
  parse(header: Uint8Array): PictureFormat;
}

const HEADER_PARSERS: Partial<Record<VideoCodec, HeaderParser>> = {
  h264: { isHeader: (firstByte) => (firstByte & 0x9f) === 7, parse: parseH264Sps },
  hevc: { isHeader: (firstByte) => firstByte >> 1 === HEVC_SPS_TYPE, parse: parseHevcSps },
  mpeg2: { isHeader: (firstByte) => firstByte === 0xb3, parse: parseMpeg2SequenceHeader },
};

/** Finds the first sequence header in a stream that start codes delimit. */
export function findPictureFormat(codec: VideoCodec, stream: Uint8Array): PictureFormat | undefined {
  const parser = HEADER_PARSERS[codec];
  if (!parser) return undefined;
  for (
    let index = findBytes(stream, START_CODE);
    index >= 0;
    index = findBytes(stream, START_CODE, index + 1)
  ) {
    const headerIndex = index + START_CODE.length;
    if (parser.isHeader(stream[headerIndex])) {
      return parseOptional(() => parser.parse(stream.subarray(headerIndex)));
    }
  }
  return undefined;
}

/** Parses the decoder configuration that MP4, Matroska and FLV store. */
export function parseDecoderConfig(codec: VideoCodec, config?: Uint8Array): PictureFormat | undefined {
  if (config && codec === 'h264') return parseOptional(() => parseH264Config(config));
  if (config && codec === 'hevc') return parseOptional(() => parseHevcConfig(config));
  return undefined;
}
