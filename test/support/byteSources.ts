import type { ByteSource } from '@/lib/media/types';

export function createMemorySource(content: string | Uint8Array): ByteSource {
  const bytes = new Uint8Array(typeof content === 'string' ? Buffer.from(content) : content);
  return {
    sizeBytes: bytes.length,
    readRange: async (offsetBytes, lengthBytes) => bytes.slice(offsetBytes, offsetBytes + lengthBytes),
  };
}

/** Counts reads, and rejects a range that the phone's native reader would. */
export function createCountingSource(source: ByteSource) {
  const totals = { readCount: 0, requestedBytes: 0 };
  return {
    totals,
    sizeBytes: source.sizeBytes,
    async readRange(offsetBytes: number, lengthBytes: number) {
      if (![offsetBytes, lengthBytes].every((value) => Number.isSafeInteger(value) && value >= 0)) {
        throw new RangeError(`Invalid range with offsetBytes=${offsetBytes} and lengthBytes=${lengthBytes}`);
      }
      totals.readCount += 1;
      totals.requestedBytes += lengthBytes;
      return source.readRange(offsetBytes, lengthBytes);
    },
  };
}
