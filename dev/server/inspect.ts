import { stat } from 'node:fs/promises';

import { runProgram } from '@/dev/node/runProgram';
import type { AudioCodec, Container, VideoCodec } from '@/lib/media/types';

/** What a phone's extractor finds in a file. It comes from ffprobe, and so is independent of the app's probe. */
export interface Inspection {
  container: Container | null;
  durationMs: number;
  video: { codec: VideoCodec; pixelFormat: string; width: number; height: number } | null;
  audioTracks: { codec: AudioCodec; isDefault: boolean }[];
}

interface FfprobeStream {
  codec_type: string;
  codec_name?: string;
  pix_fmt?: string;
  width?: number;
  height?: number;
  disposition: { default: number; attached_pic: number };
  side_data_list?: { rotation?: number }[];
}

interface FfprobeOutput {
  format: { format_name: string; duration?: string };
  streams: FfprobeStream[];
}

const CONTAINERS_BY_FORMAT: Record<string, Container> = {
  mov: 'mp4',
  matroska: 'mkv',
  mpegts: 'ts',
  mpeg: 'ps',
  avi: 'avi',
  flv: 'flv',
  asf: 'wmv',
};

/** Only the codecs that some phone decodes. */
const VIDEO_CODECS_BY_NAME: Record<string, VideoCodec> = {
  h264: 'h264',
  hevc: 'hevc',
  av1: 'av1',
  vp8: 'vp8',
  vp9: 'vp9',
  mpeg4: 'mpeg4',
  mpeg2video: 'mpeg2',
  h263: 'h263',
  prores: 'prores',
  mjpeg: 'mjpeg',
};

/** Keyed by the part of ffprobe's name before an underscore, as in `pcm_s16le`. */
const AUDIO_CODECS_BY_NAME: Record<string, AudioCodec> = {
  aac: 'aac',
  mp3: 'mp3',
  mp2: 'mp2',
  opus: 'opus',
  vorbis: 'vorbis',
  flac: 'flac',
  alac: 'alac',
  ac3: 'ac3',
  eac3: 'eac3',
  amr: 'amr',
  pcm: 'pcm',
};

const UNREADABLE: Inspection = { container: null, durationMs: 0, video: null, audioTracks: [] };

const inspectionsByVersion = new Map<string, Promise<Inspection>>();

function describeVideo(stream: FfprobeStream): Inspection['video'] {
  const { codec_name: name = '', pix_fmt: pixelFormat = '', width = 0, height = 0 } = stream;
  const isSideways = stream.side_data_list?.some(({ rotation = 0 }) => Math.abs(rotation) % 180 === 90);
  return {
    codec: VIDEO_CODECS_BY_NAME[name] ?? 'unknown',
    pixelFormat,
    ...(isSideways ? { width: height, height: width } : { width, height }),
  };
}

function parseOutput(output: Buffer): Inspection {
  const { format, streams }: FfprobeOutput = JSON.parse(output.toString());
  const videoStream = streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  return {
    container: CONTAINERS_BY_FORMAT[format.format_name.split(',')[0]] ?? null,
    durationMs: Math.round(Number(format.duration ?? 0) * 1000),
    video: videoStream ? describeVideo(videoStream) : null,
    audioTracks: streams
      .filter((stream) => stream.codec_type === 'audio')
      .map(({ codec_name: name = '', disposition }) => ({
        codec: AUDIO_CODECS_BY_NAME[name.split('_')[0]] ?? 'unknown',
        isDefault: disposition.default === 1,
      })),
  };
}

/** A key that changes when the file does. */
export async function getFileVersion(filePath: string): Promise<string> {
  const { size, mtimeMs } = await stat(filePath);
  return `${filePath}|${size}|${mtimeMs}`;
}

/** `container` is null for a file that ffprobe cannot read. */
export async function inspectFile(filePath: string): Promise<Inspection> {
  const version = await getFileVersion(filePath);
  const inspection =
    inspectionsByVersion.get(version) ??
    runProgram('ffprobe', ['-of', 'json', '-show_format', '-show_streams', filePath]).then(
      parseOutput,
      () => UNREADABLE,
    );
  inspectionsByVersion.set(version, inspection);
  return inspection;
}
