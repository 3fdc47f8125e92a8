import { findAudioFormat } from '../codecs/audioFormat';
import type { AudioDescription, AudioFormat, ContainerInfo, TrackDescription } from '../containerInfo';
import { snapFrameRate } from '../frameRate';
import type { ByteSource, Container, TrackInfo } from '../types';
import { findBox, getRequiredBox, readFields } from './boxes';
import { type FragmentTiming, readFragmentTimings } from './fragments';
import { listSubtitleTracks, type Mp4Movie, type Mp4Track, readMovie } from './movie';
import { parseAudioEntry, parseSubtitleEntry, parseVideoEntry } from './sampleEntries';

const FRAME_HEADER_BYTES = 16;
/** Longer than any encoder's delay. */
const MAX_START_DELAY_MS = 1000;

function getContainer(brand: string): Container {
  if (brand === '' || brand === 'qt  ') return 'mov';
  return brand.startsWith('3g') ? '3gp' : 'mp4';
}

function describeTrack({ trackId, language, name, isEnabled }: Mp4Track): TrackDescription<TrackInfo> {
  return { trackId, language, name, isDefault: isEnabled };
}

/** The average rate, since phones and screen recorders vary the duration of frames. */
async function readFrameRate(source: ByteSource, track: Mp4Track, timing?: FragmentTiming): Promise<number> {
  const reader = (await readFields(source, getRequiredBox(track.sampleTables, 'stts'))).skip(8);
  let { sampleCount, sampleTicks } = timing ?? { sampleCount: 0, sampleTicks: 0 };
  while (reader.remainingBytes >= 8) {
    const runLength = reader.readUint(4);
    const runTicks = runLength * reader.readUint(4);
    // A muxer has no next frame to time the last one by, so it writes 0 or pads it to the end of the sound.
    if (reader.remainingBytes === 0 && runLength === 1 && sampleCount > 1) break;
    sampleCount += runLength;
    sampleTicks += runTicks;
  }
  return snapFrameRate((sampleCount * track.timescale) / sampleTicks);
}

/** The sample entry of these codecs says stereo for every layout, and no box corrects it. */
async function readAudioFormat(source: ByteSource, track: Mp4Track): Promise<AudioFormat> {
  const entryFormat = parseAudioEntry(track);
  const offsetBox = findBox(track.sampleTables, 'stco', 'co64');
  if (!offsetBox || !['mp3', 'dts'].includes(entryFormat.codec)) return entryFormat;
  const offsets = (await readFields(source, offsetBox)).skip(8);
  if (offsets.remainingBytes === 0) return entryFormat;
  const header = await source.readRange(
    offsets.readUint(offsetBox.type === 'co64' ? 8 : 4),
    FRAME_HEADER_BYTES,
  );
  const frameFormat = findAudioFormat(entryFormat.codec, header);
  return frameFormat.channels > 0 ? frameFormat : entryFormat;
}

function getDurationMs(movie: Mp4Movie, timings: Map<number, FragmentTiming>): number {
  const trackDurationsMs = movie.tracks.map(({ trackId, timescale, durationMs }) => {
    const { startTicks = 0, endTicks = 0 } = timings.get(trackId) ?? {};
    const initialMs = Math.min(durationMs, (startTicks * 1000) / timescale);
    return Math.max(durationMs, initialMs + ((endTicks - startTicks) * 1000) / timescale);
  });
  // The movie's duration allows for edit lists, but not for fragments.
  return (timings.size === 0 && movie.durationMs) || Math.max(0, ...trackDurationsMs);
}

/** A segment of a stream keeps the stream's clock, so all of its tracks start late. */
function hasTimestampOffset(movie: Mp4Movie, timings: Map<number, FragmentTiming>): boolean {
  const delaysMs = movie.tracks.flatMap(({ trackId, timescale, durationMs }) => {
    const startTicks = timings.get(trackId)?.startTicks;
    return startTicks === undefined ? [] : [(startTicks * 1000) / timescale - durationMs];
  });
  return delaysMs.length > 0 && Math.min(...delaysMs) > MAX_START_DELAY_MS;
}

export async function probeMp4(source: ByteSource): Promise<ContainerInfo> {
  const movie = await readMovie(source);
  const timings = await readFragmentTimings(source, movie);
  const videoTrack = movie.tracks.find((track) => track.handler === 'vide');
  const audioTracks: AudioDescription[] = [];
  for (const track of movie.tracks.filter(({ handler }) => handler === 'soun')) {
    audioTracks.push({ ...describeTrack(track), ...(await readAudioFormat(source, track)) });
  }
  return {
    container: getContainer(movie.brand),
    durationMs: getDurationMs(movie, timings),
    hasTimestampOffset: hasTimestampOffset(movie, timings),
    captureTimeMs: movie.creationTimeMs,
    video: videoTrack && {
      ...parseVideoEntry(videoTrack),
      frameRate: await readFrameRate(source, videoTrack, timings.get(videoTrack.trackId)),
    },
    audioTracks,
    subtitleTracks: listSubtitleTracks(movie).map((track) => ({
      ...describeTrack(track),
      ...parseSubtitleEntry(track),
    })),
  };
}
