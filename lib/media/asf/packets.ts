import { ByteReader, parseOptional } from '../byteReader';
import type { ByteSource } from '../types';

const DATA_HEADER_BYTES = 50;
const EXCERPT_BYTES = 500_000;
const MIN_PACKET_BYTES = 32;
/** The sizes that a two-bit length type stands for. */
const FIELD_BYTES = [0, 1, 2, 4];

/** Adds the presentation time of each payload of one stream (ASF specification, 5.2). */
function addPacketTimestamps(packet: Uint8Array, streamNumber: number, timestampsMs: number[]): void {
  const reader = new ByteReader(packet);
  const readField = (flags: number, shift: number): number =>
    reader.readUintLittleEndian(FIELD_BYTES[(flags >> shift) & 3]);

  const hasErrorCorrection = (packet[0] & 0x80) !== 0;
  if (hasErrorCorrection) reader.skip(1 + (packet[0] & 0x0f));
  const lengthFlags = reader.readUint(1);
  const propertyFlags = reader.readUint(1);
  for (const shift of [5, 1, 3]) readField(lengthFlags, shift); // Packet length, sequence and padding
  reader.skip(6); // Send time and duration

  const payloadFlags = lengthFlags & 1 ? reader.readUint(1) : 1;
  for (let payloadCount = payloadFlags & 0x3f; payloadCount > 0; payloadCount -= 1) {
    const isRequestedStream = (reader.readUint(1) & 0x7f) === streamNumber;
    for (const shift of [4, 2]) readField(propertyFlags, shift); // Object number and offset
    const replicatedData = new ByteReader(reader.readBytes(readField(propertyFlags, 0)));
    if (isRequestedStream) timestampsMs.push(replicatedData.skip(4).readUintLittleEndian(4));
    reader.skip(readField(payloadFlags, 6));
  }
}

/** The timestamps of a stream in the first packets of the data object at `dataOffset`. */
export async function readFirstTimestampsMs(
  source: ByteSource,
  { dataOffset, packetBytes }: { dataOffset: number; packetBytes: number },
  streamNumber: number,
): Promise<number[]> {
  if (packetBytes < MIN_PACKET_BYTES) return [];
  const bytes = await source.readRange(dataOffset + DATA_HEADER_BYTES, EXCERPT_BYTES);
  const timestampsMs: number[] = [];
  for (let index = 0; index + packetBytes <= bytes.length; index += packetBytes) {
    parseOptional(() =>
      addPacketTimestamps(bytes.subarray(index, index + packetBytes), streamNumber, timestampsMs),
    );
  }
  return timestampsMs;
}
