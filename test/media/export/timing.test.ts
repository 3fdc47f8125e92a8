import type { Recipe } from '@/lib/editor/recipe';

import { exportFile } from '../support/exportFile';
import {
  getDurationMs,
  getFileChecksum,
  inspectFile,
  listIntegers,
  measureFrequencyHz,
  readBeepTimesMs,
  readFrameIndices,
  readFrameTimesMs,
} from '../support/measureVideo';
import {
  BEEP_INPUT_ARGS,
  createFixture,
  createIndexedVideo,
  getToneInputArgs,
} from '../support/videoFixtures';

const beepPath = createIndexedVideo('beep.mp4', { frameCount: 125, inputArgs: BEEP_INPUT_ARGS });
const silentPath = createIndexedVideo('silent.mp4');

async function exportFrameIndices(sourcePath: string, changes: Partial<Recipe>) {
  return readFrameIndices((await exportFile(sourcePath, changes)).outputPath);
}

describe('a trimmed export', () => {
  const sourceChecksum = getFileChecksum(beepPath);
  let outputPath: string;
  beforeAll(async () => {
    ({ outputPath } = await exportFile(beepPath, { trimStartMs: 1_210, trimEndMs: 3_330 }));
  });

  test('is H.264 with AAC', () => {
    expect(inspectFile(outputPath).streams.map((stream) => stream.codec_name)).toEqual(['h264', 'aac']);
  });

  test('has the trimmed duration to within one frame', () => {
    expect(Math.abs(getDurationMs(outputPath) - 2_120)).toBeLessThan(40);
  });

  test('holds exactly the frames whose time is inside the trim', () => {
    expect(readFrameIndices(outputPath)).toEqual(listIntegers(31, 83));
  });

  test('leaves the source unchanged', () => {
    expect(getFileChecksum(beepPath)).toBe(sourceChecksum);
  });
});

describe('trims and cuts', () => {
  const cuts = {
    trimStartMs: 400,
    trimEndMs: 3_600,
    cutRanges: [
      { startMs: 2_000, endMs: 2_520 },
      { startMs: 1_000, endMs: 1_040 },
    ],
  };
  const keptIndices = [...listIntegers(10, 24), ...listIntegers(26, 49), ...listIntegers(63, 89)];

  test.each(['mp4', 'mkv', 'ts'])(
    'include the frame at a start and exclude the one at an end in %s',
    async (extension) => {
      const sourcePath = createFixture(`copy.${extension}`, ['-i', silentPath, '-c', 'copy']);

      expect(await exportFrameIndices(sourcePath, cuts)).toEqual(keptIndices);
    },
  );

  test('are exact at 23.976 fps', async () => {
    const sourcePath = createIndexedVideo('film.mp4', { frameRate: '24000/1001' });
    const changes = { trimStartMs: 1_251, trimEndMs: 3_754, cutRanges: [{ startMs: 2_002, endMs: 2_503 }] };

    expect(await exportFrameIndices(sourcePath, changes)).toEqual([
      ...listIntegers(30, 47),
      ...listIntegers(61, 90),
    ]);
  });

  test('are exact at a variable frame rate', async () => {
    // Frames 0 to 49 last 20 ms, and the rest 100 ms.
    const timing = 'settb=1/1000,setpts=if(lt(N\\,50)\\,N*20\\,N*100-4000)';
    const sourcePath = createIndexedVideo('variable.mp4', {
      args: ['-vf', timing, '-fps_mode', 'passthrough', '-enc_time_base', '1/1000', '-t', '10'],
    });
    const changes = { trimStartMs: 810, trimEndMs: 3_050, cutRanges: [{ startMs: 1_150, endMs: 2_000 }] };

    expect(await exportFrameIndices(sourcePath, changes)).toEqual([
      ...listIntegers(41, 51),
      ...listIntegers(60, 70),
    ]);
  });

  test('keep both frames around a cut that brings them 1 ms apart', async () => {
    const changes = { trimEndMs: 1_200, cutRanges: [{ startMs: 401, endMs: 800 }] };

    expect(await exportFrameIndices(silentPath, changes)).toEqual([
      ...listIntegers(0, 10),
      ...listIntegers(20, 29),
    ]);
  });

  test('remove every second frame with 150 cuts', async () => {
    const sourcePath = createIndexedVideo('long.mp4', { frameCount: 300 });
    const cutRanges = listIntegers(0, 149).map((index) => ({
      startMs: index * 80 + 40,
      endMs: index * 80 + 80,
    }));

    expect(await exportFrameIndices(sourcePath, { cutRanges })).toEqual(
      listIntegers(0, 149).map((index) => index * 2),
    );
  });

  test('are reversed as a whole', async () => {
    expect(await exportFrameIndices(silentPath, { ...cuts, reverse: true })).toEqual(
      [...keptIndices].reverse(),
    );
  });
});

describe('a segment that starts during a still frame', () => {
  // Frame 5 is on display from 0.2 s to 3.2 s.
  const timing = 'settb=1/1000,setpts=N*40+gt(N\\,5)*2960';
  const sourcePath = createIndexedVideo('still.mkv', {
    frameCount: 10,
    args: ['-vf', timing, '-fps_mode', 'passthrough', '-enc_time_base', '1/1000', '-t', '10'],
  });

  test('shows that frame until the next one is due, after a cut', async () => {
    const { outputPath } = await exportFile(sourcePath, { cutRanges: [{ startMs: 80, endMs: 2_000 }] });

    expect(readFrameIndices(outputPath)).toEqual([0, 1, 5, 6, 7, 8, 9]);
    expect(readFrameTimesMs(outputPath).slice(2, 4).map(Math.round)).toEqual([80, 1_280]);
  });

  test('is that frame alone when it holds no other', async () => {
    expect(await exportFrameIndices(sourcePath, { trimStartMs: 1_000, trimEndMs: 2_000 })).toEqual([5]);
  });
});

describe('speed', () => {
  test.each([
    [0.25, 16_000],
    [4, 1_000],
  ])('%d× turns 4 s into %d ms', async (speed, expectedMs) => {
    const { outputPath } = await exportFile(silentPath, { speed });

    expect(getDurationMs(outputPath)).toBeCloseTo(expectedMs, -1);
  });

  test('drops the frames above 60 fps', async () => {
    expect(await exportFrameIndices(silentPath, { speed: 4 })).toEqual(
      listIntegers(0, 49).map((index) => index * 2),
    );
  });

  test.each([0.25, 2])('%d× preserves the pitch', async (speed) => {
    const sourcePath = createIndexedVideo('tone.mp4', { frameCount: 50, inputArgs: getToneInputArgs(440) });
    const { outputPath } = await exportFile(sourcePath, { speed });

    expect(measureFrequencyHz(outputPath)).toBe(440);
  });
});

describe('sound stays within 40 ms of the picture', () => {
  const timing = {
    trimStartMs: 210,
    trimEndMs: 4_930,
    cutRanges: [
      { startMs: 1_130, endMs: 2_070 },
      { startMs: 3_710, endMs: 4_050 },
    ],
  };

  test.each([
    { speed: 1, reverse: false },
    { speed: 1.5, reverse: true },
    { speed: 0.5, reverse: true },
    { speed: 0.25, reverse: false },
    { speed: 2.25, reverse: true },
  ])('after cuts with speed=$speed and reverse=$reverse', async (motion) => {
    const { outputPath } = await exportFile(beepPath, { ...timing, ...motion });
    const frameTimesMs = readFrameTimesMs(outputPath);
    const beepFrameTimesMs = readFrameIndices(outputPath).flatMap((frameIndex, index) =>
      frameIndex % 25 === 12 ? [(frameTimesMs[index] + frameTimesMs[index + 1]) / 2] : [],
    );
    const offsetsMs = readBeepTimesMs(outputPath).map((timeMs, index) =>
      Math.abs(timeMs - beepFrameTimesMs[index]),
    );

    expect(offsetsMs).toHaveLength(4);
    expect(Math.max(...offsetsMs)).toBeLessThan(40);
  });

  test('in a Matroska file whose first sample is at 0.3 s', async () => {
    const sourcePath = createFixture('late.mkv', ['-i', beepPath, '-c', 'copy', '-output_ts_offset', '0.3']);
    const { outputPath } = await exportFile(sourcePath, { trimStartMs: 1_300, trimEndMs: 2_300 });

    expect(readFrameIndices(outputPath)[0]).toBe(25);
    expect(readBeepTimesMs(outputPath)[0]).toBeCloseTo(500, -1.5);
  });
});
