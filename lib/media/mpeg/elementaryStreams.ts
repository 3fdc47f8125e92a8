import { concatBytes } from '../byteReader';
import { findAudioFormat } from '../codecs/audioFormat';
import { findPictureFormat } from '../codecs/pictureFormat';
import type { ContainerInfo, VideoDescription } from '../containerInfo';
import { measureFrameRate } from '../frameRate';
import type { AudioCodec, ByteSource, SubtitleFormat, VideoCodec } from '../types';

const TICKS_PER_MS = 90;
const TIMESTAMP_PERIOD_MS = 2 ** 33 / TICKS_PER_MS;
/** The second excerpt is for a recording that starts seconds before its first sequence header. */
const HEAD_SIZES_BYTES = [500_000, 12_000_000];
const TAIL_BYTES = 400_000;
const MAX_REORDER_MS = 10_000;

export type StreamType =
  | { kind: 'video'; codec: VideoCodec }
  | { kind: 'audio'; framing: AudioCodec | 'latm' }
  | { kind: 'subtitle'; format: SubtitleFormat };

export interface StreamDeclaration {
  trackId: number;
  type: StreamType;
  language?: string;
}

export interface StreamData {
  chunks: Uint8Array[];
  timestampsMs: number[];
}

/** The content of an excerpt of a transport stream or a program stream. */
export interface Excerpt {
  declarations: StreamDeclaration[];
  dataByTrackId: Map<number, StreamData>;
}

export function getStreamData({ dataByTrackId }: Excerpt, trackId: number): StreamData {
  const data = dataByTrackId.get(trackId) ?? { chunks: [], timestampsMs: [] };
  dataByTrackId.set(trackId, data);
  return data;
}

function parseTimestampMs(packet: Uint8Array, index: number): number {
  const highBits = (packet[index] >> 1) & 7;
  const lowBits =
    (packet[index + 1] << 22) |
    ((packet[index + 2] >> 1) << 15) |
    (packet[index + 3] << 7) |
    (packet[index + 4] >> 1);
  return (highBits * 2 ** 30 + lowBits) / TICKS_PER_MS;
}

/** Parses the start of a packetized elementary stream packet, in its MPEG-2 or MPEG-1 form. */
export function parsePesPacket(packet: Uint8Array): { payload: Uint8Array; timeMs?: number } {
  if (packet[6] >> 6 === 2) {
    const timeMs = packet[7] & 0x80 ? parseTimestampMs(packet, 9) : undefined;
    return { payload: packet.subarray(9 + packet[8]), timeMs };
  }
  let index = 6;
  while (packet[index] === 0xff) index += 1;
  if (packet[index] >> 6 === 1) index += 2;
  const timestampCount = Math.max((packet[index] >> 4) - 1, 0);
  return {
    payload: packet.subarray(index + (timestampCount * 5 || 1)),
    timeMs: timestampCount > 0 ? parseTimestampMs(packet, index) : undefined,
  };
}

function describeVideo(excerpt: Excerpt): VideoDescription | undefined {
  for (const { trackId, type } of excerpt.declarations) {
    if (type.kind !== 'video') continue;
    const { chunks, timestampsMs } = getStreamData(excerpt, trackId);
    const picture = findPictureFormat(type.codec, concatBytes(chunks));
    const frameRate = picture?.frameRate ?? measureFrameRate(timestampsMs);
    return { codec: type.codec, width: 0, height: 0, ...picture, frameRate };
  }
  return undefined;
}

/** The streams declare no duration, so it is the span from the first timestamp to the end of the last packet. */
function measureTiming(head: Excerpt, tail: Excerpt): Pick<ContainerInfo, 'durationMs' | 'videoEndMs'> {
  const trackIds = head.declarations
    .filter(({ type }) => type.kind !== 'subtitle')
    .map(({ trackId }) => trackId);
  const originMs = trackIds.flatMap((trackId) => getStreamData(head, trackId).timestampsMs).at(0) ?? 0;
  // The 33-bit clock wraps every 26.5 hours, and a broadcast can do so at any moment.
  const listElapsedMs = (excerpt: Excerpt, trackId: number): number[] =>
    getStreamData(excerpt, trackId)
      .timestampsMs.map(
        (timeMs) =>
          ((timeMs - originMs + MAX_REORDER_MS + TIMESTAMP_PERIOD_MS) % TIMESTAMP_PERIOD_MS) - MAX_REORDER_MS,
      )
      .sort((first, second) => first - second);

  let startMs = 0;
  let endMs = 0;
  let videoEndMs: number | undefined;
  for (const trackId of trackIds) {
    startMs = Math.min(startMs, listElapsedMs(head, trackId).at(0) ?? 0);
    const [lastMs = 0, previousMs = lastMs, earlierMs = -Infinity] = listElapsedMs(tail, trackId).reverse();
    const isVideo = head.declarations.some(
      (entry) => entry.trackId === trackId && entry.type.kind === 'video',
    );
    // An audio packet holds any number of frames, so the spacing does not give the length of the last one.
    const trackEndMs = lastMs + (isVideo ? Math.min(lastMs - previousMs, previousMs - earlierMs) : 0);
    endMs = Math.max(endMs, trackEndMs);
    if (isVideo && lastMs > 0) videoEndMs ??= trackEndMs;
  }
  return { durationMs: endMs - startMs, videoEndMs: videoEndMs && videoEndMs - startMs };
}

/** Describes a file from its first and last packets. */
export async function probeElementaryStreams(
  source: ByteSource,
  parseExcerpt: (bytes: Uint8Array) => Excerpt,
): Promise<Omit<ContainerInfo, 'container'>> {
  let head = parseExcerpt(await source.readRange(0, HEAD_SIZES_BYTES[0]));
  let video = describeVideo(head);
  const isIncomplete = head.declarations.length === 0 || (video && !(video.width && video.frameRate));
  if (isIncomplete && source.sizeBytes > HEAD_SIZES_BYTES[0]) {
    head = parseExcerpt(await source.readRange(0, HEAD_SIZES_BYTES[1]));
    video = describeVideo(head);
  }
  const tail = parseExcerpt(await source.readRange(Math.max(source.sizeBytes - TAIL_BYTES, 0), TAIL_BYTES));

  return {
    ...measureTiming(head, tail),
    video,
    audioTracks: head.declarations.flatMap(({ trackId, type, language }) => {
      if (type.kind !== 'audio') return [];
      const chunks = [head, tail].flatMap((excerpt) => getStreamData(excerpt, trackId).chunks);
      return { trackId, language, ...findAudioFormat(type.framing, concatBytes(chunks)) };
    }),
    subtitleTracks: head.declarations.flatMap(({ trackId, type, language }) =>
      type.kind === 'subtitle' ? { trackId, language, format: type.format } : [],
    ),
  };
}
