import { unzlibSync } from 'fflate';

import { MediaError } from '@/lib/errors';

import { concatBytes } from '../byteReader';
import type { MasterElement } from './ebml';
import { ID } from './elementIds';

const ALGORITHMS = { zlib: 0, headerStripping: 3 };
const SCOPES = { frames: 1, privateData: 2 };
/** Longer output is cut off, since zlib can expand its input a thousandfold. */
const MAX_INFLATED_BYTES = 131_072;

type Decompress = (bytes: Uint8Array) => Uint8Array;

function inflate(bytes: Uint8Array): Uint8Array {
  try {
    return unzlibSync(bytes, { out: new Uint8Array(MAX_INFLATED_BYTES) });
  } catch (error) {
    throw new MediaError('corrupt_container', `Invalid zlib data of lengthBytes=${bytes.length}`, {
      cause: error,
    });
  }
}

/** Undefined for encryption and for the withdrawn algorithms bzlib and LZO. */
export function createDecompressor(track: MasterElement, scope: keyof typeof SCOPES): Decompress | undefined {
  const encoding = track
    .getMaster(ID.ContentEncodings)
    .listMasters(ID.ContentEncoding)
    .find((entry) => (entry.getUint(ID.ContentEncodingScope) ?? SCOPES.frames) & SCOPES[scope]);
  if (!encoding) return (bytes) => bytes;
  if (encoding.getUint(ID.ContentEncodingType)) return undefined;

  const compression = encoding.getMaster(ID.ContentCompression);
  const algorithm = compression.getUint(ID.ContentCompAlgo) ?? ALGORITHMS.zlib;
  if (algorithm === ALGORITHMS.zlib) return inflate;
  const strippedHeader = compression.getBytes(ID.ContentCompSettings) ?? new Uint8Array(0);
  return algorithm === ALGORITHMS.headerStripping
    ? (bytes) => concatBytes([strippedHeader, bytes])
    : undefined;
}
