import { createNativeError, nativeModule, setPlatform } from '../services/device/support/phone';

import { fileURLToPath } from 'node:url';

import { runProgram } from '@/dev/node/runProgram';
import { fileSystem } from '@/services/device/fileSystem';
import { createMediaStore } from '@/services/device/library/mediaStore';
import { thumbnails } from '@/services/device/thumbnails';
import type { ThumbnailRequest } from '@/services/thumbnails';

import { getContainerPath } from '../services/device/support/fileLibraries';

const REQUEST = { maxSizePx: 64, isExact: true, colorMatrix: null, outputUri: 'file:///thumbnail.jpg' };

let decodedLuma: number | undefined;

/** 4 s at 10 fps with a keyframe every second. Each frame's luma is 20 + 5 × its index. */
async function createDocument(fileName: string) {
  await runProgram('ffmpeg', [
    ...['-f', 'lavfi', '-i', 'color=s=64x48:r=10:d=4,geq=lum=20+5*N:cb=128:cr=128'],
    ...['-c:v', 'libx264', '-qp', '1', '-g', '10', '-sc_threshold', '0', '-pix_fmt', 'yuv420p'],
    getContainerPath(`Documents/${fileName}`),
  ]);
  return `documents:///${fileName}`;
}

/** Like AVFoundation, this opens MP4 only. */
async function decodeFrame({ sourceUri, positionMs }: ThumbnailRequest) {
  if (!sourceUri.endsWith('.mp4')) throw createNativeError('unsupported_container');
  const frame = await runProgram('ffmpeg', [
    ...['-i', fileURLToPath(sourceUri), '-ss', `${positionMs / 1000}`],
    ...['-frames:v', '1', '-f', 'rawvideo', '-'],
  ]);
  decodedLuma = frame[0];
}

beforeEach(() => {
  setPlatform('ios');
  decodedLuma = undefined;
  nativeModule.createThumbnail.mockImplementation(decodeFrame);
});

test.each([
  ['film.mkv', 0, 20],
  ['film.mkv', 2500, 145],
  ['film.mkv', 9000, 215],
  ['film.ts', 2500, 145],
])(
  'on iOS, the thumbnail of %s at %d ms shows the frame with luma %d',
  async (fileName, positionMs, expectedLuma) => {
    await thumbnails.createThumbnail({ ...REQUEST, sourceUri: await createDocument(fileName), positionMs });

    expect(decodedLuma).toBe(expectedLuma);
  },
);

test('the temporary excerpt is deleted', async () => {
  await thumbnails.createThumbnail({
    ...REQUEST,
    sourceUri: await createDocument('film.mkv'),
    positionMs: 0,
  });

  expect(await fileSystem.listFiles('exports')).toEqual([]);
});

test('an imported MKV is listed with its probed duration and size', async () => {
  await createDocument('film.mkv');

  expect(await createMediaStore().listVideos()).toMatchObject([{ durationMs: 4000, width: 64, height: 48 }]);
});
