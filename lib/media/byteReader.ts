import { MediaError } from '@/lib/errors';

const utf8Decoder = new TextDecoder();

/** Decodes up to the first null byte, with which containers pad and terminate strings. */
export function decodeUtf8(bytes: Uint8Array): string {
  const nullIndex = bytes.indexOf(0);
  return utf8Decoder.decode(nullIndex < 0 ? bytes : bytes.subarray(0, nullIndex));
}

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const result = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    result.set(chunk, offset);
    offset += chunk.length;
  }
  return result;
}

/** The index of the first occurrence of `pattern` at or after `fromIndex`, or -1. */
export function findBytes(bytes: Uint8Array, pattern: readonly number[], fromIndex = 0): number {
  // The search is for the last byte, because start codes begin with zeros, which are frequent.
  const lastOffset = pattern.length - 1;
  let lastIndex = bytes.indexOf(pattern[lastOffset], fromIndex + lastOffset);
  for (; lastIndex >= 0; lastIndex = bytes.indexOf(pattern[lastOffset], lastIndex + 1)) {
    const index = lastIndex - lastOffset;
    let matchCount = 0;
    while (matchCount < lastOffset && bytes[index + matchCount] === pattern[matchCount]) matchCount += 1;
    if (matchCount === lastOffset) return index;
  }
  return -1;
}

/** Reads fields in sequence. A read past the end throws `corrupt_container`. */
export class ByteReader {
  readonly bytes: Uint8Array;
  offset: number;

  constructor(bytes: Uint8Array, offset = 0) {
    this.bytes = bytes;
    this.offset = offset;
  }

  get remainingBytes(): number {
    return this.bytes.length - this.offset;
  }

  skip(lengthBytes: number): this {
    if (lengthBytes < 0 || this.offset + lengthBytes > this.bytes.length) {
      throw new MediaError(
        'corrupt_container',
        `Field of lengthBytes=${lengthBytes} exceeds remainingBytes=${this.remainingBytes}`,
      );
    }
    this.offset += lengthBytes;
    return this;
  }

  readBytes(lengthBytes: number): Uint8Array {
    this.skip(lengthBytes);
    return this.bytes.subarray(this.offset - lengthBytes, this.offset);
  }

  /** Big-endian. Exact up to 2^53, which covers offsets past 4 GB. */
  readUint(lengthBytes: number): number {
    const { bytes, offset } = this.skip(lengthBytes);
    let value = 0;
    for (let index = offset - lengthBytes; index < offset; index += 1) value = value * 256 + bytes[index];
    return value;
  }

  readUintLittleEndian(lengthBytes: number): number {
    return this.readBytes(lengthBytes).reduceRight((value, byte) => value * 256 + byte, 0);
  }

  /** Big-endian two's complement. */
  readInt(lengthBytes: number): number {
    const firstByte = this.readUint(1);
    return ((firstByte << 24) >> 24) * 256 ** (lengthBytes - 1) + this.readUint(lengthBytes - 1);
  }

  readFloat(lengthBytes: 4 | 8): number {
    const { buffer, byteOffset } = this.readBytes(lengthBytes);
    const view = new DataView(buffer, byteOffset, lengthBytes);
    return lengthBytes === 4 ? view.getFloat32(0) : view.getFloat64(0);
  }

  readFourCc(): string {
    return String.fromCharCode(...this.readBytes(4));
  }
}

/** Runs a parser of optional details, whose damage must not make the whole file unreadable. */
export function parseOptional<Result>(parse: () => Result): Result | undefined {
  try {
    return parse();
  } catch (error) {
    return ignoreMediaError(error);
  }
}

/** A rejection handler with the purpose of `parseOptional`. File errors still propagate. */
export function ignoreMediaError(error: unknown): undefined {
  if (error instanceof MediaError) return undefined;
  throw error;
}
