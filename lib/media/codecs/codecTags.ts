import { ByteReader } from '../byteReader';
import type { AudioFormat, VideoDescription } from '../containerInfo';
import type { AudioCodec, VideoCodec } from '../types';

/** Pairs each codec with a pattern for the tags that name it. */
export type TagTable<Codec> = readonly (readonly [RegExp, Codec])[];

export function findByTag<Codec>(table: TagTable<Codec>, tag: string): Codec | 'unknown' {
  return table.find(([pattern]) => pattern.test(tag))?.[1] ?? 'unknown';
}

export const VIDEO_FOURCCS: TagTable<VideoCodec> = [
  [/^(avc[1-4]|[hx]264|davc|dva[1v])/i, 'h264'],
  [/^(hvc1|hev[1c]|[hx]265|dvh[1e])/i, 'hevc'],
  [/^(av01|dav1)/i, 'av1'],
  [/^vp(08|80)/i, 'vp8'],
  [/^vp(09|90)/i, 'vp9'],
  [/^vp6/i, 'vp6'],
  [/^(mp4[v23s]|xvid|divx|div[3-5]|dx50|fmp4|3iv2|m4s2)/i, 'mpeg4'],
  [/^(mpg[12]|m[12]v1|mp2v|hdv|xdv|xd5)/i, 'mpeg2'],
  [/^[hsu]263/i, 'h263'],
  [/^ap(c[hnso]|4[hx])/i, 'prores'],
  [/^(mjp[gab]|jpeg)/i, 'mjpeg'],
  [/^(wmv|wvc1|vc-1)/i, 'wmv'],
  [/^(flv1|svq)/i, 'sorenson'],
];

const WAVE_FORMAT_EXTENSIBLE = 0xfffe;
const AUDIO_CODECS_BY_FORMAT_TAG: Partial<Record<number, AudioCodec>> = {
  0x0001: 'pcm',
  0x0003: 'pcm',
  0x0006: 'pcm',
  0x0007: 'pcm',
  0x000a: 'wma',
  0x0050: 'mp2',
  0x0055: 'mp3',
  0x0057: 'amr',
  0x00ff: 'aac',
  0x0160: 'wma',
  0x0161: 'wma',
  0x0162: 'wma',
  0x0163: 'wma',
  0x1610: 'aac',
  0x2000: 'ac3',
  0x2001: 'dts',
  0x566f: 'vorbis',
  0x706d: 'aac',
  0xf1ac: 'flac',
};

/** Parses a `BITMAPINFOHEADER`, which AVI, ASF and Matroska's compatibility mode store. */
export function parseBitmapInfo(bytes: Uint8Array): VideoDescription {
  const reader = new ByteReader(bytes).skip(4);
  const width = reader.readUintLittleEndian(4);
  // A negative height marks a top-down picture.
  const height = Math.abs(reader.readUintLittleEndian(4) | 0);
  return { codec: findByTag(VIDEO_FOURCCS, reader.skip(4).readFourCc()), width, height };
}

/** Parses a `WAVEFORMATEX`, the audio counterpart of `BITMAPINFOHEADER`. */
export function parseWaveFormat(bytes: Uint8Array): AudioFormat {
  const reader = new ByteReader(bytes);
  const formatTag = reader.readUintLittleEndian(2);
  const channels = reader.readUintLittleEndian(2);
  const sampleRateHz = reader.readUintLittleEndian(4);
  const codecTag = formatTag === WAVE_FORMAT_EXTENSIBLE ? reader.skip(16).readUintLittleEndian(2) : formatTag;
  return { codec: AUDIO_CODECS_BY_FORMAT_TAG[codecTag] ?? 'unknown', channels, sampleRateHz };
}
