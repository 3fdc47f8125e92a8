import { findBytes } from './byteReader';
import { PACK_START_CODE } from './mpeg/probeProgramStream';
import { findPacketSync } from './mpeg/probeTransportStream';
import type { ByteSource } from './types';

const SIGNATURE_BYTES = 2048;
const FIRST_BOX_TYPES = ['ftyp', 'moov', 'mdat', 'free', 'skip', 'wide', 'pnot'];

/** Containers of one family share a reader. */
export type ContainerFamily =
  'mp4' | 'matroska' | 'avi' | 'flv' | 'asf' | 'programStream' | 'transportStream';

/** Identifies a file by its content, since downloads often have the wrong extension. */
export async function detectContainerFamily(source: ByteSource): Promise<ContainerFamily | undefined> {
  const bytes = await source.readRange(0, SIGNATURE_BYTES);
  const text = String.fromCharCode(...bytes.subarray(0, 12));
  if (FIRST_BOX_TYPES.includes(text.slice(4, 8))) return 'mp4';
  if (text.startsWith('\x1a\x45\xdf\xa3')) return 'matroska';
  if (text.startsWith('RIFF') && text.endsWith('AVI ')) return 'avi';
  if (text.startsWith('FLV\x01')) return 'flv';
  if (text.startsWith('\x30\x26\xb2\x75\x8e\x66\xcf\x11')) return 'asf';
  if (findBytes(bytes, PACK_START_CODE) === 0) return 'programStream';
  return findPacketSync(bytes) ? 'transportStream' : undefined;
}
