import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { testDirectory } from './exportFile';

export const WIDTH = 160;
export const HEIGHT = 96;
export const INDEX_BIT_COUNT = 10;
export const FAST_H264_ARGS = ['-c:v', 'libx264', '-preset', 'superfast', '-pix_fmt', 'yuv420p'];

export function runFfmpeg(args: string[], input?: Buffer) {
  return execFileSync('ffmpeg', ['-v', 'error', '-y', ...args], {
    input,
    maxBuffer: 200_000_000,
    stdio: 'pipe',
  });
}

/** Runs ffmpeg with a new file of the test directory as its output. */
export function createFixture(fileName: string, args: string[], input?: Buffer) {
  const filePath = path.join(testDirectory, fileName);
  runFfmpeg([...args, `file:${filePath}`], input);
  return filePath;
}

function drawFrame(getColor: (x: number, y: number) => number[]) {
  const frame = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel += 1) {
    frame.set(getColor(pixel % WIDTH, Math.floor(pixel / WIDTH)), pixel * 3);
  }
  return frame;
}

const getRawInputArgs = (frameRate: string) => [
  '-f',
  'rawvideo',
  '-pix_fmt',
  'rgb24',
  '-s',
  `${WIDTH}x${HEIGHT}`,
  '-r',
  frameRate,
  '-i',
  'pipe:0',
];

/** One second of a still picture, with no sound. */
export function createStillVideo(
  fileName: string,
  getColor: (x: number, y: number) => number[],
  args: string[] = [],
) {
  const frames = Buffer.concat(Array(5).fill(drawFrame(getColor)));
  return createFixture(fileName, [...getRawInputArgs('5'), ...FAST_H264_ARGS, '-crf', '1', ...args], frames);
}

export const getToneInputArgs = (frequencyHz: number) => ['-f', 'lavfi', '-i', `sine=${frequencyHz}:r=48000`];

/** A 1 kHz beep during the frame at 0.48 s of each second: frames 12, 37, 62 and so on at 25 fps. */
export const BEEP_INPUT_ARGS = [
  '-f',
  'lavfi',
  '-i',
  'aevalsrc=0.5*sin(2000*PI*t)*between(mod(t\\,1)\\,0.48\\,0.52):s=48000',
];

/** Each frame shows its own index as ten black or white bars. A keyframe starts every 25 frames. */
export function createIndexedVideo(
  fileName: string,
  { frameCount = 100, frameRate = '25', inputArgs = [] as string[], args = [] as string[] } = {},
) {
  const frames = Array.from({ length: frameCount }, (_, index) => {
    const row = Buffer.alloc(WIDTH * 3).map(
      (_, offset) => ((index >> Math.floor((offset / 3 / WIDTH) * INDEX_BIT_COUNT)) & 1) * 255,
    );
    return Buffer.alloc(WIDTH * HEIGHT * 3, row);
  });
  const [numerator, denominator = 1] = frameRate.split('/').map(Number);
  return createFixture(
    fileName,
    [
      ...[...getRawInputArgs(frameRate), ...inputArgs, '-t', `${(frameCount * denominator) / numerator}`],
      ...[...FAST_H264_ARGS, '-crf', '1', '-g', '25', '-sc_threshold', '0', '-c:a', 'aac', ...args],
    ],
    Buffer.concat(frames),
  );
}
