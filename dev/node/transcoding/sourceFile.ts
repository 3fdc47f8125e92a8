import { fileURLToPath } from 'node:url';

import { runProgram } from '../runProgram';

/** Formats whose timestamps are the player's timeline, and in which a seek lands on a keyframe. */
const INDEXED_FORMAT_PATTERN = /mp4|matroska/;
/** HTC phones store the rotation in the track's name. Media3 applies it and ffmpeg does not. */
const ROTATION_NAME_PATTERN = /^htc_video_rotA-(090|180|270)$/;

export interface SourceFile {
  uri: string;
  inputArgs: string[];
  isIndexed: boolean;
  /** The timestamp of the first sample. */
  startSeconds: number;
  /** The timestamp of position 0 on the player's timeline. */
  originSeconds: number;
  /** ffmpeg's name for the YUV matrix, or undefined for an untagged video. */
  colorSpace: string | undefined;
  /** Clockwise degrees that remain after ffmpeg's own automatic rotation. */
  extraRotation: number;
}

export async function inspectSourceFile(uri: string): Promise<SourceFile> {
  const inputArgs = ['-protocol_whitelist', 'file', '-i', `file:${fileURLToPath(uri)}`];
  const entries = 'format=format_name,start_time:stream=color_space:stream_tags=title';
  const json = await runProgram('ffprobe', [
    ...inputArgs,
    '-select_streams',
    'V:0',
    '-show_entries',
    entries,
    '-of',
    'json',
  ]);
  const { format, streams } = JSON.parse(json.toString());
  const isIndexed = INDEXED_FORMAT_PATTERN.test(format.format_name);
  const startSeconds = Number(format.start_time ?? 0);
  return {
    uri,
    inputArgs,
    isIndexed,
    startSeconds,
    originSeconds: isIndexed ? 0 : startSeconds,
    colorSpace: streams[0]?.color_space,
    extraRotation: Number(ROTATION_NAME_PATTERN.exec(streams[0]?.tags?.title ?? '')?.[1] ?? 0),
  };
}
