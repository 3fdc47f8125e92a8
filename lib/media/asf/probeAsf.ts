import { ByteReader, parseOptional } from '../byteReader';
import { readStructure } from '../byteSource';
import { parseBitmapInfo, parseWaveFormat } from '../codecs/codecTags';
import type { ContainerInfo } from '../containerInfo';
import { measureFrameRate } from '../frameRate';
import type { ByteSource } from '../types';
import { readFirstTimestampsMs } from './packets';

/** The first four bytes of each GUID, which are enough to tell them apart. */
const GUIDS = {
  fileProperties: 0x8cabdca1,
  streamProperties: 0xb7dc0791,
  headerExtension: 0x5fbf03b5,
  extendedStreamProperties: 0x14e6a5cb,
  languageList: 0x7c4346a9,
  metadata: 0xc5f8cbea,
  audioMedia: 0xf8699e40,
  videoMedia: 0xbc19efc0,
};
const HEADER_BYTES = 30;
const OBJECT_HEADER_BYTES = 24;
const EXTENSION_HEADER_BYTES = 22;
const MAX_OBJECT_COUNT = 512;
const TICKS_PER_MS = 10_000;
const WINDOWS_EPOCH_MS = Date.UTC(1601, 0);

interface AsfObject {
  guid: number;
  payload: Uint8Array;
}

function readGuid(reader: ByteReader): number {
  return new ByteReader(reader.readBytes(16)).readUintLittleEndian(4);
}

function parseObjects(bytes: Uint8Array): AsfObject[] {
  const reader = new ByteReader(bytes);
  const objects: AsfObject[] = [];
  while (reader.remainingBytes >= OBJECT_HEADER_BYTES && objects.length < MAX_OBJECT_COUNT) {
    const guid = readGuid(reader);
    objects.push({ guid, payload: reader.readBytes(reader.readUintLittleEndian(8) - OBJECT_HEADER_BYTES) });
  }
  return objects;
}

function listReaders(objects: AsfObject[], guid: number): ByteReader[] {
  return objects.filter((object) => object.guid === guid).map((object) => new ByteReader(object.payload));
}

function getReader(objects: AsfObject[], guid: number): ByteReader {
  return listReaders(objects, guid).at(0) ?? new ByteReader(new Uint8Array(0));
}

/** Language tags and attribute names are ASCII, stored as UTF-16. */
function decodeAscii(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => (byte === 0 ? '' : String.fromCharCode(byte))).join('');
}

function parseLanguages(reader: ByteReader): string[] {
  const length = reader.readUintLittleEndian(2);
  return Array.from({ length }, () => decodeAscii(reader.readBytes(reader.readUint(1))));
}

function parsePixelAspect(reader: ByteReader): number {
  const values = new Map<string, number>();
  for (let recordCount = reader.readUintLittleEndian(2); recordCount > 0; recordCount -= 1) {
    const nameBytes = reader.skip(4).readUintLittleEndian(2);
    const valueBytes = reader.skip(2).readUintLittleEndian(4);
    values.set(decodeAscii(reader.readBytes(nameBytes)), reader.readUintLittleEndian(valueBytes));
  }
  return (values.get('AspectRatioX') ?? 1) / (values.get('AspectRatioY') ?? 1);
}

function parseExtendedProperties(
  extensions: AsfObject[],
): Map<number, { language?: string; frameRate: number }> {
  const languages = parseOptional(() => parseLanguages(getReader(extensions, GUIDS.languageList)));
  return new Map(
    listReaders(extensions, GUIDS.extendedStreamProperties).map((reader) => {
      const streamNumber = reader.skip(48).readUintLittleEndian(2);
      const languageIndex = reader.readUintLittleEndian(2);
      const frameRate = (1000 * TICKS_PER_MS) / (reader.readUintLittleEndian(8) || Infinity);
      return [streamNumber, { language: languages?.[languageIndex], frameRate }];
    }),
  );
}

export async function probeAsf(source: ByteSource): Promise<ContainerInfo> {
  const dataOffset = new ByteReader(await source.readRange(16, 8)).readUintLittleEndian(8);
  const objects = parseObjects(
    await readStructure(source, { startOffset: HEADER_BYTES, endOffset: dataOffset }),
  );
  const extensions = parseObjects(
    getReader(objects, GUIDS.headerExtension).bytes.subarray(EXTENSION_HEADER_BYTES),
  );
  const extendedProperties = parseExtendedProperties(extensions);

  const file = getReader(objects, GUIDS.fileProperties);
  const captureTimeMs = WINDOWS_EPOCH_MS + file.skip(24).readUintLittleEndian(8) / TICKS_PER_MS;
  const playDurationMs = file.skip(8).readUintLittleEndian(8) / TICKS_PER_MS;
  const durationMs = playDurationMs - file.skip(8).readUintLittleEndian(8); // Less the preroll
  const packetBytes = file.skip(4).readUintLittleEndian(4);

  const info: ContainerInfo = {
    container: 'wmv',
    durationMs,
    captureTimeMs,
    audioTracks: [],
    subtitleTracks: [],
  };
  for (const stream of listReaders(objects, GUIDS.streamProperties)) {
    const mediaType = readGuid(stream);
    const trackId = stream.skip(32).readUintLittleEndian(2) & 0x7f;
    const format = stream.bytes.subarray(stream.skip(4).offset);
    const properties = extendedProperties.get(trackId);
    if (mediaType === GUIDS.audioMedia) {
      info.audioTracks.push({ trackId, language: properties?.language, ...parseWaveFormat(format) });
    } else if (mediaType === GUIDS.videoMedia && !info.video) {
      const timestampsMs = await readFirstTimestampsMs(source, { dataOffset, packetBytes }, trackId);
      info.video = {
        ...parseBitmapInfo(format.subarray(11)),
        pixelAspect: parseOptional(() => parsePixelAspect(getReader(extensions, GUIDS.metadata))),
        frameRate: measureFrameRate(timestampsMs, properties?.frameRate),
      };
    }
  }
  return info;
}
