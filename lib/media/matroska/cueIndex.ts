import { type ByteRange, MAX_STRUCTURE_BYTES } from '../byteSource';
import type { ByteSource } from '../types';
import { type Element, parseElement, parseUint, readElement } from './ebml';
import { ID } from './elementIds';
import type { Segment } from './segment';

/** Holds many points, so a search from any offset finds the start of one. */
const SEARCH_BYTES = 2048;
const CHUNK_BYTES = 16_384;

/** One block that Matroska's index, the Cues element, points to. */
export interface IndexEntry {
  timeTicks: number;
  durationTicks?: number;
  clusterOffset: number;
  /** From the start of the cluster's payload. Older muxers omit it. */
  relativeOffset?: number;
}

export interface CueIndex {
  /** False when the muxer did not index the track. */
  hasEntries(): Promise<boolean>;
  listEntries(startTicks: number, endTicks: number): Promise<IndexEntry[]>;
}

interface CuePoint {
  timeTicks: number;
  /** The values of each CueTrackPositions child, by element ID. */
  positions: Partial<Record<number, number>>[];
}

function parseUintChildren(bytes: Uint8Array, parent: Element): Partial<Record<number, number>> {
  const values: Record<number, number> = {};
  let child = parseElement(bytes, parent.startOffset);
  for (; child && child.endOffset <= parent.endOffset; child = parseElement(bytes, child.endOffset)) {
    values[child.id] = parseUint(bytes, child.startOffset, child.endOffset);
  }
  return values;
}

/** Undefined unless `element` is a whole CuePoint, which chance bytes almost never imitate. */
function parsePoint(bytes: Uint8Array, element: Element | undefined): CuePoint | undefined {
  if (element?.id !== ID.CuePoint || element.endOffset > bytes.length) return undefined;
  let timeTicks: number | undefined;
  const positions: CuePoint['positions'] = [];
  let child = parseElement(bytes, element.startOffset);
  for (; child && child.endOffset <= element.endOffset; child = parseElement(bytes, child.endOffset)) {
    if (child.id === ID.CueTime) timeTicks = parseUint(bytes, child.startOffset, child.endOffset);
    if (child.id === ID.CueTrackPositions) positions.push(parseUintChildren(bytes, child));
    if (child.endOffset === element.endOffset && timeTicks !== undefined && positions.length > 0) {
      return { timeTicks, positions };
    }
  }
  return undefined;
}

function findFirstPoint(bytes: Uint8Array): { index: number; timeTicks: number } | undefined {
  for (let index = bytes.indexOf(ID.CuePoint); index >= 0; index = bytes.indexOf(ID.CuePoint, index + 1)) {
    const element = parseElement(bytes, index);
    const isTimeFirst = element && bytes[element.startOffset] === ID.CueTime;
    const point = isTimeFirst ? parsePoint(bytes, element) : undefined;
    if (point) return { index, timeTicks: point.timeTicks };
  }
  return undefined;
}

/** Bisects the points, which are in time order, for the offset of one shortly before `timeTicks`. */
async function findPointOffset(source: ByteSource, cues: ByteRange, timeTicks: number): Promise<number> {
  let lowOffset = cues.startOffset;
  let highOffset = timeTicks > 0 ? cues.endOffset : lowOffset;
  while (highOffset - lowOffset > 2 * SEARCH_BYTES) {
    const middleOffset = Math.floor((lowOffset + highOffset) / 2);
    const point = findFirstPoint(await source.readRange(middleOffset, SEARCH_BYTES));
    if (point && point.timeTicks < timeTicks) lowOffset = middleOffset + point.index;
    else highOffset = middleOffset;
  }
  return lowOffset;
}

/** Parses the points of `range` in order, until `visitPoint` returns false. */
async function scanPoints(
  source: ByteSource,
  { startOffset, endOffset }: ByteRange,
  visitPoint: (point: CuePoint) => boolean,
): Promise<void> {
  let offset = startOffset;
  while (offset < endOffset) {
    const bytes = await source.readRange(offset, Math.min(CHUNK_BYTES, endOffset - offset));
    let element = parseElement(bytes, 0);
    if (!element) return;
    let parsedBytes = 0;
    // An element that the chunk cuts off starts the next chunk, and one larger than a chunk is skipped.
    while (element && (parsedBytes === 0 || element.endOffset <= bytes.length)) {
      const point = parsePoint(bytes, element);
      if (point && !visitPoint(point)) return;
      parsedBytes = element.endOffset;
      element = parseElement(bytes, parsedBytes);
    }
    offset += parsedBytes;
  }
}

/** Reads only the part that a query needs: the Cues of a film with many subtitle tracks take a megabyte. */
export async function openCueIndex(
  source: ByteSource,
  segment: Segment,
  trackNumber: number,
): Promise<CueIndex | undefined> {
  const cues = await readElement(source, segment.cuesOffset ?? source.sizeBytes);
  if (cues?.id !== ID.Cues) return undefined;
  if (cues.endOffset > Math.min(source.sizeBytes, cues.startOffset + MAX_STRUCTURE_BYTES)) return undefined;
  let isTrackIndexed: boolean | undefined;

  const getEntries = ({ timeTicks, positions }: CuePoint): IndexEntry[] =>
    positions
      .filter((values) => values[ID.CueTrack] === trackNumber)
      .map((values) => ({
        timeTicks,
        durationTicks: values[ID.CueDuration],
        clusterOffset: segment.startOffset + (values[ID.CueClusterPosition] ?? 0),
        relativeOffset: values[ID.CueRelativePosition],
      }));

  return {
    async hasEntries() {
      if (isTrackIndexed !== undefined) return isTrackIndexed;
      let isFound = false;
      await scanPoints(source, cues, (point) => {
        isFound = getEntries(point).length > 0;
        return !isFound;
      });
      isTrackIndexed = isFound;
      return isFound;
    },
    async listEntries(startTicks, endTicks) {
      const entries: IndexEntry[] = [];
      const startOffset = await findPointOffset(source, cues, startTicks);
      await scanPoints(source, { startOffset, endOffset: cues.endOffset }, (point) => {
        if (point.timeTicks >= endTicks) return false;
        if (point.timeTicks >= startTicks) entries.push(...getEntries(point));
        return true;
      });
      if (entries.length > 0) isTrackIndexed = true;
      return entries;
    },
  };
}
