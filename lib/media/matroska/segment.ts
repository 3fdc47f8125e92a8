import { MediaError } from '@/lib/errors';

import type { ByteSource } from '../types';
import { type Element, type MasterElement, readElement, readMaster } from './ebml';
import { ID } from './elementIds';

const MAX_LEADING_ELEMENT_COUNT = 256;
const DEFAULT_TIMESTAMP_SCALE_NS = 1_000_000;
const TRACK_TYPES = { video: 1, audio: 2, subtitle: 17 };

export interface Segment {
  docType: string;
  /** The origin of the positions in SeekHead and Cues. */
  startOffset: number;
  firstClusterOffset: number;
  cuesOffset?: number;
  tickMs: number;
  info: MasterElement;
  tracks: MasterElement[];
}

async function addSeekEntries(
  source: ByteSource,
  seekHead: Element,
  segment: Element,
  offsetsById: Map<number, number>,
): Promise<void> {
  for (const entry of (await readMaster(source, seekHead)).listMasters(ID.Seek)) {
    const id = entry.getUint(ID.SeekID) ?? 0;
    if (!offsetsById.has(id))
      offsetsById.set(id, segment.startOffset + (entry.getUint(ID.SeekPosition) ?? 0));
  }
}

/** The offsets of the top-level elements: those before the first cluster, and those that a SeekHead lists. */
async function locateElements(source: ByteSource, segment: Element): Promise<Map<number, number>> {
  const offsetsById = new Map<number, number>();
  let offset = segment.startOffset;
  for (let count = 0; count < MAX_LEADING_ELEMENT_COUNT; count += 1) {
    const element = await readElement(source, offset);
    if (!element) break;
    if (element.id === ID.SeekHead) await addSeekEntries(source, element, segment, offsetsById);
    else offsetsById.set(element.id, offset);
    if (element.id === ID.Cluster) break;
    offset = element.endOffset;
  }
  // An editor that runs out of room in the first SeekHead appends a second one to the file.
  const secondSeekHead = await readElement(source, offsetsById.get(ID.SeekHead) ?? source.sizeBytes);
  if (secondSeekHead?.id === ID.SeekHead) await addSeekEntries(source, secondSeekHead, segment, offsetsById);
  return offsetsById;
}

async function readRequiredElement(source: ByteSource, id: number, offset = Infinity): Promise<Element> {
  const element = await readElement(source, offset);
  if (element?.id !== id) {
    throw new MediaError('corrupt_container', `Required element of id=0x${id.toString(16)} is missing`);
  }
  return element;
}

export async function readSegment(source: ByteSource): Promise<Segment> {
  const header = await readRequiredElement(source, ID.EBML, 0);
  const docType = (await readMaster(source, header)).getText(ID.DocType) ?? '';
  const segment = await readRequiredElement(source, ID.Segment, header.endOffset);
  const offsetsById = await locateElements(source, segment);
  const readTopLevel = async (id: number): Promise<MasterElement> =>
    readMaster(source, await readRequiredElement(source, id, offsetsById.get(id)));

  const info = await readTopLevel(ID.Info);
  return {
    docType,
    startOffset: segment.startOffset,
    firstClusterOffset: offsetsById.get(ID.Cluster) ?? source.sizeBytes,
    cuesOffset: offsetsById.get(ID.Cues),
    tickMs: (info.getUint(ID.TimestampScale) || DEFAULT_TIMESTAMP_SCALE_NS) / 1e6,
    info,
    tracks: (await readTopLevel(ID.Tracks)).listMasters(ID.TrackEntry),
  };
}

/** The index follows the last cluster, so a download that is cut off or still zero-filled lacks it. */
export async function hasTrailingCues(source: ByteSource): Promise<boolean> {
  const { cuesOffset = 0, firstClusterOffset } = await readSegment(source);
  return cuesOffset > firstClusterOffset && (await readElement(source, cuesOffset))?.id === ID.Cues;
}

export function listTracks(segment: Segment, kind: keyof typeof TRACK_TYPES): MasterElement[] {
  return segment.tracks.filter((track) => track.getUint(ID.TrackType) === TRACK_TYPES[kind]);
}
