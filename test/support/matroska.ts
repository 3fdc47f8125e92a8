import { deflateSync } from 'node:zlib';

import { ID } from '@/lib/media/matroska/elementIds';
import type { ByteSource } from '@/lib/media/types';

export interface TestCue {
  startMs: number;
  endMs: number;
  text: string;
}

export interface MatroskaOptions {
  cues: TestCue[];
  codecId?: string;
  codecPrivate?: string;
  /** `clustersOnly` omits the offset of each block in its cluster, as older muxers do. */
  index?: 'blocks' | 'clustersOnly' | 'none';
  isCompressed?: boolean;
  /** Clusters of unknown size and no duration, as a screen recorder writes. */
  isLive?: boolean;
  /** The size of the video frame that precedes each cue. It takes no memory. */
  frameBytes?: number;
}

/** A number stands for that many zero bytes. */
type Part = Buffer | number;

const VOID_ID = 0xec;
const SUBTITLE_TRACK_NUMBER = 4;
const UNKNOWN_SIZE = Buffer.from('01ffffffffffffff', 'hex');

const getSize = (parts: Part[]) =>
  parts.reduce<number>((sum, part) => sum + (typeof part === 'number' ? part : part.length), 0);
const encodeHex = (value: number, digitCount = 0) =>
  Buffer.from(value.toString(16).padStart(digitCount, '0'), 'hex');

function createElement(id: number, ...children: Part[][]): Part[] {
  const parts = children.flat();
  return [encodeHex(id), Buffer.of(1), encodeHex(getSize(parts), 14), ...parts];
}

const createUint = (id: number, value: number) => createElement(id, [encodeHex(value, 16)]);
const createText = (id: number, text: string) => createElement(id, [Buffer.from(text)]);
const createBlockHeader = (trackNumber: number) => Buffer.of(0x80 | trackNumber, 0, 0, 0);

function createFloat(id: number, value: number) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return createElement(id, [bytes]);
}

function createTrack(number: number, type: number, codecId: string, language: string, ...children: Part[][]) {
  return createElement(
    ID.TrackEntry,
    createUint(ID.TrackNumber, number),
    createUint(ID.TrackType, type),
    createUint(ID.FlagDefault, number <= 2 ? 1 : 0),
    createText(ID.CodecID, codecId),
    createText(ID.Language, language),
    ...children,
  );
}

function createTracks({ codecId = 'S_TEXT/UTF8', codecPrivate = '', isCompressed }: MatroskaOptions) {
  const createAudio = (channels: number) =>
    createElement(ID.Audio, createUint(ID.Channels, channels), createFloat(ID.SamplingFrequency, 48_000));
  const video = createElement(ID.Video, createUint(ID.PixelWidth, 1920), createUint(ID.PixelHeight, 1080));
  const compression = createElement(
    ID.ContentEncodings,
    createElement(ID.ContentEncoding, createElement(ID.ContentCompression)),
  );
  return createElement(
    ID.Tracks,
    createTrack(1, 1, 'V_MPEG4/ISO/AVC', 'und', video),
    createTrack(2, 2, 'A_AAC', 'eng', createAudio(2)),
    createTrack(3, 2, 'A_AAC', 'jpn', createAudio(6), createText(ID.Name, 'Commentary')),
    createTrack(
      SUBTITLE_TRACK_NUMBER,
      17,
      codecId,
      'eng',
      createText(ID.CodecPrivate, codecPrivate),
      isCompressed ? compression : [],
    ),
  );
}

function createCluster(cue: TestCue, { frameBytes = 100, isCompressed, isLive }: MatroskaOptions) {
  const leadingParts = [
    ...createUint(ID.Timestamp, cue.startMs),
    ...createElement(ID.SimpleBlock, [createBlockHeader(1), frameBytes]),
  ];
  const payload = isCompressed ? deflateSync(cue.text) : Buffer.from(cue.text);
  const group = createElement(
    ID.BlockGroup,
    createElement(ID.Block, [createBlockHeader(SUBTITLE_TRACK_NUMBER), payload]),
    createUint(ID.BlockDuration, cue.endMs - cue.startMs),
  );
  const parts = isLive
    ? [encodeHex(ID.Cluster), UNKNOWN_SIZE, ...leadingParts, ...group]
    : createElement(ID.Cluster, leadingParts, group);
  return { parts, relativeOffset: getSize(leadingParts) };
}

function createParts(options: MatroskaOptions): Part[] {
  const { cues, index = 'blocks', isLive } = options;
  const durationMs = Math.max(0, ...cues.map((cue) => cue.endMs));
  const createHead = (cuesPosition: number) => [
    ...createElement(
      ID.SeekHead,
      createElement(ID.Seek, createUint(ID.SeekID, ID.Cues), createUint(ID.SeekPosition, cuesPosition)),
    ),
    ...createElement(VOID_ID, [16]),
    ...createElement(ID.Info, isLive ? [] : createFloat(ID.Duration, durationMs)),
    ...createTracks(options),
  ];

  let position = getSize(createHead(0));
  const clusters: Part[][] = [];
  const points = cues.map((cue) => {
    const { parts, relativeOffset } = createCluster(cue, options);
    const positions = createElement(
      ID.CueTrackPositions,
      createUint(ID.CueTrack, SUBTITLE_TRACK_NUMBER),
      createUint(ID.CueClusterPosition, position),
      index === 'blocks' ? createUint(ID.CueRelativePosition, relativeOffset) : [],
      createUint(ID.CueDuration, cue.endMs - cue.startMs),
    );
    clusters.push(parts);
    position += getSize(parts);
    return createElement(ID.CuePoint, createUint(ID.CueTime, cue.startMs), positions);
  });
  return [
    ...createElement(ID.EBML, createText(ID.DocType, 'matroska')),
    ...createElement(
      ID.Segment,
      createHead(position),
      ...clusters,
      index === 'none' ? [] : createElement(ID.Cues, ...points),
    ),
  ];
}

function readParts(parts: Part[], offsetBytes: number, lengthBytes: number) {
  const bytes = new Uint8Array(Math.max(Math.min(lengthBytes, getSize(parts) - offsetBytes), 0));
  let index = -offsetBytes;
  for (const part of parts) {
    if (typeof part !== 'number' && index < bytes.length && index + part.length > 0) {
      bytes.set(part.subarray(Math.max(-index, 0), bytes.length - index), Math.max(index, 0));
    }
    index += typeof part === 'number' ? part : part.length;
  }
  return bytes;
}

/** A 1080p MKV with English and Japanese audio and one English subtitle track. Only the subtitles have content. */
export function createMatroskaBytes(options: MatroskaOptions) {
  return readParts(createParts(options), 0, Infinity);
}

/** The same file as a source, which can be larger than memory. */
export function createMatroskaSource(options: MatroskaOptions): ByteSource {
  const parts = createParts(options);
  return {
    sizeBytes: getSize(parts),
    readRange: async (offsetBytes, lengthBytes) => readParts(parts, offsetBytes, lengthBytes),
  };
}
