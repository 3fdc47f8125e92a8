import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram } from '@/dev/node/runProgram';
import { type PcmChunk, SAMPLE_RATE_HZ } from '@/lib/audio/types';

import { testDirectory } from './exportFile';

export interface AudioFixture {
  filePath: string;
  /** The left channel, which the right one repeats. */
  samples: Float32Array;
}

export const RAW_MONO_INPUT_ARGS = ['-f', 'f32le', '-ar', `${SAMPLE_RATE_HZ}`, '-ac', '1', '-i'];
export const TINY_VIDEO_INPUT_ARGS = ['-f', 'lavfi', '-i', 'color=s=64x64:r=10'];

/** A tiny video whose sound is `chunk`, stored without loss. */
export async function createAudioFixture(name: string, { left }: PcmChunk): Promise<AudioFixture> {
  const rawPath = path.join(testDirectory, `${name}.f32`);
  const filePath = path.join(testDirectory, `${name}.mkv`);
  await writeFile(rawPath, left);
  await runProgram('ffmpeg', [
    ...[...TINY_VIDEO_INPUT_ARGS, ...RAW_MONO_INPUT_ARGS, rawPath, '-t', `${left.length / SAMPLE_RATE_HZ}`],
    ...['-af', 'pan=stereo|c0=c0|c1=c0', '-c:v', 'libx264', '-preset', 'ultrafast', '-c:a', 'flac', filePath],
  ]);
  return { filePath, samples: left };
}

export async function decodeChannel(filePath: string, channelIndex = 0) {
  const bytes = await runProgram('ffmpeg', [
    '-i',
    filePath,
    '-af',
    `pan=mono|c0=c${channelIndex}`,
    '-f',
    'f32le',
    '-',
  ]);
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** The integrated loudness of `samples` on both stereo channels, by ffmpeg's ebur128 filter. */
export async function measureLoudnessLufs(samples: Float32Array) {
  const rawPath = path.join(testDirectory, 'loudness.f32');
  await writeFile(rawPath, samples);
  const filters = 'pan=stereo|c0=c0|c1=c0,ebur128=metadata=1,ametadata=print:key=lavfi.r128.I:file=-';
  const report = await runProgram('ffmpeg', [
    ...RAW_MONO_INPUT_ARGS,
    rawPath,
    '-af',
    filters,
    '-f',
    'null',
    '-',
  ]);
  return Number(report.toString().trim().split('=').at(-1));
}
