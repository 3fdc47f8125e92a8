import { ByteReader, ignoreMediaError } from '../byteReader';
import { readStructure } from '../byteSource';
import type { ByteSource } from '../types';
import {
  type Box,
  findBox,
  getRequiredBox,
  listBoxes,
  readBox,
  readFields,
  readFullBoxHeader,
} from './boxes';
import type { Mp4Movie } from './movie';

const RANDOM_ACCESS_TRAILER_BYTES = 16;

/** In the track's timescale. The sample totals cover only the fragments that were read. */
export interface FragmentTiming {
  defaultSampleTicks: number;
  startTicks?: number;
  endTicks: number;
  sampleCount: number;
  sampleTicks: number;
}

type TimingsByTrackId = Map<number, FragmentTiming>;

function countFlags(flags: number, masks: number[]): number {
  return masks.filter((mask) => flags & mask).length;
}

function addRun(timing: FragmentTiming, reader: ByteReader, defaultSampleTicks: number): void {
  const { flags } = readFullBoxHeader(reader);
  const sampleCount = reader.readUint(4);
  reader.skip(4 * countFlags(flags, [0x1, 0x4]));
  const hasDurations = (flags & 0x100) !== 0;
  const otherFieldBytes = 4 * countFlags(flags, [0x200, 0x400, 0x800]);
  let runTicks = hasDurations ? 0 : sampleCount * defaultSampleTicks;
  for (let index = 0; hasDurations && index < sampleCount; index += 1) {
    runTicks += reader.readUint(4);
    reader.skip(otherFieldBytes);
  }
  timing.sampleCount += sampleCount;
  timing.sampleTicks += runTicks;
  timing.endTicks += runTicks;
}

async function addTrackFragment(source: ByteSource, box: Box, timings: TimingsByTrackId): Promise<void> {
  const boxes = await listBoxes(source, box);
  const header = await readFields(source, getRequiredBox(boxes, 'tfhd'));
  const { flags } = readFullBoxHeader(header);
  const timing = timings.get(header.readUint(4));
  if (!timing) return;
  header.skip((flags & 0x1 ? 8 : 0) + (flags & 0x2 ? 4 : 0));
  const defaultSampleTicks = flags & 0x8 ? header.readUint(4) : timing.defaultSampleTicks;

  const timeBox = findBox(boxes, 'tfdt');
  if (timeBox) {
    const reader = await readFields(source, timeBox);
    timing.endTicks = reader.readUint(readFullBoxHeader(reader).timeBytes);
  }
  timing.startTicks ??= timing.endTicks;
  for (const run of boxes.filter(({ type }) => type === 'trun')) {
    addRun(timing, new ByteReader(await readStructure(source, run)), defaultSampleTicks);
  }
}

/** The offset of the last indexed fragment, from the optional `mfra` box at the end of the file. */
async function findLastFragmentOffset(source: ByteSource): Promise<number | undefined> {
  const trailer = new ByteReader(
    await source.readRange(source.sizeBytes - RANDOM_ACCESS_TRAILER_BYTES, RANDOM_ACCESS_TRAILER_BYTES),
  );
  if (trailer.skip(4).readFourCc() !== 'mfro') return undefined;
  const indexBox = await readBox(source, Math.max(source.sizeBytes - trailer.skip(4).readUint(4), 0));
  const tableBox = getRequiredBox(await listBoxes(source, indexBox), 'tfra');
  const reader = new ByteReader(await readStructure(source, tableBox));
  const { timeBytes } = readFullBoxHeader(reader);
  const lengths = reader.skip(4).readUint(4);
  const entryBytes = 2 * timeBytes + ((lengths >> 4) & 3) + ((lengths >> 2) & 3) + (lengths & 3) + 3;
  const entryCount = reader.readUint(4);
  return reader.skip((entryCount - 1) * entryBytes + timeBytes).readUint(timeBytes);
}

/** Measures a fragmented file, whose `moov` box describes no samples or only the first ones. */
export async function readFragmentTimings(source: ByteSource, movie: Mp4Movie): Promise<TimingsByTrackId> {
  const timings: TimingsByTrackId = new Map();
  for (const box of (await listBoxes(source, movie.extendsBox)).filter(({ type }) => type === 'trex')) {
    const reader = await readFields(source, box);
    const trackId = reader.skip(4).readUint(4);
    const defaultSampleTicks = reader.skip(4).readUint(4);
    timings.set(trackId, { defaultSampleTicks, endTicks: 0, sampleCount: 0, sampleTicks: 0 });
  }
  if (timings.size === 0) return timings;

  const lastFragmentOffset = (await findLastFragmentOffset(source).catch(ignoreMediaError)) ?? 0;
  let box = await readBox(source, movie.box.endOffset);
  while (box) {
    const isFragment = box.type === 'moof';
    for (const child of isFragment ? await listBoxes(source, box) : []) {
      if (child.type === 'traf') await addTrackFragment(source, child, timings).catch(ignoreMediaError);
    }
    // Only fragments that carry their own start time can be skipped to.
    const canSkip = isFragment && (await hasStartTime(source, box));
    box = await readBox(source, Math.max(box.endOffset, canSkip ? lastFragmentOffset : 0));
  }
  return timings;
}

async function hasStartTime(source: ByteSource, fragmentBox: Box): Promise<boolean> {
  const trackFragmentBox = findBox(await listBoxes(source, fragmentBox), 'traf');
  return findBox(await listBoxes(source, trackFragmentBox), 'tfdt') !== undefined;
}
