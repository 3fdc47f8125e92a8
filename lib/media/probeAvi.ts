import { MediaError } from '@/lib/errors';

import { ByteReader, decodeUtf8, parseOptional } from './byteReader';
import { readStructure } from './byteSource';
import { parseBitmapInfo, parseWaveFormat } from './codecs/codecTags';
import type { ContainerInfo } from './containerInfo';
import { snapFrameRate } from './frameRate';
import type { ByteSource } from './types';

const HEADER_LIST_OFFSET = 12;
const MAX_CHUNK_COUNT = 256;
/** What ffmpeg leaves as a stream's length when it wrote to a pipe. */
const UNKNOWN_STREAM_LENGTH = 2 ** 30;

interface Chunk {
  /** For a list, its type. */
  id: string;
  payload: Uint8Array;
}

function parseChunks(bytes: Uint8Array): Chunk[] {
  const chunks: Chunk[] = [];
  const reader = new ByteReader(bytes);
  while (reader.remainingBytes >= 12 && chunks.length < MAX_CHUNK_COUNT) {
    const id = reader.readFourCc();
    const sizeBytes = reader.readUintLittleEndian(4);
    const payload = bytes.subarray(reader.offset, reader.offset + sizeBytes);
    chunks.push(
      id === 'LIST'
        ? { id: decodeUtf8(payload.subarray(0, 4)), payload: payload.subarray(4) }
        : { id, payload },
    );
    reader.offset += sizeBytes + (sizeBytes % 2);
  }
  return chunks;
}

/** Parses OpenDML's video properties. */
function parseDisplayAspect(properties: Uint8Array): number {
  const reader = new ByteReader(properties).skip(20);
  const height = reader.readUintLittleEndian(2);
  return reader.readUintLittleEndian(2) / height;
}

function addStream(info: ContainerInfo, chunks: Chunk[], trackId: number): void {
  const getPayload = (id: string): Uint8Array =>
    chunks.find((chunk) => chunk.id === id)?.payload ?? new Uint8Array(0);
  const header = new ByteReader(getPayload('strh'));
  const kind = header.readFourCc();
  const scale = header.skip(16).readUintLittleEndian(4);
  const unitsPerSecond = header.readUintLittleEndian(4) / scale;
  const unitCount = header.skip(4).readUintLittleEndian(4);
  const durationMs = unitCount === UNKNOWN_STREAM_LENGTH ? 0 : (unitCount * 1000) / unitsPerSecond;

  if (kind === 'vids' && !info.video) {
    const video = parseBitmapInfo(getPayload('strf'));
    const displayAspect = parseOptional(() => parseDisplayAspect(getPayload('vprp')));
    const pixelAspect = displayAspect && (displayAspect * video.height) / video.width;
    info.video = { ...video, pixelAspect, frameRate: snapFrameRate(unitsPerSecond) };
    // The length of a variable-bitrate audio stream is unreliable, so the video's wins.
    info.durationMs = durationMs;
  } else if (kind === 'auds') {
    info.audioTracks.push({
      trackId,
      name: decodeUtf8(getPayload('strn')),
      ...parseWaveFormat(getPayload('strf')),
    });
    info.durationMs ||= durationMs;
  }
}

export async function probeAvi(source: ByteSource): Promise<ContainerInfo> {
  const reader = new ByteReader(await source.readRange(HEADER_LIST_OFFSET, 12));
  const sizeBytes = reader.skip(4).readUintLittleEndian(4);
  const listType = reader.readFourCc();
  if (listType !== 'hdrl')
    throw new MediaError('corrupt_container', 'AVI file does not start with a hdrl list');

  const startOffset = HEADER_LIST_OFFSET + reader.offset;
  const headerList = await readStructure(source, { startOffset, endOffset: startOffset + sizeBytes - 4 });
  const info: ContainerInfo = { container: 'avi', durationMs: 0, audioTracks: [], subtitleTracks: [] };
  parseChunks(headerList)
    .filter((chunk) => chunk.id === 'strl')
    .forEach((streamList, trackId) => addStream(info, parseChunks(streamList.payload), trackId));
  return info;
}
