import { snapToKeyframes } from '@/lib/export/lossless';
import { readMedia } from '@/lib/media/remux/input';
import { remuxToMp4 } from '@/lib/media/remux/remuxToMp4';

import { createTestExporter, exportFile, openFile, probeFile } from '../support/exportFile';
import {
  getDurationMs,
  inspectFile,
  listIntegers,
  measureFrequencyHz,
  readBeepTimesMs,
  readChecksums,
  readFrameIndices,
} from '../support/measureVideo';
import {
  BEEP_INPUT_ARGS,
  FAST_H264_ARGS,
  createFixture,
  createIndexedVideo,
  getToneInputArgs,
} from '../support/videoFixtures';

const mp4Path = createIndexedVideo('source.mp4', { frameCount: 125, inputArgs: BEEP_INPUT_ARGS });
const mkvPath = createFixture('source.mkv', ['-i', mp4Path, '-c', 'copy']);
const tsPath = createFixture('source.ts', ['-i', mp4Path, '-c', 'copy']);
const sources = [
  ['MP4', mp4Path],
  ['MKV', mkvPath],
  ['TS', tsPath],
];

describe.each(sources)('a lossless export of %s', (_, sourcePath) => {
  test("has the source's frame checksums", async () => {
    const { outputPath } = await exportFile(sourcePath, { isLossless: true });

    expect(readChecksums(outputPath, 'v:0')).toEqual(readChecksums(mp4Path, 'v:0'));
  });

  test('reports the output times of its first and last frames', async () => {
    const mediaInfo = await probeFile(sourcePath);
    const source = await openFile(sourcePath);
    const frameSpan = await remuxToMp4(source, async () => {}, {
      mediaInfo,
      range: await snapToKeyframes(source, { startMs: 700, endMs: 3_400 }),
      audioTrackIndices: [],
      isFragmented: false,
      signal: new AbortController().signal,
      onProgress: () => {},
    });

    expect(frameSpan).toEqual({
      firstFrameEndMs: expect.closeTo(40),
      lastFrameStartMs: expect.closeTo(1_960),
      lastFrameEndMs: expect.closeTo(2_000),
    });
  });

  describe('with a trim', () => {
    let outputPath: string;
    beforeAll(async () => {
      ({ outputPath } = await exportFile(sourcePath, {
        isLossless: true,
        trimStartMs: 700,
        trimEndMs: 3_400,
      }));
    });

    test('holds no removed frame, even for a reader that ignores edit lists', () => {
      expect(readFrameIndices(outputPath, ['-ignore_editlist', '1'])).toEqual(listIntegers(25, 74));
    });

    test('keeps the sound in sync', () => {
      expect(readBeepTimesMs(outputPath).map((timeMs) => Math.round(timeMs / 10) * 10)).toEqual([500, 1_500]);
    });

    test('lasts from keyframe to keyframe', () => {
      expect(Math.abs(getDurationMs(outputPath) - 2_000)).toBeLessThan(40);
    });
  });
});

test('copies the audio packets bit for bit', async () => {
  const { outputPath } = await exportFile(mkvPath, { isLossless: true });

  expect(readChecksums(outputPath, 'a:0')).toEqual(readChecksums(mkvPath, 'a:0'));
});

test('copies only the selected audio track, also after a track that the demuxer omits', async () => {
  const sourcePath = createIndexedVideo('tracks.ts', {
    frameCount: 25,
    inputArgs: [300, 500, 700].flatMap(getToneInputArgs),
    args: ['-map', '0', '-map', '1', '-map', '2', '-map', '3', '-c:a:0', 'mp2'],
  });
  const { outputPath } = await exportFile(sourcePath, { isLossless: true, audioTrackIndex: 1 });

  expect(inspectFile(outputPath).streams).toHaveLength(2);
  expect(measureFrequencyHz(outputPath)).toBe(500);
});

test('drops the audio packets that repeat a timestamp, so that the sound does not drift', async () => {
  const sourcePath = createFixture('joined.mkv', [
    '-i',
    mkvPath,
    '-c',
    'copy',
    '-bsf:a',
    'setts=ts=(N-floor(N/50))*1024/48',
  ]);
  const { outputPath } = await exportFile(sourcePath, { isLossless: true });

  expect(readChecksums(sourcePath, 'a:0').length - readChecksums(outputPath, 'a:0').length).toBe(4);
});

test('starts cleanly on the keyframe of an open GOP', async () => {
  const sourcePath = createIndexedVideo('open.mkv', {
    args: ['-x264-params', 'open-gop=1:bframes=4:b-adapt=0:keyint=24'],
  });
  const { outputPath } = await exportFile(sourcePath, { isLossless: true, trimStartMs: 500 });

  expect(readChecksums(outputPath, 'v:0')).toEqual(readChecksums(sourcePath, 'v:0').slice(24));
});

test.each([
  ['during a still', 'lt(n,25)+gte(n,75)', 3_500, 3_000],
  ['after the last frame', 'lt(n,25)', 2_000, 2_000],
])('holds the final frame of a Matroska trim that ends %s', async (_, selection, trimEndMs, expectedMs) => {
  const sourcePath = createFixture(`still${trimEndMs}.mkv`, [
    ...['-i', mp4Path, '-vf', `select='${selection}'`, '-fps_mode', 'vfr'],
    ...[...FAST_H264_ARGS, '-g', '25', '-sc_threshold', '0', '-c:a', 'copy'],
  ]);
  const { outputPath } = await exportFile(sourcePath, { isLossless: true, trimEndMs });

  expect(Number(inspectFile(outputPath).streams[0].duration) * 1000).toBeCloseTo(expectedMs, -2);
  expect(getDurationMs(outputPath)).toBeCloseTo(expectedMs, -2);
});

describe('a fragmented MP4 whose timestamps start at 100 s', () => {
  const sourcePath = createFixture('segment.mp4', [
    ...['-i', mp4Path, '-c', 'copy', '-output_ts_offset', '100'],
    ...['-movflags', 'frag_keyframe+empty_moov+frag_discont+delay_moov'],
  ]);

  test('is copied from its first sample', async () => {
    const { outputPath } = await exportFile(sourcePath, { isLossless: true });

    expect(readFrameIndices(outputPath)).toEqual(listIntegers(0, 124));
  });

  test('is refused for a transcode', async () => {
    await expect(exportFile(sourcePath)).rejects.toMatchObject({ code: 'timestamp_offset' });
  });
});

test("keeps the source's rotation", async () => {
  const sourcePath = createFixture('rotated.mp4', [
    '-i',
    mp4Path,
    '-c',
    'copy',
    '-metadata:s:v',
    'rotate=90',
  ]);
  const { outputPath } = await exportFile(sourcePath, { isLossless: true });

  expect(inspectFile(outputPath).streams[0].side_data_list).toMatchObject([{ rotation: 90 }]);
});

test('reads the original and needs no decoder or transcoder', async () => {
  const prepare = jest.fn();
  const transcode = jest.fn();
  const { exportFile } = createTestExporter(() => ({
    playableSources: { prepare },
    transcoder: { transcode, cancel: jest.fn() },
  }));
  const { plan } = await exportFile(mkvPath, { isLossless: true });

  expect(plan.exportMode).toBe('copy');
  expect([prepare.mock.calls, transcode.mock.calls]).toEqual([[], []]);
});

test('finishes while timers are frozen', async () => {
  jest.useFakeTimers();
  const { plan } = await exportFile(mkvPath, { isLossless: true }).finally(() => jest.useRealTimers());

  expect(plan.exportMode).toBe('copy');
});

test('returns to the event loop after every 128 Matroska cue points', async () => {
  const inputArgs = ['-f', 'lavfi', '-i', 'color=s=64x64:r=25:d=12'];
  const source = await openFile(createFixture('cues.mkv', [...inputArgs, ...FAST_H264_ARGS, '-g', '1']));
  const readRange = jest.fn(source.readRange);

  await readMedia({ ...source, readRange }, 'random', async () => {});

  expect(readRange.mock.calls.filter(([, lengthBytes]) => lengthBytes === 1)).toHaveLength(2);
});

describe('snapToKeyframes, with a keyframe each second', () => {
  test.each([
    ['moves both ends inward', 700, 3_400, 1_000, 3_000],
    ['leaves ends that are on keyframes', 1_000, 3_000, 1_000, 3_000],
    ['leaves the start and the end of the source', 0, 5_000, 0, 5_000],
    ['moves outward when no whole GOP is inside', 1_200, 2_300, 1_000, 3_000],
    ['moves outward to the end inside the last GOP', 4_100, 4_800, 4_000, 5_000],
  ])('%s', async (_, startMs, endMs, expectedStartMs, expectedEndMs) => {
    const range = await snapToKeyframes(await openFile(mp4Path), { startMs, endMs });

    expect(range).toEqual({ startMs: expectedStartMs, endMs: expectedEndMs });
  });

  test('keeps its own result at 23.976 fps', async () => {
    const source = await openFile(createIndexedVideo('film.mp4', { frameRate: '24000/1001' }));
    const range = await snapToKeyframes(source, { startMs: 500, endMs: 3_500 });

    expect(range).toEqual({ startMs: 1_042, endMs: 3_128 });
    expect(await snapToKeyframes(source, range)).toEqual(range);
  });
});
