import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { INDEX_BIT_COUNT, runFfmpeg } from './videoFixtures';

const SAMPLES_PER_MS = 48;

interface ProbedStream {
  codec_name: string;
  width: number;
  height: number;
  duration: string;
  color_transfer?: string;
  tags: Record<string, string>;
  side_data_list?: { rotation: number }[];
}

function runFfprobe(filePath: string, args: string[]) {
  return JSON.parse(
    execFileSync('ffprobe', ['-v', 'error', '-of', 'json', ...args, `file:${filePath}`], {
      encoding: 'utf8',
    }),
  );
}

export function inspectFile(filePath: string): {
  streams: ProbedStream[];
  format: { duration: string; tags: Record<string, string> };
} {
  return runFfprobe(filePath, ['-show_streams', '-show_format']);
}

export const getDurationMs = (filePath: string) => Number(inspectFile(filePath).format.duration) * 1000;

export const getFileChecksum = (filePath: string) =>
  createHash('sha256').update(readFileSync(filePath)).digest('hex');

export const listIntegers = (first: number, last: number) =>
  Array.from({ length: Math.abs(last - first) + 1 }, (_, index) => first + index * Math.sign(last - first));

/** The index that each frame of a `createIndexedVideo` picture shows, in presentation order. */
export function readFrameIndices(filePath: string, inputArgs: string[] = []) {
  const bars = runFfmpeg([
    ...[...inputArgs, '-i', `file:${filePath}`, '-fps_mode', 'passthrough'],
    ...['-vf', `format=gray,scale=${INDEX_BIT_COUNT}:1:flags=area`, '-f', 'rawvideo', 'pipe:1'],
  ]);
  return Array.from({ length: bars.length / INDEX_BIT_COUNT }, (_, frame) =>
    bars
      .subarray(frame * INDEX_BIT_COUNT, (frame + 1) * INDEX_BIT_COUNT)
      .reduce((index, level, bit) => index + (level > 128 ? 2 ** bit : 0), 0),
  );
}

/** Ascending presentation times. */
export function readFrameTimesMs(filePath: string): number[] {
  const { packets } = runFfprobe(filePath, ['-select_streams', 'v', '-show_entries', 'packet=pts_time']);
  return packets
    .map(({ pts_time }: { pts_time: string }) => Number(pts_time) * 1000)
    .sort((a: number, b: number) => a - b);
}

/** The MD5 of each decoded video frame, or of each audio packet as it is stored. */
export function readChecksums(filePath: string, stream: 'v:0' | 'a:0' | 'a:1') {
  return runFfmpeg([
    '-i',
    `file:${filePath}`,
    '-map',
    `0:${stream}`,
    '-c:a',
    'copy',
    '-fps_mode',
    'passthrough',
    '-f',
    'framemd5',
    'pipe:1',
  ])
    .toString()
    .split('\n')
    .filter((line) => /^\d/.test(line))
    .map((line) => line.split(',')[5]);
}

/** The first frame as it is displayed. */
export function readFirstFrame(filePath: string) {
  const flags = 'scale=flags=accurate_rnd+full_chroma_int';
  const image = runFfmpeg([
    '-i',
    `file:${filePath}`,
    '-frames:v',
    '1',
    '-vf',
    flags,
    '-pix_fmt',
    'rgb24',
    '-f',
    'image2pipe',
    '-c:v',
    'ppm',
    'pipe:1',
  ]);
  const [width, height] = image.toString('latin1', 3, 20).split(/\s/).map(Number);
  const pixels = image.subarray(-width * height * 3);
  return {
    width,
    height,
    getColor: (x: number, y: number) => [...pixels.subarray((y * width + x) * 3).subarray(0, 3)],
  };
}

export const getColorError = (actual: number[], expected: number[]) =>
  Math.max(...actual.map((value, index) => Math.abs(value - expected[index])));

/** Mono samples from time 0 of the file. */
function readSamples(filePath: string, audioIndex = 0) {
  const bytes = runFfmpeg([
    ...['-copyts', '-i', `file:${filePath}`, '-map', `0:a:${audioIndex}`, '-ac', '1'],
    ...['-af', 'aresample=48000:async=1:min_hard_comp=0.001:first_pts=0', '-f', 'f32le', 'pipe:1'],
  ]);
  return new Float32Array(new Uint8Array(bytes).buffer);
}

/** The middle of each beep. */
export function readBeepTimesMs(filePath: string) {
  const beeps: { startMs: number; endMs: number }[] = [];
  readSamples(filePath).forEach((sample, index) => {
    if (Math.abs(sample) < 0.1) return;
    const timeMs = index / SAMPLES_PER_MS;
    const beep = beeps.at(-1);
    if (beep && timeMs - beep.endMs < 120) beep.endMs = timeMs;
    else beeps.push({ startMs: timeMs, endMs: timeMs });
  });
  return beeps.map(({ startMs, endMs }) => (startMs + endMs) / 2);
}

/** The frequency of a steady tone from 0.2 s to 0.7 s, to the nearest 10 Hz. */
export function measureFrequencyHz(filePath: string, audioIndex = 0) {
  const samples = readSamples(filePath, audioIndex).subarray(200 * SAMPLES_PER_MS, 700 * SAMPLES_PER_MS);
  const cycleCount = samples.filter((sample, index) => sample >= 0 && samples[index - 1] < 0).length;
  return Math.round((cycleCount * 2) / 10) * 10;
}
