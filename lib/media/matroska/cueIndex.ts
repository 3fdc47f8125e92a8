import { readStructure } from '../byteSource';
import type { ByteSource } from '../types';
import { type Element, parseElement, parseUint, readElement } from './ebml';
import { ID } from './elementIds';
import type { Segment } from './segment';

/** One block that Matroska's index, the Cues element, points to. */
export interface IndexEntry {
  timeTicks: number;
  durationTicks?: number;
  clusterOffset: number;
  /** From the start of the cluster's payload. Older muxers omit it. */
  relativeOffset?: number;
}

export interface CueIndex {
  hasEntries: boolean;
  listEntries(startTicks: number, endTicks: number): IndexEntry[];
}

function parseUintChildren(bytes: Uint8Array, parent: Element): Partial<Record<number, number>> {
  const values: Record<number, number> = {};
  let child = parseElement(bytes, parent.startOffset);
  for (; child && child.endOffset <= parent.endOffset; child = parseElement(bytes, child.endOffset)) {
    values[child.id] = parseUint(bytes, child.startOffset, child.endOffset);
  }
  return values;
}

/** The offset of each CuePoint. A film has thousands, so only their sizes are read here. */
function locatePoints(bytes: Uint8Array): number[] {
  const offsets: number[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const isPoint = bytes[offset] === ID.CuePoint;
    const sizeByte = bytes[offset + 1];
    if (isPoint) offsets.push(offset);
    const hasShortHeader = isPoint && sizeByte > 0x80;
    offset = hasShortHeader
      ? offset + 2 + (sizeByte & 0x7f)
      : (parseElement(bytes, offset)?.endOffset ?? Infinity);
  }
  return offsets;
}

/** Reads the index of one track. Its points are in time order, and are parsed only when a search reaches them. */
export async function readCueIndex(
  source: ByteSource,
  segment: Segment,
  trackNumber: number,
): Promise<CueIndex> {
  const element = await readElement(source, segment.cuesOffset ?? source.sizeBytes);
  const isComplete = element?.id === ID.Cues && element.endOffset <= source.sizeBytes;
  const bytes = isComplete ? await readStructure(source, element) : new Uint8Array(0);
  const pointOffsets = locatePoints(bytes);

  function parsePoint(offset: number): { timeTicks: number; entries: IndexEntry[] } {
    const point = parseElement(bytes, offset);
    const entries: IndexEntry[] = [];
    let timeTicks = 0;
    let child = point && parseElement(bytes, point.startOffset);
    for (
      ;
      point && child && child.endOffset <= point.endOffset;
      child = parseElement(bytes, child.endOffset)
    ) {
      if (child.id === ID.CueTime) timeTicks = parseUint(bytes, child.startOffset, child.endOffset);
      const values = child.id === ID.CueTrackPositions ? parseUintChildren(bytes, child) : undefined;
      if (values?.[ID.CueTrack] !== trackNumber) continue;
      entries.push({
        timeTicks,
        durationTicks: values[ID.CueDuration],
        clusterOffset: segment.startOffset + (values[ID.CueClusterPosition] ?? 0),
        relativeOffset: values[ID.CueRelativePosition],
      });
    }
    return { timeTicks, entries };
  }

  function countPointsBefore(timeTicks: number): number {
    let lowIndex = 0;
    let highIndex = pointOffsets.length;
    while (lowIndex < highIndex) {
      const middleIndex = (lowIndex + highIndex) >> 1;
      if (parsePoint(pointOffsets[middleIndex]).timeTicks < timeTicks) lowIndex = middleIndex + 1;
      else highIndex = middleIndex;
    }
    return lowIndex;
  }

  return {
    hasEntries: pointOffsets.some((offset) => parsePoint(offset).entries.length > 0),
    listEntries: (startTicks, endTicks) =>
      pointOffsets
        .slice(countPointsBefore(startTicks), countPointsBefore(endTicks))
        .flatMap((offset) => parsePoint(offset).entries),
  };
}
