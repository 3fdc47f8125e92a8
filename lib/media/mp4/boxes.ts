import { MediaError } from '@/lib/errors';

import { ByteReader } from '../byteReader';
import { type ByteRange, readPrefix } from '../byteSource';
import type { ByteSource } from '../types';

const MIN_HEADER_BYTES = 8;
const MAX_HEADER_BYTES = 16;
const MAX_CHILD_COUNT = 1024;
/** Enough for every descriptive box. Sample tables are read with `readStructure`. */
const MAX_FIELD_BYTES = 65_536;

/** The range is that of the payload. */
export interface Box extends ByteRange {
  type: string;
}

function parseBoxHeader(header: Uint8Array, offset: number, parentEndOffset: number): Box | undefined {
  if (header.length < MIN_HEADER_BYTES) return undefined;
  const reader = new ByteReader(header);
  const shortSize = reader.readUint(4);
  const type = reader.readFourCc();
  if (shortSize === 1 && header.length < MAX_HEADER_BYTES) return undefined;
  const sizeBytes = shortSize === 1 ? reader.readUint(8) : shortSize || parentEndOffset - offset;
  if (sizeBytes < reader.offset || offset + reader.offset > parentEndOffset) return undefined;
  return {
    type,
    startOffset: offset + reader.offset,
    endOffset: Math.min(offset + sizeBytes, parentEndOffset),
  };
}

/** Undefined at the end of the parent and at a damaged header. */
export async function readBox(
  source: ByteSource,
  offset: number,
  parentEndOffset = source.sizeBytes,
): Promise<Box | undefined> {
  if (offset >= parentEndOffset) return undefined;
  return parseBoxHeader(await source.readRange(offset, MAX_HEADER_BYTES), offset, parentEndOffset);
}

/** Lists the children of `parent`, up to and including the first of `lastType`. */
export async function listBoxes(source: ByteSource, parent?: ByteRange, lastType?: string): Promise<Box[]> {
  const boxes: Box[] = [];
  let box = parent && (await readBox(source, parent.startOffset, parent.endOffset));
  while (parent && box) {
    if (boxes.push(box) > MAX_CHILD_COUNT) {
      throw new MediaError('limit_exceeded', `Box has more children than MAX_CHILD_COUNT=${MAX_CHILD_COUNT}`);
    }
    box = box.type === lastType ? undefined : await readBox(source, box.endOffset, parent.endOffset);
  }
  return boxes;
}

export function findBox(boxes: readonly Box[], ...types: string[]): Box | undefined {
  return boxes.find((box) => types.includes(box.type));
}

/** The payloads of the boxes in `bytes`, by type. The first box of a type wins. */
export function parseBoxes(bytes: Uint8Array): Map<string, Uint8Array> {
  const payloads = new Map<string, Uint8Array>();
  let box = parseBoxHeader(bytes, 0, bytes.length);
  for (; box; box = parseBoxHeader(bytes.subarray(box.endOffset), box.endOffset, bytes.length)) {
    if (!payloads.has(box.type)) payloads.set(box.type, bytes.subarray(box.startOffset, box.endOffset));
  }
  return payloads;
}

export function getRequiredBox(boxes: readonly Box[], ...types: string[]): Box {
  const box = findBox(boxes, ...types);
  if (!box) throw new MediaError('corrupt_container', `Required box of type=${types.join('|')} is missing`);
  return box;
}

export async function readFields(source: ByteSource, box: Box): Promise<ByteReader> {
  return new ByteReader(await readPrefix(source, box, MAX_FIELD_BYTES));
}

/** Reads the version and flags that start a full box. Version 1 widens its times to 8 bytes. */
export function readFullBoxHeader(reader: ByteReader): { timeBytes: number; flags: number } {
  return { timeBytes: reader.readUint(1) === 1 ? 8 : 4, flags: reader.readUint(3) };
}
