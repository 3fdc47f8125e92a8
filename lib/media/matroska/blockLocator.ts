import { createBufferedSource } from '../byteSource';
import type { ByteSource, TimeRange } from '../types';
import { type Block, findClusterOffset, readBlock, readCluster, scanBlocks } from './clusters';
import { type CueIndex, type IndexEntry, openCueIndex } from './cueIndex';
import type { Segment } from './segment';

/** How long before a range a block can start and still be found. The index makes a long look-back cheap. */
const INDEXED_LOOKBACK_MS = 300_000;
const SCANNED_LOOKBACK_MS = 20_000;
/** Muxers interleave tracks loosely, so a block can be stored this far from others of the same time. */
const INTERLEAVE_MARGIN_MS = 2000;
const SCAN_BUFFER_BYTES = 32_768;

/** Lists the blocks of a sparse track that can overlap `range`. */
export type BlockLocator = (range: TimeRange) => Promise<Block[]>;

interface TrackContext {
  source: ByteSource;
  segment: Segment;
  trackNumber: number;
}

async function locateByScan(
  { source, segment, trackNumber }: TrackContext,
  range: TimeRange,
): Promise<Block[]> {
  const { tickMs, firstClusterOffset } = segment;
  const startMs = range.startMs - SCANNED_LOOKBACK_MS;
  const startOffset = await findClusterOffset(source, firstClusterOffset, startMs / tickMs);
  const blocks: Block[] = [];
  await scanBlocks(createBufferedSource(source, SCAN_BUFFER_BYTES), startOffset, (block, clusterTicks) => {
    const timeMs = block.timeTicks * tickMs;
    if (block.trackNumber === trackNumber && timeMs >= startMs && timeMs < range.endMs) blocks.push(block);
    return clusterTicks * tickMs <= range.endMs + INTERLEAVE_MARGIN_MS;
  });
  return blocks;
}

/** Undefined when the entry does not lead to a block of the track. */
async function readIndexedBlock(context: TrackContext, entry: IndexEntry): Promise<Block | undefined> {
  const cluster = await readCluster(context.source, entry.clusterOffset);
  if (!cluster || entry.relativeOffset === undefined) return undefined;
  const block = await readBlock(context.source, cluster, entry.relativeOffset);
  return block?.trackNumber === context.trackNumber ? block : undefined;
}

async function locateByIndex(context: TrackContext, index: CueIndex, range: TimeRange): Promise<Block[]> {
  const { tickMs } = context.segment;
  const recentEntries = await index.listEntries(
    (range.startMs - INDEXED_LOOKBACK_MS) / tickMs,
    range.endMs / tickMs,
  );
  if (!(await index.hasEntries())) return locateByScan(context, range);
  const entries = recentEntries.filter(
    ({ timeTicks, durationTicks }) =>
      (timeTicks + (durationTicks || SCANNED_LOOKBACK_MS / tickMs)) * tickMs > range.startMs,
  );

  const blocksByOffset = new Map<number, Block>();
  for (const entry of entries) {
    const block = await readIndexedBlock(context, entry);
    if (!block) return locateByScan(context, range);
    blocksByOffset.set(block.element.startOffset, block);
  }
  return [...blocksByOffset.values()];
}

/** Follows the index where it covers the track, and otherwise scans the block headers around the range. */
export async function createBlockLocator(context: TrackContext): Promise<BlockLocator> {
  const index = await openCueIndex(context.source, context.segment, context.trackNumber);
  return (range) => (index ? locateByIndex(context, index, range) : locateByScan(context, range));
}
