import { MediaError } from '@/lib/errors';

import type { ByteSource } from './types';

/** The largest header, index or subtitle block that is read into memory. */
export const MAX_STRUCTURE_BYTES = 32_000_000;

export interface ByteRange {
  startOffset: number;
  endOffset: number;
}

/** Serves neighbouring small reads from one read of `bufferBytes`, since each read is a native call. */
export function createBufferedSource(source: ByteSource, bufferBytes: number): ByteSource {
  let buffer: Uint8Array = new Uint8Array(0);
  let bufferOffset = 0;
  return {
    sizeBytes: source.sizeBytes,
    async readRange(offsetBytes, lengthBytes) {
      const availableBytes = source.sizeBytes - offsetBytes;
      const resultBytes = Math.min(lengthBytes, availableBytes);
      if (resultBytes <= 0) return new Uint8Array(0);

      const startIndex = offsetBytes - bufferOffset;
      if (startIndex >= 0 && startIndex + resultBytes <= buffer.length) {
        return buffer.subarray(startIndex, startIndex + resultBytes);
      }
      if (resultBytes > bufferBytes) return source.readRange(offsetBytes, resultBytes);

      buffer = await source.readRange(offsetBytes, Math.min(bufferBytes, availableBytes));
      bufferOffset = offsetBytes;
      return buffer.subarray(0, resultBytes);
    },
  };
}

/** Reads a structure whose size comes from the file. The result is shorter where the file is truncated. */
export async function readStructure(source: ByteSource, range: ByteRange): Promise<Uint8Array> {
  const lengthBytes = Math.min(range.endOffset, source.sizeBytes) - range.startOffset;
  if (lengthBytes > MAX_STRUCTURE_BYTES) {
    throw new MediaError(
      'limit_exceeded',
      `Structure of lengthBytes=${lengthBytes} exceeds MAX_STRUCTURE_BYTES=${MAX_STRUCTURE_BYTES}`,
    );
  }
  return source.readRange(range.startOffset, lengthBytes);
}

/** Reads the start of a structure, up to `maxBytes`. */
export function readPrefix(source: ByteSource, range: ByteRange, maxBytes: number): Promise<Uint8Array> {
  return source.readRange(range.startOffset, Math.min(range.endOffset - range.startOffset, maxBytes));
}
