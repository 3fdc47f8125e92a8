import type { ContainerInfo } from '../containerInfo';
import { measureFrameRate } from '../frameRate';
import type { ByteSource } from '../types';
import { findClusterOffset, readCluster, scanBlocks } from './clusters';
import type { MasterElement } from './ebml';
import { ID } from './elementIds';
import { listTracks, readSegment, type Segment } from './segment';
import { describeAudioTrack, describeSubtitleTrack, describeVideoTrack, getTrackNumber } from './tracks';

const MATROSKA_EPOCH_MS = Date.UTC(2001, 0);
/** Fewer frames confirm a declared rate than tell 29.97 from 30 in whole milliseconds. */
const CONFIRMATION_FRAME_COUNT = 24;
const MEASUREMENT_FRAME_COUNT = 96;
const MAX_PLAUSIBLE_FRAME_RATE = 240;
const MAX_SCANNED_BLOCK_COUNT = 4000;
const MAX_NEGLIGIBLE_START_MS = 400;

async function readFrameRate(source: ByteSource, segment: Segment, track: MasterElement): Promise<number> {
  const declaredRate = 1e9 / (track.getUint(ID.DefaultDuration) || Infinity);
  const isPlausible = declaredRate > 0 && declaredRate <= MAX_PLAUSIBLE_FRAME_RATE;
  const frameCount = isPlausible ? CONFIRMATION_FRAME_COUNT : MEASUREMENT_FRAME_COUNT;
  const trackNumber = getTrackNumber(track);
  const timestampsMs: number[] = [];
  let blockCount = 0;
  await scanBlocks(source, segment.firstClusterOffset, (block) => {
    if (block.trackNumber === trackNumber) timestampsMs.push(block.timeTicks * segment.tickMs);
    blockCount += 1;
    return timestampsMs.length < frameCount && blockCount < MAX_SCANNED_BLOCK_COUNT;
  });
  return measureFrameRate(timestampsMs, isPlausible ? declaredRate : 0);
}

async function readLastTimeMs(source: ByteSource, segment: Segment): Promise<number> {
  let lastTicks = 0;
  await scanBlocks(source, await findClusterOffset(source, segment.firstClusterOffset, Infinity), (block) => {
    lastTicks = Math.max(lastTicks, block.timeTicks);
    return true;
  });
  return lastTicks * segment.tickMs;
}

async function readDurationMs(source: ByteSource, segment: Segment, frameRate = 0): Promise<number> {
  const declaredMs = (segment.info.getFloat(ID.Duration) ?? 0) * segment.tickMs;
  const startMs = ((await readCluster(source, segment.firstClusterOffset))?.timeTicks ?? 0) * segment.tickMs;
  // Streamed or interrupted recordings declare none. mkvmerge counts from the first block, and players from 0.
  if (declaredMs && startMs <= MAX_NEGLIGIBLE_START_MS) return declaredMs;
  return Math.max(declaredMs, (await readLastTimeMs(source, segment)) + (frameRate ? 1000 / frameRate : 0));
}

export async function probeMatroska(source: ByteSource): Promise<ContainerInfo> {
  const segment = await readSegment(source);
  const videoTrack = listTracks(segment, 'video').at(0);
  const frameRate = videoTrack && (await readFrameRate(source, segment, videoTrack));
  const dateNs = segment.info.getInt(ID.DateUTC);
  return {
    container: segment.docType === 'webm' ? 'webm' : 'mkv',
    durationMs: await readDurationMs(source, segment, frameRate),
    captureTimeMs: dateNs && MATROSKA_EPOCH_MS + dateNs / 1e6,
    video: videoTrack && { ...describeVideoTrack(videoTrack), frameRate },
    audioTracks: listTracks(segment, 'audio').map(describeAudioTrack),
    subtitleTracks: listTracks(segment, 'subtitle').map(describeSubtitleTrack),
  };
}
