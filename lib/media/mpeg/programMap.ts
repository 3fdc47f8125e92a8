import { ByteReader, decodeUtf8 } from '../byteReader';
import type { StreamDeclaration, StreamType } from './elementaryStreams';

const CHECKSUM_BYTES = 4;
const PRIVATE_DATA_TYPE = 0x06;
const DESCRIPTOR_TAGS = { registration: 0x05, language: 0x0a, subtitling: 0x59 };

const TYPES_BY_CODE: Partial<Record<number, StreamType>> = {
  0x01: { kind: 'video', codec: 'mpeg2' },
  0x02: { kind: 'video', codec: 'mpeg2' },
  0x10: { kind: 'video', codec: 'mpeg4' },
  0x1b: { kind: 'video', codec: 'h264' },
  0x24: { kind: 'video', codec: 'hevc' },
  0xea: { kind: 'video', codec: 'wmv' },
  0x03: { kind: 'audio', framing: 'mp2' },
  0x04: { kind: 'audio', framing: 'mp2' },
  0x0f: { kind: 'audio', framing: 'aac' },
  0x11: { kind: 'audio', framing: 'latm' },
  0x80: { kind: 'audio', framing: 'pcm' },
  0x81: { kind: 'audio', framing: 'ac3' },
  0x82: { kind: 'audio', framing: 'dts' },
  0x83: { kind: 'audio', framing: 'truehd' },
  0x84: { kind: 'audio', framing: 'eac3' },
  0x85: { kind: 'audio', framing: 'dts' },
  0x87: { kind: 'audio', framing: 'eac3' },
  0x8a: { kind: 'audio', framing: 'dts' },
  0x90: { kind: 'subtitle', format: 'pgs' },
};

/** DVB declares these as private data, with a descriptor that names the codec. */
const TYPES_BY_DESCRIPTOR_TAG: Partial<Record<number, StreamType>> = {
  0x59: { kind: 'subtitle', format: 'dvb' },
  0x6a: { kind: 'audio', framing: 'ac3' },
  0x7a: { kind: 'audio', framing: 'eac3' },
  0x7b: { kind: 'audio', framing: 'dts' },
};

const TYPES_BY_REGISTRATION = new Map<string, StreamType>([
  ['AC-3', { kind: 'audio', framing: 'ac3' }],
  ['EAC3', { kind: 'audio', framing: 'eac3' }],
  ['Opus', { kind: 'audio', framing: 'opus' }],
]);

/** Returns a reader over the entries of a table section, without its header and checksum. */
function readSectionBody(payload: Uint8Array): ByteReader {
  const reader = new ByteReader(payload);
  const lengthBytes = reader.skip(reader.readUint(1) + 1).readUint(2) & 0xfff;
  return new ByteReader(reader.readBytes(lengthBytes - CHECKSUM_BYTES)).skip(5);
}

/** The packet identifiers of the program maps that a program association table lists. */
export function parseProgramAssociation(payload: Uint8Array): number[] {
  const reader = readSectionBody(payload);
  const packetIds: number[] = [];
  while (reader.remainingBytes > 0) {
    const isNetworkTable = reader.readUint(2) === 0;
    const packetId = reader.readUint(2) & 0x1fff;
    if (!isNetworkTable) packetIds.push(packetId);
  }
  return packetIds;
}

function readDescriptors(parent: ByteReader): Map<number, Uint8Array> {
  const reader = new ByteReader(parent.readBytes(parent.readUint(2) & 0xfff));
  const descriptors = new Map<number, Uint8Array>();
  while (reader.remainingBytes > 0) descriptors.set(reader.readUint(1), reader.readBytes(reader.readUint(1)));
  return descriptors;
}

function getPrivateType(descriptors: Map<number, Uint8Array>): StreamType | undefined {
  const registration = descriptors.get(DESCRIPTOR_TAGS.registration);
  return (
    [...descriptors.keys()].map((tag) => TYPES_BY_DESCRIPTOR_TAG[tag]).find(Boolean) ??
    (registration && TYPES_BY_REGISTRATION.get(decodeUtf8(registration.subarray(0, 4))))
  );
}

/** ffmpeg writes AAC into an M2TS file as private data with no descriptor. Only the ADTS sync word shows it. */
function detectPrivateType(streamStart: Uint8Array = new Uint8Array(0)): StreamType | undefined {
  const isAdts = streamStart[0] === 0xff && (streamStart[1] & 0xf6) === 0xf0;
  return isAdts ? { kind: 'audio', framing: 'aac' } : undefined;
}

export function parseProgramMap(
  payload: Uint8Array,
  getStreamStart: (trackId: number) => Uint8Array | undefined,
): StreamDeclaration[] {
  const reader = readSectionBody(payload).skip(2);
  reader.skip(reader.readUint(2) & 0xfff);
  const declarations: StreamDeclaration[] = [];
  while (reader.remainingBytes > 0) {
    const typeCode = reader.readUint(1);
    const trackId = reader.readUint(2) & 0x1fff;
    const descriptors = readDescriptors(reader);
    const type =
      typeCode === PRIVATE_DATA_TYPE
        ? (getPrivateType(descriptors) ?? detectPrivateType(getStreamStart(trackId)))
        : TYPES_BY_CODE[typeCode];
    const language = descriptors.get(DESCRIPTOR_TAGS.language) ?? descriptors.get(DESCRIPTOR_TAGS.subtitling);
    if (type) declarations.push({ trackId, type, language: language && decodeUtf8(language.subarray(0, 3)) });
  }
  return declarations;
}
