import { MediaError } from '@/lib/errors';

import { ByteReader } from '../byteReader';
import { type ByteRange, readStructure } from '../byteSource';
import type { ByteSource, TimeRange } from '../types';
import { findBox, getRequiredBox, listBoxes, readFields, readFullBoxHeader } from './boxes';
import type { Mp4Movie, Mp4Track } from './movie';

const MAX_SAMPLE_COUNT = 200_000;

export interface Sample extends TimeRange, ByteRange {}

async function readTable(source: ByteSource, track: Mp4Track, ...types: string[]): Promise<ByteReader> {
  return new ByteReader(await readStructure(source, getRequiredBox(track.sampleTables, ...types))).skip(4);
}

/** The shift from media time to the player's timeline that the start of the edit list gives. */
async function readEditShiftMs(source: ByteSource, movie: Mp4Movie, track: Mp4Track): Promise<number> {
  const listBox = findBox(await listBoxes(source, track.editBox), 'elst');
  if (!listBox) return 0;
  const reader = await readFields(source, listBox);
  const { timeBytes } = readFullBoxHeader(reader);
  let shiftMs = 0;
  for (reader.skip(4); reader.remainingBytes > 0; reader.skip(4)) {
    const durationMs = (reader.readUint(timeBytes) * 1000) / movie.timescale;
    // An empty edit, which delays the track, has the media time -1.
    const isEmpty = reader.bytes[reader.offset] === 0xff;
    const mediaTicks = reader.readUint(timeBytes);
    if (!isEmpty) return shiftMs - (mediaTicks * 1000) / track.timescale;
    shiftMs += durationMs;
  }
  return shiftMs;
}

async function readSampleSizes(source: ByteSource, track: Mp4Track): Promise<number[]> {
  const reader = await readTable(source, track, 'stsz');
  const constantSize = reader.readUint(4);
  const length = reader.readUint(4);
  if (length > MAX_SAMPLE_COUNT) {
    throw new MediaError(
      'limit_exceeded',
      `sampleCount=${length} exceeds MAX_SAMPLE_COUNT=${MAX_SAMPLE_COUNT}`,
    );
  }
  return Array.from({ length }, () => constantSize || reader.readUint(4));
}

async function readByteRanges(source: ByteSource, track: Mp4Track): Promise<ByteRange[]> {
  const sizes = await readSampleSizes(source, track);
  const offsetBytes = findBox(track.sampleTables, 'co64') ? 8 : 4;
  const chunkOffsets = (await readTable(source, track, 'co64', 'stco')).skip(4);
  const chunkRuns = (await readTable(source, track, 'stsc')).skip(4);
  const readNextRunStart = (): number => (chunkRuns.remainingBytes > 0 ? chunkRuns.readUint(4) : Infinity);

  const ranges: ByteRange[] = [];
  let nextRunStart = readNextRunStart();
  let samplesPerChunk = 0;
  for (let chunkNumber = 1; ranges.length < sizes.length; chunkNumber += 1) {
    if (chunkNumber >= nextRunStart) {
      samplesPerChunk = chunkRuns.readUint(4);
      chunkRuns.skip(4);
      nextRunStart = readNextRunStart();
    }
    let startOffset = chunkOffsets.readUint(offsetBytes);
    for (const sizeBytes of sizes.slice(ranges.length, ranges.length + samplesPerChunk)) {
      ranges.push({ startOffset, endOffset: startOffset + sizeBytes });
      startOffset += sizeBytes;
    }
  }
  return ranges;
}

/** Expands the sample tables of a sparse track, such as subtitles. */
export async function readSamples(source: ByteSource, movie: Mp4Movie, track: Mp4Track): Promise<Sample[]> {
  const shiftMs = await readEditShiftMs(source, movie, track);
  const toTimeMs = (ticks: number): number => Math.round(shiftMs + (ticks * 1000) / track.timescale);
  const durationRuns = (await readTable(source, track, 'stts')).skip(4);
  let remainingRunLength = 0;
  let durationTicks = 0;
  let endTicks = 0;
  return (await readByteRanges(source, track)).map((range) => {
    while (remainingRunLength === 0) {
      remainingRunLength = durationRuns.readUint(4);
      durationTicks = durationRuns.readUint(4);
    }
    remainingRunLength -= 1;
    endTicks += durationTicks;
    return { ...range, startMs: toTimeMs(endTicks - durationTicks), endMs: toTimeMs(endTicks) };
  });
}
