import { concatBytes, parseOptional } from '../byteReader';
import type { ContainerInfo } from '../containerInfo';
import type { ByteSource } from '../types';
import {
  type Excerpt,
  getStreamData,
  parsePesPacket,
  probeElementaryStreams,
  type StreamDeclaration,
} from './elementaryStreams';
import { parseProgramAssociation, parseProgramMap } from './programMap';

const SYNC_BYTE = 0x47;
const PACKET_BYTES = 188;
/** Blu-ray and camcorders add a 4-byte timestamp to each packet, and some tuners 16 bytes of error correction. */
const PACKET_STRIDES = [188, 192, 204];
const SYNC_PACKET_INDICES = [1, 2, 3, 4];
const ASSOCIATION_PACKET_ID = 0;
const MAX_SECTION_PACKET_COUNT = 6;

/** The first position from `fromIndex` at which several packets follow each other. */
export function findPacketSync(
  bytes: Uint8Array,
  fromIndex = 0,
): { index: number; stride: number } | undefined {
  for (
    let index = bytes.indexOf(SYNC_BYTE, fromIndex);
    index >= 0;
    index = bytes.indexOf(SYNC_BYTE, index + 1)
  ) {
    const stride = PACKET_STRIDES.find((candidate) =>
      SYNC_PACKET_INDICES.every((packetIndex) => bytes[index + packetIndex * candidate] === SYNC_BYTE),
    );
    if (stride) return { index, stride };
  }
  return undefined;
}

function addPacket(excerpt: Excerpt, packet: Uint8Array): void {
  if ((packet[3] & 0x10) === 0) return;
  const data = getStreamData(excerpt, ((packet[1] & 0x1f) << 8) | packet[2]);
  const payload = packet.subarray(packet[3] & 0x20 ? 5 + packet[4] : 4);
  const isUnitStart = (packet[1] & 0x40) !== 0;
  if (isUnitStart && payload[0] === 0 && payload[1] === 0 && payload[2] === 1) {
    const pesPacket = parsePesPacket(payload);
    data.chunks.push(pesPacket.payload);
    if (pesPacket.timeMs !== undefined) data.timestampsMs.push(pesPacket.timeMs);
  } else if (isUnitStart || data.chunks.length > 0) {
    data.chunks.push(payload);
  }
}

/** The streams of the first program that has any. A recording keeps the table of its whole multiplex. */
function listDeclarations(excerpt: Excerpt): StreamDeclaration[] {
  const getSection = (packetId: number): Uint8Array =>
    concatBytes(getStreamData(excerpt, packetId).chunks.slice(0, MAX_SECTION_PACKET_COUNT));
  const getStreamStart = (packetId: number): Uint8Array | undefined =>
    getStreamData(excerpt, packetId).chunks[0];
  const mapPacketIds = parseOptional(() => parseProgramAssociation(getSection(ASSOCIATION_PACKET_ID))) ?? [];
  const programs = mapPacketIds.map((packetId) =>
    parseOptional(() => parseProgramMap(getSection(packetId), getStreamStart)),
  );
  return programs.find((declarations) => declarations?.length) ?? [];
}

function parseExcerpt(bytes: Uint8Array): Excerpt {
  const excerpt: Excerpt = { declarations: [], dataByTrackId: new Map() };
  for (let sync = findPacketSync(bytes); sync;) {
    let { index } = sync;
    for (; bytes[index] === SYNC_BYTE; index += sync.stride) {
      addPacket(excerpt, bytes.subarray(index, index + PACKET_BYTES));
    }
    sync = findPacketSync(bytes, index);
  }
  return { ...excerpt, declarations: listDeclarations(excerpt) };
}

export async function probeTransportStream(source: ByteSource): Promise<ContainerInfo> {
  return { container: 'ts', ...(await probeElementaryStreams(source, parseExcerpt)) };
}
