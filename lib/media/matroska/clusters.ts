import { findBytes } from '../byteReader';
import type { ByteSource } from '../types';
import { type Element, getVintLength, parseElement, parseUint } from './ebml';
import { ID } from './elementIds';

const CLUSTER_ID_BYTES = [0x1f, 0x43, 0xb6, 0x75];
/** Holds a cluster's header, its checksum and its timestamp; or the headers of a block group and its block. */
const PREFIX_BYTES = 64;
const SEARCH_CHUNK_BYTES = 131_072;
/** Muxers keep a cluster under 5 MB or a few seconds, which can be more in a 4K film. */
const MAX_SEARCH_BYTES = 64_000_000;
const BISECTION_PRECISION_BYTES = 1_000_000;

export interface Cluster {
  offset: number;
  payloadOffset: number;
  timeTicks: number;
}

export interface BlockHeader {
  trackNumber: number;
  relativeTicks: number;
  /** The length of this header within the block's payload. */
  lengthBytes: number;
}

export interface Block {
  /** A SimpleBlock or a BlockGroup. */
  element: Element;
  trackNumber: number;
  timeTicks: number;
}

export function parseBlockHeader(bytes: Uint8Array, index = 0): BlockHeader {
  const numberLength = getVintLength(bytes[index]);
  const timeIndex = index + numberLength;
  return {
    trackNumber: parseUint(bytes, index, timeIndex) - 2 ** (7 * numberLength),
    relativeTicks: ((bytes[timeIndex] << 24) >> 16) | bytes[timeIndex + 1],
    lengthBytes: numberLength + 3,
  };
}

function parseCluster(bytes: Uint8Array, offset: number): Cluster | undefined {
  const cluster = parseElement(bytes, 0);
  let child = cluster?.id === ID.Cluster ? parseElement(bytes, cluster.startOffset) : undefined;
  if (child?.id === ID.CRC32) child = parseElement(bytes, child.endOffset);
  if (!cluster || child?.id !== ID.Timestamp || child.endOffset > bytes.length) return undefined;
  const timeTicks = parseUint(bytes, child.startOffset, child.endOffset);
  return { offset, payloadOffset: offset + cluster.startOffset, timeTicks };
}

export async function readCluster(source: ByteSource, offset: number): Promise<Cluster | undefined> {
  return parseCluster(await source.readRange(offset, PREFIX_BYTES), offset);
}

/** Searches the bytes from `startOffset` for the first cluster that starts before `endOffset`. */
async function findCluster(
  source: ByteSource,
  startOffset: number,
  endOffset = source.sizeBytes,
): Promise<Cluster | undefined> {
  const limitOffset = Math.min(endOffset, startOffset + MAX_SEARCH_BYTES);
  for (let offset = startOffset; offset < limitOffset; offset += SEARCH_CHUNK_BYTES) {
    const bytes = await source.readRange(offset, SEARCH_CHUNK_BYTES + PREFIX_BYTES);
    let index = findBytes(bytes, CLUSTER_ID_BYTES);
    for (
      ;
      index >= 0 && offset + index < limitOffset;
      index = findBytes(bytes, CLUSTER_ID_BYTES, index + 1)
    ) {
      const cluster = parseCluster(bytes.subarray(index, index + PREFIX_BYTES), offset + index);
      if (cluster) return cluster;
    }
  }
  return undefined;
}

/** Bisects the file for a cluster that starts shortly before `timeTicks`, with no use of the index. */
export async function findClusterOffset(
  source: ByteSource,
  firstClusterOffset: number,
  timeTicks: number,
): Promise<number> {
  let lowOffset = firstClusterOffset;
  let highOffset = timeTicks > 0 ? source.sizeBytes : lowOffset;
  while (highOffset - lowOffset > BISECTION_PRECISION_BYTES) {
    const middleOffset = Math.floor((lowOffset + highOffset) / 2);
    const cluster = await findCluster(source, middleOffset, highOffset);
    if (cluster && cluster.timeTicks < timeTicks) lowOffset = cluster.offset;
    else highOffset = middleOffset;
  }
  return lowOffset;
}

/** `prefix` is the start of the element's payload. Undefined for an element that is no block. */
function parseBlock(element: Element, prefix: Uint8Array, clusterTicks: number): Block | undefined {
  let headerIndex = element.id === ID.SimpleBlock ? 0 : undefined;
  if (element.id === ID.BlockGroup) {
    // The block may follow its duration and references, which are short.
    let child = parseElement(prefix, 0);
    while (child && child.id !== ID.Block) child = parseElement(prefix, child.endOffset);
    headerIndex = child?.startOffset;
  }
  if (headerIndex === undefined) return undefined;
  const { trackNumber, relativeTicks } = parseBlockHeader(prefix, headerIndex);
  return { element, trackNumber, timeTicks: clusterTicks + relativeTicks };
}

export async function readBlock(
  source: ByteSource,
  cluster: Cluster,
  relativeOffset: number,
): Promise<Block | undefined> {
  const offset = cluster.payloadOffset + relativeOffset;
  const bytes = await source.readRange(offset, PREFIX_BYTES);
  const element = parseElement(bytes, 0, offset);
  return element && parseBlock(element, bytes.subarray(element.startOffset - offset), cluster.timeTicks);
}

/**
 * Reads the header of each block from the cluster at `startOffset`, until `visitBlock` returns false. It steps into
 * clusters without using their size, which live recordings omit, and resumes at the next cluster after damage.
 */
export async function scanBlocks(
  source: ByteSource,
  startOffset: number,
  visitBlock: (block: Block, clusterTicks: number) => boolean,
): Promise<void> {
  let clusterTicks = 0;
  let offset = startOffset;
  while (offset < source.sizeBytes) {
    const bytes = await source.readRange(offset, PREFIX_BYTES);
    const element = parseElement(bytes, 0, offset);
    if (element?.id === ID.Cluster) {
      offset = element.startOffset;
    } else if (!element || element.endOffset > source.sizeBytes) {
      offset = (await findCluster(source, offset + 1))?.offset ?? Infinity;
    } else {
      const prefix = bytes.subarray(element.startOffset - offset, element.endOffset - offset);
      if (element.id === ID.Timestamp) clusterTicks = parseUint(prefix);
      const block = parseBlock(element, prefix, clusterTicks);
      if (block && !visitBlock(block, clusterTicks)) return;
      offset = element.endOffset;
    }
  }
}
