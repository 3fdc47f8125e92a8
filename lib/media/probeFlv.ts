import { ByteReader, findBytes, parseOptional } from './byteReader';
import { findAudioFormat, parseAacConfig } from './codecs/audioFormat';
import { findByTag, VIDEO_FOURCCS } from './codecs/codecTags';
import { parseDecoderConfig } from './codecs/pictureFormat';
import type { AudioFormat, ContainerInfo, VideoDescription } from './containerInfo';
import { measureFrameRate } from './frameRate';
import type { AudioCodec, ByteSource, VideoCodec } from './types';

const TAG_TYPES = { audio: 8, video: 9, script: 18 };
const TAG_HEADER_BYTES = 11;
const TAG_TRAILER_BYTES = 4;
const TAG_PREFIX_BYTES = 2048;
const MAX_TAG_COUNT = 120;
/** About ten seconds of sound. */
const MAX_TAIL_TAG_COUNT = 500;
const MAX_TAG_DURATION_MS = 500;
const VIDEO_CODECS: Partial<Record<number, VideoCodec>> = {
  2: 'sorenson',
  4: 'vp6',
  5: 'vp6',
  7: 'h264',
  12: 'hevc',
};
const AUDIO_CODECS: Partial<Record<number, AudioCodec>> = {
  0: 'pcm',
  2: 'mp3',
  3: 'pcm',
  10: 'aac',
  14: 'mp3',
};
const SAMPLE_RATES_HZ = [5512, 11025, 22050, 44100];

interface Tag {
  type: number;
  timeMs: number;
  prefix: Uint8Array;
  startOffset: number;
  endOffset: number;
}

async function readTag(source: ByteSource, offset: number): Promise<Tag | undefined> {
  const reader = new ByteReader(await source.readRange(offset, TAG_PREFIX_BYTES));
  if (reader.remainingBytes < TAG_HEADER_BYTES) return undefined;
  const type = reader.readUint(1) & 0x1f;
  const sizeBytes = TAG_HEADER_BYTES + reader.readUint(3);
  const timeMs = reader.readUint(3) + reader.readUint(1) * 2 ** 24;
  const prefix = reader.bytes.subarray(TAG_HEADER_BYTES, sizeBytes);
  return { type, timeMs, prefix, startOffset: offset, endOffset: offset + sizeBytes + TAG_TRAILER_BYTES };
}

async function readFirstTags(source: ByteSource): Promise<Tag[]> {
  const headerBytes = new ByteReader(await source.readRange(5, 4)).readUint(4);
  const tags: Tag[] = [];
  let tag = await readTag(source, headerBytes + TAG_TRAILER_BYTES);
  while (tag && tags.push(tag) < MAX_TAG_COUNT) tag = await readTag(source, tag.endOffset);
  return tags;
}

/** Each tag is followed by its size, which leads back from the end of a complete file. */
async function readPreviousTag(source: ByteSource, endOffset: number): Promise<Tag | undefined> {
  const trailerOffset = endOffset - TAG_TRAILER_BYTES;
  const tagOffset = trailerOffset - new ByteReader(await source.readRange(trailerOffset, 4)).readUint(4);
  const tag = tagOffset >= TAG_TRAILER_BYTES ? await readTag(source, tagOffset) : undefined;
  return tag?.endOffset === endOffset ? tag : undefined;
}

/** Undefined for a truncated file, whose last tag is unreadable or long before `durationMs`. */
async function readVideoEndMs(source: ByteSource, durationMs: number): Promise<number | undefined> {
  let tag = await readPreviousTag(source, source.sizeBytes);
  let isComplete = false;
  for (let count = 0; tag && count < MAX_TAIL_TAG_COUNT; count += 1) {
    isComplete ||= tag.timeMs >= durationMs - MAX_TAG_DURATION_MS;
    if (isComplete && tag.type === TAG_TYPES.video) return tag.timeMs;
    // The last tag can be the end marker of H.264, which has the time of the last frame.
    if (!isComplete && count > 0) break;
    tag = await readPreviousTag(source, tag.startOffset);
  }
  return undefined;
}

/** Finds a number of `onMetaData` by its AMF encoding: the name's length, the name, the type 0 and a double. */
function findMetadataNumber(metadata: Uint8Array | undefined, name: string): number {
  const pattern = [0, name.length, ...Array.from(name, (character) => character.charCodeAt(0)), 0];
  const index = metadata ? findBytes(metadata, pattern) : -1;
  if (!metadata || index < 0) return 0;
  return parseOptional(() => new ByteReader(metadata, index + pattern.length).readFloat(8)) ?? 0;
}

function describeVideo(tags: Tag[], metadata?: Uint8Array): VideoDescription {
  const { prefix } = tags[0];
  const hasFourCc = (prefix[0] & 0x80) !== 0;
  const codec = hasFourCc
    ? findByTag(VIDEO_FOURCCS, String.fromCharCode(...prefix.subarray(1, 5)))
    : (VIDEO_CODECS[prefix[0] & 0x0f] ?? 'unknown');
  const picture = parseDecoderConfig(codec, prefix.subarray(5));
  // With these codecs the first tag is the configuration and the last one may be an end marker.
  const frameTags = picture ? tags.slice(1, -1) : tags;
  return {
    codec,
    width: findMetadataNumber(metadata, 'width'),
    height: findMetadataNumber(metadata, 'height'),
    ...picture,
    frameRate: measureFrameRate(
      frameTags.map((tag) => tag.timeMs),
      findMetadataNumber(metadata, 'framerate'),
    ),
  };
}

function describeAudio({ prefix }: Tag): AudioFormat {
  const codec = AUDIO_CODECS[prefix[0] >> 4] ?? 'unknown';
  // The tag's own flags cannot express 48 kHz or surround sound.
  if (codec === 'mp3') return findAudioFormat(codec, prefix.subarray(1));
  const aacFormat = codec === 'aac' ? parseOptional(() => parseAacConfig(prefix.subarray(2))) : undefined;
  return (
    aacFormat ?? { codec, channels: (prefix[0] & 1) + 1, sampleRateHz: SAMPLE_RATES_HZ[(prefix[0] >> 2) & 3] }
  );
}

export async function probeFlv(source: ByteSource): Promise<ContainerInfo> {
  const tags = (await readFirstTags(source)).filter((tag) => tag.prefix.length > 0);
  const metadata = tags.find((tag) => tag.type === TAG_TYPES.script)?.prefix;
  const videoTags = tags.filter((tag) => tag.type === TAG_TYPES.video);
  const audioTag = tags.find((tag) => tag.type === TAG_TYPES.audio);
  const durationMs =
    findMetadataNumber(metadata, 'duration') * 1000 ||
    ((await readPreviousTag(source, source.sizeBytes))?.timeMs ?? 0);
  return {
    container: 'flv',
    durationMs,
    videoEndMs: await readVideoEndMs(source, durationMs),
    video: videoTags.length > 0 ? describeVideo(videoTags, metadata) : undefined,
    audioTracks: audioTag ? [{ trackId: TAG_TYPES.audio, ...describeAudio(audioTag) }] : [],
    subtitleTracks: [],
  };
}
