import { copyFileSync, mkdtempSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { CAPABILITIES_BY_PLATFORM } from '@/dev/capabilities';
import { createNodeFileSystem } from '@/dev/node/fileSystem';
import { readFrameSpan } from '@/lib/media/remux/frameTimes';
import type { MediaInfo } from '@/lib/media/types';
import { createPlayableSources } from '@/services/createPlayableSources';

import { createTestExporter, openFile, probeFile, testDirectory, toUri } from '../support/exportFile';
import {
  inspectFile,
  listIntegers,
  measureFrequencyHz,
  readBeepTimesMs,
  readChecksums,
  readFrameIndices,
  readFrameTimesMs,
} from '../support/measureVideo';
import {
  BEEP_INPUT_ARGS,
  createFixture,
  createIndexedVideo,
  getToneInputArgs,
} from '../support/videoFixtures';

const capabilities = CAPABILITIES_BY_PLATFORM.ios;

/** AAC in English, DTS, which iOS cannot decode, and AC-3 in French. */
const mkvPath = createIndexedVideo('tracks.mkv', {
  inputArgs: [...BEEP_INPUT_ARGS, ...getToneInputArgs(500), ...getToneInputArgs(700)],
  args: [
    ...[
      '-map',
      '0',
      '-map',
      '1',
      '-map',
      '2',
      '-map',
      '3',
      '-c:a:1',
      'dca',
      '-c:a:2',
      'ac3',
      '-strict',
      '-2',
    ],
    ...['-metadata:s:a:0', 'language=eng', '-metadata:s:a:2', 'language=fra'],
  ],
});
const createCopy = (fileName: string, args: string[] = []) =>
  createFixture(fileName, ['-i', mkvPath, '-map', '0:v', '-map', '0:a:0', '-c', 'copy', ...args]);

function createPreparer() {
  const fileSystem = createNodeFileSystem(mkdtempSync(path.join(testDirectory, 'app-')));
  const playableSources = createPlayableSources({ fileSystem, capabilities });
  return async (sourcePath: string, changes: Partial<MediaInfo> = {}) => {
    const playable = await playableSources.prepare(toUri(sourcePath), {
      ...(await probeFile(sourcePath)),
      ...changes,
    });
    return { ...playable, filePath: fileURLToPath(playable.uri) };
  };
}

describe('the copy of an MKV', () => {
  let copy: Awaited<ReturnType<ReturnType<typeof createPreparer>>>;
  beforeAll(async () => {
    copy = await createPreparer()(mkvPath);
  });

  test("has the source's frame checksums", () => {
    expect(readChecksums(copy.filePath, 'v:0')).toEqual(readChecksums(mkvPath, 'v:0'));
  });

  test('holds the decodable audio tracks with their languages', () => {
    const streams = inspectFile(copy.filePath).streams.slice(1);

    expect(streams.map(({ codec_name, tags }) => [codec_name, tags.language])).toEqual([
      ['aac', 'eng'],
      ['ac3', 'fra'],
    ]);
  });

  test("maps each of the source's audio tracks", async () => {
    const expectedTracks = [
      { index: 0, trackId: 2 },
      { index: 1, trackId: 3 },
    ];

    expect(copy.audioTracks).toEqual([expectedTracks[0], null, expectedTracks[1]]);
    expect((await probeFile(copy.filePath)).audioTracks).toMatchObject(expectedTracks);
  });

  test('keeps every frame and every beep at its time', () => {
    expect(readFrameTimesMs(copy.filePath)).toEqual(readFrameTimesMs(mkvPath));
    expect(readBeepTimesMs(copy.filePath)[3]).toBeCloseTo(readBeepTimesMs(mkvPath)[3], -0.5);
  });
});

test('fragments the copy of a long film, with the same frames at the same times', async () => {
  const { filePath } = await createPreparer()(mkvPath, { durationMs: 7_200_000 });

  expect(readFileSync(filePath).includes('moof')).toBe(true);
  expect(readChecksums(filePath, 'v:0')).toEqual(readChecksums(mkvPath, 'v:0'));
  // ffprobe shifts the timestamps of fragments that have negative composition offsets, so it cannot judge this.
  expect(await readFrameSpan(await openFile(filePath))).toEqual(await readFrameSpan(await openFile(mkvPath)));
});

test('keeps the offset of an MKV whose first frame is at 0.5 s', async () => {
  const sourcePath = createCopy('late.mkv', ['-output_ts_offset', '0.5']);
  const { filePath } = await createPreparer()(sourcePath);

  expect(readFrameTimesMs(filePath)).toEqual(readFrameTimesMs(sourcePath));
});

test("starts the copy of a TS at its first sample, not at its clock's 0", async () => {
  const { filePath } = await createPreparer()(createCopy('stream.ts', ['-output_ts_offset', '100']));

  expect((await readFrameSpan(await openFile(filePath)))?.lastFrameStartMs).toBeCloseTo(3_981, -0.5);
});

test('makes a new copy when the file at the same path is replaced', async () => {
  const prepare = createPreparer();
  const sourcePath = createCopy('replaced.mkv');
  const firstCopy = await prepare(sourcePath);
  const sizeBytes = readFileSync(sourcePath).length;
  copyFileSync(createCopy('other.mkv'), sourcePath);

  expect(readFileSync(sourcePath)).toHaveLength(sizeBytes);
  expect((await prepare(sourcePath)).uri).not.toBe(firstCopy.uri);
});

test('returns an MP4 itself', async () => {
  const sourcePath = createCopy('plain.mp4');

  expect(await createPreparer()(sourcePath)).toMatchObject({
    uri: toUri(sourcePath),
    audioTracks: [{ index: 0, trackId: 2 }],
  });
});

test.each([
  ['movie.avi', ['-c:v', 'mpeg4'], 'unsupported_container'],
  ['movie.webm', ['-c:v', 'libvpx'], 'unsupported_video_codec'],
])('refuses %s', async (fileName, args, code) => {
  const sourcePath = createCopy(fileName, [...args, '-an', '-t', '1']);

  await expect(createPreparer()(sourcePath)).rejects.toMatchObject({ code });
});

test('an export through the copy has the frames and the audio track that the recipe names', async () => {
  const { exportFile } = createTestExporter(({ fileSystem }) => ({
    playableSources: createPlayableSources({ fileSystem, capabilities }),
  }));
  const trimStartMs = Math.round(readFrameTimesMs(mkvPath)[30]);
  const { outputPath } = await exportFile(mkvPath, {
    trimStartMs,
    trimEndMs: trimStartMs + 1_000,
    audioTrackIndex: 2,
  });

  expect(readFrameIndices(outputPath)).toEqual(listIntegers(30, 54));
  expect(measureFrequencyHz(outputPath)).toBe(700);
});
