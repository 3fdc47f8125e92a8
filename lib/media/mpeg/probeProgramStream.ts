import { findBytes } from '../byteReader';
import { START_CODE } from '../codecs/pictureFormat';
import type { ContainerInfo } from '../containerInfo';
import type { ByteSource } from '../types';
import {
  type Excerpt,
  getStreamData,
  parsePesPacket,
  probeElementaryStreams,
  type StreamType,
} from './elementaryStreams';

export const PACK_START_CODE = [...START_CODE, 0xba];
const FIRST_PACKET_STREAM_ID = 0xbb;
const PRIVATE_STREAM_ID = 0xbd;
const PACKET_HEADER_BYTES = 6;
const MPEG2_SEQUENCE_START_CODE = [...START_CODE, 0xb3];

/** A program stream has no table of its streams. Their identifiers, and DVD's substream identifiers, imply it. */
function getStreamType(id: number, firstPayload: Uint8Array): StreamType | undefined {
  if (id >= 0xe0 && id <= 0xef) {
    return {
      kind: 'video',
      codec: findBytes(firstPayload, MPEG2_SEQUENCE_START_CODE) >= 0 ? 'mpeg2' : 'h264',
    };
  }
  if (id >= 0xc0 && id <= 0xdf) return { kind: 'audio', framing: 'mp2' };
  if (id >= 0xa0 && id <= 0xa7) return { kind: 'audio', framing: 'pcm' };
  if (id >= 0x88 && id <= 0x8f) return { kind: 'audio', framing: 'dts' };
  if (id >= 0x80 && id <= 0x87) return { kind: 'audio', framing: 'ac3' };
  if (id >= 0x20 && id <= 0x3f) return { kind: 'subtitle', format: 'vobsub' };
  return undefined;
}

function addPacket(excerpt: Excerpt, packet: Uint8Array): void {
  const { payload, timeMs } = parsePesPacket(packet);
  const trackId = packet[3] === PRIVATE_STREAM_ID ? payload[0] : packet[3];
  const type = excerpt.dataByTrackId.has(trackId) ? undefined : getStreamType(trackId, payload);
  if (type) excerpt.declarations.push({ trackId, type });
  const data = getStreamData(excerpt, trackId);
  data.chunks.push(payload);
  if (timeMs !== undefined) data.timestampsMs.push(timeMs);
}

function parseExcerpt(bytes: Uint8Array): Excerpt {
  const excerpt: Excerpt = { declarations: [], dataByTrackId: new Map() };
  let index = findBytes(bytes, PACK_START_CODE);
  while (index >= 0) {
    let endIndex = index + START_CODE.length;
    if (bytes[index + 3] >= FIRST_PACKET_STREAM_ID) {
      endIndex = index + PACKET_HEADER_BYTES + ((bytes[index + 4] << 8) | bytes[index + 5]);
      addPacket(excerpt, bytes.subarray(index, endIndex));
    }
    index = findBytes(bytes, START_CODE, endIndex);
  }
  return excerpt;
}

export async function probeProgramStream(source: ByteSource): Promise<ContainerInfo> {
  const info = await probeElementaryStreams(source, parseExcerpt);
  // Android's player knows no substreams, and exposes one AC-3 track under the private stream's identifier.
  const firstAc3Track = info.audioTracks.find((track) => track.codec === 'ac3');
  const audioTracks = info.audioTracks.map((track) =>
    track === firstAc3Track ? { ...track, trackId: PRIVATE_STREAM_ID } : track,
  );
  return { ...info, container: 'ps', audioTracks };
}
