import { ByteReader, decodeUtf8, parseOptional } from '../byteReader';
import { type ByteRange, readStructure } from '../byteSource';
import type { ByteSource } from '../types';

/** Four bytes of identifier and eight of size. */
const MAX_HEADER_BYTES = 12;
const MAX_CHILD_COUNT = 4096;

/** The range is that of the payload. `endOffset` is `Infinity` for an element of unknown size. */
export interface Element extends ByteRange {
  id: number;
}

/** The length of a variable-size integer. It is 9 for the invalid first byte 0. */
export function getVintLength(firstByte: number): number {
  return Math.clz32(firstByte) - 23;
}

/** Parses the header at `index`. `baseOffset` is the offset of `bytes` in the file. */
export function parseElement(bytes: Uint8Array, index: number, baseOffset = 0): Element | undefined {
  const idLength = getVintLength(bytes[index]);
  const sizeIndex = index + idLength;
  const sizeLength = getVintLength(bytes[sizeIndex]);
  const payloadIndex = sizeIndex + sizeLength;
  if (idLength > 4 || sizeLength > 8 || payloadIndex > bytes.length) return undefined;

  let id = bytes[index];
  for (let idIndex = index + 1; idIndex < sizeIndex; idIndex += 1) id = id * 256 + bytes[idIndex];
  let sizeBytes = bytes[sizeIndex] & (0xff >> sizeLength);
  let isSizeUnknown = sizeBytes === 0xff >> sizeLength;
  for (let byteIndex = sizeIndex + 1; byteIndex < payloadIndex; byteIndex += 1) {
    sizeBytes = sizeBytes * 256 + bytes[byteIndex];
    isSizeUnknown &&= bytes[byteIndex] === 0xff;
  }
  const startOffset = baseOffset + payloadIndex;
  return { id, startOffset, endOffset: isSizeUnknown ? Infinity : startOffset + sizeBytes };
}

/** Undefined at the end of the file and at a damaged header. */
export async function readElement(source: ByteSource, offset: number): Promise<Element | undefined> {
  return parseElement(await source.readRange(offset, MAX_HEADER_BYTES), 0, offset);
}

export function parseUint(bytes: Uint8Array, startIndex = 0, endIndex = bytes.length): number {
  let value = 0;
  for (let index = startIndex; index < endIndex && index < startIndex + 8; index += 1) {
    value = value * 256 + bytes[index];
  }
  return value || 0;
}

/** The children of a master element that is in memory. A missing master has no children. */
export class MasterElement {
  private readonly children: { id: number; payload: Uint8Array }[] = [];

  constructor(bytes: Uint8Array = new Uint8Array(0)) {
    let child = parseElement(bytes, 0);
    for (; child && this.children.length < MAX_CHILD_COUNT; child = parseElement(bytes, child.endOffset)) {
      this.children.push({ id: child.id, payload: bytes.subarray(child.startOffset, child.endOffset) });
    }
  }

  getBytes(id: number): Uint8Array | undefined {
    return this.children.find((child) => child.id === id)?.payload;
  }

  getUint(id: number): number | undefined {
    const payload = this.getBytes(id);
    return payload && parseUint(payload);
  }

  getInt(id: number): number | undefined {
    const payload = this.getBytes(id);
    return payload && parseOptional(() => new ByteReader(payload).readInt(payload.length));
  }

  getFloat(id: number): number | undefined {
    const payload = this.getBytes(id);
    const length = payload?.length;
    return payload && (length === 4 || length === 8) ? new ByteReader(payload).readFloat(length) : undefined;
  }

  getText(id: number): string | undefined {
    const payload = this.getBytes(id);
    return payload && decodeUtf8(payload);
  }

  getMaster(id: number): MasterElement {
    return new MasterElement(this.getBytes(id));
  }

  listMasters(id: number): MasterElement[] {
    return this.children.filter((child) => child.id === id).map(({ payload }) => new MasterElement(payload));
  }
}

export async function readMaster(source: ByteSource, element: Element): Promise<MasterElement> {
  return new MasterElement(await readStructure(source, element));
}
